// Usage: node dev/with-emulators.mjs COMMAND [ARGS…]
// Runs a command with the emulators up, starting them unless an outer run already has.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators, STOP_SIGNALS } from './emulators.mjs';

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Name a command to run.');

const emulators = process.env.FIRESTORE_EMULATOR_HOST ? null : await startEmulators();
try {
  const env = { ...process.env, ...emulators?.env };
  const child = spawn(command, args, { env, stdio: 'inherit' });
  for (const name of STOP_SIGNALS) process.on(name, () => child.kill(name));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await emulators?.stop();
}
