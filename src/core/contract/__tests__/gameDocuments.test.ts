import { markAnswer, scoreAnswers } from '../../practice';
import { gameAnswers, gameDocument, progressInMillis } from '..';

const answers = [
  markAnswer({ a: 3, op: 'add', b: 4 }, 7, 900, '1969-12-31'),
  markAnswer({ a: 5, op: 'sub', b: 5, gap: true }, null, 400, '1970-01-01', true, '1971-02-03'),
];
const line = {
  type: 'task',
  format: 'set',
  operation: 'mixed',
  level: 1,
  taskId: 'task',
  taskTitle: 'Monday',
  challengeId: null,
  status: 'abandoned',
  questionCount: 10,
  startedAt: 1000,
  finishedAt: 2300,
  day: '1970-01-01',
  ...scoreAnswers(answers),
};

test('a game becomes one document, without what only the device keeps, and reads back', async () => {
  const stored = gameDocument({ ...line, id: 'game', answers, sent: false }, 'lia');
  expect(stored).toEqual({
    ...line,
    v: 2,
    pupilId: 'lia',
    lines: ['3 add 4 7 900 1969-12-31', '5 sub 5 - 400 1970-01-01 gap helped after 1971-02-03'],
  });
  expect(await gameAnswers(stored)).toStrictEqual(answers);
});

test('a format 1 game’s answers are marked again, and take its day', async () => {
  const claimed = { a: 3, op: 'add', b: 4, expected: 8, given: 8, correct: true, ms: 900 };
  expect(await gameAnswers(line, async () => [{ ...claimed, index: 0 }, undefined])).toEqual([
    { ...claimed, expected: 7, correct: false, day: line.day },
  ]);
});

test('progress timestamps become milliseconds', () => {
  const at = (time) => ({ toMillis: () => time });
  const score = { answered: 4, correct: 3, tookMs: null };
  const beats = { a: at(100), b: at(50) };
  expect(progressInMillis({ ...score, beats })).toEqual({ ...score, beats: [50, 100] });
  const format1 = { answered: 4, correct: 3, heartbeatAt: at(50), doneAt: null };
  expect(progressInMillis(format1)).toEqual({ ...score, beats: [] });
});
