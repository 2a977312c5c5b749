import { factText, SIGNS, toQuestion, type Fact, type Question } from '../arithmetic';
import { CATALOGUE } from './catalogue';
import { gridOf, type SkillEntry } from './entries';
import { holdsFact, listFacts, type Grid } from './grid';

export type SkillId = (typeof CATALOGUE)[number]['id'];
export type Skill = SkillEntry<SkillId>;

/** Every skill, in path order. */
export const SKILLS: readonly Skill[] = CATALOGUE;

export function isSkillId(id: unknown): id is SkillId {
  return SKILLS.some((skill) => skill.id === id);
}

/** Works a value out when it is first needed, so that starting the app pays for none of them. */
function onDemand<Value>(workOut: (id: SkillId) => Value): (id: SkillId) => Value {
  const values = new Map<SkillId, Value>();
  return (id) => {
    if (!values.has(id)) values.set(id, workOut(id));
    return values.get(id)!;
  };
}

export const skillById = onDemand((id): Skill => {
  const skill = SKILLS.find((each) => each.id === id);
  if (!skill) throw new RangeError(`The skill ${id} is not known.`);
  return skill;
});

export const skillGrid = onDemand((id): Grid => gridOf(skillById(id)));

/** Each of a skill's questions once. The method skills of levels 4 to 6 have too many to ask for. */
export const factsOf = onDemand((id): readonly Question[] => {
  const { operation, sample } = skillById(id);
  const listed = listFacts(operation, skillGrid(id));
  return listed.map(({ a, op, b }) => toQuestion({ a, op, b, gap: sample.gap }));
});

export function teaches({ id, operation }: Skill, fact: Fact): boolean {
  return operation === fact.op && holdsFact(skillGrid(id), fact);
}

/** Every skill that a fact belongs to, whichever way round it is and with or without its gap. */
export function skillsOf(fact: Fact): Skill[] {
  return SKILLS.filter((skill) => teaches(skill, fact));
}

export function skillName(id: SkillId): string {
  return skillById(id).name;
}

/** Short enough for a lily pad: "× 8", "Make 10" or "34 + 5". */
export function skillPadText(id: SkillId): string {
  const { operation, table, sample } = skillById(id);
  if (table) return `${SIGNS[operation]} ${table}`;
  return sample.gap ? `Make ${sample.a}` : factText(sample);
}
