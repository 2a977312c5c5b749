import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);

const FACES = {
  'fredoka-600': '@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf',
  'nunito-700': '@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf',
  'nunito-800': '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
};

const span = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, at) => String.fromCodePoint(first + at)).join('');

// `basic` covers the app's own words, and must match the unicode-range in public/index.html.
const CUTS = {
  basic: `${span(0x20, 0x7e)}\u00a0·×÷–—‘’“”…−`,
  whole: span(0x20, 0x2fff),
};

/** Each typeface twice over. A browser fetches the whole one only for a letter that needs it. */
export async function makeWebFonts() {
  const files = {};
  for (const [name, source] of Object.entries(FACES)) {
    const font = await readFile(require.resolve(source));
    for (const [cut, letters] of Object.entries(CUTS)) {
      files[`public/fonts/${name}-${cut}.woff2`] = await subsetFont(font, letters, {
        targetFormat: 'woff2',
      });
    }
  }
  return files;
}
