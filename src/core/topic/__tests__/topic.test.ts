import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import {
  focusOn,
  focusOptions,
  MOST_FOCUS_SKILLS,
  moveTopic,
  offeredTopic,
  shownOperation,
  toggleOption,
  topicLabel,
  topicOf,
} from '..';
import { LEVELS, OPERATIONS } from '../../arithmetic';
import { readTaskTitle } from '../../classroom';
import { SKILLS } from '../../skills';

const IDS = SKILLS.map(({ id }) => id);
const times = (...tables) => tables.map((table) => `times-${table}`);
const divide = (...tables) => tables.map((table) => `divide-${table}`);
const offered = (operation, level) =>
  focusOptions({ operation, level }).flatMap((option) => option.map(({ id }) => id));

describe('a stored topic', () => {
  it('has the operation and highest level of its skills, once each in path order', () => {
    const picked = { operation: 'add', level: 1, title: 'Tables' };
    expect(topicOf({ ...picked, skills: times(8, 4, 3, 8) })).toStrictEqual({
      operation: 'mul',
      level: 4,
      skills: times(3, 4, 8),
    });
    expect(topicOf({ ...picked, skills: ['doubles', 'make-10'] }).operation).toBe('mixed');
    expect(topicOf({ ...picked, skills: [] })).toStrictEqual({ operation: 'add', level: 1 });
  });

  it('keeps a skill from a later release, and still has a label and a sign', () => {
    const later = { operation: 'mul', level: 5, skills: ['times-7', 'squares'] };
    expect([topicOf(later), topicLabel(later), shownOperation(later)]).toEqual([
      later,
      'New skills',
      'mul',
    ]);
  });

  it('may name just the skills that the rules allow', () => {
    const [listed] = readFileSync('firestore.rules', 'utf8').match(/function skillIds[^}]+/);
    expect(listed.match(/'[^']+'/g)).toEqual(IDS.map((id) => `'${id}'`));
  });
});

describe('the label', () => {
  it.each([
    [[], 'Multiply, level 4'],
    [times(7), '7 times table'],
    [times(8, 7), '7 and 8 times tables'],
    [times(3, 4, 8), '3, 4 and 8 times tables'],
    [times(2, 3, 4, 5, 10), '2–5 and 10 times tables'],
    [divide(6, 12), 'Dividing by 6 and 12'],
    [[...times(7), ...divide(7)], '× and ÷ by 7'],
    [[...times(2), ...divide(5), 'add-ones'], '2 times table, dividing by 5, add ones'],
    [['doubles', 'make-10'], 'Pairs that make 10, doubles'],
    [offered('mixed', 1), 'Sums to 5, take away within 5, sums to 10 and 4 more'],
  ])('of %j is "%s"', (skills, label) => {
    expect(topicLabel({ operation: 'mul', level: 4, skills })).toBe(label);
  });

  it('always fits as the title of a task', () => {
    fc.assert(
      fc.property(
        fc.subarray(IDS, { minLength: 1 }),
        (ids) => readTaskTitle(topicLabel(focusOn(ids))).ok,
      ),
      { seed: 7 },
    );
  });
});

describe('the picker', () => {
  it('offers the tables from 2 to 12 at level 4, and gaps under Add and Subtract', () => {
    expect(offered('mul', 4)).toEqual(times(2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12));
    expect(offered('div', 3)).toEqual(divide(2, 3, 4, 5));
    expect(offered('add', 2)).toEqual(['add-teens', 'make-20', 'add-teens-regroup']);
    expect(offered('sub', 1)).toEqual(['sub-from-5', 'make-10', 'sub-from-10']);
  });

  it('offers every skill, and never more at once than a focus may hold', () => {
    const lists = LEVELS.flatMap((level) => OPERATIONS.map((each) => offered(each, level)));
    expect(new Set(lists.flat())).toEqual(new Set(IDS));
    expect(Math.max(...lists.map(({ length }) => length))).toBeLessThanOrEqual(MOST_FOCUS_SKILLS);
  });

  it('ticks and unticks × and ÷ together under Mixed', () => {
    const mixed = { operation: 'mixed', level: 4 };
    const sevens = focusOptions(mixed).find(([{ table }]) => table === 7);
    const ticked = toggleOption(mixed, sevens);
    expect(ticked.skills).toEqual(['times-7', 'divide-7']);
    expect(toggleOption(ticked, sevens).skills).toEqual([]);
  });

  it('never keeps a skill that is out of sight', () => {
    const tables = { operation: 'mul', level: 4, skills: times(3, 8) };
    expect(moveTopic(tables, { level: 4 }).skills).toEqual(times(3, 8));
    expect(moveTopic(tables, { level: 3 }).skills).toEqual(times(3));
    expect(moveTopic(tables, { operation: 'div' }).skills).toEqual(divide(3, 8));
    expect(moveTopic(tables, { operation: 'add' }).skills).toEqual([]);
    expect(offeredTopic({ ...tables, skills: ['squares', 'times-3'] }).skills).toEqual(times(3));
  });
});
