import {
  closeRound,
  currentStreak,
  elapsedMs,
  FIRST_SETTINGS,
  justBeatRecord,
  openLoop,
  planHop,
  planPractice,
  shownIndex,
  stepLoop,
} from '..';
import { toQuestion } from '../../arithmetic';
import { NO_RECALL } from '../../recall';

const KEYS = {
  '=': 'submit',
  '<': 'delete',
  '?': 'skip',
  '>': 'next',
  P: 'pause',
  R: 'resume',
  H: 'help',
  '(': 'listen',
  ')': 'think',
};

function roundOf(changes = {}) {
  const questions = Array(10).fill(toQuestion({ a: 12, op: 'sub', b: 5 }));
  const start = { id: 'round', startedAt: 0, playedAt: 0, recordToBeat: 0, answers: [] };
  return { ...planPractice(FIRST_SETTINGS, 1), ...start, questions, ...changes };
}

/** Presses digits and `KEYS` in a round of 12 − 5. Each full stop lets a second go by. */
function play(script, round = roundOf()) {
  let now = 0;
  let loop = openLoop(round, now);
  for (const key of script.replaceAll(' ', '')) {
    const input = key in KEYS ? { type: KEYS[key] } : { type: 'digit', digit: Number(key) };
    if (key === '.') now += 1000;
    else loop = stepLoop(loop, input, now, now);
  }
  return loop;
}

const givenIn = (script) => play(script).round.answers.map((answer) => answer.given);

test.each([
  ['123456', '1234'],
  ['007', '7'],
  ['00', '0'],
  ['1000', '1000'],
  ['12<', '1'],
  ['1<<<', ''],
  ['12345<9', '1239'],
])('typing %s leaves "%s"', (script, entry) => {
  expect(play(script).entry).toBe(entry);
});

test('0 is an answer, and an empty entry is not', () => {
  const round = roundOf({ questions: [toQuestion({ a: 5, op: 'sub', b: 5 })] });
  expect(play('0=', round).round.answers).toMatchObject([{ given: 0, correct: true }]);
  expect(play('= 0<=', round).round.answers).toEqual([]);
  expect(play('?', round).round.answers).toMatchObject([{ given: null, correct: false }]);
});

test('a double tap on Submit answers one question, and moves on by one', () => {
  expect(givenIn('7===')).toEqual([7]);
  expect(shownIndex(play('7==>>'))).toBe(1);
});

test('a double tap does not reach Next, which has taken the place of Submit or Skip', () => {
  expect(play('8=>').stage).toBe('correction');
  expect(play('?>').stage).toBe('correction');
  expect(givenIn('??')).toEqual([null]);
});

test('a correction stays on its question, and takes no digits, until Next', () => {
  const waiting = play('8= ..... 7=?');
  expect(waiting).toMatchObject({ stage: 'correction', entry: '' });
  expect(shownIndex(waiting)).toBe(0);
  expect(play('8= . 7 >')).toMatchObject({ stage: 'asking', entry: '' });
});

test('digits typed during a right answer go to the next question', () => {
  expect(play('7= 1')).toMatchObject({ stage: 'right', entry: '1' });
  expect(givenIn('7= 1 > 2=')).toEqual([7, 12]);
});

test.each([
  ['starts at 0', '', 0],
  ['grows with each right answer', '7=> 7=> 7=', 3],
  ['survives a wrong digit that was deleted', '7=> 8<7=', 2],
  ['is reset by a wrong answer', '7=> 8=', 0],
  ['is reset by a skip, and starts again', '7=> 7=> ?.> 7=', 1],
])('the streak %s', (_, script, streak) => {
  expect(currentStreak(play(script).round.answers)).toBe(streak);
});

test('a record is announced once, on the answer that first beats it', () => {
  const script = `${'7=>'.repeat(6)} 8=.> ${'7=>'.repeat(7)}`;
  const questions = [...roundOf().questions, ...roundOf().questions];
  const { round } = play(script, roundOf({ recordToBeat: 4, questions }));
  const announcedAt = round.answers
    .map((_, index) => index + 1)
    .filter((count) => justBeatRecord({ ...round, answers: round.answers.slice(0, count) }));
  expect(round.answers).toHaveLength(14);
  expect(announcedAt).toEqual([5]);
});

test('a first ever right answer is no record yet', () => {
  expect(justBeatRecord(play('7=').round)).toBe(false);
  expect(justBeatRecord(play('7=> 7=').round)).toBe(false);
});

