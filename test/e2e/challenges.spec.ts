import {
  button,
  expect,
  figure,
  heading,
  openTab,
  part,
  radio,
  restart,
  sees,
  tap,
  test,
} from './support/device';
import { look } from './support/look';
import { answer, chooseTopic, readQuestion, right, startRound } from './support/playing';
import { joinClass, makeClass } from './support/school';
import { adminDb } from '../support/admin';

const history = (page) => part(page, 'history-row');
const setOffline = (offline, ...pages) =>
  Promise.all(pages.map((page) => page.context().setOffline(offline)));
const race = (page, marks) => answer(page, marks, { racing: true });
const bar = (page, name) => page.getByRole('progressbar', { name });

/** Lia, on `lia`, is in the lobby. Omar is on his own device's Play tab. */
async function classmates(lia, omar) {
  const school = await makeClass();
  await joinClass(lia, school.code, 'Lia');
  await joinClass(omar, school.code, 'Omar', 'Panda');
  const his = await school.pupil('Omar');
  await expect.poll(async () => (await adminDb.doc(`lobby/${his.id}`).get()).exists).toBe(true);
  await openTab(lia, 'Challenge');
  const challenges = adminDb.collection('challenges').where('classId', '==', school.classId);
  return { school, challenges };
}

const begun = (...pages) => Promise.all(pages.map(readQuestion));

async function openHistory(page) {
  await tap(page, 'Home');
  await openTab(page, 'Me');
  await tap(page, 'Statistics');
}

test('acceptance 8: both get the same questions, and both see the same winner', async ({
  page: lia,
  newDevice,
}) => {
  const omar = await newDevice();
  await classmates(lia, omar);
  await expect(button(lia, 'Challenge Omar')).toBeVisible();
  await look(lia, 'lobby');
  await tap(lia, 'Challenge Omar');
  await chooseTopic(lia, 'Divide', 3);
  await look(lia, 'invite-setup');
  await tap(lia, 'Send invite');
  await expect(part(omar, 'invite')).toHaveText(/Lia challenges you!Divide, level 3/);
  await tap(omar, 'Accept');
  await sees(omar, 'Get ready!');
  await look(omar, 'challenge-countdown');

  const his = await race(omar, '11011');
  await expect(bar(lia, 'Omar: 5 of 10 answered')).toBeVisible();
  const hers = await race(lia, '1111111101');
  await sees(lia, 'You have finished!');
  await expect(bar(omar, 'Lia: 10 of 10 answered')).toBeVisible();
  await look(lia, 'challenge-waiting');
  await look(omar, 'challenge');
  his.push(...(await race(omar, '10110')));
  expect(his).toEqual(hers);

  await expect(heading(lia, 'You win!')).toBeVisible();
  await expect(heading(omar, 'Well played!')).toBeVisible();
  for (const page of [lia, omar]) {
    await expect(figure(page, 'Winner, Lia: 9 of 10 right')).toBeVisible();
    await expect(figure(page, 'Omar: 7 of 10 right')).toBeVisible();
  }
  await expect(figure(lia, 'New badge: First win')).toBeVisible();
  await expect(figure(omar, 'New badge: First win')).toHaveCount(0);
  await look(lia, 'challenge-won');
  await look(omar, 'challenge-lost');

  await tap(omar, 'Rematch');
  await expect(part(lia, 'invite')).toHaveText(/Omar challenges you!Divide, level 3/);
  await look(lia, 'challenge-rematch');
  await tap(lia, 'Accept');
  await begun(lia, omar);
  await omar.evaluate(() => window.history.back());
  await tap(omar, 'Close', 'Leave the challenge');
  await look(omar, 'challenge-leave');
  await tap(omar, 'Yes, leave');
  await sees(lia, 'Omar left the challenge.');
  await sees(omar, 'You left, so Lia wins this one.');

  await Promise.all([lia, omar].map(openHistory));
  await expect(history(lia)).toHaveText([/Won against Omar0\/10$/, /Won against Omar9\/10$/]);
  await expect(history(omar)).toHaveText([/Lost to Lia0\/10$/, /Lost to Lia7\/10$/]);
  await look(omar, 'challenge-history');
});

