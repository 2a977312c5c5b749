// Runs the launcher from a folder of its own, on spare ports, with a stand-in for `firebase`.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** Gives the port, or any free one for 0, and throws if it is in use. */
async function tryPort(wanted) {
  const server = createServer().listen(wanted, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

test('Firestore is stopped when the Firebase command dies while starting', async () => {
  const root = fs.mkdtempSync(path.join(tmpdir(), 'tallyhop-'));
  const at = (name) => path.join(root, name);
  const write = (name, value) => fs.writeFileSync(at(name), JSON.stringify(value));
  const emulators = {};
  for (const name of ['hub', 'auth', 'firestore', 'functions'])
    emulators[name] = { port: await tryPort(0) };
  write('firebase.json', { firestore: { rules: 'rules' }, functions: { source: '.' }, emulators });
  write('package.json', { scripts: { 'build:functions': 'true' } });
  for (const name of ['dev/emulators.mjs', 'dev/with-emulators.mjs']) fs.cpSync(name, at(name));
  fs.cpSync('test/support/dyingFirebase.mjs', at('firebase.mjs'));
  fs.symlinkSync(at('firebase.mjs'), at('firebase'));

  const { stderr } = spawnSync(process.execPath, [at('dev/with-emulators.mjs'), 'true'], {
    env: {
      PATH: [root, process.env.PATH].join(path.delimiter),
      npm_config_update_notifier: 'false',
    },
    encoding: 'utf8',
  });
  const pid = Number(fs.readFileSync(at('.build/emulators/firestore.pid'), 'utf8'));
  fs.rmSync(root, { recursive: true });

  const isFree = () => tryPort(emulators.firestore.port).catch(() => false);
  for (let tries = 0; tries < 50 && !(await isFree()); tries += 1) await sleep(100);
  const leftRunning = !(await isFree());
  if (leftRunning) process.kill(pid, 'SIGKILL');
  expect(stderr).toContain('did not start');
  expect(leftRunning).toBe(false);
});
