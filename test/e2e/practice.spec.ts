import {
  expect,
  field,
  figure,
  heading,
  openTab,
  part,
  radio,
  restart,
  sees,
  tap,
  test,
} from './support/device';
import { look } from './support/look';
import { answer, makeProfile, quit, right, startRound, wrong } from './support/playing';
import { openWith } from './support/stored';

test('acceptance 1: a new home pupil is a Beginner with no statistics', async ({ page }) => {
  await page.goto('/');
  await expect(heading(page, 'Tallyhop')).toBeVisible();
  await look(page, 'welcome');
  await tap(page, 'Practise at home');
  await field(page, 'First name or nickname').fill('Lia');
  await radio(page, 'Unicorn').click();
  await look(page, 'new-player');
  await tap(page, "Let's go");

  await expect(heading(page, 'Lia')).toBeVisible();
  await sees(page, 'Beginner');
  await expect(figure(page, 'Best streak 0')).toBeVisible();
  await look(page, 'home-new');
  await openTab(page, 'Me');
  await look(page, 'me-new');
  await tap(page, 'Statistics');
  await sees(page, 'Play your first game to see your progress.');
  await look(page, 'statistics-empty');
});

test('acceptance 2: 8 of 10 is High, and is listed in the history', async ({ page }) => {
  await makeProfile(page);
  await startRound(page, 'Add', 1);
  const asked = await answer(page, '1011111101');

  await expect(part(page, 'score')).toHaveText('8/10');
  await sees(page, /^High$/);
  await expect(part(page, 'longest-streak')).toHaveText('6');
  await expect(figure(page, 'New badge: First game')).toBeVisible();
  await look(page, 'results');

  await tap(page, 'Home');
  await openTab(page, 'Me');
  await tap(page, 'Statistics');
  await expect(part(page, 'history-row')).toHaveCount(1);
  await tap(page, 'Add, level 1, Today · Practice, 8 of 10');
  await expect(page.getByRole('listitem')).toHaveCount(10);
  await expect(page.getByRole('listitem').nth(1)).toContainText(`Said ${asked[1].result + 1}`);
  await look(page, 'game-answers');
});

test('acceptance 3: six in a row beats a record of four', async ({ page }) => {
  await openWith(page, { Lia: [{ marks: '1111011010' }] });
  await expect(figure(page, 'Best streak 4')).toBeVisible();
  await startRound(page);
  await answer(page, right(4));
  await expect(figure(page, 'Streak 4')).toBeVisible();
  expect(await figure(page, 'New record!').count()).toBe(0);

  await answer(page, right(1));
  const banner = await figure(page, 'New record!').boundingBox();
  expect(banner.y + banner.height).toBeLessThan((await part(page, 'question').boundingBox()).y);

  await answer(page, '10111');
  await expect(part(page, 'score')).toHaveText('9/10');
  await expect(figure(page, 'New record!')).toBeVisible();
  await restart(page);
  await expect(figure(page, 'Best streak 6')).toBeVisible();
});

test('acceptance 4: level 6 divides exactly and never subtracts below zero', async ({ page }) => {
  await makeProfile(page);
  for (const [operation, sign] of [
    ['Divide', '÷'],
    ['Subtract', '−'],
  ]) {
    await startRound(page, operation, 6, '30 questions');
    const asked = await answer(page, right(30));
    await expect(part(page, 'score')).toHaveText('30/30');
    expect(
      asked.filter(
        (each) => each.sign !== sign || !Number.isInteger(each.result) || each.result < 0,
      ),
    ).toEqual([]);
    if (sign === '÷') await look(page, 'results-many-badges');
    await tap(page, 'Home');
  }
});

test('acceptance 5: the 300th right answer at 75% makes a Pro', async ({ page }) => {
  await openWith(page, { Lia: [{ marks: wrong(99) + right(299) }] });
  await openTab(page, 'Me');
  await sees(page, '1 more right answer to reach Pro');
  await sees(page, 'You have 75%.');
  await openTab(page, 'Play');
  await startRound(page);
  await answer(page, right(1));
  await quit(page);
  await expect(figure(page, 'New rank: Pro')).toBeVisible();
  await sees(page, 'Not enough data');
  await look(page, 'results-rank');
});

test('a perfect round that is too short for a record suggests a longer one', async ({ page }) => {
  await openWith(page, { Lia: [{ marks: right(14) + wrong(1) }] });
  await startRound(page);
  await answer(page, right(10));
  await sees(page, 'A longer round could beat your record of 14.');
  await look(page, 'results-longer');
  await tap(page, /^Try 20 questions/);
  await expect(figure(page, 'Question 1 of 20')).toBeVisible();
});
