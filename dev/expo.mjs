import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without its hosted services, which this project does not use. */
export function runExpo(args, env = {}) {
  const local = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };
  return spawn(process.execPath, [cli, ...args], {
    stdio: 'inherit',
    env: { ...local, ...process.env, ...env },
  });
}
