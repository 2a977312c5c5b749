// Starts and stops Firebase's Auth, Firestore and Functions emulators.
import { execFile, spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PROJECT = 'demo-tallyhop';
const LOOPBACK = '127.0.0.1';
// Long enough for a first run to download the command line tool and the Firestore emulator.
const START_MS = 600_000;
const STOP_MS = 60_000;
export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const root = fileURLToPath(new URL('..', import.meta.url));
const workDir = path.join(root, '.build', 'emulators');
const logFile = path.join(workDir, 'output.log');
const settings = JSON.parse(fs.readFileSync(path.join(root, 'firebase.json'), 'utf8'));
const HUB_PORT = settings.emulators.hub?.port ?? 4400;
const addressOf = (name) => `${LOOPBACK}:${settings.emulators[name].port}`;
const run = promisify(execFile);

// Without the first two, Google's libraries look for a cloud metadata server.
const offlineEnv = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: '127.0.0.1:9',
  NO_UPDATE_NOTIFIER: '1',
};
const env = {
  ...offlineEnv,
  GCLOUD_PROJECT: PROJECT,
  FIRESTORE_EMULATOR_HOST: addressOf('firestore'),
  FIREBASE_AUTH_EMULATOR_HOST: addressOf('auth'),
  FUNCTIONS_EMULATOR_HOST: addressOf('functions'),
};

/**
 * Resolves once the functions answer. Data is kept between runs only with a `dataDir`, and only a
 * `host` of 0.0.0.0 opens the emulators to other devices. From then on, signals are the
 * caller's to handle, by awaiting `stop()`.
 */
export async function startEmulators({ dataDir, host = LOOPBACK } = {}) {
  if (await askHub()) throw new Error('The Firebase emulators are already running.');
  await run('npm', ['run', 'build:functions'], { cwd: root });

  const child = launch(dataDir, host);
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  const interrupt = () => signal(-child.pid, 'SIGINT');
  let stopping, javaPid;

  // Java runs in a process group of its own, which only the hub knows. The hub dies with the
  // command, so it is asked from the start.
  const findJava = async () => (javaPid = (await askHub())?.firestore?.pid || javaPid);
  void waitUntil(() => hasExited() || findJava(), START_MS);

  async function shutDown() {
    process.off('exit', interrupt);
    await findJava();
    interrupt();
    await waitUntil(async () => hasExited() && !(await askHub()), STOP_MS);
    signal(-child.pid, 'SIGKILL');
    if (javaPid) signal(-javaPid, 'SIGKILL');
  }
  // A second interrupt would make the emulators quit without saving.
  const stop = () => (stopping ??= shutDown());

  process.on('exit', interrupt);
  for (const name of STOP_SIGNALS) process.on(name, stop);
  const answered = await waitUntil(() => hasExited() || functionsAnswer(), START_MS);
  const started = answered && !hasExited() && !stopping;
  if (!started) await stop();
  for (const name of STOP_SIGNALS) process.off(name, stop);

  if (!started) throw new Error(`The Firebase emulators did not start. See ${logFile}`);
  return { env, stop, tickSchedules };
}

/** Runs each scheduled function once, which the emulators never do. */
export async function tickSchedules() {
  const script = `const { settleUnwatched, hourlyUpkeep } = require('./functions');
    settleUnwatched.run();
    hourlyUpkeep.run();`;
  await run(process.execPath, ['-e', script], { cwd: root, env: { ...process.env, ...env } });
}

function launch(dataDir, host) {
  // The host can be set only in firebase.json, so the emulators run from a folder with a copy.
  const listening = (name) => [name, { ...settings.emulators[name], host }];
  const copy = {
    firestore: { rules: path.join(root, settings.firestore.rules) },
    functions: {
      ...settings.functions,
      source: path.relative(workDir, path.join(root, settings.functions.source)),
    },
    emulators: {
      ...settings.emulators,
      ...Object.fromEntries(['auth', 'firestore', 'functions'].map(listening)),
      hub: { host: LOOPBACK, port: HUB_PORT },
    },
  };
  fs.mkdirSync(workDir, { recursive: true });
  fs.writeFileSync(path.join(workDir, 'firebase.json'), JSON.stringify(copy));

  const installed = process.env.PATH.split(path.delimiter).some((folder) =>
    fs.existsSync(path.join(folder, 'firebase')),
  );
  const [command, ...args] = [
    ...(installed ? ['firebase'] : ['npx', '--yes', 'firebase-tools@14.27.0']),
    ...['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT],
    ...(dataDir ? ['--import', path.resolve(dataDir), '--export-on-exit'] : []),
  ];
  const log = fs.openSync(logFile, 'w');
  return spawn(command, args, {
    cwd: workDir,
    env: { ...process.env, ...offlineEnv, FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
    stdio: ['ignore', log, log],
    detached: true,
  });
}

function askHub() {
  return fetchJson(`http://${LOOPBACK}:${HUB_PORT}/emulators`);
}

function functionsAnswer() {
  return fetchJson(
    `http://${env.FUNCTIONS_EMULATOR_HOST}/${PROJECT}/europe-west2/pupils/serverTime`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"data":null}',
    },
  );
}

function fetchJson(url, request) {
  return fetch(url, { ...request, signal: AbortSignal.timeout(30_000) })
    .then((response) => (response.ok ? response.json() : null))
    .catch(() => null);
}

async function waitUntil(isDone, limitMs) {
  for (const deadline = Date.now() + limitMs; Date.now() < deadline; await sleep(250)) {
    if (await isDone()) return true;
  }
  return false;
}

function signal(pid, name) {
  try {
    process.kill(pid, name);
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}
