import { randomUUID } from 'node:crypto';
import {
  expect,
  field,
  heading,
  openTab,
  part,
  radio,
  sees,
  storedText,
  tap,
  test,
  text,
} from './support/device';
import { look } from './support/look';
import { makeClass, PIN } from './support/school';
import { callAs } from '../support/http';

test('two classes share a tablet, from the register to taking one off', async ({
  page,
  context,
}) => {
  test.slow();
  const maple = await makeClass(['Ava', 'Ben', 'Mia', 'Niamh']);
  const { teacher, classId, pupilIds } = maple;
  const oak = await callAs(teacher, 'createClass', { requestId: randomUUID(), name: 'Oak class' });
  await callAs(teacher, 'addPupils', {
    requestId: randomUUID(),
    classId: oak.classId,
    nicknames: ['Ava'],
  });
  await callAs(teacher, 'removeFromClass', { classId, pupilId: pupilIds[3] });
  await maple.setTask({});
  await maple.openOn(page);
  const tick = (name) => page.getByRole('checkbox', { name }).click();
  const dialogCloses = () => expect(page.getByRole('dialog')).toHaveCount(0, { timeout: 30_000 });

  await test.step('a register is pasted, and a removed pupil comes back', async () => {
    await tap(page, 'More', 'Add pupils');
    await field(page, 'First names or nicknames').fill(
      'Surname, Forename\nNowak, Łucja\nHart, Ben\nStone, Mia\nTran, Mia\nByrne, Niamh',
    );
    await tap(page, 'Check the names', 'This is Mia');
    await look(page, 'check-the-names');
    await tap(page, 'Add 3 pupils');
    await expect(part(page, 'roster-row')).toHaveCount(6);
    expect((await maple.pupil('Niamh')).id).toBe(pupilIds[3]);
  });

  await test.step('pupils get a starting point, and one moves', async () => {
    await tap(page, 'More', 'Set starting points', 'Tick everyone');
    await look(page, 'starting-points');
    await tap(page, 'Choose the skill');
    await radio(page, 'Doubles').click();
    await tap(page, 'Save');
    await expect(page.getByRole('checkbox', { name: 'Doubles' })).toHaveCount(6);
    await tap(page, 'Close', 'More', 'Move pupils');
    await tick('Ava');
    await tick('Ben');
    await tap(page, 'Move 2 pupils');
    await sees(page, 'Oak class already has Ava.');
    await look(page, 'move-pupils');
    await tick('Ava');
    await tap(page, 'Move 1 pupil');
    await dialogCloses();
    await expect(part(page, 'roster-row')).toHaveCount(5);
  });

  await test.step('both classes are told apart, and have their tasks offline', async () => {
    await tap(page, 'More', 'Add class to this device', 'Add to this device');
    await dialogCloses();
    await tap(page, 'Back', /^Oak class/, 'More', 'Add class to this device', 'Add to this device');
    await dialogCloses();
    await tap(page, 'More', 'Rename class');
    await field(page, 'Class name').fill('Elm class');
    await tap(page, 'Save');
    await dialogCloses();
    await context.setOffline(true);
    await tap(page, 'Back', 'Go to the players');
    await expect(heading(page, 'Elm class')).toBeVisible();
    await expect(text(page, 'Beginner')).toHaveCount(0);
    await look(page, 'picker-two-classes');
    await tap(page, 'Ava, Maple class');
    await openTab(page, 'Tasks');
    await sees(page, 'Number bonds');
    await context.setOffline(false);
  });

  await test.step('opening a profile is not playing, and a class comes off', async () => {
    await tap(page, 'Switch player', 'Grown-ups', ...PIN, /^Maple class/);
    await expect(part(page, 'roster-row').first()).toHaveText(/Ava.*Not played yet/);
    await tap(page, 'More', 'Take class off this device', 'Take off this device');
    await dialogCloses();
    await expect.poll(() => storedText(page)).not.toMatch(/Niamh|Maple|Number bonds/);
    expect(await storedText(page)).toContain('Elm class');
  });
});
