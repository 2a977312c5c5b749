// Two parts of the SDK misread a server that is in trouble, and neither has a setting or a hook for
// it. Auth erases the stored sign-in if its check at start gets any error but a network one.
// Firestore Lite gives a 500 the code of a request that got no reply. So such replies are turned
// into failed requests before the SDK sees them, with a message that `serverFaultIn` knows again.
import type { FirebaseError } from 'firebase/app';
import { logError } from '../../errors';

const SIGN_IN_CHECK = /\.googleapis\.com\/v1\/(accounts:lookup|token)\?/;
const SIGN_IN_ENDED = /TOKEN_EXPIRED|INVALID_REFRESH_TOKEN|USER_NOT_FOUND|USER_DISABLED/;
const FIRESTORE = /\/v1\/projects\/[^/]+\/databases\//;
const FAULT = 'The server answered';

async function isFault(url: string, reply: Response): Promise<boolean> {
  if (reply.ok) return false;
  if (SIGN_IN_CHECK.test(url)) return !SIGN_IN_ENDED.test(await reply.clone().text());
  return FIRESTORE.test(url) && reply.status >= 500;
}

let intercepting = false;

export function interceptServerFaults(): void {
  if (intercepting) return;
  intercepting = true;
  globalThis.fetch = new Proxy(fetch, {
    async apply(send, _, request: Parameters<typeof fetch>) {
      const reply = await send(...request);
      const url = String(request[0]);
      if (!(await isFault(url, reply))) return reply;
      const fault = `${FAULT} ${reply.status}`;
      // Auth drops this error at start, so nothing else would record it.
      if (SIGN_IN_CHECK.test(url)) logError('checking a sign-in', fault);
      throw new Error(fault);
    },
  });
}

export function serverFaultIn({ message, customData }: FirebaseError): string | undefined {
  return new RegExp(`${FAULT} \\d+`).exec(`${message} ${customData?.message}`)?.[0];
}
