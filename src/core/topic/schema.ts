import * as v from 'valibot';
import { LEVELS, OPERATIONS } from '../arithmetic';
import { isKnownTopic, type Topic } from './topic';

/** The longest focus that is stored or sent. firestore.rules has the same limit. */
export const MOST_FOCUS_SKILLS = 30;

/**
 * A topic's fields, for the schema of anything that has one. Any skill id is read, so that a record
 * from a later release is kept whole and can ask for an update.
 */
export const topicFields = {
  operation: v.picklist(OPERATIONS),
  level: v.picklist(LEVELS),
  skills: v.optional(v.pipe(v.array(v.string()), v.readonly())),
};

/** Why a new task or challenge can't have this topic. */
export function topicProblem(topic: Topic): 'tooManySkills' | 'unknownSkill' | null {
  if ((topic.skills?.length ?? 0) > MOST_FOCUS_SKILLS) return 'tooManySkills';
  return isKnownTopic(topic) ? null : 'unknownSkill';
}
