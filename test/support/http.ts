import { randomUUID } from 'node:crypto';
import { callPath, FUNCTIONS_REGION, type CallName, type Calls } from '../../src/core/contract';
import { AUTH_HOST, FUNCTIONS_HOST, PROJECT_ID } from './emulators';

export interface SignedIn {
  uid: string;
  idToken: string;
}

async function post(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  if (reply.error) throw Object.assign(new Error(reply.error.message), reply.error);
  return reply;
}

const askAuth = (method: string, body: object) =>
  post(`http://${AUTH_HOST}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`, {
    ...body,
    returnSecureToken: true,
  });

/** Signs in with the Auth emulator's Google credential. The same `sub` is the same account. */
export async function signInAdult({
  sub = randomUUID(),
  name = 'Test Adult',
}: { sub?: string; name?: string } = {}): Promise<SignedIn> {
  const credential = { providerId: 'google.com', id_token: JSON.stringify({ sub, name }) };
  const { localId, idToken } = await askAuth('signInWithIdp', {
    requestUri: 'http://localhost',
    postBody: new URLSearchParams(credential).toString(),
  });
  return { uid: localId, idToken };
}

export async function signInPupil(pass: { pupilId: string; token: string }): Promise<SignedIn> {
  const { idToken } = await askAuth('signInWithCustomToken', { token: pass.token });
  return { uid: pass.pupilId, idToken };
}

/** Calls through the Functions emulator. A refusal throws an error with its `details`. */
export async function callAs<Name extends CallName>(
  caller: SignedIn | null,
  name: Name,
  data: Calls[Name]['input'],
): Promise<Calls[Name]['output']> {
  const url = `http://${FUNCTIONS_HOST}/${PROJECT_ID}/${FUNCTIONS_REGION}/${callPath(name)}`;
  const headers = caller ? { authorization: `Bearer ${caller.idToken}` } : {};
  return (await post(url, { data }, headers)).result;
}
