import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

/** Imported by weight, so that only these three are bundled. */
export const fontFiles = { Fredoka_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold };
