// A child keeps one profile through joining, linking and leaving, on every device.
import { callAs } from '../support/http';
import { adminDb } from '../support/admin';
import {
  button,
  expect,
  field,
  heading,
  hold,
  openTab,
  part,
  radio,
  sees,
  storedText,
  tap,
  test,
} from './support/device';
import { gamesOf, makeFamily } from './support/family';
import { look } from './support/look';
import { answer, quit, startRound } from './support/playing';
import { fillJoin, freshName, makeClass, signIn } from './support/school';
import { openWith } from './support/stored';

async function play(page, marks) {
  await startRound(page);
  await answer(page, marks);
  await quit(page);
  await tap(page, 'Home');
}

test('a family’s child who also joined at school becomes one child, with tasks and all games', async ({
  page,
  context,
  newDevice,
}) => {
  const [school, family] = await Promise.all([makeClass(['Lia']), makeFamily({ Lia: ['110'] })]);
  await Promise.all([
    family.play(school.pupilIds[0], '1111'),
    school.setTask({ title: 'Doubles' }),
  ]);
  await family.openOn(page);
  await tap(page, 'Join a class with Lia');
  await field(page, 'Class code').fill(school.code);
  await tap(page, 'Join class');
  await sees(page, 'become one profile');
  await look(page, 'join-child-taken');
  await tap(page, 'Ask the teacher to link us', 'Play here as Lia');
  await expect(button(page, 'Add')).toBeVisible();
  await context.setOffline(true);
  await play(page, '10');

  const teacher = await newDevice();
  await school.openOn(teacher);
  await sees(teacher, 'makes the two one pupil');
  await look(teacher, 'class-link-request');
  await tap(teacher, 'Approve');
  await expect(button(teacher, 'Approve')).toHaveCount(0);
  await context.setOffline(false);

  await expect.poll(() => gamesOf(school.pupilIds[0])).toBe(3);
  expect(await family.childIds()).toEqual(school.pupilIds);
  await openTab(page, 'Tasks');
  await expect(button(page, 'Start Doubles')).toBeVisible();
  await openTab(page, 'Me');
  await tap(page, 'Statistics');
  await expect(part(page, 'history-row')).toHaveCount(3);

  await part(teacher, 'roster-row').click();
  await tap(teacher, 'Manage this pupil', 'Undo the parent’s link');
  await look(teacher, 'undo-link');
  await hold(teacher, 'Undo the link');
  await expect.poll(family.childIds).toEqual([]);
});

test('a link asked for on a tablet merges, though its approval is dismissed on a phone', async ({
  page,
  newDevice,
}) => {
  const [school, family] = await Promise.all([makeClass(['Zoë B']), makeFamily()]);
  await openWith(page, { Zoë: [{ marks: '110' }], Omar: [] });
  await tap(page, 'Add a player');
  await signIn(page, family.name);
  await tap(page, /^Link with school/);
  await fillJoin(page, school.code, 'Zoë B');
  await tap(page, 'Ask the teacher to link us');
  await sees(page, 'Say above whether');
  await radio(page, 'Yes, as Zoë').click();
  await look(page, 'link-with-school');
  await tap(page, 'Ask the teacher to link us');
  await sees(page, 'Waiting for the teacher to approve');
  await page.goto('about:blank');

  const phone = await newDevice();
  await Promise.all([family.openOn(phone), family.approveAt(school)]);
  await tap(phone, 'Dismiss');
  await expect(button(phone, 'Dismiss')).toHaveCount(0);

  await page.goto('/');
  await expect(button(page, 'Zoë B')).toHaveCount(1);
  await expect(button(page, 'Zoë')).toHaveCount(0);
  await tap(phone, 'Report for Zoë B');
  await expect(part(phone, 'history-row')).toHaveText([/2\/3$/]);
});

test('a home profile whose class is deleted can be added to a family', async ({ page }) => {
  const school = await makeClass();
  await openWith(page, { Lia: [{ marks: '110' }], Omar: [] });
  await tap(page, 'Lia');
  await openTab(page, 'Me');
  await tap(page, /^Join a class/);
  await field(page, 'Class code').fill(school.code);
  await tap(page, "Let's go");
  await expect(field(page, 'Class code')).toHaveCount(0);
  await callAs(school.teacher, 'deleteClass', { classId: school.classId });

  await page.goto('/');
  await tap(page, 'Add a player');
  await signIn(page, freshName('Parent'), 'parent');
  await tap(page, 'Add Lia to your family', 'Report for Lia');
  await expect(part(page, 'history-row')).toHaveText([/2\/3$/]);
});

test('pupils who leave go from the class tablet, and are deleted only if that is ticked', async ({
  page,
}) => {
  const school = await makeClass(['Ben', 'Lia', 'Omar', 'Zoë']);
  const everyone = [...school.pupilIds, await (await makeFamily()).add('Mia', school.code)];
  const onServer = async () =>
    (await adminDb.getAll(...everyone.map((id) => adminDb.doc(`pupils/${id}`)))).flatMap(
      (pupil) => pupil.get('nickname') ?? [],
    );
  await school.openOn(page);
  await tap(page, 'More', 'Add class to this device', 'Add to this device');
  await sees(page, 'Ready to play on this device.');

  for (const name of ['Ben', 'Lia']) {
    await part(page, 'roster-row').filter({ hasText: name }).click();
    await tap(page, 'Manage this pupil', 'Remove from class');
    await expect(page.getByRole('checkbox')).not.toBeChecked();
    if (name === 'Lia') await page.getByRole('checkbox').click();
    else await look(page, 'remove-from-class');
    await hold(page, 'Remove from class');
    await expect(heading(page, 'Maple class')).toBeVisible();
  }
  await expect.poll(onServer).toEqual(['Ben', 'Omar', 'Zoë', 'Mia']);
  await expect.poll(() => storedText(page)).not.toContain(everyone[0]);

  await tap(page, 'More', 'Delete class');
  await page.getByRole('checkbox', { name: /2 pupils.*Omar, Zoë/, checked: false }).click();
  await look(page, 'delete-class-and-pupils');
  await hold(page, 'Delete class');
  await expect.poll(onServer).toEqual(['Ben', 'Mia']);
});
