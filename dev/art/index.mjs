// Remakes everything in assets/: `node dev/art/index.mjs`.
import { mkdir, writeFile } from 'node:fs/promises';
import { makeAppImages } from './appImages.mjs';
import { makeIconFont } from './iconFont.mjs';
import { makeSounds } from './sounds.mjs';

const files = { ...(await makeIconFont()), ...makeSounds(), ...(await makeAppImages()) };

for (const [name, content] of Object.entries(files)) {
  const file = new URL(`../../assets/${name}`, import.meta.url);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, content);
  console.log(`assets/${name}: ${(content.length / 1000).toFixed(1)} kB`);
}
