import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import * as listening from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/core';
import type { FirebaseSettings } from '@/services/server/firebase/settings';
import { AUTH_HOST, FIRESTORE_HOST, FUNCTIONS_HOST, PROJECT_ID } from './emulators';

const HERE = '127.0.0.1';

// The SDK logs every cut, and these cuts are meant.
listening.setLogLevel('silent');
lite.setLogLevel('silent');

/** One device's way to the emulators, through sockets that a test can break. */
export async function openNetwork(projectId = PROJECT_ID) {
  const sockets = new Set<Socket>();
  /** The last part of each HTTP request's path, such as `commit` or `checkPupils`. */
  const requests: string[] = [];
  const traps = new Map<string, { lose: 'request' | 'reply'; sprung: () => void }>();
  let up = true;
  let everBroken = false;

  function carry(near: Socket, address: string) {
    if (!up) return near.resetAndDestroy();
    const [host, port] = address.split(':');
    const far = connect({ host, port: Number(port), noDelay: true });
    const drop = () => [near, far].forEach((socket) => sockets.delete(socket.destroy()));
    for (const socket of [near, far]) sockets.add(socket.on('error', drop).on('close', drop));

    let trap;
    const pass = (part: 'request' | 'reply', to: Socket, bytes: Buffer) => {
      if (trap?.lose !== part) return to.write(bytes);
      everBroken = true;
      drop();
      trap.sprung();
    };
    near.on('data', (bytes) => {
      const name = /^POST [^?\s]*\b(\w+)[? ]/.exec(bytes.toString('latin1', 0, 400))?.[1];
      if (name) {
        requests.push(name);
        trap = traps.get(name);
        traps.delete(name);
      }
      pass('request', far, bytes);
    });
    far.on('data', (bytes) => pass('reply', near, bytes));
  }

  const relays = [AUTH_HOST, FIRESTORE_HOST, FUNCTIONS_HOST].map((address) =>
    createServer({ noDelay: true }, (near) => carry(near, address)).listen(0, HERE),
  );
  await Promise.all(relays.map((relay) => once(relay, 'listening')));
  const [auth, firestore, functions] = relays.map((relay) => (relay.address() as AddressInfo).port);

  const settings: FirebaseSettings = {
    project: { projectId, apiKey: 'test' },
    configure(app) {
      connectAuthEmulator(getAuth(app), `http://${HERE}:${auth}`, { disableWarnings: true });
      connectFunctionsEmulator(getFunctions(app, FUNCTIONS_REGION), HERE, functions);
      for (const sdk of [listening, lite])
        sdk.connectFirestoreEmulator(sdk.getFirestore(app), HERE, firestore);
    },
  };

  function cut() {
    up = false;
    everBroken = true;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    settings,
    requests,
    cut,
    wasEverBroken: () => everBroken,
    mend: () => void (up = true),
    /** Loses the next request of that name, or its reply, and resolves when it has. */
    lose: (lose: 'request' | 'reply', name: string) =>
      new Promise<void>((sprung) => traps.set(name, { lose, sprung })),
    close() {
      cut();
      relays.forEach((relay) => relay.close());
    },
  };
}
