import type { Level, Operation } from '../arithmetic';
import { SKILLS, type Skill } from '../skills';
import type { Topic } from './topic';

/** One thing to tick in the picker: a skill, or under Mixed a table's × and ÷ together. */
export type FocusOption = [Skill, ...Skill[]];

/** This level also offers the tables below it, so that the 3s, 4s and 8s can be chosen together. */
const EVERY_TABLE_LEVEL = 4;

function isOffered(skill: Skill, operation: Operation, level: Level): boolean {
  const atLevel = skill.level === level || (level === EVERY_TABLE_LEVEL && 'table' in skill);
  const looksLikeAdding = operation === 'add' && 'gap' in skill.sample;
  return atLevel && (operation === 'mixed' || operation === skill.operation || looksLikeAdding);
}

/** What an operation and level can be narrowed to: tables from the lowest, then the rest. */
export function focusOptions({ operation, level }: Topic): FocusOption[] {
  const options = new Map<number | string, FocusOption>();
  for (const skill of SKILLS.filter((each) => isOffered(each, operation, level))) {
    const key = skill.table ?? skill.id;
    const earlier = options.get(key);
    options.set(key, earlier ? [...earlier, skill] : [skill]);
  }
  const place = ([{ table }]: FocusOption): number => table ?? Number.MAX_SAFE_INTEGER;
  return [...options.values()].sort((one, other) => place(one) - place(other));
}

export function hasOption({ skills = [] }: Topic, option: FocusOption): boolean {
  return option.some(({ id }) => skills.includes(id));
}

/** A remembered topic, without any skill that the picker could not show as ticked. */
export function offeredTopic(topic: Topic): Topic {
  return withOptions(topic, (option) => hasOption(topic, option));
}

/** Unticking the last option leaves the whole level. */
export function toggleOption(topic: Topic, [toggled]: FocusOption): Topic {
  return withOptions(topic, (option) => hasOption(topic, option) !== option.includes(toggled));
}

/**
 * The topic at another operation or level. Only its tables come along, where they are offered, so
 * the 7 times table becomes dividing by 7.
 */
export function moveTopic(topic: Topic, to: Partial<Pick<Topic, 'operation' | 'level'>>): Topic {
  const { operation = topic.operation, level = topic.level } = to;
  if (operation === topic.operation && level === topic.level) return topic;
  const chosen = SKILLS.filter(({ id }) => topic.skills?.includes(id));
  return withOptions({ operation, level }, ([{ table }]) =>
    chosen.some((skill) => table && skill.table === table),
  );
}

function withOptions({ operation, level }: Topic, wanted: (option: FocusOption) => boolean): Topic {
  const chosen = focusOptions({ operation, level }).filter(wanted).flat();
  return { operation, level, skills: chosen.map(({ id }) => id) };
}
