import type { Level } from '../arithmetic';
import type { Day } from '../days';
import { keysOf } from '../recall/facts';
import { MISSES_WORTH_HELP } from '../recall/help';
import { isTricky, lastMissed, NO_HISTORY, wasMissed, type Visit } from '../recall/history';
import { dayNumber, NOT_BEGUN, unpack, type Memory, type Recall } from '../recall/record';
import { SKILLS, type Skill, type SkillId } from '../skills';

/** An older miss says little about a child today. */
const FRESH_DAYS = 28;

interface Trouble {
  skill: Skill;
  /** Its tricky facts, or a method's missed answers. */
  misses: readonly object[];
  share: number;
  visits: () => readonly Visit[];
}

function troubleWith(memory: Memory, skill: Skill, since: number): Trouble {
  if (skill.kind === 'method') {
    const { answers } = memory.skills.get(skill.id) ?? NOT_BEGUN;
    const misses = answers.filter((answer) => wasMissed(answer) && answer.day > since);
    return { skill, misses, share: 1, visits: () => answers };
  }
  const keys = keysOf(skill.id);
  const misses = keys
    .map((key) => memory.facts.get(key) ?? NO_HISTORY)
    .filter((entry) => isTricky(entry) && lastMissed(entry) > since);
  const visits = (): Visit[] => misses.flatMap((entry) => entry.visits);
  return { skill, misses, share: misses.length / keys.length, visits };
}

/**
 * The skills that a child keeps getting wrong. One above `reach` counts only when it was tried on two
 * days, so that one wild game at level 6 is not a need.
 */
export function stuckSkills(recall: Recall, reach: Level, today: Day): SkillId[] {
  const [memory, since] = [unpack(recall), dayNumber(today) - FRESH_DAYS];
  const troubles = SKILLS.map((skill) => troubleWith(memory, skill, since))
    .filter(({ misses }) => misses.length >= MISSES_WORTH_HELP)
    .filter(
      ({ skill, visits }) =>
        skill.level <= reach || new Set(visits().map(({ day }) => day)).size > 1,
    )
    .sort((one, other) => other.share - one.share);

  // 7 × 8 is in two tables, and counts only for the one that is in more trouble.
  const counted = new Set<object>();
  const stuck: SkillId[] = [];
  for (const { skill, misses } of troubles) {
    if (misses.filter((miss) => !counted.has(miss)).length < MISSES_WORTH_HELP) continue;
    misses.forEach((miss) => counted.add(miss));
    stuck.push(skill.id);
  }
  return stuck;
}
