import { factKey, type Level } from '../arithmetic';
import type { Day } from '../days';
import { skillsOf, type Skill } from '../skills';
import { isByHeart, smallerFirst } from './facts';
import {
  isTricky,
  lastMissed,
  NO_HISTORY,
  trimmed,
  withTry,
  withVisit,
  type Attempt,
} from './history';
import {
  byKey,
  dayNumber,
  NOT_BEGUN,
  pack,
  unpack,
  type FactEntry,
  type Memory,
  type Recall,
} from './record';
import { METHOD_ANSWERS, MOST_STARS, shortfalls } from './stars';

/** Answers in the order given. One that names its own day, as in a game carried on, keeps it. */
export interface Play {
  day: Day;
  answers: readonly Attempt[];
  /** The game's level. Without one, an answer counts for every skill that holds its question. */
  level?: Level;
}

// Questions that are not learnt by heart are too many to keep, so only these are.
const MOST_OTHER_TRICKY = 100;
const MOST_OTHER_VISITS = 40;

export function foldRecall(recall: Recall, play: Play): Recall {
  return foldPlay(recall, play).recall;
}

/** Also counts the times that a tricky fact was fixed. */
export function foldPlay(recall: Recall, play: Play): { recall: Recall; fixed: number } {
  if (play.answers.length === 0) return { recall, fixed: 0 };
  const { facts, skills, fixed } = remember(unpack(recall), play);
  for (const key of new Set(play.answers.map(factKey).filter(isByHeart))) {
    const entry = facts.get(key)!;
    facts.set(key, { ...entry, ...trimmed(entry) });
  }
  trimOthers(facts);
  return { recall: pack({ facts, skills }), fixed };
}

/** The fold itself, before anything is trimmed or packed. */
export function remember(
  before: Memory,
  play: Play,
): Memory & { facts: Map<string, FactEntry>; fixed: number } {
  const facts = new Map(before.facts);
  const skills = new Map(before.skills);
  let fixed = 0;

  for (const answer of play.answers) {
    const day = answer.after ? dayNumber(answer.after) + 1 : dayNumber(answer.day ?? play.day);
    const key = factKey(answer);
    const history = facts.get(key) ?? NO_HISTORY;
    const entry = { key, question: smallerFirst(answer), ...withTry(history, day, answer) };
    facts.set(key, entry);
    if (isTricky(history) && !isTricky(entry)) fixed += 1;

    for (const { id, kind } of practisedBy(answer, play.level)) {
      const skill = { ...(skills.get(id) ?? NOT_BEGUN) };
      skills.set(id, skill);
      if (kind === 'method') {
        const tries = answer.correct ? 'r' : 'x';
        skill.answers = withVisit(skill.answers, { day, tries }).slice(-METHOD_ANSWERS);
      }
      if (skill.stars === MOST_STARS) continue;
      skill.stars = Math.max(skill.stars, shortfalls({ facts, skills }, id).lastIndexOf(0) + 1);
    }
  }
  return { facts, skills, fixed };
}

/**
 * The skills that an answer counts for. A method can share questions with an earlier stretch, as
 * Multiply teens shares 12 × 7. They count for it only in a game of its own level or above, so that a
 * child doesn't pass a method without meeting it.
 */
function practisedBy(answer: Attempt, level: number = Infinity): Skill[] {
  const teaching = skillsOf(answer);
  const reach = Math.max(level, teaching[0]?.level ?? 0);
  return teaching.filter((skill) => skill.kind === 'fact' || skill.level <= reach);
}

/** Of the questions not learnt by heart, keeps the latest visits, and whatever keeps one tricky. */
function trimOthers(facts: Map<string, FactEntry>): void {
  const others = [...facts.values()].filter(({ key }) => !isByHeart(key)).sort(byKey);
  const tricky = latest(others.filter(isTricky), MOST_OTHER_TRICKY, lastMissed);
  const recent = latest(
    others.flatMap(({ visits }) => visits),
    MOST_OTHER_VISITS,
    ({ day }) => day,
  );

  for (const entry of others) {
    const visits = entry.visits.filter(
      (visit) => recent.has(visit) || (tricky.has(entry) && visit.day >= lastMissed(entry)),
    );
    if (visits.length === 0) facts.delete(entry.key);
    else if (visits.length < entry.visits.length || entry.credit > 0)
      facts.set(entry.key, { ...entry, visits, credit: 0 });
  }
}

function latest<Item>(items: Item[], most: number, dayOf: (item: Item) => number): Set<Item> {
  return new Set(items.sort((one, other) => dayOf(other) - dayOf(one)).slice(0, most));
}
