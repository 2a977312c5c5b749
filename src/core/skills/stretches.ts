import type { Level } from '../arithmetic';
import { SKILLS, type Skill } from './skills';

/** Each level is one stretch of the pond, with the friend who lives there. */
export const STRETCHES = {
  1: { name: 'Tadpole Shallows', friend: 'snail' },
  2: { name: 'Reed Bank', friend: 'duck' },
  3: { name: 'Stepping Stones', friend: 'fish' },
  4: { name: 'Lily Lake', friend: 'swan' },
  5: { name: 'Otter Creek', friend: 'otter' },
  6: { name: 'Moonlit Falls', friend: 'flamingo' },
} as const satisfies Record<Level, { name: string; friend: string }>;

/** A stretch's skills, in path order. */
export function skillsAt(level: Level): Skill[] {
  return SKILLS.filter((skill) => skill.level === level);
}

export function stretchName(level: Level): string {
  return STRETCHES[level].name;
}
