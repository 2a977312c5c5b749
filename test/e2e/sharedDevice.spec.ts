import {
  button,
  expect,
  field,
  heading,
  hold,
  part,
  sees,
  setVisible,
  storedText,
  tap,
  test,
  text,
} from './support/device';
import { readQuestion } from './support/playing';
import { fillJoin, freshName, joinClass, makeClass, PIN, signInAs } from './support/school';
import { openWith } from './support/stored';
import { callAs } from '../support/http';

async function leaveForFiveMinutes(page) {
  await setVisible(page, false);
  await page.clock.fastForward('05:00');
  await setVisible(page, true);
  await sees(page, 'Enter your PIN');
}

test('the PIN check hides open dialogs, and another adult gets none of the screens', async ({
  page,
}) => {
  const school = await makeClass(['Lia']);
  await school.setTask({});
  await page.clock.install();
  await school.openOn(page);
  await tap(page, 'More', 'Add class to this device', 'Add to this device');
  await sees(page, 'Ready to play on this device.');
  await tap(page, 'More');
  await leaveForFiveMinutes(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tap(page, ...PIN, 'Worksheets');
  await field(page, 'Title').fill('Extra help for Lia');
  await tap(page, 'Generate booklet', 'Back', 'Back', 'Edit Number bonds');
  await leaveForFiveMinutes(page);
  await tap(page, ...PIN, 'Back', 'Back', 'Settings', /^Sign out/);
  await tap(page, 'Add a player', "I'm a teacher/parent");
  await signInAs(page, freshName('Parent'));
  await tap(page, ...PIN, /^I'm a parent/);
  await sees(page, 'No children yet');
  await tap(page, /^Worksheets/);
  await expect(button(page, 'Generate booklet')).toBeVisible();
  await expect(text(page, 'Extra help for Lia')).toHaveCount(0);
});

test('taking off a pupil who has lost their last adult warns that it is for good', async ({
  page,
}) => {
  const { code, classId, teacher, pupil } = await makeClass();
  await joinClass(page, code, 'Lia');
  await tap(page, 'Switch player');
  await callAs(teacher, 'removeFromClass', { classId, pupilId: (await pupil('Lia')).id });

  await tap(page, 'Settings', /^For grown-ups/, ...'1985', 'Remove Lia');
  await sees(page, 'nobody could add this profile to a device again');
  await hold(page, 'Delete profile and all games');
  await expect(heading(page, 'Tallyhop')).toBeVisible();
});

test('a hold by keyboard counts only while the key stays on the button', async ({ page }) => {
  await openWith(page, { Lia: [], Omar: [] });
  await tap(page, 'Settings', /^For grown-ups/, ...'1985', 'Remove Lia');
  const erase = button(page, 'Delete profile and all games');
  await erase.press('Space+Tab');
  await page.waitForTimeout(1500);
  await erase.press('Space');
  await expect(erase).toBeVisible();
  await erase.press('Space', { delay: 2500 });
  await expect(button(page, /^Remove /)).toHaveText([/Omar/]);
});

test('a slow join that was left does not interrupt the next child', async ({ page }) => {
  const school = await makeClass();
  await openWith(page, { Lia: [] });
  const held = new Promise((resolve) => page.route('**/joinClass', resolve));
  await tap(page, 'Switch player', 'Add a player', "I'm a pupil");
  await fillJoin(page, school.code, 'Omar');
  await tap(page, "Let's go", 'Back', 'Back', 'Lia', 'Add', 'Start');

  await (await held).continue();
  await expect.poll(() => storedText(page)).toContain('Omar');
  await tap(page, '7');
  await expect(part(page, 'entry')).toHaveText('7');
});

test('the second half of a double tap does nothing on the screen that the first opened', async ({
  page,
  newDevice,
}) => {
  const doubleTap = (on, name) => button(on, name).dblclick({ delay: 40 });
  await openWith(page, { Lia: [] });
  await tap(page, 'Add');
  await doubleTap(page, 'Start');
  await tap(page, 'Pause');
  await doubleTap(page, 'Keep playing');
  await readQuestion(page);
  await expect(page.getByTestId('entry')).toHaveText('');

  const teacher = await newDevice();
  await (await makeClass()).openOn(teacher);
  await doubleTap(teacher, 'New task');
  await doubleTap(teacher, 'Back');
  await sees(teacher, 'No tasks yet.');
});
