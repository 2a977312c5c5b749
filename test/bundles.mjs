// Usage: node test/bundles.mjs FOLDER. Checks a release build, through its source maps.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const folder = process.argv[2];

test(`${folder} holds the app, and no module from dev/ or test/`, () => {
  const modules = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources)
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));

  assert(modules.includes('index.ts'));
  assert(modules.includes('src/services/server/firebase/server.ts'));
  assert.deepEqual(
    modules.filter((module) => /^(dev|test|bench)\/|^src\/.*__tests__/.test(module)),
    [],
  );
});
