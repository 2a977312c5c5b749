import { Timestamp } from 'firebase-admin/firestore';
import {
  button,
  expect,
  heading,
  hold,
  openTab,
  part,
  sees,
  storedRecords,
  storedText,
  tap,
  test,
  text,
  toggle,
} from './support/device';
import { look } from './support/look';
import { answer, right, startRound } from './support/playing';
import { freshName, PIN, setPin, signIn, signInAs } from './support/school';
import { openWith, putRecords } from './support/stored';
import users from '../fixtures/format-1/auth.json';
import documents from '../fixtures/format-1/firestore.json';
import tablet from '../fixtures/format-1/tablet.json';
import { adminAuth, adminDb } from '../support/admin';
import { sampleNicknames } from '../support/samples';

const dataOf = (records, key) => JSON.parse(records[`tallyhop/${key}`]).data;
const [mia, lia, zoe] = dataOf(tablet, 'players').ids;

/** Opens the app in a browser where 1.0 left these in localStorage. */
async function openAfter(page, items) {
  await page.goto('/metadata.json');
  await page.evaluate(
    (json) => void Object.assign(localStorage, JSON.parse(json)),
    JSON.stringify(items),
  );
  await page.goto('/');
}

async function restoreServer() {
  await adminAuth.importUsers(users.map(({ uid, providerData }) => ({ uid, providerData })));
  const revived = JSON.parse(JSON.stringify(documents), (_, value) =>
    value?._seconds ? new Timestamp(value._seconds, value._nanoseconds) : value,
  );
  const batch = adminDb.batch();
  for (const [path, data] of Object.entries(revived)) batch.set(adminDb.doc(path), data);
  // An earlier run on the same emulators has sent the tablet's waiting games already.
  const theirs = adminDb.collection('games').where(
    'pupilId',
    'in',
    users.map(({ uid }) => uid),
  );
  for (const { ref } of (await theirs.get()).docs) if (!documents[ref.path]) batch.delete(ref);
  await batch.commit();
}

