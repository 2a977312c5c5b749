import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

// Ionicons' names. To use another, add it here and run `node dev/art/index.mjs`.
const GLYPHS = `
  add remove close checkmark checkmark-circle close-circle remove-circle
  chevron-back chevron-forward arrow-forward arrow-up-circle arrow-down-circle
  play pause refresh volume-high backspace-outline
  home settings game-controller clipboard flash happy school stats-chart document-text
  people person person-add person-remove log-out exit logo-google phone-portrait link key
  pencil trash lock-closed time calendar flag ban print share-outline expand ellipsis-horizontal
  alert-circle information-circle cloud-offline cloud-upload
`
  .trim()
  .split(/\s+/)
  .sort();

/** Ionicons cut down to the glyphs that the app uses, and the map from their names. */
export async function makeIconFont() {
  const codes = require(`${ICON_SETS}/glyphmaps/Ionicons.json`);
  const unknown = GLYPHS.filter((name) => !(name in codes));
  if (unknown.length > 0) throw new Error(`Ionicons has no ${unknown.join(', ')}.`);

  const glyphMap = Object.fromEntries(GLYPHS.map((name) => [name, codes[name]]));
  const wholeFont = await readFile(require.resolve(`${ICON_SETS}/Fonts/Ionicons.ttf`));
  const characters = String.fromCodePoint(...Object.values(glyphMap));
  return {
    'assets/fonts/icons.ttf': await subsetFont(wholeFont, characters, { targetFormat: 'sfnt' }),
    'assets/fonts/icons.json': `${JSON.stringify(glyphMap, null, 2)}\n`,
    'public/fonts/icons.woff2': await subsetFont(wholeFont, characters, { targetFormat: 'woff2' }),
  };
}
