import { addressOf, GROWN_UP_ADDRESSES } from '../../src/app/navigation/addresses';
import {
  button,
  expect,
  heading,
  hold,
  restart,
  sees,
  setVisible,
  storedRecords,
  storedText,
  tap,
  test,
} from './support/device';
import { look } from './support/look';
import { freshName, makeClass, PIN, signIn, signInAs } from './support/school';
import { openWith } from './support/stored';

/** The check is all there is: no other action or field can be reached. */
async function meetsGuard(page) {
  await sees(page, 'Enter your PIN');
  await expect(button(page, /^(?!(\d|Back|Delete|Forgot the PIN\?)$)/)).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
}

const idIn = (page, name) => new URL(page.url()).searchParams.get(name);

test('every grown-ups’ screen meets the guard, however it is reached', async ({ page }) => {
  const school = await makeClass(['Lia']);
  const task = await school.setTask({});
  await page.clock.install();
  await school.openOn(page);

  await test.step('at the start, with no profile on the device', async () => {
    await restart(page);
    await meetsGuard(page);
    await tap(
      page,
      ...PIN,
      /^Maple class/,
      'More',
      'Add class to this device',
      'Add to this device',
    );
    await sees(page, 'Ready to play on this device.');
  });

  await tap(page, 'More', 'Add pupils');
  await page.getByRole('textbox').fill('Omar');
  await page.evaluate(() => history.back());
  await expect(heading(page, 'Leave without saving?')).toBeVisible();
  await expect(page).toHaveURL(/page=add-pupils/);
  await tap(page, 'Discard', 'Print', 'Worksheets', 'Generate booklet');
  await expect(page).toHaveURL(/bookletId=/);
  const ids = {
    bookletId: idIn(page, 'bookletId'),
    classId: school.classId,
    pupilId: school.pupilIds[0],
    taskId: task.id,
    playerId: JSON.parse((await storedRecords(page))['tallyhop/players']).data.ids[0],
  };
  await expect.poll(() => storedText(page)).toContain(ids.bookletId);

  const addresses = Object.entries(GROWN_UP_ADDRESSES).map(([name, { params }]) =>
    addressOf({
      name,
      params: Object.fromEntries(Object.keys(params).map((key) => [key, ids[key]])),
    }),
  );
  for (const address of addresses) {
    await test.step(`${address}, typed and after the background`, async () => {
      await page.goto(address);
      await meetsGuard(page);
      await tap(page, ...PIN);
      await expect(heading(page, 'Grown-ups only')).toHaveCount(0);
      await expect(page.getByRole('button').first()).toBeVisible();
      await setVisible(page, false);
      await page.clock.fastForward('05:00');
      await setVisible(page, true);
      await meetsGuard(page);
      await expect(page).toHaveURL(address);
    });
  }
  for (const address of addresses.reverse().slice(1)) {
    await page.goBack();
    await meetsGuard(page);
    await expect(page).toHaveURL(address);
  }

  await test.step('by Forward, and by a long press', async () => {
    await tap(page, 'Back', 'Grown-ups', ...PIN);
    await expect(heading(page, 'Your classes')).toBeVisible();
    await page.goBack();
    await expect(heading(page, 'Who is playing?')).toBeVisible();
    await page.goForward();
    await meetsGuard(page);
    await tap(page, 'Back');
    await hold(page, 'Lia');
    await meetsGuard(page);
  });
});

test('neither another account nor a failing database disturbs the PIN or its adult', async ({
  page,
}) => {
  const parent = freshName('Parent');
  await page.clock.install();
  await openWith(page, { Lia: [{ marks: '11' }], Omar: [] });
  await tap(page, 'Add a player');
  await signIn(page, parent, 'parent');
  await tap(page, 'Go to the players');
  await hold(page, 'Lia');
  await tap(page, ...'0000'.repeat(5), 'Forgot the PIN?');
  await signInAs(page, freshName('Stranger'));
  await sees(page, 'That account didn’t set this PIN');
  await sees(page, 'Too many tries');
  await look(page, 'check-other-account');

  await page.route(/documents:batchGet/, (route) =>
    route.fulfill({
      status: 500,
      json: { error: { code: 500 } },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await tap(page, 'Forgot the PIN?');
  await signInAs(page, parent);
  await sees(page, 'Something went wrong');
  await meetsGuard(page);
  await page.unroute(/documents:batchGet/);

  await page.clock.fastForward('01:00');
  await tap(page, ...PIN);
  const liaId = idIn(page, 'playerId');
  await expect(button(page, 'Erase now')).toBeVisible();
  await look(page, 'remove-signed-in');
  await hold(page, 'Erase now');
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`${liaId}|Lia\\b`));

  await tap(page, 'Grown-ups', ...PIN, 'Settings', /^Become a teacher/);
  await look(page, 'become-teacher');
  await tap(page, 'Stay a parent', /^Become a teacher/, 'Yes, I teach');
  await expect(button(page, `Your classes, ${parent}`)).toBeVisible();

  await tap(page, /^Sign out/, 'Add a player', "I'm a teacher/parent");
  await signInAs(page, freshName('Stranger'));
  await meetsGuard(page);
  await tap(page, 'Back');
  await expect(heading(page, 'Who is playing?')).toBeVisible();
  await expect(button(page, 'Grown-ups')).toHaveCount(0);
});
