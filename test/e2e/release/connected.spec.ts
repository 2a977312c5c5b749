import { expect, openTab, part, sees, tap, test } from '../support/device';
import { answer, makeProfile, quit } from '../support/playing';
import { fillJoin } from '../support/school';
import { EMPTY_SUMMARY } from '../../../src/core';

// This build names a real-looking project. Each request for it is answered or stopped in the browser.
const elsewhere = (url) => url.hostname !== '127.0.0.1';
const base64 = (claims) => Buffer.from(JSON.stringify(claims)).toString('base64url');

test('a device-only profile makes no network request, and never loads Firebase or Papa Parse', async ({
  page,
  context,
}) => {
  const requests = [];
  const scripts = [];
  await context.route(elsewhere, (route) => route.abort());
  context.on('request', (request) => requests.push(new URL(request.url())));
  context.on(
    'response',
    (response) => response.url().endsWith('.js') && scripts.push(response.text()),
  );

  await makeProfile(page);
  await tap(page, 'Start', /Tadpole Shallows/);
  await answer(page, '101');
  await quit(page);
  await tap(page, 'Home');
  for (const tab of ['Tasks', 'Challenge', 'Me']) await openTab(page, tab);
  await tap(page, 'Statistics');
  await expect(part(page, 'history-row')).toHaveCount(1);
  await page.waitForLoadState('networkidle');

  expect(requests.filter(elsewhere)).toEqual([]);
  expect(scripts.length).toBeGreaterThan(0);
  expect(
    (await Promise.all(scripts)).some((code) =>
      /firestore\.googleapis\.com|BAD_DELIMITERS/.test(code),
    ),
  ).toBe(false);
});

test('a release build reaches Functions, Auth and Firestore only over TLS', async ({
  page,
  context,
}) => {
  const origins = new Set();
  const idToken = `${base64({})}.${base64({ sub: 'pupil', iat: 1, exp: 3601 })}.signature`;
  const pupil = {
    pupilId: 'pupil',
    nickname: 'Lia',
    avatarId: 'fox',
    classId: 'class',
    guardianId: null,
    joinedAt: 1,
  };
  const replies = {
    joinClass: { result: { ...pupil, token: 'token', summary: EMPTY_SUMMARY } },
    'accounts:signInWithCustomToken': { idToken, refreshToken: 'refresh', expiresIn: '3600' },
    'accounts:lookup': { users: [{ localId: 'pupil' }] },
  };
  await context.route(elsewhere, (route) => {
    const url = new URL(route.request().url());
    const json = replies[url.pathname.split('/').at(-1)];
    origins.add(url.origin);
    return json ? route.fulfill({ json }) : route.abort();
  });

  await page.goto('/');
  await tap(page, "I'm a pupil");
  await fillJoin(page, 'ABCDEF', 'Lia');
  await tap(page, "Let's go");
  await expect
    .poll(() => [...origins])
    .toEqual(
      expect.arrayContaining([
        'https://europe-west2-demo-release.cloudfunctions.net',
        'https://identitytoolkit.googleapis.com',
        'https://firestore.googleapis.com',
      ]),
    );
  expect([...origins].filter((origin) => !origin.startsWith('https://'))).toEqual([]);
});

test("the ID token from Google's pop-up is handed to Firebase", async ({
  page,
  context,
  baseURL,
}) => {
  const sent = [];
  await context.route(elsewhere, (route) => {
    const url = new URL(route.request().url());
    if (url.origin !== 'https://accounts.google.com') {
      sent.push(route.request().postData());
      return route.fulfill({ status: 400, json: { error: { message: 'INVALID_IDP_RESPONSE' } } });
    }
    const asked = Object.fromEntries(url.searchParams);
    expect(asked).toMatchObject({
      client_id: 'demo-client',
      response_type: 'id_token',
      redirect_uri: baseURL,
    });
    const back = `${asked.redirect_uri}#state=${asked.state}&id_token=from-google`;
    return route.fulfill({
      contentType: 'text/html',
      body: `<script>location = '${back}'</script>`,
    });
  });

  await page.goto('/');
  await tap(page, "I'm a teacher/parent");
  await sees(page, "Google didn't accept that sign-in.");
  expect(sent).toEqual([expect.stringContaining('id_token=from-google')]);
});
