// Remakes everything in assets/, and the fonts and icons in public/: `node dev/art/index.mjs`.
import { mkdir, writeFile } from 'node:fs/promises';
import { makeAppImages } from './appImages.mjs';
import { makeIconFont } from './iconFont.mjs';
import { makeSounds } from './sounds.mjs';
import { makeWebFonts } from './webFonts.mjs';

const files = {
  ...(await makeIconFont()),
  ...(await makeWebFonts()),
  ...makeSounds(),
  ...(await makeAppImages()),
};

for (const [name, content] of Object.entries(files)) {
  const file = new URL(`../../${name}`, import.meta.url);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, content);
  console.log(`${name}: ${(content.length / 1000).toFixed(1)} kB`);
}
