import { focusOn, SKILLS } from '../../src/core';
import {
  button,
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
import { answer, makeProfile, moveOn, readQuestion, right } from './support/playing';
import { freshName, signIn } from './support/school';
import { openWith } from './support/stored';
import { daysAgo, travelTo } from './support/time';

const HOP = 20;

const gameOf = (id, marks, daysAgo) => ({ ...focusOn([id]), marks, daysAgo });

/** The same fact, whichever way round it was asked. */
const factOf = ({ a, sign, b }) => (sign === '+' && a > b ? `${b} + ${a}` : `${a} ${sign} ${b}`);

/** Answers on the keyboard, which is quick however busy the machine is. */
async function typeAnswers(page, marks) {
  const asked = [];
  for (const mark of marks) {
    const question = await readQuestion(page);
    asked.push(factOf(question));
    await page.keyboard.type(`${question.result + 1 - Number(mark)}\n`);
    if (mark === '0') await moveOn(page);
  }
  return asked;
}

async function readMap(page) {
  const rows = [
    await part(page, 'facts-known').textContent(),
    await part(page, 'place').textContent(),
    await part(page, 'help').textContent(),
  ];
  for (const operation of ['Add', 'Subtract', 'Multiply', 'Divide']) {
    await radio(page, `${operation} facts`).check();
    rows.push(
      ...(await part(page, 'fact-map')
        .getByRole('img')
        .evaluateAll((all) => all.map((row) => row.ariaLabel))),
    );
  }
  return rows;
}

test("over several days a missed fact becomes known, and the parent's report agrees", async ({
  page,
  newDevice,
}) => {
  const parent = freshName('Parent');
  const phone = await newDevice();
  await page.goto('/');
  await signIn(page, parent, 'parent');
  await tap(page, 'Add a child');
  await field(page, 'First name or nickname').fill('Lia');
  await tap(page, 'Add child', 'Play here as Lia');
  await phone.goto('/');
  await signIn(phone, parent);
  await tap(phone, 'Report for Lia');

  let hops = 0;
  async function closeTheDay() {
    await expect(part(phone, 'history-row')).toHaveCount(++hops);
    await restart(page);
    await sees(page, 'Today’s hop is done!');
  }

  await travelTo(page, daysAgo(6));
  await tap(page, 'Start');
  await look(page, 'where-to-start');
  await tap(page, /Tadpole Shallows/);
  const [missed, ...later] = await typeAnswers(page, `0${right(HOP - 1)}`);
  expect(later).toContain(missed);
  await closeTheDay();
  await look(page, 'home-hop-done');

  // It takes two quick days. A stalled machine can make an answer slow, so there are days to spare.
  const states = [];
  while (states.at(-1) !== 'Known' && hops < 6) {
    await travelTo(page, daysAgo(6 - hops));
    await sees(page, 'Daily hop');
    await tap(page, 'Start');
    const asked = await typeAnswers(page, right(HOP));
    if (hops === 1) expect(asked).toContain(missed);
    await closeTheDay();
    await tap(page, 'My pond', /^Sums to 5,/);
    states.push((await page.getByLabel(`${missed}, `).getAttribute('aria-label')).split(', ')[1]);
    await tap(page, 'Close', 'Back');
  }
  expect([states[0], states.at(-1)]).toEqual(['Growing', 'Known']);
  await tap(page, 'My pond');
  await expect(button(page, /^Sums to 5, [123] of 3 stars/)).toBeAttached();
  await tap(page, 'Back');

  await openTab(page, 'Me');
  await tap(page, 'Statistics');
  const map = await readMap(page);
  expect(map[0]).toMatch(/^[1-9]\d* facts? known of 342$/);
  await expect.poll(() => readMap(phone)).toEqual(map);
  await expect(part(phone, 'history-row').last()).toHaveText(/^Daily hop.*19\/20$/);

  await tap(phone, 'Set the starting point');
  await radio(phone, /^Level 4/).click();
  await radio(phone, '8 times table').click();
  await tap(phone, 'Save');
  await expect(part(phone, 'place')).toContainText('Lily Lake · pad 34 of 61');
  await look(phone, 'report-recall');
  await expect(part(page, 'place')).toContainText('8 times table');
});

test('My pond opens at the frog, shows each pad, and dresses the frog', async ({ page }) => {
  const passed = SKILLS.filter(({ id, level }) => level < 3 || id.endsWith('-10'));
  await openWith(page, {
    Lia: [
      ...passed.map(({ id }) => gameOf(id, right(55), 3)),
      gameOf('times-8', right(7), 2),
      gameOf('times-10', right(11), 1),
      gameOf('add-hundreds', '1101101', 1),
      gameOf('times-8', '1001', 1),
    ],
  });
  await tap(page, 'Settings', /^For grown-ups/, ...'1985', /^Starting point for Lia/);
  await radio(page, /^Level 4/).click();
  await radio(page, '8 times table').click();
  await look(page, 'starting-point');
  await tap(page, 'Save', 'Back', 'Back');
  await expect(part(page, 'up-next')).toHaveText(/Daily hop8 times table/);
  await expect(figure(page, 'Your frog. Friends: Snail, Duck')).toBeVisible();

  await tap(page, 'My pond');
  await expect(part(page, 'frog-pad')).toBeInViewport();
  await expect(part(page, 'frog-pad')).toHaveAccessibleName(/^8 times table, 1 of 3 stars/);
  await expect(part(page, 'pad')).toHaveCount(60);
  await tap(page, 'Dress up');
  await expect(figure(page, 'Crown, opens at 90 stars')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Party hat' }).check();
  await look(page, 'wardrobe');
  await tap(page, 'Close');
  await look(page, 'pond');

  await part(page, 'frog-pad').click();
  await expect(figure(page, /, Tricky$/)).toHaveCount(2);
  await look(page, 'pad-facts');
  await tap(page, 'Close', /^Add to hundreds/);
  await sees(page, '5 of 7 right');
  await look(page, 'pad-method');
  await tap(page, 'Close', /The six stretches/);
  await look(page, 'pond-stretches');
  await radio(page, /^Moonlit Falls/).click();
  await expect(button(page, /^Add big numbers/)).toBeInViewport();
  await look(page, 'pond-falls');

  await tap(page, /^Dividing by 7/, 'Practise this');
  expect(await answer(page, '11')).toMatchObject([
    { sign: '÷', b: 7 },
    { sign: '÷', b: 7 },
  ]);
  await readQuestion(page);
  await restart(page);
  await expect(figure(page, /^Your frog. Party hat/)).toBeVisible();
  await look(page, 'home-carry-on');

  // A saved game is never ended without a word.
  await tap(page, 'My pond', /^9 times table/);
  await sees(page, /saved game/);
  await look(page, 'pad-saved-game');
  await tap(page, 'Hop on from here');
  await sees(page, `1 of ${HOP}`);
});

test('a second player with the same nickname and picture is turned away', async ({ page }) => {
  await makeProfile(page, 'Lia');
  await tap(page, 'Switch player', 'Add a player', 'Practise at home');
  await field(page, 'First name or nickname').fill(' lia ');
  await radio(page, 'Fox').click();
  await tap(page, "Let's go");
  await sees(page, 'Lia is here already');
  await look(page, 'new-player-twin');

  await radio(page, 'Owl').click();
  await tap(page, "Let's go");
  await expect(heading(page, 'lia')).toBeVisible();
  await openTab(page, 'Me');
  await tap(page, 'Change your picture');
  await radio(page, 'Fox').click();
  await sees(page, 'Lia is here already');
  await tap(page, 'Change your picture');
  await expect(radio(page, 'Owl')).toBeChecked();
});
