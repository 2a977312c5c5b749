import {
  dealQuestions,
  LEVELS,
  markAnswer,
  MOST_ANSWER_MS,
  MOST_ANSWERS,
  scoreAnswers,
} from '@/core';
import { format1Writes, gameWrites, sampleGame, writeTogether } from '../support/samples';
import { accepted, allowed, openSchool } from './school';

const { as, remove } = openSchool();

const LINE = '10 sub 6 4 900 2027-01-09';

const send = (game, caller = 'pupil') => writeTogether(as(caller), gameWrites(game, 'pupil'));

/** Sends a two-answer game after editing its own document (0) or its first answer's (1). */
function sendEdited(toWrites, place, edit) {
  const writes = Object.entries(toWrites(sampleGame('10'), 'pupil'));
  const fields = Object.entries({ ...writes[place][1], ...edit });
  writes[place][1] = Object.fromEntries(fields.filter(([, value]) => value !== undefined));
  return writeTogether(as('pupil'), Object.fromEntries(writes));
}

test.each([
  ['the longest free play', sampleGame('1'.repeat(MOST_ANSWERS), { format: 'free' })],
  ['a game abandoned at once', sampleGame('', { status: 'abandoned', questionCount: 10 })],
  ['a game from a clock at 1970', sampleGame('1', { finishedAt: 0 })],
  ['a game from a clock years ahead', sampleGame('1', { finishedAt: Date.UTC(2099, 0) })],
  ['a game of a deleted task', sampleGame('1', { type: 'task', taskId: 'gone', taskTitle: 'Old' })],
  ['a game with a focus', sampleGame('1', { skills: ['times-7', 'divide-7'] })],
  ['a Daily hop', sampleGame('1', { format: 'hop' })],
  ['a challenge game', sampleGame('1', { type: 'challenge', challengeId: 'race' })],
])('%s is accepted', async (_, game) => {
  expect(await allowed(send(game))).toBe(true);
});

test.each(LEVELS)('dealt questions of level %i are accepted, skipped or far out', async (level) => {
  const answers = dealQuestions({ operation: 'mixed', level, count: 20, seed: level }).map(
    (question, place) =>
      markAnswer(question, place % 2 ? null : 9999, MOST_ANSWER_MS, '2027-12-31', place % 3 === 0),
  );
  const changes = { level, answers, questionCount: 20, ...scoreAnswers(answers) };
  expect(await allowed(send(sampleGame('', changes)))).toBe(true);
});

test.each([
  [
    'game',
    gameWrites,
    0,
    [
      { v: 3 },
      { lines: [LINE] },
      { lines: [LINE, LINE, LINE] },
      ...[
        7,
        `${LINE};${LINE}`,
        `${LINE} premium`,
        '4 div 0 0 900 2027-01-09',
        '-1 add 2 1 900 2027-01-09',
        '1 add 2 10000 900 2027-01-09',
        '1 add 2 3 3600001 2027-01-09',
        '1 add 2 3 NaN 2027-01-09',
        '1 add 2 3 900 __proto__',
      ].map((line) => ({ lines: [LINE, line] })),
      { stamp: { revision: 9 } },
      { taskDeleted: true },
      { status: 'in_progress' },
      { correct: 3 },
      { questionCount: 401 },
      { level: 7 },
      { skills: ['times-13'] },
      { day: '__proto__' },
      { taskId: 'bonds' },
      { type: 'task', taskId: 'a/b', taskTitle: 'Path' },
    ],
  ],
  ['format 1 game', format1Writes, 0, [{ v: 2, lines: [LINE, LINE] }]],
  [
    'format 1 answer',
    format1Writes,
    1,
    [
      { pupilId: 'rival' },
      { gameId: 'played' },
      { index: 1 },
      { op: 'div', b: 0 },
      { a: -1 },
      { given: 10_000 },
      { ms: NaN },
    ],
  ],
])('a bad, unknown, mistyped or missing %s field is refused', async (_, toWrites, place, bad) => {
  const fields = Object.keys(Object.values(toWrites(sampleGame('1'), 'pupil'))[place]);
  const broken = fields.flatMap((field) => [{ [field]: ['list'] }, { [field]: undefined }]);
  const edits = [{}, { premium: true }, ...bad, ...broken];
  expect(await accepted(edits, (edit) => sendEdited(toWrites, place, edit))).toStrictEqual([{}]);
});

test('a game is sent once, and only by its pupil', async () => {
  const game = sampleGame();
  expect(
    await accepted(['rival', 'guardian', 'pupil', 'pupil'], (caller) => send(game, caller)),
  ).toEqual(['pupil']);
});

test('an answer to a gap, given after Show me or a fast clock, is accepted', async () => {
  const lines = [LINE, `${LINE} gap helped after 2031-05-04`];
  expect(await allowed(sendEdited(gameWrites, 0, { lines }))).toBe(true);
});

test('the longest game is one write, and is still accepted as 1.0 sends it', async () => {
  const game = sampleGame('1'.repeat(MOST_ANSWERS), { format: 'free' });
  expect(Object.keys(gameWrites(game, 'pupil'))).toHaveLength(1);
  expect(await allowed(writeTogether(as('pupil'), format1Writes(game, 'pupil')))).toBe(true);
});

test('a format 1 answer comes only in its game’s batch', async () => {
  const [game, answer] = Object.entries(format1Writes(sampleGame('1'), 'pupil'));
  const sendAlone = ([path, data]) => as('pupil').doc(path).set(data);
  expect(await accepted([answer, game, answer], sendAlone)).toEqual([game]);
});

test('a deleted pupil’s token sends nothing', async () => {
  await remove('pupils/pupil');
  expect(await allowed(send(sampleGame()))).toBe(false);
});
