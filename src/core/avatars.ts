export const AVATAR_IDS = [
  'fox',
  'panda',
  'unicorn',
  'koala',
  'lion',
  'owl',
  'penguin',
  'octopus',
  'turtle',
  'tiger',
  'rabbit',
  'cat',
  'dog',
  'monkey',
  'bear',
  'pig',
  'hamster',
  'chick',
  'whale',
  'butterfly',
  'ladybird',
  'dinosaur',
  'dragon',
  'robot',
] as const;

export type AvatarId = (typeof AVATAR_IDS)[number];

/** The avatar that the fewest of a group have, so that children who can't read can find their own. */
export function leastUsedAvatar(taken: readonly AvatarId[]): AvatarId {
  const uses = (id: AvatarId): number => taken.filter((other) => other === id).length;
  return AVATAR_IDS.reduce((best, id) => (uses(id) < uses(best) ? id : best));
}
