import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApp, getApps } from 'firebase/app';
import * as listening from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { Linking, Platform } from 'react-native';
import {
  account,
  lockGrownUps,
  pinRecord,
  recoverPin,
  savePin,
  signInWithGoogle,
  signOutAdult,
  useLock,
} from '@/services/accounts';
import { askGoogle } from '@/services/googleSignIn';
import { provideBackend } from '@/services/server';
import { createServer, persistence } from '@/services/server/firebase';
import { native } from '../../../../test/phone/native';
import { setAppState } from '../../../../test/phone/system';

const firebase = { project: { projectId: 'demo-phone', apiKey: 'demo-key' } };
const CLIENT_IDS = { ios: 'ios-client', android: 'android-client', web: 'web-client' };
const REDIRECT = 'app.tallyhop:/oauthredirect';
const SESSION_KEY = 'firebase:authUser:demo-key:tallyhop-adult';

let consentPage, replies;

/** Google's page returns to the app with this query, or is closed if it is null. */
function googleReturns(query) {
  const returnFrom = (page) => {
    consentPage = new URL(page);
    const state = consentPage.searchParams.get('state');
    return query && `${REDIRECT}?${new URLSearchParams({ state, ...query })}`;
  };
  native.ExpoWebBrowser.openAuthSessionAsync.mockImplementation(async (page) => {
    const url = returnFrom(page);
    return url ? { type: 'success', url } : { type: 'cancel' };
  });
  // Android has only a browser tab: the link arrives, if there is one, and then the app resumes.
  Linking.addEventListener.mockReturnValue({ remove() {} });
  native.ExpoWebBrowser.openBrowserAsync.mockImplementation(async (page) => {
    const url = returnFrom(page);
    setTimeout(() => {
      if (url) Linking.addEventListener.mock.lastCall[1]({ url });
      setAppState('active');
    });
    return { type: 'opened' };
  });
}

const sentTo = (address) => fetch.mock.calls.findLast(([url]) => url.includes(address))[1];

