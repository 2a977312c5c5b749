import {
  button,
  expect,
  figure,
  heading,
  openTab,
  part,
  radio,
  restart,
  sees,
  tap,
  test,
  toggle,
} from './support/device';
import { look } from './support/look';
import {
  answer,
  enter,
  makeProfile,
  quit,
  readQuestion,
  right,
  startRound,
} from './support/playing';
import { openWith } from './support/stored';

test('a correction shows a way to work it out, with counters at levels 1 and 2', async ({
  page,
}) => {
  await makeProfile(page);
  for (const [operation, level] of [
    ['Add', 2],
    ['Subtract', 2],
    ['Multiply', 2],
    ['Divide', 2],
    ['Subtract', 6],
    ['Multiply', 6],
  ]) {
    await startRound(page, operation, level);
    const { sum, result } = await readQuestion(page);
    await enter(page, result + 1);
    await expect(part(page, 'correction')).toHaveText(`${sum} = ${result}`);
    await sees(page, `You said ${result + 1}`);
    await expect(part(page, 'strategy')).toHaveText(new RegExp(`=\\s${result}$`));
    await expect(figure(page, `Counters showing ${sum}`)).toHaveCount(level === 2 ? 1 : 0);
    await look(page, `correction-${operation.toLowerCase()}-${level}`);
    await quit(page);
    await tap(page, 'Home');
  }
});

const eitherWay = (sum) => sum.split(' ').sort().join();

test('a missed fact comes back, and leaves after two right answers', async ({ page }) => {
  await makeProfile(page);
  await startRound(page, 'Add', 3);
  const missed = (await answer(page, '000')).map(({ sum }) => sum);
  await quit(page);

  await tap(page, 'Fix my mistakes');
  const replayed = (await answer(page, '111110')).map(({ sum }) => sum);
  expect(new Set(replayed.map(eitherWay))).toEqual(new Set(missed.map(eitherWay)));
  await expect(heading(page, 'You fixed 2 of 3')).toBeVisible();
  await look(page, 'results-fixed');

  await tap(page, 'Home', 'My pond', 'Fix 1 tricky fact');
  const [{ sum }] = await answer(page, right(2));
  expect(eitherWay(sum)).toBe(eitherWay(replayed.at(-1)));
  await tap(page, 'Home', 'My pond');
  await expect(button(page, 'Dress up')).toBeVisible();
  await expect(button(page, /tricky/)).toHaveCount(0);
});

test('Home offers a step back after two hard hops, and a leap ahead after an easy one', async ({
  page,
}) => {
  const hop = { format: 'hop', startSkill: 'times-10', operation: 'mul', level: 4 };
  const hard = { ...hop, marks: '10010010010010010010' };
  await openWith(page, {
    Lia: [{ ...hard, daysAgo: 1 }, hard],
    Omar: [{ ...hop, marks: right(20) }],
  });
  await tap(page, 'Omar');
  await look(page, 'home-leap-ahead');
  await tap(page, 'Too easy? Leap ahead!, Hop on to Otter Creek');
  await quit(page);
  await expect(part(page, 'up-next')).toContainText('Add round numbers');
  await expect(part(page, 'up-next')).not.toContainText('Leap ahead');

  await tap(page, 'Switch player', 'Lia');
  await look(page, 'home-step-back');
  await tap(page, 'Take a step back?, Warm up in Stepping Stones');
  await answer(page, '1000100001');
  await readQuestion(page);
  await quit(page);
  await sees(page, /^Low$/);
  await look(page, 'results-low');
  await tap(page, 'Home');
  await expect(part(page, 'up-next')).toContainText('2 times table');
});

test('the speaker reads the question in words, unless sound is off', async ({ page }) => {
  await makeProfile(page);
  const spoken = await page.evaluateHandle(() => {
    const said = [];
    speechSynthesis.speak = ({ text }) => said.push(text);
    return said;
  });
  await startRound(page, 'Divide', 4);
  const { a, b } = await readQuestion(page);
  await tap(page, 'Read the question aloud');
  await expect.poll(() => spoken.jsonValue()).toEqual([`${a} divided by ${b}`]);

  await quit(page);
  await tap(page, 'Settings');
  await toggle(page, 'Sound').click();
  await tap(page, 'Back', 'Add', 'Start');
  await readQuestion(page);
  await expect(button(page, 'Read the question aloud')).toHaveCount(0);
});

test('Me and Statistics show two weeks of play', async ({ page }) => {
  const games = [13, 12, 10, 9, 8, 5, 4, 3, 1, 0].flatMap((daysAgo) => [
    { daysAgo, operation: 'add', level: 2, marks: daysAgo > 8 ? '1111110000' : right(10) },
    {
      daysAgo,
      operation: daysAgo > 5 ? 'sub' : 'mul',
      level: 4,
      marks: daysAgo > 5 ? '1010001000' : '1110110110',
    },
  ]);
  await openWith(page, { Lia: games });
  await expect(part(page, 'up-next')).toContainText('Daily hop');
  await look(page, 'home');

  await openTab(page, 'Me');
  await expect(figure(page, /^Streak 10, Earned/)).toBeVisible();
  await expect(figure(page, 'Streak 25, Locked, 10 of 25, Get 25 right in a row')).toBeAttached();
  await look(page, 'me');
  await tap(page, 'Change your picture');
  await look(page, 'avatar-editor');
  await radio(page, 'Owl').click();

  await tap(page, 'Statistics');
  await expect(part(page, 'accuracy-add')).toHaveText(/Add 84%.*High/);
  await expect(part(page, 'accuracy-sub')).toHaveText(/Subtract 30%.*Low/);
  await expect(part(page, 'accuracy-mul')).toHaveText(/Multiply 70%.*Medium/);
  await expect(part(page, 'accuracy-div')).toHaveText(/Not enough data/);
  const trend = (await part(page, 'trend').getAttribute('aria-label')).split(', ');
  expect(trend).toHaveLength(10);
  expect(trend.slice(-2)).toEqual(['Yesterday: 85%', 'Today: 85%']);
  await expect(part(page, 'history-row')).toHaveCount(15);
  await look(page, 'statistics');
  await tap(page, 'Show more games');
  await expect(part(page, 'history-row')).toHaveCount(20);

  await restart(page);
  await openTab(page, 'Me');
  await tap(page, 'Change your picture');
  await expect(radio(page, 'Owl')).toBeChecked();
});
