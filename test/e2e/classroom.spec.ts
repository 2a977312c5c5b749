import { randomUUID } from 'node:crypto';
import {
  button,
  expect,
  field,
  heading,
  hold,
  openTab,
  part,
  sees,
  tap,
  test,
  text,
} from './support/device';
import { look } from './support/look';
import { answer, quit, startRound } from './support/playing';
import { joinClass, makeClass } from './support/school';
import { adminDb } from '../support/admin';
import { callAs } from '../support/http';
import { sampleNicknames } from '../support/samples';

test("acceptance 10: a game played offline reaches the teacher's report", async ({
  page,
  newDevice,
}) => {
  const school = await makeClass();
  const pupil = await newDevice();
  await joinClass(pupil, school.code, 'Lia');
  await pupil.context().setOffline(true);
  await startRound(pupil, 'Multiply', 4);
  await answer(pupil, '1101101110');
  await tap(pupil, 'Home');
  await openTab(pupil, 'Me');
  await sees(pupil, '1 game is waiting to be sent');
  await look(pupil, 'me-waiting');
  await tap(pupil, 'Statistics');
  await expect(part(pupil, 'history-row')).toHaveText([/7\/10$/]);
  await sees(pupil, "You're offline");
  await tap(pupil, 'Back');

  await school.openOn(page);
  await part(page, 'roster-row').click();
  await sees(page, 'No games yet');
  await pupil.context().setOffline(false);
  await expect(part(page, 'history-row')).toHaveText([/Multiply, level 4.*7\/10$/]);
  await expect(text(pupil, 'waiting to be sent')).toHaveCount(0);
  await expect(part(page, 'tricky-facts')).toHaveText(/^Tricky facts:(,? \d+\s×\s\d+){3}$/);
  await look(page, 'report');
  await part(page, 'history-row').click();
  await expect(page.getByRole('listitem')).toHaveCount(10);
});

test('28 names pasted from a spreadsheet become pupils who all play offline', async ({
  page,
  context,
}) => {
  test.slow();
  const names = sampleNicknames(28);
  const pasted = `\r\n${names.map((name, at) => (at % 5 ? `${name}\t` : `  ${name} \r\n`)).join('\r\n')}\r\n`;
  const school = await makeClass();
  await school.openOn(page);
  await tap(page, 'Add pupils');

  const list = field(page, 'First names or nicknames');
  await list.fill('Lia\n\nOm4r\nlia');
  await tap(page, 'Check the names', 'Add 3 pupils');
  await sees(page, 'Use letters only');
  await sees(page, 'This is in the list twice.');
  await look(page, 'add-pupils-problems');
  await tap(page, 'Back');
  await expect(list).toHaveValue('Lia\n\nOm4r\nlia');
  await list.fill(pasted);
  await tap(page, 'Check the names');
  await tap(page, 'Add 28 pupils');
  await expect(part(page, 'roster-row')).toHaveCount(28);

  await tap(page, 'More', 'Add class to this device');
  await look(page, 'add-to-device');
  await tap(page, 'Add to this device');
  await sees(page, 'Ready to play on this device.');
  await tap(page, 'Back', 'Go to the players');
  await look(page, 'picker-class');

  await context.setOffline(true);
  for (const name of names) {
    await tap(page, name, 'Add', 'Start');
    await answer(page, '1');
    await quit(page);
    await tap(page, 'Home', 'Switch player');
  }
  await context.setOffline(false);
  const pupils = adminDb.collection('pupils').where('classId', '==', school.classId);
  await expect
    .poll(async () => (await pupils.get()).docs.map((pupil) => pupil.get('totalCorrect')), {
      timeout: 60_000,
    })
    .toEqual(names.map(() => 1));
});

