import { LEVELS, type Level } from '../arithmetic';
import { FROG_OUTFITS, type FrogOutfitId } from '../outfits';
import { SKILLS, type Skill, type SkillId } from '../skills';
import { keysOf } from './facts';
import { isSecure, NO_HISTORY, stateOf, wasMissed } from './history';
import { NOT_BEGUN, pack, unpack, type Memory, type Recall } from './record';

export const STARS_TO_PASS = 2;
export const MOST_STARS = 3;
export const METHOD_ANSWERS = 10;

const SECURE_PERCENTS = [40, 80];
const METHOD_GOALS = [4, 8, METHOD_ANSWERS];

/** What each of a skill's three stars lacks as things stand: facts, or a method's right answers. */
export function shortfalls(memory: Memory, id: SkillId): number[] {
  const histories = keysOf(id).map((key) => memory.facts.get(key) ?? NO_HISTORY);
  if (histories.length > 0) {
    const secure = histories.filter(isSecure).length;
    return [
      ...SECURE_PERCENTS.map((percent) =>
        Math.max(0, Math.ceil((histories.length * percent) / 100) - secure),
      ),
      histories.filter((history) => stateOf(history) !== 'known').length,
    ];
  }

  // New answers push old ones out of the last ten, right ones too.
  const { answers } = memory.skills.get(id) ?? NOT_BEGUN;
  const rightAfter = (more: number): number =>
    more +
    answers.filter(
      (answer, place) => answers.length - place + more <= METHOD_ANSWERS && !wasMissed(answer),
    ).length;
  return METHOD_GOALS.map((goal) => {
    let more = 0;
    while (rightAfter(more) < goal) more += 1;
    return more;
  });
}

export function skillStars(recall: Recall, id: SkillId): number {
  return (unpack(recall).skills.get(id) ?? NOT_BEGUN).stars;
}

/** A record with any stars that an earlier one showed and it lacks, because stars never fall. */
export function keepStars(recall: Recall, earlier: Recall): Recall {
  const higher = SKILLS.filter(({ id }) => skillStars(earlier, id) > skillStars(recall, id));
  if (higher.length === 0) return recall;
  const memory = unpack(recall);
  const skills = new Map(memory.skills);
  for (const { id } of higher) {
    skills.set(id, { ...(skills.get(id) ?? NOT_BEGUN), stars: skillStars(earlier, id) });
  }
  return pack({ ...memory, skills });
}

export function isPassed(recall: Recall, id: SkillId): boolean {
  return skillStars(recall, id) >= STARS_TO_PASS;
}

/** The facts, or a method skill's right answers in a row, that the next star needs. Null at three stars. */
export function toNextStar(recall: Recall, id: SkillId): number | null {
  return shortfalls(unpack(recall), id)[skillStars(recall, id)] ?? null;
}

/** Which of a method skill's last ten answers were right, oldest first. */
export function lastAnswers(recall: Recall, id: SkillId): boolean[] {
  return (unpack(recall).skills.get(id) ?? NOT_BEGUN).answers.map((answer) => !wasMissed(answer));
}

export function totalStars(recall: Recall): number {
  return SKILLS.reduce((sum, { id }) => sum + skillStars(recall, id), 0);
}

/** The stretches whose every skill is passed, and whose friend has therefore come to the pond. */
export function friendsOf(recall: Recall): Level[] {
  return LEVELS.filter((level) =>
    SKILLS.every((skill) => skill.level !== level || isPassed(recall, skill.id)),
  );
}

export function openOutfits(recall: Recall): FrogOutfitId[] {
  const earned = totalStars(recall);
  return FROG_OUTFITS.filter(({ stars }) => stars <= earned).map(({ id }) => id);
}

/** The path from a child's starting point, or from the first skill when none is chosen. */
export function pathFrom(startSkill: SkillId | null): SkillId[] {
  const ids = SKILLS.map(({ id }) => id);
  return startSkill ? ids.slice(Math.max(0, ids.indexOf(startSkill))) : ids;
}

/** The first skill of a path that is not passed; then the first that lacks a star; then its end. */
export function placeByStars(path: readonly SkillId[], starsOf: (id: SkillId) => number): Skill {
  const place =
    path.find((id) => starsOf(id) < STARS_TO_PASS) ??
    path.find((id) => starsOf(id) < MOST_STARS) ??
    path.at(-1);
  return SKILLS.find(({ id }) => id === place) ?? SKILLS.at(-1)!;
}

export function placeOnPath(recall: Recall, path: readonly SkillId[]): Skill {
  return placeByStars(path, (id) => skillStars(recall, id));
}

/** The pad that the frog sits on. */
export function currentSkill(recall: Recall, startSkill: SkillId | null): Skill {
  return placeOnPath(recall, pathFrom(startSkill));
}
