import { DAY_MS } from '../../src/core';
import { adminDb } from '../support/admin';
import { button, expect, field, heading, hold, part, sees, tap, test } from './support/device';
import { makeFamily } from './support/family';
import { look } from './support/look';
import { makeClass, PIN } from './support/school';

test('Parent Home tells each child’s week, needs, class and tasks, and warns before a loss', async ({
  page,
}) => {
  const [school, family] = await Promise.all([makeClass(['Omar']), makeFamily()]);
  const lia = await family.add('Lia', school.code);
  await Promise.all([
    family.play(lia, '1111111100'),
    school.setTask({ title: 'Doubles' }),
    school.setTask({
      title: 'Pairs that make 10',
      dueAt: Date.now() - 2 * DAY_MS,
      assignees: [lia],
    }),
    school.setTask({ title: 'For Omar', assignees: school.pupilIds }),
  ]);
  // The emulator can miss a write that lands just as a listener opens, so the triggers finish first.
  const records = adminDb.collection('taskProgress').where('pupilId', '==', lia);
  await expect.poll(async () => (await records.get()).size).toBe(2);
  await expect.poll(async () => (await adminDb.doc(`summaries/${lia}`).get()).get('games')).toBe(1);
  await family.openOn(page);
  await expect(part(page, 'week')).toContainText(/1 day.*1 minute/);
  await expect(part(page, 'facts-known')).toContainText('facts known');
  await expect(part(page, 'help')).toContainText(/Go over .* with Lia/);
  await expect(part(page, 'school')).toContainText(/Maple class.*2 tasks to do/);
  await expect(part(page, 'owed-task')).toHaveText([/Doubles.*Due/, /Pairs.*Was due/]);
  await look(page, 'parent-home');

  await tap(page, 'Add a child');
  await field(page, 'First name or nickname').fill(' lia');
  await tap(page, 'Add child');
  await sees(page, 'You already have a child called Lia.');
  await expect(button(page, 'Add anyway')).toBeVisible();
  await look(page, 'add-child-namesake');
  await field(page, 'First name or nickname').fill('Ben');
  await tap(page, 'Add child');
  await expect(part(page, 'week')).toHaveCount(2);
  await look(page, 'parent-home-two');

  await tap(page, 'Manage Ben', 'Rename');
  await field(page, 'First name or nickname').fill('Lia');
  await tap(page, 'Save');
  await sees(page, 'You already have a child called Lia.');
  await tap(page, 'Close', 'Discard');
  await family.add('Wilhelmina-Rose', school.code);
  await family.add('Zoë');
  await expect(part(page, 'week')).toHaveCount(4);
  // Her task was written just as her card's listener opened, which the emulator can miss.
  await page.reload();
  await tap(page, ...PIN);
  await expect(part(page, 'owed-task')).toHaveCount(3);
  await look(page, 'parent-home-four');
  await school.setTask({ title: 'Halves' });
  await expect(part(page, 'owed-task')).toHaveCount(5);

  await tap(page, 'Manage Lia', 'Delete profile and all games');
  await sees(page, 'Their class loses Lia too');
  await tap(page, 'Close', 'Settings', 'Delete account');
  await sees(page, /Their class.* lose.* Lia and Wilhelmina-Rose too/);
  await look(page, 'delete-account');
  await tap(page, 'Close', 'Back', 'Manage Lia', 'Take out of the class');
  await look(page, 'leave-class');
  await hold(page, 'Take out of the class');
  await expect(button(page, 'Join a class with Lia')).toBeVisible();

  await tap(page, 'Play here as Lia');
  await expect(button(page, 'Add')).toBeVisible();
  await expect(heading(page, 'Lia')).toBeVisible();
});
