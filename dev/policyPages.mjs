// Usage: node dev/policyPages.mjs FOLDER. Adds the privacy and deletion pages to a web build.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { config } from 'dotenv';
import { buildSync } from 'esbuild';

config({ quiet: true });
const operator = {
  name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
};

const [{ text }] = buildSync({
  entryPoints: ['src/core/policy/pages.ts'],
  bundle: true,
  format: 'esm',
  write: false,
}).outputFiles;
const { policyPages } = await import(`data:text/javascript,${encodeURIComponent(text)}`);

for (const [name, html] of Object.entries(policyPages(operator))) {
  writeFileSync(path.join(process.argv[2], name), html);
}
