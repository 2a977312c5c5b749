import {
  button,
  expect,
  field,
  heading,
  hold,
  openTab,
  part,
  restart,
  sees,
  storedText,
  tap,
  test,
  text,
} from './support/device';
import { look } from './support/look';
import { fillJoin, freshName, joinClass, makeClass, PIN, setPin, signInAs } from './support/school';
import { openWith } from './support/stored';
import { adminDb } from '../support/admin';
import { sampleNicknames } from '../support/samples';

test('a cancelled or refused sign-in stays on Welcome with a message', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await tap(page, "I'm a teacher/parent", 'Close');
  await sees(page, 'Sign-in was cancelled.');
  await tap(page, "I'm a teacher/parent", 'Have the sign-in refused');
  await sees(page, "Google didn't accept that sign-in.");
  await look(page, 'welcome-refused');
  await context.setOffline(true);
  await tap(page, "I'm a teacher/parent");
  await sees(page, "You're offline.");
  await expect(heading(page, 'Tallyhop')).toBeVisible();
});

test('a sign-in that is left before its PIN is set has to be made again', async ({ page }) => {
  await openWith(page, { Lia: [] });
  await tap(page, 'Settings', /^For grown-ups/, ...'1985', /^Sign in with Google/);
  await signInAs(page, freshName('Parent'));
  await tap(page, /^I'm a parent/);
  await sees(page, 'Choose a 4-digit PIN');
  await restart(page);
  await expect(heading(page, 'Who is playing?')).toBeVisible();
  await expect(button(page, 'Grown-ups')).toHaveCount(0);
});

test('the PIN guards the adult screens, locks, outlasts sign-out, and is reset by signing in', async ({
  page,
}) => {
  const name = freshName('Parent');
  await openWith(page, { Lia: [] });
  await tap(page, 'Switch player', 'Add a player', "I'm a teacher/parent");
  await signInAs(page, name);
  await sees(page, 'Teacher or parent?');
  await look(page, 'role');
  await tap(page, /^I'm a parent/);
  await sees(page, 'Choose a 4-digit PIN');
  await look(page, 'pin-setup');
  await tap(page, ...'1111', ...'2222');
  await sees(page, "The two PINs didn't match.");
  await setPin(page);

  await tap(page, 'Go to the players', 'Grown-ups', ...PIN, 'Settings', /^Sign out/);
  await expect(heading(page, 'Who is playing?')).toBeVisible();
  expect(await storedText(page)).not.toContain(name);
  expect(await storedText(page)).not.toMatch(new RegExp(`"${PIN}\\b`));

  await tap(page, 'Settings', /^For grown-ups/, ...'0000'.repeat(5));
  await sees(page, 'Too many tries.');
  await restart(page);
  await tap(page, 'Settings', /^For grown-ups/, ...PIN);
  await sees(page, 'Too many tries.');
  await look(page, 'check-locked');

  await tap(page, 'Forgot the PIN?');
  await signInAs(page, name);
  await setPin(page, '1357');
  await tap(page, 'Back', /^For grown-ups/, ...PIN);
  await sees(page, "That isn't the PIN.");
  await tap(page, ...'1357');
  await expect(button(page, /^Sign out/)).toBeVisible();
});

test('each way of failing to join gets its message and keeps what was typed', async ({
  page,
  context,
}) => {
  const [open, expired, full] = [
    await makeClass(['Omar']),
    await makeClass(),
    await makeClass(sampleNicknames(60)),
  ];
  await adminDb.doc(`classes/${expired.classId}`).update({ codeExpiresAt: Date.now() - 1 });
  await page.goto('/');
  await tap(page, "I'm a pupil");
  await look(page, 'join');

  const refused = async (code, nickname, message) => {
    await fillJoin(page, code, nickname);
    await tap(page, "Let's go");
    await sees(page, message);
    await expect(field(page, 'Class code')).toHaveValue(code);
    await expect(field(page, 'First name or nickname')).toHaveValue(nickname);
  };
  await refused('AB', 'Lia', 'A class code has 6 letters and numbers.');
  await refused('ZZZ ZZZ', 'Lia', 'Code not found, ask your teacher.');
  await refused(full.code, 'Lia', 'This class is full');
  await refused(expired.code, 'Lia', 'Code not found, ask your teacher.');
  await refused(open.code, 'OMAR', "Add a letter or, if that's you, ask your teacher.");
  await look(page, 'join-problem');
  await tap(page, 'Back', 'Keep editing');
  await expect(field(page, 'Class code')).toHaveValue(open.code);
  await page.setViewportSize({ width: 568, height: 320 });
  for (const [nickname, message] of [
    ['Omar', 'Add a letter'],
    ['R2D2', 'Use letters only'],
  ]) {
    await refused('AB', nickname, 'A class code has 6 letters and numbers.');
    await refused(open.code, nickname, message);
    await expect(text(page, message)).toBeInViewport({ ratio: 1 });
  }
  await context.setOffline(true);
  await refused(
    ` ${open.code.slice(0, 3)}-${open.code.slice(3)}`.toLowerCase(),
    'Lia',
    "You're offline.",
  );

  // The next try reaches the server, but its reply is lost.
  await context.setOffline(false);
  await page.route('**/joinClass', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('joinClass')),
    tap(page, "Let's go"),
  ]);
  await sees(page, "You're offline.");
  const { id } = await open.pupil('Lia');
  await restart(page);
  await tap(page, "I'm a pupil");
  await fillJoin(page, open.code, 'Lia');
  await tap(page, "Let's go");
  await expect(heading(page, 'Lia')).toBeVisible();
  expect((await open.pupil('Lia')).id).toBe(id);
});

test('a device-only profile joins a class, and its history goes with it', async ({ page }) => {
  const school = await makeClass();
  await openWith(page, { Lia: [{ marks: '1110', daysAgo: 3 }, { marks: '11' }] });
  await openTab(page, 'Challenge');
  await look(page, 'lobby-no-class');
  await tap(page, 'Join a class');
  await field(page, 'Class code').fill(school.code);
  await tap(page, "Let's go");
  await expect(part(page, 'up-next')).toBeVisible();

  const pupil = await school.pupil('Lia');
  await expect
    .poll(async () => (await pupil.get()).data())
    .toMatchObject({ totalCorrect: 5, totalAnswered: 6 });
});

test('a class profile comes off a device only once its games are sent', async ({
  page,
  context,
}) => {
  const school = await makeClass();
  await joinClass(page, school.code, 'Lia');
  await context.setOffline(true);
  await tap(page, 'Add', 'Start', 'Skip', 'Pause', 'Quit', 'Yes, quit', 'Home', 'Switch player');
  await hold(page, 'Lia');
  await tap(page, ...'1985');
  await sees(page, '1 game has not been sent yet.');
  await sees(page, "You're offline");
  await expect(button(page, 'Take off this device')).toHaveCount(0);

  await context.setOffline(false);
  await sees(page, 'Only the teacher of Lia can delete this profile.');
  await look(page, 'remove-class-profile');
  await tap(page, 'Take off this device');
  await expect(heading(page, 'Tallyhop')).toBeVisible();
  const pupil = await school.pupil('Lia');
  await expect.poll(async () => (await pupil.get()).get('totalAnswered')).toBe(1);
  await expect.poll(() => storedText(page)).not.toContain(pupil.id);
});
