import type { Level } from '../arithmetic';
import type { Day } from '../days';
import { byHeartFacts, keysOf } from '../recall/facts';
import { MISSES_WORTH_HELP } from '../recall/help';
import { isTricky, lastMissed, NO_HISTORY, wasMissed, type Visit } from '../recall/history';
import { dayNumber, NOT_BEGUN, unpack, type Memory, type Recall } from '../recall/record';
import { SKILLS, type Skill, type SkillId } from '../skills';

/** An older miss says little about a child today. */
const FRESH_DAYS = 28;
/** In a fact's place, for one of a method's sums. */
const A_SUM = -1;

type Miss = [fact: number, day: number, triedAnotherDay: boolean];
/** A skill's place, with its tricky facts or its missed answers. */
type Trouble = [skill: number, misses: Miss[]];

function missesIn(memory: Memory, { id, kind }: Skill): Miss[] {
  const miss = (fact: number, day: number, visits: readonly Visit[]): Miss => [
    fact,
    day,
    visits.some((visit) => visit.day !== day),
  ];
  if (kind === 'method') {
    const { answers } = memory.skills.get(id) ?? NOT_BEGUN;
    return answers.filter(wasMissed).map(({ day }) => miss(A_SUM, day, answers));
  }
  return keysOf(id).flatMap((key) => {
    const entry = memory.facts.get(key) ?? NO_HISTORY;
    const { place } = byHeartFacts().get(key)!;
    return isTricky(entry) ? [miss(place, lastMissed(entry), entry.visits)] : [];
  });
}

function stillFresh(troubles: readonly Trouble[], today: Day): Trouble[] {
  const since = dayNumber(today) - FRESH_DAYS;
  return troubles
    .map(([skill, misses]): Trouble => [skill, misses.filter(([, day]) => day > since)])
    .filter(([, misses]) => misses.length >= MISSES_WORTH_HELP);
}

/** Every skill that a child could be stuck on, today or later. */
export function troublesIn(recall: Recall, today: Day): Trouble[] {
  const memory = unpack(recall);
  return stillFresh(
    SKILLS.map((skill, place) => [place, missesIn(memory, skill)]),
    today,
  );
}

const onTwoDays = (misses: Miss[]): boolean =>
  misses.some(([, day, triedAnotherDay]) => triedAnotherDay || day !== misses[0]![1]);

/**
 * The skills that a child keeps getting wrong. One above `reach` counts only when it was tried on two
 * days, so that one wild game at level 6 is not a need.
 */
export function stuckSkills(troubles: readonly Trouble[], reach: Level, today: Day): SkillId[] {
  const worstFirst = stillFresh(troubles, today)
    .map(([place, misses]) => {
      const skill = SKILLS[place]!;
      const share = skill.kind === 'method' ? 1 : misses.length / keysOf(skill.id).length;
      return { skill, misses, share };
    })
    .filter(({ skill, misses }) => skill.level <= reach || onTwoDays(misses))
    .sort((one, other) => other.share - one.share);

  // 7 × 8 is in two tables, and counts only for the one that is in more trouble.
  const counted = new Set<number>();
  const stuck: SkillId[] = [];
  for (const { skill, misses } of worstFirst) {
    const own = misses.filter(([fact]) => fact === A_SUM || !counted.has(fact));
    if (own.length < MISSES_WORTH_HELP) continue;
    own.forEach(([fact]) => counted.add(fact));
    stuck.push(skill.id);
  }
  return stuck;
}
