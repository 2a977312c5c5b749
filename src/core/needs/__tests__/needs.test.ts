import { classFacts, classNeeds, evidenceOf, evidenceText, readEvidence } from '..';
import { DAY_MS, EMPTY_SUMMARY, endOfLocalDay, factsOf, focusOn, NO_RECALL } from '../..';
import { dayAt, deal, fact, miss, quick, recallOf, slow } from '../../recall/__tests__/answers';

const noonOf = (day) => endOfLocalDay(dayAt(day)) - DAY_MS / 2;
const playedOn = (day, correct = 10, answered = 10, hops = 0) => ({
  [dayAt(day)]: { correct, answered, hops, ms: 0 },
});
const pupil = (id, summary = {}, changes = {}) => ({
  id,
  classId: 'maple',
  joinedAt: noonOf(-30),
  startSkill: 'times-8',
  summary: { ...EMPTY_SUMMARY, perDay: playedOn(1), ...summary },
  ...changes,
});
const task = (id, dueDay, changes = {}) => ({
  id,
  classId: 'maple',
  assignees: 'all',
  dueDate: dayAt(dueDay),
  dueAt: endOfLocalDay(dayAt(dueDay)),
  ...focusOn(['doubles']),
  ...changes,
});
const times = (table, ...others) => others.map((other) => fact(table, 'mul', other));
const missing = (...days) => ({ recall: recallOf(...days.map((facts) => facts.map(miss))) });
const ids = (pupils) => pupils.map(({ id }) => id).join('');

/** As the server leaves it on the pupil's document, on day 1. */
const stored = (summary) => ({ ...summary, evidence: evidenceText(summary, dayAt(1)) });

function needsOf(pupils, tasks = [], day = 1, read = (summary) => readEvidence(stored(summary))) {
  const evidence = new Map(pupils.map((each) => [each, read(each.summary)]));
  const { groups, worries, hopped, uncounted } = classNeeds(evidence, tasks, dayAt(day));
  return {
    groups: groups.map((group) => `${group.skill} ${ids(group.pupils)}`),
    worries: worries.map((worry) => [worry.pupil.id, ...worry.concerns]),
    hopped: ids(hopped),
    uncounted: ids(uncounted),
  };
}
const twoWith = (summary, changes) => [pupil('a', summary, changes), pupil('b', summary, changes)];

describe('stuck on the same skill', () => {
  const eights = missing(times(8, 6, 7, 9));

  it('takes three tricky facts, and puts the largest group first', () => {
    const threes = missing(times(3, 4, 5, 12));
    const pupils = [eights, threes, eights, missing(times(8, 6, 7)), threes, eights];
    const { groups } = needsOf(pupils.map((summary, place) => pupil('abcdef'[place], summary)));
    expect(groups).toEqual(['times-8 acf', 'times-3 be']);
  });

  it('counts a fact for one table only', () => {
    const both = missing([...times(8, 3, 4, 7, 9), ...times(7, 6, 12)]);
    expect(needsOf(twoWith(both)).groups).toEqual(['times-8 ab']);
  });

  it.each([
    [2, []],
    [3, ['add-tens-regroup ab']],
  ])('with %i of a method’s last ten wrong gives %j', (wrong, groups) => {
    const answers = deal('add-tens-regroup', 10).map((each, at) =>
      (at < wrong ? miss : quick)(each),
    );
    expect(needsOf(twoWith({ recall: recallOf(answers) })).groups).toEqual(groups);
  });

  it('ends when the facts are fixed, or four weeks after they were missed', () => {
    const facts = times(8, 6, 7, 9);
    const fixed = { recall: recallOf(facts.map(miss), [...facts, ...facts].map(slow)) };
    expect(needsOf(twoWith(fixed)).groups).toEqual([]);
    expect(needsOf(twoWith(eights), [], 27).groups).toHaveLength(1);
    expect(needsOf(twoWith(eights), [], 28).groups).toEqual([]);
  });

  it('passes over one wild game, but not a second day of it or a task at that level', () => {
    const beginners = (summary) => twoWith(summary, { startSkill: null });
    const twice = missing(times(8, 6, 7), times(8, 9));
    const set = task('t', 5, focusOn(['times-8']));
    expect(needsOf(beginners(eights)).groups).toEqual([]);
    expect(needsOf(beginners(twice)).groups).toEqual(['times-8 ab']);
    expect(needsOf(beginners(eights), [set]).groups).toEqual(['times-8 ab']);
  });
});

