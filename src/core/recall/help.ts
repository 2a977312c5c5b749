import type { Question } from '../arithmetic';
import { factsOf, SKILLS, teaches, type Skill, type SkillId } from '../skills';
import { historyOf, trickyFacts } from './facts';
import { stateOf, wasMissed, wasQuick } from './history';
import type { Recall } from './record';
import { currentSkill, isPassed, lastAnswers } from './stars';

/** The one thing that an adult could best help with. */
export type Help =
  | { kind: 'tricky' | 'slow'; skill: SkillId; facts: Question[] }
  | { kind: 'method'; skill: SkillId; right: number; of: number }
  | { kind: 'next'; skill: SkillId }
  | { kind: 'done' };

const MOST_FACTS_NAMED = 3;
export const MISSES_WORTH_HELP = 3;

export function helpWith(recall: Recall, startSkill: SkillId | null): Help {
  const current = currentSkill(recall, startSkill);
  const answers = lastAnswers(recall, current.id);
  const misses = answers.filter((right) => !right).length;
  if (misses >= MISSES_WORTH_HELP) {
    return {
      kind: 'method',
      skill: current.id,
      right: answers.length - misses,
      of: answers.length,
    };
  }

  const tricky = trickyFacts(recall);
  const trickyIn = (skill: Skill): Question[] => tricky.filter((fact) => teaches(skill, fact));
  const slowIn = ({ id, kind }: Skill): Question[] =>
    kind === 'fact' ? factsOf(id).filter((fact) => isSlow(recall, fact)) : [];

  const reached = [current, ...SKILLS.filter(({ level }) => level <= current.level)];
  return (
    neediest('tricky', reached, trickyIn) ??
    neediest('tricky', SKILLS, trickyIn) ??
    neediest('slow', [current, ...SKILLS], slowIn) ??
    (isPassed(recall, current.id) ? { kind: 'done' } : { kind: 'next', skill: current.id })
  );
}

/** Right all of its last day, but worked out and not recalled. */
export function isSlow(recall: Recall, fact: Question): boolean {
  const history = historyOf(recall, fact);
  const last = history.visits.at(-1);
  return !!last && stateOf(history) === 'growing' && !wasQuick(last) && !wasMissed(last);
}

/** The skill with the most such facts, the earliest in the list winning a tie. */
function neediest(
  kind: 'tricky' | 'slow',
  skills: readonly Skill[],
  factsIn: (skill: Skill) => Question[],
): Help | null {
  const { skill, facts } = skills
    .map((each) => ({ skill: each.id, facts: factsIn(each) }))
    .reduce((most, next) => (next.facts.length > most.facts.length ? next : most));
  return facts.length > 0 ? { kind, skill, facts: facts.slice(0, MOST_FACTS_NAMED) } : null;
}
