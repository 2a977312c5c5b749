import {
  button,
  expect,
  field,
  heading,
  hold,
  restart,
  sees,
  setVisible,
  storedRecords,
  storedText,
  tap,
  test,
  toggle,
} from './support/device';
import { look } from './support/look';
import { answer, makeProfile, quit, readQuestion, startRound } from './support/playing';
import { openWith } from './support/stored';

test('nicknames of any script are shown as typed, and a bad one says what to change', async ({
  page,
}) => {
  const names = ['Маша', 'Łucja', 'Zoë', 'O’Neil', 'Anne-Marie', '美咲', 'अनु'];
  await makeProfile(page, 'Wilhelmina-Rosmae');
  await look(page, 'home-long-name');
  for (const name of names) {
    await tap(page, 'Switch player', 'Add a player', 'Practise at home');
    await field(page, 'First name or nickname').fill(`  ${name.normalize('NFD')} `);
    await tap(page, "Let's go");
    await expect(heading(page, name)).toBeVisible();
  }

  await tap(page, 'Switch player', 'Add a player', 'Practise at home');
  await field(page, 'First name or nickname').fill('R2D2');
  await tap(page, "Let's go");
  await sees(page, 'Use letters only');
  await expect(field(page, 'First name or nickname')).toHaveValue('R2D2');
  await look(page, 'new-player-problem');

  await restart(page);
  for (const name of names) await expect(button(page, name)).toContainText(name);
  await look(page, 'picker-many');
});

test('the picker returns after five minutes in the background, and the game waits', async ({
  page,
}) => {
  await page.clock.install();
  await openWith(page, { Lia: [], Omar: [], Zoë: [] });
  await expect(heading(page, 'Who is playing?')).toBeVisible();
  await look(page, 'picker');
  await tap(page, 'Omar', 'Start', /Tadpole Shallows/);
  await answer(page, '1');

  for (const [away, shown] of [
    ['04:00', 'Paused'],
    ['05:00', 'Who is playing?'],
  ]) {
    await setVisible(page, false);
    await page.clock.fastForward(away);
    await setVisible(page, true);
    await expect(heading(page, shown)).toBeVisible();
  }
  await tap(page, 'Omar');
  await sees(page, 'You were on question 2');
});

test('acceptance 12: a deleted device-only profile can come back for 30 days, then leaves nothing', async ({
  page,
}) => {
  await openWith(page, { Lia: [{ marks: '1101' }, { marks: '11' }], Omar: [{ marks: '111' }] });
  const [liaId, omarId] = JSON.parse((await storedRecords(page))['tallyhop/players']).data.ids;
  await hold(page, 'Lia');

  await sees(page, 'What year were you born?');
  await tap(page, ...String(new Date().getFullYear() - 9));
  await sees(page, 'Please ask a grown-up');
  await tap(page, '1', '9');
  await look(page, 'check-year');
  await tap(page, '8', '5');

  await expect(button(page, 'Take off this device')).toHaveCount(0);
  await tap(page, 'Delete profile and all games');
  await look(page, 'remove-profile');
  expect(await storedText(page)).toContain(liaId);
  await hold(page, 'Delete profile and all games');

  await expect(button(page, 'Omar')).toBeVisible();
  await expect(button(page, 'Lia')).toHaveCount(0);
  await tap(page, 'Settings', /^For grown-ups/, ...'1985');
  await look(page, 'settings-removed');
  await tap(page, 'Lia, Can be brought back for 30 more days');
  await expect(button(page, 'Erase now')).toHaveCount(0);
  await look(page, 'bring-back');
  await tap(page, 'Bring back', 'Remove Lia');
  await hold(page, 'Delete profile and all games');
  await expect.poll(() => storedText(page)).toMatch(/removedAt\\":\d/);

  await page.clock.setSystemTime(Date.now() + 30 * 24 * 3_600_000);
  await restart(page);
  await tap(page, 'Settings', /^For grown-ups/, ...'1985');
  await expect(button(page, 'Lia, Can be brought back for 29 more days')).toBeVisible();

  for (let day = 1; day <= 30; day += 1) {
    await page.clock.setSystemTime(Date.now() + day * 24 * 3_600_000);
    await setVisible(page, true);
  }
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`${liaId}|Lia`));
  expect(await storedText(page)).toContain(`${omarId}/game/0`);
});

test('sound and haptics can be turned off, stay off, and then make none', async ({ page }) => {
  await page.addInitScript(() => {
    window.made = new Set();
    HTMLMediaElement.prototype.play = async () => void window.made.add('sound');
    navigator.vibrate = () => Boolean(window.made.add('buzz'));
  });
  const madeByARound = async () => {
    await startRound(page);
    await answer(page, '10');
    await readQuestion(page);
    await quit(page);
    await tap(page, 'Home');
    return page.evaluate(() => [...window.made].sort());
  };
  await makeProfile(page);
  expect(await madeByARound()).toEqual(['buzz', 'sound']);

  await tap(page, 'Settings');
  await toggle(page, 'Sound').click();
  await look(page, 'settings');
  await toggle(page, /^Haptics/).click();
  await restart(page);
  expect(await madeByARound()).toEqual([]);
});