test('a full class with the longest names, its code and its menu', async ({ page, context }) => {
  const className = 'Year 4 Wednesday morning mathematics set';
  const school = await makeClass(
    sampleNicknames(60).map((name) => `Maximiliana-${name}`),
    className,
  );
  await school.setTask({
    title: 'Multiplication and division facts for the end-of-term review',
    operation: 'mixed',
  });
  await school.openOn(page);
  await expect(text(page, 'Assigned')).toHaveCount(60);
  await sees(page, 'Works for 14 more days');
  await look(page, 'class-full');

  const first = await part(page, 'class-code').textContent();
  await tap(page, 'Show');
  await sees(page, first);
  await look(page, 'board');
  await tap(page, 'Back', 'New code', 'Keep the code');
  await expect(part(page, 'class-code')).toHaveText(first);
  await tap(page, 'New code', 'Replace the code');
  await expect(part(page, 'class-code')).not.toHaveText(first);
  await tap(page, 'More');
  await look(page, 'class-menu');
  const held = new Promise((resolve) => page.route('**/endCode', resolve));
  await tap(page, 'End the code', 'End the code');
  await expect(button(page, 'End the code')).toHaveAttribute('aria-busy', 'true');
  await (await held).continue();
  await sees(page, 'Nobody can join until you make a new code.');
  await tap(page, 'New code');
  await expect(part(page, 'class-code')).toHaveText(new RegExp(`^(?!${first})\\w{3} \\w{3}$`));

  await tap(page, 'More', 'Rename class');
  await field(page, 'Class name').fill('Oak class');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tap(page, 'Back');
  await sees(page, '60 pupils');
  await look(page, 'teacher-home');

  await context.setOffline(true);
  await tap(page, /^Oak class/);
  await expect(heading(page, "You're offline")).toBeVisible();
  await look(page, 'class-offline');
  await context.setOffline(false);
  await expect(part(page, 'roster-row')).toHaveCount(60);
});

test('a pupil keeps their history on being removed, and when a class is deleted', async ({
  page,
  newDevice,
}) => {
  const [first, second] = [await makeClass(), await makeClass()];
  const pupil = await newDevice();
  await joinClass(pupil, first.code, 'Lia');
  await startRound(pupil);
  await answer(pupil, '111');
  await quit(pupil);
  await tap(pupil, 'Home');
  await openTab(pupil, 'Tasks');

  await first.openOn(page);
  await part(page, 'roster-row').click();
  await tap(page, 'Manage this pupil');
  await look(page, 'pupil-menu');
  await tap(page, 'Remove from class');
  await hold(page, 'Remove from class');
  await sees(page, 'No pupils yet');

  await tap(pupil, 'Join a class');
  await field(pupil, 'Class code').fill(second.code);
  await tap(pupil, "Let's go");
  const teacher = await newDevice();
  await second.openOn(teacher);
  await part(teacher, 'roster-row').click();
  await expect(part(teacher, 'history-row')).toHaveText([/3\/3$/]);

  await tap(teacher, 'Back', 'Back', 'Settings');
  await expect(button(teacher, 'Delete Maple class')).toBeVisible();
  await look(teacher, 'grown-up-settings');
  await tap(teacher, 'Delete Maple class');
  await hold(teacher, 'Delete class');
  await sees(teacher, 'Maple class is deleted.');

  await openTab(pupil, 'Me');
  await expect(button(pupil, /^Join a class/)).toBeVisible();
  await tap(pupil, 'Statistics');
  await expect(part(pupil, 'history-row')).toHaveText([/3\/3$/]);
});

test('a class opens even if its card changes under the finger', async ({ page }) => {
  const { teacher, classId, openOn } = await makeClass();
  await openOn(page);
  await tap(page, 'Back');
  await button(page, 'Maple class, 0 pupils').hover();
  await page.mouse.down();
  await callAs(teacher, 'addPupils', { requestId: randomUUID(), classId, nicknames: ['Lia'] });
  await sees(page, 'Played today');
  await page.mouse.up();
  await expect(part(page, 'roster-row')).toHaveCount(1);
});
