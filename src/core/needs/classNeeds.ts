import type { Level } from '../arithmetic';
import { taskReaches, type Task } from '../classroom';
import type { Day } from '../days';
import { pathFrom, placeByStars } from '../recall/stars';
import { SKILLS, type SkillId } from '../skills';
import { CONCERN_ORDER, concernsAbout, type Concern } from './concerns';
import type { Evidence } from './evidence';
import { stuckSkills } from './stuck';

interface Member {
  id: string;
  classId: string | null;
  joinedAt: number | null;
  startSkill: SkillId | null;
}

/** Each list keeps the order in which the pupils were given, unless it says otherwise. */
export interface ClassNeeds<Pupil> {
  /** Those with evidence. The rest are in no other list. */
  counted: Pupil[];
  uncounted: Pupil[];
  /** Two or more pupils each, the largest first. */
  groups: { skill: SkillId; pupils: Pupil[] }[];
  /** The most pressing first. */
  worries: { pupil: Pupil; concerns: Concern[] }[];
  hopped: Pupil[];
  /** For `classFacts`. */
  facts: string[];
}

/** Who needs what. `tasks` are the class's latest. */
export function classNeeds<Pupil extends Member>(
  pupils: ReadonlyMap<Pupil, Evidence | null>,
  tasks: readonly (Task & { id: string })[],
  today: Day,
): ClassNeeds<Pupil> {
  const ids = pathFrom(null);
  const cases = [...pupils].flatMap(([pupil, evidence]) => {
    if (!evidence) return [];
    const { stars, troubles, lastTasks } = evidence;
    const current = placeByStars(pathFrom(pupil.startSkill), (id) =>
      Number(stars[ids.indexOf(id)]),
    );
    const theirs = tasks.filter((task) => taskReaches(task, pupil));
    const reach = Math.max(...[current, ...theirs].map(({ level }) => level)) as Level;
    const missed = theirs.filter(({ id, dueDate }) => dueDate < today && !lastTasks.includes(id));
    const stuck = stuckSkills(troubles, reach, today);
    return { ...evidence, pupil, current, stuck, missedTasks: missed.length };
  });

  const groups = SKILLS.map(({ id }) => ({
    skill: id,
    pupils: cases.filter(({ stuck }) => stuck.includes(id)).map(({ pupil }) => pupil),
  }))
    .filter((group) => group.pupils.length > 1)
    .sort((one, other) => other.pupils.length - one.pupils.length);

  const urgency = ([first]: Concern[]): number => CONCERN_ORDER.indexOf(first!.kind);
  const worries = cases
    .map((each) => {
      const { pupil, stuck } = each;
      const stuckAlone = stuck.find((id) => !groups.some(({ skill }) => skill === id));
      const concerns = concernsAbout({ ...each, joinedAt: pupil.joinedAt, stuckAlone }, today);
      return { pupil, concerns };
    })
    .filter(({ concerns }) => concerns.length > 0)
    .sort((one, other) => urgency(one.concerns) - urgency(other.concerns));

  return {
    counted: cases.map(({ pupil }) => pupil),
    uncounted: [...pupils.keys()].filter((pupil) => !pupils.get(pupil)),
    groups,
    worries,
    hopped: cases.filter(({ week }) => week[today]?.hops).map(({ pupil }) => pupil),
    facts: cases.map(({ facts }) => facts),
  };
}
