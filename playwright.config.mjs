import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium.mjs';

const FIRST_PORT = Number(process.env.TALLYHOP_TEST_PORT ?? 4173);
const PORTS = { emulated: FIRST_PORT, release: FIRST_PORT + 1, connected: FIRST_PORT + 2 };
const on = (build) => ({ baseURL: `http://127.0.0.1:${PORTS[build]}` });

export default defineConfig({
  timeout: process.env.SCREENSHOTS ? 400_000 : 150_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  // Tests of cuts and deadlines mostly wait, which leaves a core free for another.
  workers: Math.min(4, availableParallelism() + 1),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Only the test of offline use wants each new browser to fetch the whole build.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    { name: 'app', testDir: 'test/e2e', testIgnore: 'release/**', use: on('emulated') },
    {
      name: 'app-release',
      testMatch: 'test/e2e/release/{standalone,installed}.spec.ts',
      use: on('release'),
    },
    {
      name: 'app-connected',
      testMatch: 'test/e2e/release/connected.spec.ts',
      use: on('connected'),
    },
    // First, because the listeners that browsers leave in the emulator slow its writes.
    { name: 'bench-server', testDir: 'bench/server', testMatch: '*.bench.ts', timeout: 900_000 },
    {
      name: 'bench',
      testIgnore: 'bench/server/**',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      timeout: 900_000,
      use: on('release'),
    },
  ],
  webServer: Object.entries(PORTS).map(([build, port]) => ({
    command: `node dev/serve.mjs .build/${build} ${port}`,
    port,
  })),
});
