import { addDays, daysBetween, localDay, type Day } from '../days';
import type { Tally } from '../practice';
import { accuracyBand, accuracyPercent } from '../progress';
import type { Recall } from '../recall';
import { isSlow } from '../recall/help';
import { factsOf, SKILLS, type Skill, type SkillId } from '../skills';

/** Why a pupil may need a word, the most pressing kind first. */
export type Concern =
  | { kind: 'accuracy'; percent: number }
  | { kind: 'tasks'; count: number }
  | { kind: 'stuck'; skill: SkillId }
  | { kind: 'away'; count: number }
  | { kind: 'unplayed' }
  | { kind: 'slow'; skill: SkillId };

export const CONCERN_ORDER = ['accuracy', 'tasks', 'stuck', 'away', 'unplayed', 'slow'];

interface Case {
  joinedAt: number | null;
  lastPlayed?: Day;
  week: Record<Day, Tally>;
  slow: number[];
  current: Skill;
  missedTasks: number;
  /** A skill that no classmate is stuck on. */
  stuckAlone: SkillId | undefined;
}

export const WEEK = 7;
const TASKS_WORTH_A_WORD = 2;

export function concernsAbout(pupil: Case, today: Day): Concern[] {
  const { missedTasks, stuckAlone } = pupil;
  const found: (Concern | undefined)[] = [
    lowAccuracy(pupil, today),
    missedTasks >= TASKS_WORTH_A_WORD ? { kind: 'tasks', count: missedTasks } : undefined,
    stuckAlone && { kind: 'stuck', skill: stuckAlone },
    absence(pupil, today),
    slowness(pupil),
  ];
  return found.filter((concern) => concern !== undefined);
}

function lowAccuracy({ week }: Case, today: Day): Concern | undefined {
  const since = addDays(today, -WEEK);
  const days = Object.entries(week).filter(([day]) => day > since);
  const answered = days.reduce((sum, [, tally]) => sum + tally.answered, 0);
  const correct = days.reduce((sum, [, tally]) => sum + tally.correct, 0);
  if (accuracyBand(correct, answered) !== 'low') return undefined;
  return { kind: 'accuracy', percent: accuracyPercent(correct, answered) };
}

function absence({ lastPlayed, joinedAt }: Case, today: Day): Concern | undefined {
  const count = daysBetween(lastPlayed ?? localDay(joinedAt ?? 0), today);
  if (count < WEEK) return undefined;
  return lastPlayed ? { kind: 'away', count } : { kind: 'unplayed' };
}

/** The places of the skills of which a child counts out at least half. */
export function slowSkills(recall: Recall): number[] {
  const isHalfSlow = (id: SkillId): boolean =>
    factsOf(id).filter((fact) => isSlow(recall, fact)).length * 2 >= factsOf(id).length;
  return SKILLS.flatMap(({ id, kind }, place) => (kind === 'fact' && isHalfSlow(id) ? place : []));
}

/** The latest such skill that is not ahead of the child. */
function slowness({ slow, current }: Case): Concern | undefined {
  const place = slow.findLast((each) => each <= SKILLS.indexOf(current));
  return place === undefined ? undefined : { kind: 'slow', skill: SKILLS[place]!.id };
}
