export * from './chart';
export {
  factsOf,
  isSkillId,
  skillById,
  skillName,
  skillPadText,
  SKILLS,
  skillsOf,
  type Skill,
  type SkillId,
} from './skills';
export * from './stretches';
