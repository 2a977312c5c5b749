import { Asset } from 'expo-asset';
import { create } from 'zustand';
import type { PaperFonts } from '@/core';
import { printableFontUrl } from '@/services/printing';
import { fontFiles, typeface } from '@/ui';

/** A printed page can't reach the app's fonts, so it carries its own copy of them. */
export const usePaperFonts = create<{ fonts?: PaperFonts }>(() => ({}));

async function readFont(name: keyof typeof fontFiles): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(fontFiles[name]).downloadAsync();
  return printableFontUrl(localUri ?? uri);
}

export function loadPaperFonts(): void {
  if (usePaperFonts.getState().fonts) return;
  Promise.all([readFont(typeface.display), readFont(typeface.bold), readFont(typeface.heavy)]).then(
    ([display, bold, heavy]) => usePaperFonts.setState({ fonts: { display, bold, heavy } }),
    // A page is whole without them, in the device's own type.
    () => {},
  );
}