test('acceptance 9: an unanswered invite expires after 30 s, whatever the clocks say', async ({
  page: lia,
  newDevice,
}) => {
  const omar = await newDevice();
  await omar.clock.install({ time: Date.now() + 20 * 60_000 });
  const { challenges } = await classmates(lia, omar);
  await tap(lia, 'Challenge Omar', 'Send invite');
  for (const page of [lia, omar])
    await expect(figure(page, /^(2\d|30) seconds left$/)).toBeVisible();
  await look(lia, 'invite-sent');
  await look(omar, 'invite-received');

  await expect(lia.getByText('The invite has expired.')).toBeVisible({ timeout: 50_000 });
  const [invite] = (await challenges.get()).docs;
  expect(invite.get('state')).toBe('expired');
  expect(invite.updateTime.toMillis() - invite.get('createdAt')).toBeGreaterThanOrEqual(30_000);
  await expect(part(omar, 'invite')).toHaveCount(0);

  await tap(lia, 'Challenge Omar', 'Send invite');
  await tap(omar, 'Decline');
  await sees(lia, 'Omar can’t play just now.');
  for (const wayOut of ['Cancel invite', 'Settings']) {
    await tap(lia, 'Challenge Omar', 'Send invite');
    await expect(part(omar, 'invite')).toBeVisible();
    await tap(lia, wayOut);
    await expect(part(omar, 'invite')).toHaveCount(0);
  }
});

test('a short cut, a reload and a cut that takes both pupils lose nobody the race', async ({
  page: lia,
  newDevice,
}) => {
  test.slow();
  const omar = await newDevice();
  await classmates(lia, omar);
  await openTab(omar, 'Challenge');
  await tap(omar, 'Challenge Lia');
  await expect(button(omar, 'Send invite')).toBeVisible();
  await tap(lia, 'Challenge Omar', 'Send invite');
  await tap(omar, 'Accept');
  await begun(lia, omar);

  await race(omar, right(1));
  const { sum } = await readQuestion(omar);
  await omar.reload();
  expect((await race(omar, right(1)))[0].sum).toBe(sum);
  await Promise.all([race(lia, right(1)), omar.waitForTimeout(4000)]);
  await setOffline(true, omar);
  const mended = omar.waitForTimeout(11_500).then(() => setOffline(false, omar));
  await Promise.all([race(omar, right(2)), mended]);
  await expect(bar(lia, 'Omar: 4 of 10 answered')).toBeVisible();
  await expect(bar(omar, 'Lia: 1 of 10 answered')).toBeVisible();

  // Both get all ten. Omar finishes first, and Lia is back first.
  await setOffline(true, lia, omar);
  const finishing = Promise.all([race(omar, right(6)), race(lia, right(8))]).then(async () => {
    await sees(omar, 'You have finished!');
    await look(lia, 'challenge-offline');
  });
  await Promise.all([finishing, lia.waitForTimeout(21_000)]);
  await race(lia, right(1));
  await setOffline(false, lia);
  await lia.waitForTimeout(2000);
  await sees(lia, 'Waiting for Omar to finish');
  await setOffline(false, omar);
  for (const page of [lia, omar])
    await expect(figure(page, 'Winner, Omar: 10 of 10 right')).toBeVisible();
});

