import {
  dealQuestions,
  LEVELS,
  markAnswer,
  MOST_ANSWER_MS,
  MOST_ANSWERS,
  scoreAnswers,
} from '@/core';
import { gameWrites, sampleGame, writeTogether } from '../support/samples';
import { accepted, allowed, openSchool } from './school';

const { as, remove } = openSchool();

const send = (game, caller = 'pupil') => writeTogether(as(caller), gameWrites(game, 'pupil'));

/** Sends a two-answer game after editing its own document (0) or its first answer's (1). */
function sendEdited(place, edit) {
  const writes = Object.entries(gameWrites(sampleGame('10'), 'pupil'));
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
  ['a challenge game', sampleGame('1', { type: 'challenge', challengeId: 'race' })],
])('%s is accepted', async (_, game) => {
  expect(await allowed(send(game))).toBe(true);
});

test.each(LEVELS)('dealt questions of level %i are accepted, skipped or far out', async (level) => {
  const answers = dealQuestions({ operation: 'mixed', level, count: 20, seed: level }).map(
    (question, place) => markAnswer(question, place % 2 ? null : 9999, MOST_ANSWER_MS),
  );
  const changes = { level, answers, questionCount: 20, ...scoreAnswers(answers) };
  expect(await allowed(send(sampleGame('', changes)))).toBe(true);
});

test.each([
  [
    'game',
    0,
    [
      { stamp: { revision: 9 } },
      { taskDeleted: true },
      { status: 'in_progress' },
      { correct: 3 },
      { questionCount: 401 },
      { level: 7 },
      { day: '__proto__' },
      { taskId: 'bonds' },
      { type: 'task', taskId: 'a/b', taskTitle: 'Path' },
    ],
  ],
  [
    'answer',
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
])('a bad, unknown, mistyped or missing %s field is refused', async (_, place, bad) => {
  const fields = Object.keys(Object.values(gameWrites(sampleGame('1'), 'pupil'))[place]);
  const broken = fields.flatMap((field) => [{ [field]: ['list'] }, { [field]: undefined }]);
  const edits = [{}, { premium: true }, ...bad, ...broken];
  expect(await accepted(edits, (edit) => sendEdited(place, edit))).toStrictEqual([{}]);
});

test('a game is sent once, and only by its pupil', async () => {
  const game = sampleGame();
  expect(
    await accepted(['rival', 'guardian', 'pupil', 'pupil'], (caller) => send(game, caller)),
  ).toEqual(['pupil']);
});

test('an answer comes only in its game’s batch', async () => {
  const [game, answer] = Object.entries(gameWrites(sampleGame('1'), 'pupil'));
  const sendAlone = ([path, data]) => as('pupil').doc(path).set(data);
  expect(await accepted([answer, game, answer], sendAlone)).toEqual([game]);
});

test('a deleted pupil’s token sends nothing', async () => {
  await remove('pupils/pupil');
  expect(await allowed(send(sampleGame()))).toBe(false);
});
