import { loadAsync } from 'expo-font';
import { Glyph } from '../art/Glyph';
import { fontFiles } from './fontFiles';

/** Resolves once text and icons can be drawn. */
export function loadFonts(): Promise<unknown> {
  return loadAsync({ ...fontFiles, ...Glyph.font });
}
