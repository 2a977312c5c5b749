import { focusOn } from '../../src/core';
import {
  button,
  expect,
  figure,
  heading,
  part,
  radio,
  restart,
  sees,
  tap,
  test,
} from './support/device';
import { look } from './support/look';
import { answer, quit, readQuestion, right } from './support/playing';
import { openWith } from './support/stored';

const TEENS = focusOn(['add-teens']);

/** Stops moments from passing by themselves, by dropping the timers that are as long as theirs. */
const holdMoments = (page) =>
  page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (work, ms) => (ms > 1500 && ms < 4000 ? 0 : setTimeout(work, ms));
  });

test('what a saved game won has its moment at the next Results, once', async ({ page }) => {
  await openWith(page, { Lia: [{ marks: '0', ...TEENS }], Max: [] });
  await tap(page, 'Lia', 'Add');
  await radio(page, 'Free play').click();
  await tap(page, 'Start');
  await answer(page, right(1));
  await expect(part(page, 'lily-track').getByTestId('lily')).toHaveCount(1);
  expect(await figure(page, 'New record!').count()).toBe(0);
  await answer(page, right(8));

  // With no more frames, only closing the page can save the tenth answer.
  await readQuestion(page);
  await page.evaluate(() => (window.requestAnimationFrame = () => 0));
  await answer(page, right(1));
  await restart(page);
  await tap(page, 'Lia');
  await expect(figure(page, 'Best streak 10')).toBeVisible();
  await tap(page, 'Add');
  await sees(page, 'Your saved game will end');
  await look(page, 'setup-saved-game');
  await tap(page, 'Start');
  await answer(page, '0');
  await holdMoments(page);
  await quit(page);

  for (const [name, words] of [
    ['star', 'A new star!'],
    ['badge', 'Streak 10'],
  ]) {
    await expect(part(page, 'moment')).toContainText(words);
    await look(page, `moment-${name}`, { moment: true });
    await tap(page, 'Continue');
  }
  await expect(part(page, 'moment')).toContainText('Party hat');
  await look(page, 'moment-outfits', { moment: true });
  await tap(page, 'Put it on');

  await expect(heading(page, 'Good practice, Lia!')).toBeVisible();
  await expect(figure(page, 'New badge: Streak 10')).toBeVisible();
  await expect(figure(page, '3 of 3 stars')).toBeVisible();
  await sees(page, 'Wearing it');
  await look(page, 'results-rewards');

  await tap(page, 'Play again');
  await answer(page, '10');
  await look(page, 'game-dressed');
  await quit(page);
  await expect(part(page, 'score')).toHaveText('1/2');
  await expect(page.getByRole('img', { name: /^New / })).toHaveCount(0);
  await tap(page, 'Next player');
  await sees(page, 'Who is playing?');
});

test('Results shows the facts now known, and outlasts a late second tap on Submit', async ({
  page,
}) => {
  await page.clock.install();
  const doubles = { marks: right(10), daysAgo: 2, ...focusOn(['doubles']) };
  await openWith(page, { Lia: [doubles] });
  await tap(page, 'Add');
  await radio(page, '10 questions').click();
  await tap(page, 'Start');
  await answer(page, `0${right(8)}`);

  await tap(page, ...String((await readQuestion(page)).result));
  const { x, y, width, height } = await button(page, 'Submit').boundingBox();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await page.mouse.click(x + width / 2, y + height / 2);
  await sees(page, 'Right!');
  for (const ms of [280, 120, 200]) {
    await page.clock.runFor(ms);
    await expect(part(page, 'score')).toHaveText('9/10');
    await page.mouse.click(x + width / 2, y + height / 2);
  }
  await page.clock.resume();

  await expect(part(page, 'growth')).toContainText('You now know');
  await look(page, 'results-known');
});
