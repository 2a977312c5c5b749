import { button, expect, heading, part, sees, storedText, tap, test } from './support/device';
import { openWith } from './support/stored';

test('Back, Forward and reload follow the screens, and Back in a game asks first', async ({
  page,
}) => {
  await openWith(page, { Lia: [] });
  await tap(page, 'Add');
  await expect(page).toHaveTitle('Pick your practice · Tallyhop');
  await page.goBack();
  await expect(heading(page, 'Lia')).toBeVisible();
  await page.goForward();
  await tap(page, 'Start', 'Skip', 'Next');
  await expect(page).toHaveURL(/\/\?page=game&playerId=[\w-]+$/);
  const [game, question] = [page.url(), await part(page, 'question').textContent()];

  const backPauses = async () => {
    await page.evaluate(() => history.back());
    await expect(button(page, 'Quit')).toBeVisible();
    await expect(page).toHaveURL(game);
  };
  await backPauses();
  await expect.poll(() => storedText(page)).toMatch(/\/round":/);
  await page.reload();
  await tap(page, 'Carry on');
  await expect(part(page, 'question')).toHaveText(question);
  await backPauses();
  await tap(page, 'Close');
  await backPauses();

  await tap(page, 'Quit', 'Yes, quit');
  await expect(page).toHaveTitle('Results · Tallyhop');
  await tap(page, 'Home');
  await expect(heading(page, 'Lia')).toBeVisible();

  for (const address of [game, game.replace('game', 'challenge'), '/?page=nowhere']) {
    await page.goto(address);
    await expect(heading(page, 'Lia')).toBeVisible();
    await expect(page).toHaveURL(/page=home/);
  }
  for (const query of ['pond&playerId=gone', 'pond&playerId=../x', 'class&classId=any']) {
    await page.goto(`/?page=${query}`);
    await sees(page, 'Who is playing?');
    await expect(page).toHaveURL('/?page=players');
  }
});
