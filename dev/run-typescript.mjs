import { spawn } from 'node:child_process';
import path from 'node:path';
import { buildSync } from 'esbuild';

/** Runs a script that imports the app's own TypeScript. */
export function runTypeScript(script) {
  const outfile = path.join('.build', `${path.parse(script).name}.cjs`);
  buildSync({
    entryPoints: [script],
    outfile,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  return spawn(process.execPath, [outfile], { stdio: ['ignore', 'inherit', 'inherit'] });
}
