import {
  button,
  expect,
  figure,
  heading,
  openTab,
  part,
  restart,
  sees,
  tap,
  test,
} from './support/device';
import { look } from './support/look';
import { answer, chooseTopic, readQuestion, right } from './support/playing';
import { joinClass, makeClass } from './support/school';
import { adminDb } from '../support/admin';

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
  return adminDb.collection('challenges').where('classId', '==', school.classId);
}

async function begin(lia, omar) {
  await tap(lia, 'Challenge Omar', 'Send invite');
  await tap(omar, 'Accept');
  await Promise.all([readQuestion(lia), readQuestion(omar)]);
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

  await tap(omar, 'Home');
  await openTab(omar, 'Me');
  await tap(omar, 'Statistics');
  await expect(part(omar, 'history-row')).toHaveText([/Challenge7\/10$/]);
});

test('acceptance 9: an unanswered invite expires after 30 s, whatever the clocks say', async ({
  page: lia,
  newDevice,
}) => {
  const omar = await newDevice();
  await omar.clock.install({ time: Date.now() + 20 * 60_000 });
  const challenges = await classmates(lia, omar);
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

test('a short cut or a reload resumes a challenge, and a long cut loses it', async ({
  page: lia,
  newDevice,
}) => {
  const omar = await newDevice();
  await classmates(lia, omar);
  await begin(lia, omar);

  await omar.context().setOffline(true);
  await Promise.all([race(omar, right(2)), omar.waitForTimeout(5000)]);
  await omar.context().setOffline(false);
  await expect(bar(lia, 'Omar: 2 of 10 answered')).toBeVisible();
  await race(lia, right(1));
  await expect(bar(omar, 'Lia: 1 of 10 answered')).toBeVisible();

  const { sum } = await readQuestion(omar);
  await omar.reload();
  expect((await race(omar, right(1)))[0].sum).toBe(sum);
  await expect(bar(lia, 'Omar: 3 of 10 answered')).toBeVisible();

  await omar.context().setOffline(true);
  await sees(omar, "You're offline");
  await look(omar, 'challenge-offline');
  await expect(lia.getByText('Omar lost the connection.')).toBeVisible({ timeout: 40_000 });
  await omar.context().setOffline(false);
  await sees(omar, 'Your connection dropped, so Lia wins this one.');
  for (const page of [lia, omar])
    await expect(figure(page, 'Winner, Lia: 1 of 10 right')).toBeVisible();
});

test('leaving forfeits, and a refused write returns to the lobby', async ({
  page: lia,
  newDevice,
}) => {
  const omar = await newDevice();
  const challenges = await classmates(lia, omar);
  await begin(lia, omar);
  await omar.evaluate(() => history.back());
  await tap(omar, 'Close', 'Leave the challenge');
  await look(omar, 'challenge-leave');
  await tap(omar, 'Yes, leave');
  await sees(lia, 'Omar left the challenge.');
  await sees(omar, 'You left, so Lia wins this one.');

  await tap(omar, 'Home');
  await tap(lia, 'Challenge again');
  await begin(lia, omar);
  // As if Omar had got further on another device: this one's counts would now be a step back.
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

test('a pupil who finishes and leaves still gets the result, and one game', async ({
  page: lia,
  newDevice,
}) => {
  const omar = await newDevice();
  await classmates(lia, omar);
  await begin(lia, omar);
  await race(lia, right(10));
  await sees(lia, 'You have finished!');
  await tap(lia, 'Leave the challenge', 'Yes, leave');
  await sees(lia, 'Nobody else is here yet');
  await restart(lia);
  await tap(lia, 'Leave the challenge', 'Yes, leave');
  await openTab(lia, 'Me');

  await tap(omar, 'Leave the challenge', 'Yes, leave');
  await expect(heading(lia, 'You win!')).toBeVisible();
  await tap(lia, 'Home');
  await openTab(lia, 'Me');
  await tap(lia, 'Statistics');
  await expect(part(lia, 'history-row')).toHaveText([/Challenge10\/10$/]);
});
