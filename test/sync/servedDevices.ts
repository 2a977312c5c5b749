// Devices whose calls are answered in this process, where a test can lose any one reply.
import { serveCall } from '../support/servedHere';
import { auth, db } from '../../functions/src/platform/store';
import { adminAuth } from '../support/admin';
import { closeDevices } from '../support/devices';

const { projectId } = JSON.parse(process.env.FIREBASE_CONFIG);
/** Nothing is retried in the background, so a device is offline until a step syncs it. */
export const options = { projectId, clock: { sleep: () => new Promise(() => {}) } };

let repliesUntilLoss = Infinity;

/** Lets that many replies through, and loses the next. */
export function loseReplyAfter(count) {
  repliesUntilLoss = count;
}

beforeAll(() => {
  const realFetch = fetch;
  jest.spyOn(auth, 'verifyIdToken').mockImplementation((token) => adminAuth.verifyIdToken(token));
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    const { pathname } = new URL(url);
    if (pathname.includes('googleapis.com')) return realFetch(url, request);
    const [, separator, name] = /([/:])(\w+)$/.exec(pathname);
    const reply = await (separator === '/' ? serveCall(name, request) : realFetch(url, request));
    if (repliesUntilLoss-- === 0) throw new TypeError('The reply was lost');
    return reply;
  });
});
afterEach(() => closeDevices().then(() => db.recursiveDelete(db.collection('games'))));
afterAll(() => {
  jest.restoreAllMocks();
  return db.terminate();
});

export async function catchUp({ sync }) {
  await sync.checkPupils().catch((error) => expect(error.reason).toBe('offline'));
  await sync.run();
}
