import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApp, getApps } from 'firebase/app';
import * as listening from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {
  account,
  loadAccountAndPin,
  lockGrownUps,
  passCheck,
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
import { storage } from '@/services/storage';
import tablet from '../../../../test/fixtures/format-1/tablet.json';
import { googleGives, googleReturns, REDIRECT } from '../../../../test/phone/google';
import { native } from '../../../../test/phone/native';
import { ANDROID } from '../../../../test/phone/system';

const firebase = { project: { projectId: 'demo-phone', apiKey: 'demo-key' } };
const CLIENT_IDS = { ios: 'ios-client', web: 'web-client' };
const SESSION_KEY = 'firebase:authUser:demo-key:tallyhop-adult';

const { openAuthSessionAsync } = native.ExpoWebBrowser;
const credentials = native.NitroGoogleSignin;

let replies;

const consentPage = () => new URL(openAuthSessionAsync.mock.lastCall[0]);
const sentTo = (address) => fetch.mock.calls.findLast(([url]) => url.includes(address))[1];

beforeEach(() => {
  jest.clearAllMocks();
  account.change({ adult: null });
  provideBackend({ firebase, askGoogle: () => askGoogle(CLIENT_IDS) });
  replies = {
    ...googleGives('google-token'),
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

const chooserGives = (type) => () => credentials.presentExplicitSignIn.mockResolvedValue({ type });
const fails = (step) => () => step.mockRejectedValueOnce(new Error('From Kotlin'));

const IOS_MISHAPS = [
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
];
const ANDROID_MISHAPS = [
  ['closing the list of accounts', 'signInCancelled', chooserGives('cancelled')],
  ['no account to offer', 'signInRefused', chooserGives('noSavedCredentialFound')],
  ['a refusal', 'signInRefused', fails(credentials.presentExplicitSignIn)],
  ['no Play services', 'signInRefused', fails(credentials.checkPlayServices)],
];

test.each([
  ...(ANDROID ? ANDROID_MISHAPS : IOS_MISHAPS),
  ['no client id', 'notSetUp', () => provideBackend({ firebase, askGoogle: () => askGoogle({}) })],
])('%s is reported as %s, and signs nobody in', async (_, reason, arrange) => {
  arrange();
  await expect(signInWithGoogle()).rejects.toMatchObject({ reason });
  expect(account.getState().adult).toBeNull();
  expect(await AsyncStorage.getItem(SESSION_KEY)).toBeNull();
});

if (ANDROID) {
  test('the token is for the web client, and the library keeps no account', async () => {
    await signInWithGoogle();
    expect(credentials.configure.mock.calls).toEqual([[{ webClientId: 'web-client' }]]);
    expect(credentials.signOut).toHaveBeenCalledTimes(1);
    expect(native.ExpoLocalAuthentication.authenticateAsync).not.toHaveBeenCalled();
  });
} else {
  test('the code comes from a private session, and is exchanged with PKCE', async () => {
    await signInWithGoogle();
    const exchange = Object.fromEntries(new URLSearchParams(sentTo('oauth2').body));
    const client = { client_id: 'ios-client', redirect_uri: REDIRECT };
    expect(consentPage().origin).toBe('https://accounts.google.com');
    expect(openAuthSessionAsync.mock.lastCall[2]).toMatchObject({ preferEphemeralSession: true });
    expect(exchange).toMatchObject({ ...client, code: 'one-time-code' });
    expect(Object.fromEntries(consentPage().searchParams)).toMatchObject({
      ...client,
      response_type: 'code',
      claims: expect.stringContaining('auth_time'),
      code_challenge: createHash('sha256').update(exchange.code_verifier).digest('base64url'),
    });
  });
}

test('Google’s token opens a session until sign-out', async () => {
  await signInWithGoogle();
  expect(sentTo('signInWithIdp').body).toContain('id_token=google-token');
  expect(account.getState().adult).toEqual({ uid: 'adult', displayName: 'Teacher', role: null });

  expect(await AsyncStorage.getItem(SESSION_KEY)).toContain('"refreshToken":"refresh"');
  await signOutAdult();
  expect(await AsyncStorage.getItem(SESSION_KEY)).toBeNull();
});

function passwordGiven(secondsAgo) {
  const claims = { name: 'Łucja ~~~???', iat: 100_000, auth_time: 100_000 - secondsAgo };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return () => Object.assign(replies, googleGives(`head.${payload}.seal`));
}
const screenLockGives = (result) => () =>
  native.ExpoLocalAuthentication.authenticateAsync.mockResolvedValue(result);

test.each(
  ANDROID
    ? [
        ['no screen lock', false, screenLockGives({ success: false, error: 'not_enrolled' })],
        [
          'a screen lock not given',
          false,
          screenLockGives({ success: false, error: 'user_cancel' }),
        ],
        ['the screen lock', true, screenLockGives({ success: true })],
      ]
    : [
        ['a password just given', true, passwordGiven(20)],
        ['yesterday’s session', false, passwordGiven(86_400)],
      ],
)('a sign-in with %s stands in for the PIN: %s', async (_, passes, arrange) => {
  await signInWithGoogle();
  await savePin('2580');
  arrange();

  for (const signIn of [recoverPin, signInWithGoogle]) {
    lockGrownUps();
    await signIn().catch(({ reason }) => expect(reason).toBe('signInRemembered'));
    expect(useLock.getState().passed).toBe(passes);
  }
  pinRecord.change({ hash: null });
});

describe('a PIN that 1.0 left with nobody signed in', () => {
  const restart = () => storage.settled().then(loadAccountAndPin);
  const refused = { reason: 'notPinOwner' };

  /** Google's next account, which has a role if it has been let into Tallyhop before. */
  function nextAccount(uid, role) {
    replies['accounts:signInWithIdp'].localId = replies['accounts:lookup'].users[0].localId = uid;
    const name = `projects/demo-phone/databases/(default)/documents/adults/${uid}`;
    const readTime = '2027-01-15T09:00:00Z';
    const fields = { role: { stringValue: role } };
    const found = { name, fields, createTime: readTime, updateTime: readTime };
    replies['documents:batchGet'] = [{ readTime, ...(role ? { found } : { missing: name }) }];
  }

  beforeEach(async () => {
    await storage.settled();
    await AsyncStorage.multiSet([
      ['tallyhop/pin', tablet['tallyhop/pin']],
      ['tallyhop/account', JSON.stringify({ v: 1, data: { adult: null, handedOver: false } })],
    ]);
    await restart();
    useLock.setState(useLock.getInitialState());
    screenLockGives({ success: true })();
  });
  afterEach(() => pinRecord.change({ hash: null }));

  test('can’t be reset by a child’s Google account, even one that signs in and restarts', async () => {
    nextAccount('child');
    await expect(recoverPin()).rejects.toMatchObject(refused);
    await signInWithGoogle();
    await expect(recoverPin()).rejects.toMatchObject(refused);
    await restart();
    await expect(recoverPin()).rejects.toMatchObject(refused);
    expect(useLock.getState().passed).toBe(false);
  });

  test('is asked of whoever signs in, and then belongs to them alone', async () => {
    nextAccount('mother', 'parent');
    await signInWithGoogle();
    expect(useLock.getState().passed).toBe(false);
    passCheck();
    await signOutAdult();
    await restart();

    nextAccount('visitor', 'teacher');
    await expect(recoverPin()).rejects.toMatchObject(refused);
    nextAccount('mother', 'parent');
    await expect(recoverPin()).resolves.toBeUndefined();
  });

  test('can be reset by a parent who has forgotten it', async () => {
    nextAccount('mother', 'parent');
    await recoverPin();
    expect(useLock.getState()).toMatchObject({ passed: true, freshSignIn: true });
  });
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
