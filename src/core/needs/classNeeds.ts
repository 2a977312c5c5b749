import type { Level } from '../arithmetic';
import { taskReaches, type Task } from '../classroom';
import type { Day } from '../days';
import type { Summary } from '../progress';
import { currentSkill } from '../recall';
import { SKILLS, type SkillId } from '../skills';
import { CONCERN_ORDER, concernsAbout, type Concern } from './concerns';
import { stuckSkills } from './stuck';

interface Member {
  id: string;
  classId: string | null;
  joinedAt: number | null;
  startSkill: SkillId | null;
  summary: Summary;
}

/** Each list keeps the order in which the pupils were given, unless it says otherwise. */
export interface ClassNeeds<Pupil> {
  /** Those whose summary is whole. The rest are in no other list, since half a history misleads. */
  counted: Pupil[];
  uncounted: Pupil[];
  /** Two or more pupils each, the largest first. */
  groups: { skill: SkillId; pupils: Pupil[] }[];
  /** The most pressing first. */
  worries: { pupil: Pupil; concerns: Concern[] }[];
  hopped: Pupil[];
}

/** Who needs what, from summaries alone. `tasks` are the class's latest. */
export function classNeeds<Pupil extends Member>(
  pupils: readonly Pupil[],
  tasks: readonly (Task & { id: string })[],
  today: Day,
): ClassNeeds<Pupil> {
  const counted = pupils.filter(({ summary }) => !summary.partial);
  const cases = counted.map((pupil) => {
    const { recall, lastTasks } = pupil.summary;
    const theirs = tasks.filter((task) => taskReaches(task, pupil));
    const levels = [currentSkill(recall, pupil.startSkill), ...theirs].map(({ level }) => level);
    return {
      pupil,
      stuck: stuckSkills(recall, Math.max(...levels) as Level, today),
      missedTasks: theirs.filter(({ id, dueDate }) => dueDate < today && !lastTasks.includes(id))
        .length,
    };
  });

  const groups = SKILLS.map(({ id }) => ({
    skill: id,
    pupils: cases.filter(({ stuck }) => stuck.includes(id)).map(({ pupil }) => pupil),
  }))
    .filter((group) => group.pupils.length > 1)
    .sort((one, other) => other.pupils.length - one.pupils.length);

  const urgency = ([first]: Concern[]): number => CONCERN_ORDER.indexOf(first!.kind);
  const worries = cases
    .map(({ pupil, stuck, missedTasks }) => {
      const stuckAlone = stuck.find((id) => !groups.some(({ skill }) => skill === id));
      const evidence = { pupil, summary: pupil.summary, missedTasks, stuckAlone };
      return { pupil, concerns: concernsAbout(evidence, today) };
    })
    .filter(({ concerns }) => concerns.length > 0)
    .sort((one, other) => urgency(one.concerns) - urgency(other.concerns));

  return {
    counted,
    uncounted: pupils.filter(({ summary }) => summary.partial),
    groups,
    worries,
    hopped: counted.filter(({ summary }) => (summary.perDay[today]?.hops ?? 0) > 0),
  };
}
