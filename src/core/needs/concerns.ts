import { addDays, daysBetween, localDay, type Day } from '../days';
import { accuracyBand, accuracyPercent, type Summary } from '../progress';
import { currentSkill, type Recall } from '../recall';
import { isSlow } from '../recall/help';
import { factsOf, SKILLS, type SkillId } from '../skills';

/** Why a pupil may need a word, the most pressing kind first. */
export type Concern =
  | { kind: 'accuracy'; percent: number }
  | { kind: 'tasks'; count: number }
  | { kind: 'stuck'; skill: SkillId }
  | { kind: 'away'; count: number }
  | { kind: 'unplayed' }
  | { kind: 'slow'; skill: SkillId };

export const CONCERN_ORDER = ['accuracy', 'tasks', 'stuck', 'away', 'unplayed', 'slow'];

interface Evidence {
  pupil: { joinedAt: number | null; startSkill: SkillId | null };
  summary: Summary;
  missedTasks: number;
  /** A skill that no classmate is stuck on. */
  stuckAlone: SkillId | undefined;
}

const WEEK = 7;
const TASKS_WORTH_A_WORD = 2;

export function concernsAbout(evidence: Evidence, today: Day): Concern[] {
  const { pupil, summary, missedTasks, stuckAlone } = evidence;
  const found: (Concern | undefined)[] = [
    lowAccuracy(summary, today),
    missedTasks >= TASKS_WORTH_A_WORD ? { kind: 'tasks', count: missedTasks } : undefined,
    stuckAlone && { kind: 'stuck', skill: stuckAlone },
    absence(evidence, today),
    slowness(summary.recall, pupil.startSkill),
  ];
  return found.filter((concern) => concern !== undefined);
}

function lowAccuracy({ perDay }: Summary, today: Day): Concern | undefined {
  const since = addDays(today, -WEEK);
  const week = Object.entries(perDay).filter(([day]) => day > since);
  const answered = week.reduce((sum, [, tally]) => sum + tally.answered, 0);
  const correct = week.reduce((sum, [, tally]) => sum + tally.correct, 0);
  if (accuracyBand(correct, answered) !== 'low') return undefined;
  return { kind: 'accuracy', percent: accuracyPercent(correct, answered) };
}

function absence({ pupil, summary }: Evidence, today: Day): Concern | undefined {
  const lastPlayed = Object.keys(summary.perDay).sort().at(-1);
  const count = daysBetween(lastPlayed ?? localDay(pupil.joinedAt ?? 0), today);
  if (count < WEEK) return undefined;
  return lastPlayed ? { kind: 'away', count } : { kind: 'unplayed' };
}

/** The latest skill on a child's path of which they count out at least half. */
function slowness(recall: Recall, startSkill: SkillId | null): Concern | undefined {
  const reached = SKILLS.slice(0, SKILLS.indexOf(currentSkill(recall, startSkill)) + 1);
  const slow = reached.findLast(
    ({ id, kind }) =>
      kind === 'fact' &&
      factsOf(id).filter((fact) => isSlow(recall, fact)).length * 2 >= factsOf(id).length,
  );
  return slow && { kind: 'slow', skill: slow.id };
}