test('a long cut loses with nobody watching, and every screen has the one score', async ({
  page: lia,
  newDevice,
}) => {
  test.slow();
  const [omar, teacher] = [await newDevice(), await newDevice()];
  const { school } = await classmates(lia, omar);
  await tap(lia, 'Challenge Omar', 'Send invite');
  await tap(omar, 'Accept');
  await Promise.all([race(lia, '0111111111'), race(omar, right(4))]);
  await expect(bar(omar, 'Lia: 10 of 10 answered')).toBeVisible();
  await expect(bar(lia, 'Omar: 4 of 10 answered')).toBeVisible();
  await tap(lia, 'Leave the challenge', 'Yes, leave', 'Switch player');

  await setOffline(true, omar);
  await Promise.all([race(omar, right(3)), school.openOn(teacher), omar.waitForTimeout(22_000)]);
  await setOffline(false, omar);
  await sees(omar, 'Your connection dropped, so Lia wins this one.');
  await tap(lia, 'Lia');
  for (const page of [lia, omar]) {
    await expect(figure(page, 'Winner, Lia: 9 of 10 right')).toBeVisible();
    await expect(figure(page, 'Omar: 7 of 10 right')).toBeVisible();
  }
  await expect(figure(lia, 'New badge: First win')).toBeVisible();

  await Promise.all([openHistory(omar), tap(teacher, /^Omar/)]);
  for (const page of [omar, teacher]) await expect(history(page)).toHaveText([/Lost to Lia7\/10$/]);
});

test('a race asks before it ends a saved game, and its result waits for a pupil who has gone', async ({
  page: lia,
  newDevice,
}) => {
  const omar = await newDevice();
  const { challenges } = await classmates(lia, omar);
  await startRound(omar);
  await answer(omar, right(1));
  await readQuestion(omar);
  await restart(omar);
  await tap(lia, 'Challenge Omar');
  await chooseTopic(lia, 'Subtract', 1);
  await tap(lia, 'Send invite');
  await tap(omar, 'Accept');
  await look(omar, 'challenge-saved-game');
  await tap(omar, 'End it and race');
  await Promise.all([race(lia, right(10)), race(omar, right(3))]);
  await expect(bar(lia, 'Omar: 3 of 10 answered')).toBeVisible();
  await tap(lia, 'Leave the challenge', 'Yes, leave');
  await sees(lia, 'Your result is on its way');
  await openTab(lia, 'Play');
  await startRound(lia);

  await setOffline(true, omar);
  await race(omar, right(2));
  await tap(omar, 'Leave the challenge', 'Yes, leave');
  await expect(heading(omar, "You're offline")).toBeVisible();
  await Promise.all([sees(lia, 'You won your race with Omar!'), setOffline(false, omar)]);
  await expect(figure(omar, 'Omar: 3 of 10 right')).toBeVisible();
  await sees(omar, '2 more right answers came too late');
  await look(omar, 'challenge-late');
  await restart(lia);
  await expect(heading(lia, 'You win!')).toBeVisible();
  await openHistory(omar);
  await expect(history(omar)).toHaveText([/Lost to Lia3\/10$/, /Practice.*1\/1$/]);
  await tap(omar, 'Back');

  await restart(lia);
  await openTab(lia, 'Challenge');
  await tap(lia, 'Challenge Omar');
  await expect(radio(lia, 'Subtract')).toBeChecked();
  await tap(lia, 'Send invite');
  await tap(omar, 'Accept');
  await begun(omar);
  // The rules refuse a count that would be a step back.
  const live = (await challenges.get()).docs.find((each) => each.get('state') === 'live');
  await live.ref.collection('progress').doc(live.get('toPupil')).update({ answered: 5 });
  await sees(omar, "Your answers couldn't be sent");
  await expect(omar.getByRole('tab', { name: 'Challenge', selected: true })).toBeVisible();
});

test('the lobby follows who is at Home, and says when it is offline', async ({
  page: lia,
  newDevice,
}) => {
  const omar = await newDevice();
  await classmates(lia, omar);
  await expect(button(lia, 'Challenge Omar')).toBeVisible();
  await tap(omar, 'Switch player');
  await sees(lia, 'Nobody else is here yet');
  await look(lia, 'lobby-empty');

  await lia.context().setOffline(true);
  await expect(heading(lia, "You're offline")).toBeVisible();
  await look(lia, 'lobby-offline');
  await tap(omar, 'Omar');
  await lia.context().setOffline(false);
  await expect(button(lia, 'Challenge Omar')).toBeVisible();
});
