import {
  button,
  expect,
  field,
  figure,
  heading,
  hold,
  openTab,
  part,
  sees,
  storedText,
  tap,
  test,
  text,
} from './support/device';
import { makeFamily } from './support/family';
import { look } from './support/look';
import { answer, quit, startRound } from './support/playing';
import { fillJoin, freshName, joinClass, makeClass, PIN, signIn } from './support/school';
import { openWith } from './support/stored';
import { adminDb } from '../support/admin';

async function parentWithChild(page, name = freshName('Parent')) {
  await page.goto('/');
  await signIn(page, name, 'parent');
  await sees(page, 'No children yet');
  await look(page, 'parent-home-empty');
  await tap(page, 'Add a child');
  await field(page, 'First name or nickname').fill('Lia');
  await tap(page, 'Add child');
  await expect(button(page, 'Play here as Lia')).toBeVisible();
  return name;
}

test('acceptance 1: a signed-in parent adds a home pupil', async ({ page }) => {
  await parentWithChild(page);
  await tap(page, 'Play here as Lia');
  await sees(page, 'Beginner');
  await expect(figure(page, 'Best streak 0')).toBeVisible();
  await openTab(page, 'Me');
  await tap(page, 'Statistics');
  await sees(page, 'Play your first game to see your progress.');
});

test("an offline game reaches the parent's report, and a new phone gets it all", async ({
  page,
  context,
  newDevice,
}) => {
  const name = await parentWithChild(page);
  await tap(page, 'Play here as Lia');
  await context.setOffline(true);
  await startRound(page);
  await answer(page, '1101');
  await quit(page);

  const phone = await newDevice();
  await phone.goto('/');
  await signIn(phone, name);
  await tap(phone, 'Report for Lia');
  await sees(phone, 'No games yet');
  await look(phone, 'report-empty');
  await context.setOffline(false);
  await expect(part(phone, 'history-row')).toHaveText([/3\/4$/]);

  await tap(phone, 'Manage this pupil', 'Rename');
  await field(phone, 'First name or nickname').fill('Lia Rose');
  await tap(phone, 'Save');
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await tap(page, 'Home');
  await expect(heading(page, 'Lia Rose')).toBeVisible();

  await tap(phone, 'Manage this pupil', 'Add to this device', 'Add to this device');
  await sees(phone, 'Ready to play on this device.');
  await tap(phone, 'Back', 'Play here as Lia Rose');
  await expect(figure(phone, 'Best streak 2')).toBeVisible();
  await openTab(phone, 'Me');
  await tap(phone, 'Statistics');
  await part(phone, 'history-row').click();
  await expect(phone.getByRole('listitem')).toHaveCount(4);
});

test('a parent adopts one profile, joins another to a class, and links a third', async ({
  page,
  newDevice,
}) => {
  const school = await makeClass(['Zoë']);
  await openWith(page, { Lia: [{ marks: '1111111110' }], Omar: [], Zoë: [{ marks: '110' }] });
  await tap(page, 'Add a player');
  const parent = freshName('Parent');
  await signIn(page, parent, 'parent');
  await tap(page, 'Add Lia to your family');
  await expect(part(page, 'child')).toContainText('High');
  await look(page, 'parent-home-on-this-device');

  for (const child of ['Lia', 'Omar', 'Zoë']) {
    await tap(page, `Join a class with ${child}`);
    await field(page, 'Class code').fill(school.code);
    await tap(page, 'Join class');
  }
  await sees(page, 'if that is your child');
  await tap(page, 'Ask the teacher to link us');
  await sees(page, 'Waiting for the teacher to approve');
  await expect(part(page, 'child')).toHaveCount(3);
  await expect(part(page, 'school')).toHaveCount(2);
  await look(page, 'parent-home-waiting');

  const teacher = await newDevice();
  await school.openOn(teacher);
  await sees(teacher, `${parent} asks to follow Zoë`);
  await tap(teacher, 'Approve');
  await expect(part(teacher, 'roster-row')).toHaveCount(3);
  await expect(part(page, 'school')).toHaveCount(3);
  await expect(part(page, 'child')).toHaveCount(3);
  await tap(page, 'Report for Zoë');
  await expect(part(page, 'history-row')).toHaveText([/2\/3$/]);
});

test('a declined link gives the parent nothing, and a second parent is told why not', async ({
  page,
  newDevice,
}) => {
  const school = await makeClass(['Omar']);
  await page.goto('/');
  await signIn(page, freshName('Parent'), 'parent');
  await tap(page, /^Link with school/);
  await fillJoin(page, school.code, 'omar');
  await tap(page, 'Ask the teacher to link us');

  const teacher = await newDevice();
  await school.openOn(teacher);
  await tap(teacher, 'Decline');
  await sees(page, 'The teacher has declined your link with Omar.');
  await expect(part(page, 'child')).toHaveCount(0);
  await tap(page, 'Dismiss');
  await expect(text(page, 'declined')).toHaveCount(0);

  await (await makeFamily()).add('Ben', school.code);
  await tap(page, /^Link with school/);
  await fillJoin(page, school.code, 'Ben');
  await tap(page, 'Ask the teacher to link us');
  await sees(page, 'linked to another parent account, and a child can have only one');
  await look(page, 'link-second-parent');
});

test('acceptance 12: a deleted pupil leaves the picker, every report and their other device', async ({
  page,
  newDevice,
}) => {
  const school = await makeClass(['Omar']);
  const own = await newDevice();
  await joinClass(own, school.code, 'Lia');
  await startRound(own);
  await answer(own, '11');
  await quit(own);
  const { id } = await school.pupil('Lia');
  const games = adminDb.collection('games').where('pupilId', '==', id);
  await expect.poll(async () => (await games.get()).size).toBe(1);

  await own.context().setOffline(true);
  await tap(own, 'Play again');
  await answer(own, '1');
  await quit(own);

  await school.openOn(page);
  await tap(page, 'More', 'Add class to this device', 'Add to this device');
  await sees(page, 'Ready to play on this device.');
  await tap(page, 'Back', 'Go to the players');
  await hold(page, 'Lia');
  await tap(page, ...PIN);
  await hold(page, 'Delete profile and all games');
  await expect(button(page, 'Omar')).toBeVisible();
  await expect(button(page, 'Lia')).toHaveCount(0);
  await tap(page, 'Grown-ups', ...PIN, 'Maple class, 0 of 1 played today');
  await expect(part(page, 'roster-row')).toHaveText([/^Omar/]);

  await own.context().setOffline(false);
  await expect(heading(own, 'Tallyhop')).toBeVisible();
  await expect.poll(() => storedText(own)).not.toMatch(new RegExp(`${id}|Lia`));
  expect((await games.get()).size).toBe(0);
});

test('deleting an account deletes its children too', async ({ page }) => {
  const name = await parentWithChild(page);
  await tap(page, 'Settings', 'Delete account');
  await sees(page, 'This deletes your account');
  await hold(page, 'Delete account');
  await expect(heading(page, 'Tallyhop')).toBeVisible();
  await signIn(page, name, 'parent');
  await sees(page, 'No children yet');
});
