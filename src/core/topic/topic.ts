import type { Level, Operation } from '../arithmetic';
import { isSkillId, skillById, SKILLS, type Skill, type SkillId } from '../skills';

/** What a game, task, challenge or booklet is about. */
export interface Topic {
  operation: Operation;
  level: Level;
  /**
   * The focus. It alone decides the questions, and the operation and level follow from it. An id
   * may come from a later release: see `isKnownTopic`.
   */
  skills?: readonly string[];
}

/** Those skills once each, in path order. Throws a RangeError for an id that is not known. */
export function focusSkills(ids: readonly string[]): Skill[] {
  const chosen = new Set(ids.map((id) => skillById(id as SkillId)));
  return SKILLS.filter((skill) => chosen.has(skill));
}

/** The topic of one or more skills: their operation or else mixed, and their highest level. */
export function focusOn(ids: readonly string[]): Topic {
  const skills = focusSkills(ids);
  const last = skills.at(-1);
  if (!last) throw new RangeError('A focus needs at least one skill.');
  const alike = skills.every(({ operation }) => operation === last.operation);
  return {
    operation: alike ? last.operation : 'mixed',
    level: last.level,
    skills: skills.map(({ id }) => id),
  };
}

/**
 * The topic of anything that has one, as it is stored and sent: with no empty focus, and with the
 * operation and level that follow from its skills, wherever in the picker they were found.
 */
export function topicOf(topic: Topic): Topic {
  const { operation, level, skills } = topic;
  if (!skills?.length) return { operation, level };
  return isKnownTopic(topic) ? focusOn(skills) : { operation, level, skills };
}

/** False when a later release set a skill that this one cannot deal. */
export function isKnownTopic({ skills = [] }: Topic): boolean {
  return skills.every(isSkillId);
}
