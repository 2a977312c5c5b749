import type { AvatarId } from '../avatars';
import type { FrogOutfitId } from '../outfits';
import type { SkillId } from '../skills';

/** What a pupil picks for themselves, and finds the same on every device. */
export interface Choices {
  avatarId: AvatarId;
  /** What the frog wears, if anything. */
  outfitId: FrogOutfitId | null;
  /** Where the Daily hop's path begins. Null until the pupil or their adult has said. */
  startSkill: SkillId | null;
}

export const CHOICE_NAMES = ['avatarId', 'outfitId', 'startSkill'] as const;

export type ChoiceName = (typeof CHOICE_NAMES)[number];

export function pickChoices(from: Choices, names: readonly ChoiceName[]): Partial<Choices> {
  return Object.fromEntries(names.map((name) => [name, from[name]]));
}
