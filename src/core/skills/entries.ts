import { toQuestion, type Level, type Op, type Question } from '../arithmetic';
import { withoutGiveaways, type CellTest, type Grid, type Span } from './grid';
import { LEVEL_GRIDS } from './levels';

/** What the catalogue says of a skill. */
export interface SkillEntry<Id extends string> {
  /** Stored with games, tasks and booklets, so it never changes. */
  id: Id;
  name: string;
  operation: Op;
  level: Level;
  /** Facts are learnt by heart, and a method is applied to any numbers. */
  kind: 'fact' | 'method';
  sample: Question;
  /** The times table that it multiplies or divides by. */
  table?: number;
  /** Its questions. Where this is silent, they are those of its level. */
  cut: Cut;
}

/** Narrows a level's grid, or with both spans stands in its place. */
interface Cut {
  x?: Span;
  y?: Span;
  where?: CellTest;
}

type Sample = [a: number, op: Op, b: number];
type EntryMaker = <Id extends string>(
  level: Level,
  id: Id,
  name: string,
  sample: Sample,
  cut?: Cut,
) => SkillEntry<Id>;

function makerOf(kind: 'fact' | 'method'): EntryMaker {
  return (level, id, name, [a, op, b], cut = {}) => {
    return { id, name, operation: op, level, kind, sample: toQuestion({ a, op, b }), cut };
  };
}

export const facts = makerOf('fact');
export const method = makerOf('method');

/** Asks a skill's subtractions as additions with a gap. */
export function withGap<Id extends string>(entry: SkillEntry<Id>): SkillEntry<Id> {
  return { ...entry, sample: { ...entry.sample, gap: true } };
}

function tableCut(table: number): Cut {
  return { x: [table, table], y: [2, 12] };
}

export function times<N extends number>(level: Level, table: N): SkillEntry<`times-${N}`> {
  const name = `${table} times table`;
  return { ...facts(level, `times-${table}`, name, [6, 'mul', table], tableCut(table)), table };
}

export function divide<N extends number>(level: Level, table: N): SkillEntry<`divide-${N}`> {
  const sample: Sample = [6 * table, 'div', table];
  const name = `Dividing by ${table}`;
  return { ...facts(level, `divide-${table}`, name, sample, tableCut(table)), table };
}

export function gridOf({ operation, level, cut }: SkillEntry<string>): Grid {
  const { x, y, holds, turns } = withoutGiveaways(operation, LEVEL_GRIDS[operation][level]);
  const { where } = cut;
  if (cut.x && cut.y) return { x: cut.x, y: cut.y, holds: where, turns };
  return {
    x: cut.x ?? x,
    y: cut.y ?? y,
    holds: holds && where ? (x, y) => holds(x, y) && where(x, y) : (holds ?? where),
    turns,
  };
}