beforeEach(() => {
  jest.clearAllMocks();
  account.change({ adult: null });
  provideBackend({ firebase, askGoogle: () => askGoogle(CLIENT_IDS) });
  googleReturns({ code: 'one-time-code' });
  replies = {
    'oauth2.googleapis.com/token': { access_token: 'access', id_token: 'google-token' },
    'accounts:signInWithIdp': {
      localId: 'adult',
      idToken: 'session',
      refreshToken: 'refresh',
      expiresIn: '3600',
    },
    'accounts:lookup': { users: [{ localId: 'adult', displayName: 'Teacher' }] },
    'documents:batchGet': [
      {
        missing: 'projects/demo-phone/databases/(default)/documents/adults/adult',
        readTime: '2027-01-15T09:00:00Z',
      },
    ],
    '/setRole': { result: { role: 'teacher' } },
  };
  fetch.mockImplementation(async (url) => {
    const reply = Object.entries(replies).find(([address]) => url.includes(address))?.[1];
    if (!reply) throw new TypeError('Network request failed');
    return Response.json(reply, { status: reply.error ? (reply.error.code ?? 400) : 200 });
  });
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

const exchangeGives = (reply) => () => (replies['oauth2.googleapis.com/token'] = reply);

test.each([
  ['closing Google’s page', 'signInCancelled', () => googleReturns(null)],
  ['a refusal', 'signInRefused', () => googleReturns({ error: 'access_denied' })],
  [
    'a reply to another request',
    'signInRefused',
    () => googleReturns({ code: 'x', state: 'other' }),
  ],
  ['a refused exchange', 'signInRefused', exchangeGives({ error: 'invalid_grant' })],
  ['an exchange with no ID token', 'signInRefused', exchangeGives({ access_token: 'access' })],
  ['an exchange with no reply', 'offline', exchangeGives(null)],
  [
    'no client id for this phone',
    'notSetUp',
    () => provideBackend({ firebase, askGoogle: () => askGoogle({ web: 'web-client' }) }),
  ],
])('%s is reported as %s, and signs nobody in', async (_, reason, arrange) => {
  arrange();
  await expect(signInWithGoogle()).rejects.toMatchObject({ reason });
  expect(account.getState().adult).toBeNull();
  expect(await AsyncStorage.getItem(SESSION_KEY)).toBeNull();
});

test('the code is exchanged with PKCE, and Google’s token opens a session until sign-out', async () => {
  await signInWithGoogle();
  const exchange = Object.fromEntries(new URLSearchParams(sentTo('oauth2').body));
  const client = { client_id: CLIENT_IDS[Platform.OS], redirect_uri: REDIRECT };
  expect(consentPage.origin).toBe('https://accounts.google.com');
  expect(exchange).toMatchObject({ ...client, code: 'one-time-code' });
  expect(Object.fromEntries(consentPage.searchParams)).toMatchObject({
    ...client,
    response_type: 'code',
    code_challenge: createHash('sha256').update(exchange.code_verifier).digest('base64url'),
  });
  expect(sentTo('signInWithIdp').body).toContain('id_token=google-token');
  expect(account.getState().adult).toEqual({ uid: 'adult', displayName: 'Teacher', role: null });

  expect(await AsyncStorage.getItem(SESSION_KEY)).toContain('"refreshToken":"refresh"');
  await signOutAdult();
  expect(await AsyncStorage.getItem(SESSION_KEY)).toBeNull();
});

test.each([
  ['has just asked for the password', 20, true],
  ['remembered from yesterday', 86_400, false],
])('a sign-in that Google %s (%i s) stands in for the PIN: %s', async (_, age, passes) => {
  await signInWithGoogle();
  expect(consentPage.searchParams.get('claims')).toContain('auth_time');
  await savePin('2580');
  const claims = Buffer.from(
    JSON.stringify({ name: 'Łucja ~~~???', iat: 100_000, auth_time: 100_000 - age }),
  );
  exchangeGives({
    access_token: 'access',
    id_token: `head.${claims.toString('base64url')}.seal`,
  })();

  for (const signIn of [recoverPin, signInWithGoogle]) {
    lockGrownUps();
    await signIn().catch(({ reason }) => expect(reason).toBe('signInRemembered'));
    expect(useLock.getState().passed).toBe(passes);
  }
  pinRecord.change({ hash: null });
});

test('one sign-in serves both builds of Firestore, and outlasts a restart', async () => {
  await signInWithGoogle();
  const app = getApp('tallyhop-adult');
  expect(sentTo('batchGet').headers.Authorization).toBe('Bearer session');
  expect([lite, listening].map((build) => build.getFirestore(app).type)).toEqual([
    'firestore-lite',
    'firestore',
  ]);

  await deleteApp(app);
  await createServer(firebase, persistence, 'tallyhop')
    .asAdult('adult')
    .call('setRole', { role: 'teacher' });
  expect(sentTo('setRole').headers.Authorization).toBe('Bearer session');
});

describe('after a restart', () => {
  const start = (device) => createServer(firebase, persistence, device);
  const ask = (server) =>
    server
      .asAdult('adult')
      .call('setRole', { role: 'teacher' })
      .then(
        ({ role }) => role,
        ({ reason }) => reason,
      );

  test.each([
    [503, 'UNAVAILABLE', 'teacher'],
    [429, 'RESOURCE_EXHAUSTED', 'teacher'],
    [400, 'INVALID_ID_TOKEN', 'teacher'],
    [400, 'USER_NOT_FOUND', 'signedOut'],
  ])('Auth answering %i %s leaves the adult as %s', async (code, message, outcome) => {
    const before = start(message);
    await before.signInAdult('google-token');
    await before.close();
    replies['accounts:lookup'] = { error: { code, message } };
    expect(await ask(start(message))).toBe(outcome);
  });

  test('a token that Auth fails to renew is renewed when Auth is back', async () => {
    replies['accounts:signInWithIdp'].expiresIn = '1';
    replies['/v1/token'] = { access_token: 'session', refresh_token: 'refresh', expires_in: '1' };
    const [renewal, before] = [replies['/v1/token'], start('overnight')];
    await before.signInAdult('google-token');
    await before.close();

    replies['/v1/token'] = { error: { code: 503, message: 'UNAVAILABLE' } };
    const server = start('overnight');
    expect(await ask(server)).toBe('unknown');
    replies['/v1/token'] = renewal;
    expect(await ask(server)).toBe('teacher');
  });
});
