// Usage: node dev/build.mjs TARGET…
import { once } from 'node:events';
import { addCompileHint } from './compileHint.mjs';
import { runExpo } from './expo.mjs';
import { addServiceWorker } from './serviceWorker.mjs';

const WEB = ['--platform', 'web'];
// Builds for tests ignore .env, so that no test can reach a real project.
const FOR_TESTS = { EXPO_NO_DOTENV: '1' };

const TARGETS = {
  web: { folder: 'dist', args: WEB },
  native: {
    folder: '.build/native',
    args: ['--platform', 'ios', '--platform', 'android', '--source-maps'],
  },
  emulated: { folder: '.build/emulated', args: WEB, env: { ...FOR_TESTS, TALLYHOP_ENTRY: 'dev' } },
  release: { folder: '.build/release', args: [...WEB, '--source-maps'], env: FOR_TESTS },
  connected: {
    folder: '.build/connected',
    args: WEB,
    env: {
      ...FOR_TESTS,
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release',
      EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-key',
      EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'demo-client',
    },
  },
};

for (const name of process.argv.slice(2)) {
  const { folder, args, env } = TARGETS[name];
  const build = runExpo(['export', '--output-dir', folder, ...args], {
    TALLYHOP_ENTRY: '',
    ...env,
  });
  const [code] = await once(build, 'exit');
  if (code !== 0) process.exit(code ?? 1);
  if (name === 'native') continue;
  await addCompileHint(folder);
  await addServiceWorker(folder);
}
