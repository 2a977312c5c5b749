export * from './chart';
export {
  factsOf,
  isSkillId,
  skillById,
  skillName,
  skillPadText,
  SKILLS,
  skillsOf,
  teaches,
  type Skill,
  type SkillId,
} from './skills';
export * from './stretches';
