// `npm start`: serves the app and, unless the settings name a Firebase project, the emulators too.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { startEmulators, STOP_SIGNALS } from './emulators.mjs';
import { runExpo } from './expo.mjs';
import { runTypeScript } from './run-typescript.mjs';

const SCHEDULE_TICK_MS = 60_000;

const settings = { ...(existsSync('.env') && parse(readFileSync('.env'))), ...process.env };
const port = settings.PORT || '8081';

async function startBackend() {
  if (settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID) return null;
  if (spawnSync('java', ['-version']).status !== 0) {
    console.log('Java was not found, so there are no emulators: Tallyhop runs practice alone.');
    return null;
  }
  console.log('Starting the Firebase emulators…');
  return startEmulators({
    dataDir: '.emulator-data',
    host: settings.TALLYHOP_EMULATOR_HOST || undefined,
  });
}

const emulators = await startBackend();
const expo = runExpo(['start', '--port', port], { TALLYHOP_ENTRY: emulators ? 'dev' : '' });
for (const name of STOP_SIGNALS) process.on(name, () => expo.kill('SIGINT'));
console.log(`\nTallyhop is at http://localhost:${port} (Ctrl-C stops it)\n`);

const sampling = emulators && runTypeScript('dev/sampleClass.ts');
const ticking =
  emulators && setInterval(() => emulators.tickSchedules().catch(console.error), SCHEDULE_TICK_MS);

const [code] = await once(expo, 'exit');
clearInterval(ticking);
sampling?.kill();
await emulators?.stop();
process.exit(code ?? 0);
