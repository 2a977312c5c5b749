import { sampleGame, sampleTask } from '../../../../test/support/samples';
import {
  completesTask,
  dueDateAgain,
  isSameWork,
  isUnderWay,
  missedFacts,
  mostMissed,
  pupilTaskState,
  taskChanges,
} from '..';
import { LEVELS, OPERATIONS } from '../../arithmetic';
import { markAnswer, planTask } from '../../practice';
import { SKILLS } from '../../skills';
import { focusOn } from '../../topic';

const task = { ...sampleTask('teacher', 'oak', { dueAt: 100 }), id: 'bonds' };
const lia = { id: 'lia', classId: 'oak', joinedAt: 0 };
const game = sampleGame('1111111100', { type: 'task', taskId: 'bonds' });

test.each([
  ['the work that was set', {}, {}, true],
  ['a task since renamed and moved', {}, { title: 'Other', dueAt: 5 }, true],
  ['a task that the pupil was taken off', {}, { assignees: ['ben'] }, true],
  ['another operation', {}, { operation: 'div' }, false],
  ['another level', {}, { level: 2 }, false],
  ['another length', {}, { questionCount: 20 }, false],
  ['a whole level in place of a focus', {}, { skills: ['add-to-5'] }, false],
  ['another class’s task', {}, { classId: 'elm' }, false],
  ['only a part', { status: 'abandoned' }, {}, false],
])('whether a game completes its task, having done %s', (_, played, set, completes) => {
  expect(completesTask({ ...game, ...played }, { ...task, ...set }, lia)).toBe(completes);
});

test('every task that can be set deals a game that does its work', () => {
  const levels = OPERATIONS.flatMap((operation) => LEVELS.map((level) => ({ operation, level })));
  for (const topic of [...levels, ...SKILLS.map(({ id }) => focusOn([id]))]) {
    for (const questionCount of [5, 50]) {
      const set = { ...task, ...topic, questionCount };
      const round = planTask(set, 1);
      expect(isUnderWay(set, round)).toBe(true);
      expect(isUnderWay({ ...set, questionCount: 20 }, round)).toBe(false);
    }
  }
});

test('a focus is the same work in any order', () => {
  const focus = (...skills) => ({ ...task, skills });
  expect(isSameWork(focus('times-7', 'times-8'), focus('times-8', 'times-7'))).toBe(true);
  expect(isSameWork(focus('times-7', 'times-8'), focus('times-7'))).toBe(false);
});

test('a result outlasts being unticked, and rejoining after the due date', () => {
  for (const [set, pupil] of [
    [{ ...task, assignees: ['ben'] }, lia],
    [task, { ...lia, joinedAt: 101 }],
  ]) {
    expect(pupilTaskState(set, pupil, 50, 200)).toBe('done');
    expect(pupilTaskState(set, pupil, null, 200)).toBeNull();
  }
  expect(pupilTaskState(task, lia, null, 200)).toBe('missed');
});

test('a missed fact counts once for each pupil, whichever way round it was asked', () => {
  const times = (a, b, given) => markAnswer({ a, op: 'mul', b }, given, 900, '2027-01-08');
  const byPupil = [
    [times(6, 9, 53), times(7, 8, 54), times(8, 7, 55), times(2, 2, 4)],
    [times(7, 8, null), times(6, 9, 54)],
  ];
  expect(mostMissed(byPupil.map(missedFacts))).toEqual([
    { fact: { a: 7, op: 'mul', b: 8 }, pupils: 2 },
    { fact: { a: 6, op: 'mul', b: 9 }, pupils: 1 },
  ]);
});

test.each([
  ['2027-01-08', '2027-01-15'],
  ['2027-01-04', '2027-01-11'],
  ['2027-01-01', '2027-01-11'],
])('a task set on Monday for %s is due %s when set again a week later', (dueDate, again) => {
  const createdAt = new Date(2027, 0, 4, 9).getTime();
  expect(dueDateAgain({ createdAt, dueDate }, '2027-01-11')).toBe(again);
});

test('an edit sends only what it changed', () => {
  expect(taskChanges(task, { ...task })).toEqual({});
  expect(taskChanges(task, { ...task, assignees: ['lia'] })).toEqual({ assignees: ['lia'] });
  expect(taskChanges(task, { ...task, level: 2 })).toEqual({
    title: task.title,
    operation: 'add',
    level: 2,
    questionCount: 10,
  });
});