describe('may need a word', () => {
  it('gives each reason, the most pressing first', () => {
    const counts = { recall: recallOf(factsOf('make-10').map(slow)) };
    const tasks = [task('x', -3, { assignees: ['e'] }), task('y', 0, { assignees: ['e', 'g'] })];
    const pupils = [
      pupil('a', counts),
      pupil('b', { perDay: {} }),
      pupil('c', { perDay: playedOn(-8) }),
      pupil('d', missing(times(8, 6, 7, 9))),
      pupil('e'),
      pupil('f', {
        perDay: { ...playedOn(-6, 100, 100), ...playedOn(-5, 1, 9), ...playedOn(1, 7) },
      }),
      pupil('g'),
    ];
    expect(needsOf(pupils, tasks).worries).toEqual([
      ['f', { kind: 'accuracy', percent: 42 }],
      ['e', { kind: 'tasks', count: 2 }],
      ['d', { kind: 'stuck', skill: 'times-8' }],
      ['c', { kind: 'away', count: 9 }],
      ['b', { kind: 'unplayed' }],
      ['a', { kind: 'slow', skill: 'make-10' }],
    ]);
  });

  it('says nothing on too little: a few answers, a weekend off, a newcomer, tasks done or open', () => {
    const done = { lastTasks: ['x', 'y'] };
    const pupils = [
      pupil('a', { ...done, perDay: playedOn(1, 0, 9) }),
      pupil('b', { ...done, perDay: playedOn(-5) }),
      pupil('c', { perDay: {} }, { joinedAt: noonOf(0) }),
    ];
    const tasks = [task('x', -3), task('y', -2), task('open', 1), task('later', 4)];
    expect(needsOf(pupils, tasks).worries).toEqual([]);
  });
});

test('only a finished hop today counts as hopped', () => {
  const days = [playedOn(1, 20, 20, 1), playedOn(1), playedOn(0, 20, 20, 1)];
  expect(needsOf(days.map((perDay, place) => pupil('abc'[place], { perDay }))).hopped).toBe('a');
});

test('a pupil with no evidence is named as uncounted, and nothing else is said of them', () => {
  expect(needsOf(twoWith({}), [task('x', -3), task('y', -2)], 1, () => null)).toEqual({
    groups: [],
    worries: [],
    hopped: '',
    uncounted: 'ab',
  });
});

describe('the class’s fact map', () => {
  const sevenEights = fact(8, 'mul', 7);
  const RECALLS = {
    k: recallOf([quick(sevenEights)], [quick(sevenEights)]),
    g: recallOf([slow(sevenEights)]),
    t: recallOf([miss(sevenEights)]),
    n: recallOf([quick(fact(1, 'add', 2))]),
    '-': NO_RECALL,
  };
  const mapOf = (pupils) =>
    classFacts(
      [...pupils].map(
        (letter) => evidenceOf({ ...EMPTY_SUMMARY, recall: RECALLS[letter] }, dayAt(1)).facts,
      ),
    );

  it.each([
    ['nn-', 'new'],
    ['kkg', 'known'],
    ['kk---', 'known'],
    ['kknn', 'growing'],
    ['tgg', 'growing'],
    ['t-', 'tricky'],
    ['ttkkkkkk', 'tricky'],
    ['ttkkkkkkk', 'known'],
    ['ttnnnnnnnn', 'tricky'],
  ])('shows pupils %s as %s', (pupils, state) => {
    expect(mapOf(pupils).stateOf(fact(7, 'mul', 8))).toBe(state);
  });

  it('says for how many a fact is tricky, and opens on its operation', () => {
    expect(mapOf('tttkn')).toMatchObject({
      opening: 'mul',
      trickiest: [{ fact: { a: 7, b: 8 }, tricky: 3 }],
    });
  });
});
