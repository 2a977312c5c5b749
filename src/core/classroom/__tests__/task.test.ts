import { readClassName, readTaskDraft, taskReaches, taskState } from '..';

const now = new Date(2027, 2, 10, 23, 30).getTime();
const draft = {
  title: '  Times   tables ',
  operation: 'mul',
  level: 3,
  questionCount: ' 10 ',
  dueDate: '2027-03-10',
  assignees: 'all',
};

test('a draft due today becomes a task due at the end of today', () => {
  const dueAt = now + 30 * 60_000 - 1;
  expect(readTaskDraft(draft, now)).toEqual({
    ok: true,
    value: { ...draft, title: 'Times tables', questionCount: 10, dueAt },
  });
});

test.each(['5', '50', '０７'])('a count of %s is taken', (questionCount) => {
  expect(readTaskDraft({ ...draft, questionCount }, now).ok).toBe(true);
});

test.each([
  ['title', ' ', 'empty'],
  ['title', 'x'.repeat(61), 'tooLong'],
  ['questionCount', '', 'empty'],
  ...['2.5', 'NaN', '1e1'].map((text) => ['questionCount', text, 'notWhole']),
  ...['4', '0', '-1', '−1'].map((text) => ['questionCount', text, 'tooFew']),
  ['questionCount', '51', 'tooMany'],
  ['dueDate', '2027-03-09', 'past'],
  ...['', '2027-04-31', '11/03/2027'].map((text) => ['dueDate', text, 'notADate']),
  ['assignees', [], 'nobody'],
])('%s of %j is refused as %s', (field, typed, reason) => {
  expect(readTaskDraft({ ...draft, [field]: typed }, now).problems).toEqual({ [field]: reason });
});

test('all problems come at once', () => {
  const { problems } = readTaskDraft({ ...draft, title: '', questionCount: '3' }, now);
  expect(problems).toEqual({ title: 'empty', questionCount: 'tooFew' });
});

test('an edit may keep a past date, but not choose another', () => {
  const saved = { dueDate: '2027-03-01', dueAt: 123 };
  expect(readTaskDraft({ ...draft, dueDate: '2027-03-01' }, now, saved).value).toMatchObject(saved);
  expect(readTaskDraft({ ...draft, dueDate: '2027-03-02' }, now, saved).ok).toBe(false);
});

test('a class name has 1 to 40 characters', () => {
  expect(readClassName('🦊'.repeat(40)).ok).toBe(true);
  expect(readClassName('x'.repeat(41)).reason).toBe('tooLong');
});

test.each([
  [null, 100, 'assigned'],
  [null, 101, 'missed'],
  [100, 500, 'done'],
  [101, 500, 'late'],
])('due at 100, finished at %s and seen at %s, a task is %s', (finishedAt, seenAt, state) => {
  expect(taskState({ dueAt: 100 }, finishedAt, seenAt)).toBe(state);
});

test.each([
  ['all', { joinedAt: 100 }, true],
  ['all', { joinedAt: 101 }, false],
  [['lia'], { joinedAt: 101 }, true],
  [['ben'], {}, false],
  [['lia'], { classId: 'elm' }, false],
  ['all', { classId: null, joinedAt: null }, false],
])('a task for %j reaches %j: %s', (assignees, pupil, reached) => {
  const task = { classId: 'oak', dueAt: 100, assignees };
  expect(taskReaches(task, { id: 'lia', classId: 'oak', joinedAt: 0, ...pupil })).toBe(reached);
});
