import { addDays, type Day } from '../days';
import type { Round } from '../practice';
import { currentSkill, isPassed } from '../recall';
import { SKILLS, type Skill, type SkillId } from '../skills';
import type { Summary } from './summary';

/** A better starting point to offer. */
export interface HopAdvice {
  kind: 'back' | 'ahead';
  to: SkillId;
}

export type Suggestion<Task> =
  | { kind: 'resume'; round: Round }
  | { kind: 'task'; task: Task }
  | { kind: 'hop'; skill: Skill; done: boolean; advice: HopAdvice | null };

interface Situation<Task> {
  round: Round | null;
  /** The open task that is due soonest. */
  task: Task | null;
  summary: Summary;
  startSkill: SkillId | null;
  today: Day;
}

const HARD_HOPS_TO_STEP_BACK = 2;
/** One slip of the finger doesn't hide that a hop was too easy. */
const SLIPS_IN_AN_EASY_HOP = 1;

/** What Home's big card offers: the first of these that applies. */
export function upNext<Task>({
  round,
  task,
  summary,
  startSkill,
  today,
}: Situation<Task>): Suggestion<Task> {
  // A challenge is picked up by the challenge screen, for as long as it is live.
  if (round && round.type !== 'challenge') return { kind: 'resume', round };
  if (task) return { kind: 'task', task };
  return {
    kind: 'hop',
    skill: currentSkill(summary.recall, startSkill),
    done: hoppedOn(summary, today),
    advice: hopAdvice(summary, startSkill),
  };
}

/**
 * Judges the latest hops in the child's present stretch. It leads to the first skill left in a stretch,
 * so advice that is taken is not given again.
 */
export function hopAdvice(
  { recall, lastHops }: Summary,
  startSkill: SkillId | null,
): HopAdvice | null {
  const current = currentSkill(recall, startSkill);
  const { level } = current;
  const toPass = SKILLS.filter(({ id }) => !isPassed(recall, id));
  const below = toPass.findLast((skill) => skill.level < level)?.level ?? level;
  const back = toPass.find((skill) => skill.level === below);
  const ahead = toPass.find((skill) => skill.level > level);

  const hard = lastHops
    .slice(-HARD_HOPS_TO_STEP_BACK)
    .filter((hop) => hop.level === level && hop.correct * 2 < hop.answered);
  if (back && back !== current && hard.length === HARD_HOPS_TO_STEP_BACK)
    return { kind: 'back', to: back.id };

  const last = lastHops.at(-1);
  const easy = last?.level === level && last.answered - last.quick <= SLIPS_IN_AN_EASY_HOP;
  return ahead && easy ? { kind: 'ahead', to: ahead.id } : null;
}

/** This week, from Monday. */
export function hopWeek(summary: Summary, today: Day): { day: Day; hopped: boolean }[] {
  const sinceMonday = (new Date(today).getUTCDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, place) => {
    const day = addDays(today, place - sinceMonday);
    return { day, hopped: hoppedOn(summary, day) };
  });
}

function hoppedOn({ perDay }: Summary, day: Day): boolean {
  return (perDay[day]?.hops ?? 0) > 0;
}
