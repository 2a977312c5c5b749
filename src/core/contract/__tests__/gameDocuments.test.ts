import { markAnswer, scoreAnswers } from '../../practice';
import { gameDocuments, progressInMillis } from '..';

const answers = [
  markAnswer({ a: 3, op: 'add', b: 4 }, 7, 900),
  markAnswer({ a: 5, op: 'sub', b: 5 }, null, 400),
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

test('a game becomes its line and numbered answers, without what only the device keeps', () => {
  expect(gameDocuments({ ...line, id: 'game', answers, sent: false }, 'lia')).toEqual({
    game: { ...line, pupilId: 'lia' },
    answers: [
      { ...answers[0], pupilId: 'lia', gameId: 'game', index: 0 },
      { ...answers[1], pupilId: 'lia', gameId: 'game', index: 1 },
    ],
  });
});

test('progress timestamps become milliseconds', () => {
  const at = (time) => ({ toMillis: () => time });
  const playing = { answered: 4, correct: 3, heartbeatAt: at(50), doneAt: null };
  expect(progressInMillis(playing)).toEqual({ ...playing, heartbeatAt: 50 });
  expect(progressInMillis({ ...playing, doneAt: at(40) }).doneAt).toBe(40);
});