test('a tablet from 1.0 opens whole, and sends the games that it had not', async ({ page }) => {
  await restoreServer();
  // An hour has passed, so each sign-in has to be refreshed.
  const stale = JSON.stringify(tablet).replace(/(expirationTime\\":)\d+/g, (_, name) => `${name}1`);
  await openAfter(page, JSON.parse(stale));

  for (const [id, totalAnswered] of [
    [mia, 20],
    [lia, 23],
  ]) {
    const summary = adminDb.doc(`summaries/${dataOf(tablet, `player/${id}/profile`).link.pupilId}`);
    await expect
      .poll(async () => (await summary.get()).data(), { timeout: 60_000 })
      .toMatchObject({ v: 2, totalAnswered });
  }

  await tap(page, 'Settings');
  await expect(toggle(page, 'Sound')).not.toBeChecked();
  await tap(page, /^For grown-ups/, ...PIN, /^Worksheets/);
  await sees(page, 'Zoë’s <take-aways>');
  await page.goto('/');
  await tap(page, 'Lia');
  await openTab(page, 'Me');
  await tap(page, 'Statistics');
  await expect(part(page, 'history-row')).toHaveText([/3\/3$/, /4\/5$/, /9\/10$/, /4\/5$/]);

  await tap(page, 'Back', 'Switch player', 'Zoë', 'Carry on');
  expect(await answer(page, '1')).toMatchObject([{ a: 7, b: 8 }]);

  // A browser that is killed can forget that localStorage was cleared.
  await openAfter(page, JSON.parse(stale));
  await tap(page, 'Zoë');
  await sees(page, 'You were on question 6');
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('tallyhop/');
});

test('60 profiles with 129 games each take one more game, and one can be removed', async ({
  page,
}) => {
  const items = {};
  const put = (key, data) => (items[`tallyhop/${key}`] = JSON.stringify({ v: 1, data }));
  const [[, ...basics], ...game] = dataOf(tablet, `player/${zoe}/game/0`);
  const ledger = dataOf(tablet, `player/${zoe}/ledger`);
  const ids = sampleNicknames(60).map((nickname) => {
    const id = `${nickname}-${zoe}`;
    put(`player/${id}/profile`, { ...dataOf(tablet, `player/${zoe}/profile`), nickname });
    put(`player/${id}/ledger`, { ...ledger, games: 129 });
    put(`player/${id}/round`, dataOf(tablet, `player/${zoe}/round`));
    for (let slot = 0; slot < 129; slot++)
      put(`player/${id}/game/${slot}`, [[`${id}-${slot}`, ...basics], ...game]);
    return id;
  });
  put('players', { ids, erasing: [] });
  // Whatever room these leave in localStorage is taken too.
  const room = 5 * 2 ** 20 - Object.entries(items).flat().join('').length;
  await openAfter(page, { ...items, rest: ' '.repeat(room - 'rest'.length) });

  await button(page, 'Kidaa').click({ timeout: 90_000 });
  await tap(page, 'Carry on');
  await answer(page, right(6));
  await tap(page, 'Home', 'Settings', /^For grown-ups/, ...'1985', 'Remove Kidab');
  await hold(page, 'Delete profile and all games');
  await page.goto('/');
  await expect(button(page, /^Kid/)).toHaveCount(59);
  expect(dataOf(await storedRecords(page), `player/${ids[0]}/ledger`)).toMatchObject({
    games: 130,
    summary: { totalAnswered: 1300 },
  });
});

test('a damaged PIN lets only its adult in, who is told of a damaged and a newer profile', async ({
  page,
}) => {
  const parent = freshName('Parent');
  await openWith(page, { Lia: [{ marks: '110' }], Omar: [], Noor: [] });
  await tap(page, 'Add a player');
  await signIn(page, parent, 'parent');
  await tap(page, 'Go to the players');
  const records = await storedRecords(page);
  const [hers, his] = dataOf(records, 'players').ids.map((id) => `tallyhop/player/${id}/`);
  const newer = records[`${his}profile`].replace(/\d+/, '99');
  await putRecords(page, {
    'tallyhop/pin': records['tallyhop/pin'].slice(0, -20),
    [`${hers}profile`]: records[`${hers}profile`].slice(0, -20),
    [`${his}profile`]: newer,
  });

  await page.goto('/');
  await sees(page, '2 players can’t be opened');
  await look(page, 'picker-unopened');
  await tap(page, 'Settings', /^For grown-ups/, 'Sign in with Google');
  await signInAs(page, freshName('Stranger'));
  await sees(page, 'That account didn’t set this PIN');
  await look(page, 'pin-lost');
  await tap(page, 'Sign in with Google');
  await signInAs(page, parent);
  await setPin(page, '1357');

  await page.goto('/');
  await tap(page, 'Settings', /^For grown-ups/, ...'1357');
  await expect(heading(page, 'Can’t be opened')).toBeVisible();
  await expect(button(page, 'Profile of Omar, Saved by a newer Tallyhop')).toBeVisible();
  await look(page, 'settings-unreadable');
  await tap(page, /^Profile of Lia, Damaged/);
  await look(page, 'remove-unreadable');
  await hold(page, 'Remove from this device');
  await expect(text(page, 'Profile of Lia')).toHaveCount(0);
  await expect.poll(() => storedText(page)).not.toContain(hers);
  expect((await storedRecords(page))[`${his}profile`]).toBe(newer);
});

test('a reload keeps the answers that were waiting behind a slow write', async ({ page }) => {
  await openWith(page, { Lia: [] });
  await startRound(page);
  // The app never hears that a write has ended.
  await page.evaluate(
    () => void Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set() {} }),
  );
  await answer(page, right(3));
  await page.goto('/');
  await sees(page, 'You were on question 4');
});
