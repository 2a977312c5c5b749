import type { Question } from '../arithmetic';
import type { Day } from '../days';
import { randomFrom, type Random } from '../dealing/random';
import { isByHeart, keysOf, stretchOf } from '../recall/facts';
import { remember } from '../recall/fold';
import { isTricky, lastMissed, type Attempt } from '../recall/history';
import {
  byKey,
  dayNumber,
  unpack,
  type FactEntry,
  type Memory,
  type Recall,
} from '../recall/record';
import { placeOnPath, STARS_TO_PASS } from '../recall/stars';
import { skillById, SKILLS, skillsOf, teaches, type Skill, type SkillId } from '../skills';

/** What a hop is chosen from. It is fixed when the hop starts. */
export interface HopStart {
  recall: Recall;
  /** The path from the child's starting point. */
  skills: readonly SkillId[];
  day: Day;
  seed: number;
}

export interface HopSoFar extends HopStart {
  answers: readonly Attempt[];
}

/** Where things stand just before a question is chosen. */
export interface Situation {
  before: Recall;
  /** The record with this hop's answers in it. */
  memory: Memory;
  isPassed(skill: Skill): boolean;
  answers: readonly Attempt[];
  today: number;
  random: Random;
  /** The path as far as new questions may come from. */
  open: Skill[];
  /** The skills that may be reviewed. */
  reached: Skill[];
  /** Their facts to learn by heart that have been met. */
  met: FactEntry[];
  /** Their tricky questions, of methods too. */
  tricky: FactEntry[];
}

/** A skill can take days to pass, so the next few give something new meanwhile. */
const MOST_OPEN_SKILLS = 3;

// A hop asks for the same skills' keys at every question.
const keySets: Record<string, ReadonlySet<string>> = {};
const keysIn = (ids: SkillId[]): ReadonlySet<string> =>
  (keySets[ids.join()] ??= new Set(ids.flatMap((id) => keysOf(id))));

export function situationOf({ recall: before, skills, day, seed, answers }: HopSoFar): Situation {
  const path = skills.length > 0 ? skills.map(skillById) : SKILLS;
  // All on the hop's own day, so that one carried on tomorrow goes on the same.
  const memory = remember(unpack(before), {
    day,
    level: placeOnPath(before, skills).level,
    answers: answers.map((answer) => ({ ...answer, day })),
  });
  const today = dayNumber(day);
  const isPassed = ({ id }: Skill): boolean => (memory.skills.get(id)?.stars ?? 0) >= STARS_TO_PASS;
  const ahead = path.filter((skill) => !isPassed(skill));
  const beyond = ahead[MOST_OPEN_SKILLS];
  const open = path.slice(0, beyond && path.indexOf(beyond));

  const stretch = ahead[0]?.level ?? Math.max(...path.map(({ level }) => level));
  const reached = SKILLS.filter((skill) => skill.level <= stretch || open.includes(skill));
  const reachedKeys = keysIn(reached.map(({ id }) => id));
  const isReached = (question: Question): boolean =>
    reached.some((skill) => teaches(skill, question)) ||
    (skillsOf(question).length === 0 &&
      stretchOf(question) <= stretch &&
      reached.some(({ operation }) => operation === question.op));
  // In a set order, because a record read from the disk holds its facts in another than one just folded.
  const met = [...reachedKeys].map((key) => memory.facts.get(key)).filter((entry) => !!entry);
  // A miss that a fast clock dated later than today is left to replays, and doesn't hold the hop up.
  const tricky = [...memory.facts.values()]
    .filter((entry) => isTricky(entry) && lastMissed(entry) <= today)
    .filter(({ key, question }) => (isByHeart(key) ? reachedKeys.has(key) : isReached(question)))
    .sort(byKey);

  const random = randomFrom((seed + Math.imul(today * 64 + answers.length, 0x9e3779b1)) >>> 0);
  return { before, memory, isPassed, answers, today, random, open, reached, met, tricky };
}
