import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';

/**
 * The value of an expression that uses `core`. Jest can't change its own time zone, so it is worked
 * out in a process that has another.
 */
export function inZone(TZ, expression) {
  const contents = `import * as core from './src/core'; console.log(JSON.stringify(${expression}));`;
  const built = buildSync({ stdin: { contents, resolveDir: '.' }, bundle: true, write: false });
  const options = { input: built.outputFiles[0].text, env: { TZ }, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, options));
}