test.each([
  ['is left out', '. (...) . 7=', [2000]],
  ['is left out when the answer cuts in', '. (... 7= ) > . 7=', [1000, 1000]],
  ['ends with a pause', '(.. P ) .. R .. 7=', [2000]],
  ['gives nothing to the next question', '8= (.. > .. 7=', [0, 2000]],
])('time spent being read to %s', (_, script, times) => {
  expect(play(script).round.answers.map(({ ms }) => ms)).toEqual(times);
});

test('"Show me" marks its own answer as helped, and only at levels 1 and 2', () => {
  const helpedAt = (level) =>
    play('H 7=> 7=', roundOf({ level })).round.answers.map(({ helped }) => helped);
  expect(helpedAt(2)).toEqual([true, undefined]);
  expect(helpedAt(3)).toEqual([undefined, undefined]);
});

test('a hop chooses its next question after the feedback, and the same one after a restart', () => {
  const hop = roundOf(planHop(NO_RECALL, null, '2027-01-15', 7));
  const { round } = play('?', hop);
  expect(round.questions).toHaveLength(1);
  expect(closeRound(round, 'abandoned').status).toBe('abandoned');
  expect(openLoop(round, 0).round.questions).toHaveLength(2);
  expect(openLoop(round, 0).round).toEqual(play('? . >', hop).round);
});

test('a paused game takes no keys, and keeps its entry', () => {
  expect(play('1P 2<=?> R')).toMatchObject({ entry: '1', paused: false, round: { answers: [] } });
});

test('time spent paused, or looking at an answer, is not counted', () => {
  const loop = play('.. P....P..R . 8= ... P..R . > . 7= . > .. P');
  expect(loop.round.answers.map((answer) => answer.ms)).toEqual([3000, 1000]);
  expect(elapsedMs(loop, 999_000)).toBe(6000);
});

test('a question left open overnight records a sensible time, and ends nothing', () => {
  const loop = stepLoop(play('7'), { type: 'submit' }, 40_000_000, 40_000_000);
  expect(loop).toMatchObject({ stage: 'right', round: { answers: [{ ms: 3_600_000 }] } });
});

test('thinking time runs on when the date is put back', () => {
  const { round } = stepLoop(play('7'), { type: 'submit' }, 4000, -50_000);
  expect(round).toMatchObject({ answers: [{ ms: 4000 }], startedAt: -50_000, playedAt: -50_000 });
});

test('a stored round resumes at the same question, with its mistakes, streak and time', () => {
  const resumed = openLoop(play('. 8=.> . 7=> . 7=> 3').round, 500_000);
  expect(shownIndex(resumed)).toBe(3);
  expect(resumed.round.answers.map((answer) => answer.correct)).toEqual([false, true, true]);
  expect(elapsedMs(resumed, 500_000)).toBe(3000);
});

test('the last correction is shown before the game is over, and then nothing applies', () => {
  const nine = '7=>'.repeat(9);
  expect(play(`${nine} 8=`).stage).toBe('correction');
  expect(openLoop(play(`${nine} 8=`).round, 0).stage).toBe('over');
  expect(play(`${nine} 8=.> 7=?P`)).toMatchObject({ stage: 'over', entry: '', paused: false });
});

test('free play has no timer, and finishes by itself at 400 answers', () => {
  const round = roundOf(planPractice({ ...FIRST_SETTINGS, length: 'free', timer: true }, 1));
  expect(round.timer).toBe(false);
  expect(play('?.>'.repeat(399), round).stage).toBe('asking');
  expect(play('?.>'.repeat(400), round).stage).toBe('over');
});

describe('closing a round', () => {
  test('quitting keeps the answers, and dates the game by the last of them', () => {
    expect(closeRound(play('.7=> .7=> .?.....').round, 'abandoned')).toMatchObject({
      status: 'abandoned',
      questionCount: 10,
      answered: 3,
      correct: 2,
      longestStreak: 2,
      durationMs: 3000,
      finishedAt: 3000,
    });
  });

  test('Finish in free play counts only the questions that were asked', () => {
    const { round } = play('7=> 7=>', roundOf({ format: 'free' }));
    expect(closeRound(round, 'finished')).toMatchObject({ status: 'finished', questionCount: 2 });
  });

  test('all answered is finished, and none answered is not, however it was left', () => {
    expect(closeRound(play('7=>'.repeat(10)).round, 'abandoned').status).toBe('finished');
    expect(closeRound(roundOf({ format: 'free' }), 'finished').status).toBe('abandoned');
  });
});
