import { LEVELS, skillsAt, type Level, type Skill } from '@/core';

export interface Point {
  x: number;
  y: number;
}

/** Points are measured from the stretch's own top. */
export interface StretchLayout {
  level: Level;
  top: number;
  height: number;
  sign: Point;
  pads: (Point & { skill: Skill })[];
  friend: Point;
  /** Open water, where something can float. */
  clearings: Point[];
}

export interface PathLayout {
  width: number;
  height: number;
  bankWidth: number;
  stretches: StretchLayout[];
}

export const PAD = { width: 128, height: 84, face: 25 } as const;

/** Two steps leave room for a frog in its tallest hat between the pads of one lane. */
const STEP = 92;
const LANE = 150;
const MOST_LANES = 4;
const UNDER_PADS = 160;
const OVER_PADS = 310;

/**
 * Lays the path out from the bottom up, swinging from bank to bank. `cover` is how much of each end
 * lies under the screen's controls.
 */
export function layOutPath(width: number, cover: { top: number; bottom: number }): PathLayout {
  const bankWidth = Math.min(84, Math.round(width * 0.13));
  const water = width - bankWidth * 1.5;
  const lanes = Math.max(2, Math.min(MOST_LANES, Math.floor(water / LANE)));
  const spacing = Math.min(LANE, (water - PAD.width) / (lanes - 1));
  const across = (lane: number): number => width / 2 + (lane - (lanes - 1) / 2) * spacing;
  const laneOf = (place: number): number =>
    lanes - 1 - Math.abs((place % (2 * lanes - 2)) - (lanes - 1));

  const stretches: StretchLayout[] = [];
  let top = 0;
  for (const level of [...LEVELS].reverse()) {
    const skills = skillsAt(level);
    const head = level === LEVELS.at(-1) ? cover.top : 0;
    const lowest = head + OVER_PADS + (skills.length - 1) * STEP;
    const height = lowest + UNDER_PADS + (level === LEVELS[0] ? cover.bottom : 0);
    const pads = skills.map((skill, place) => ({
      skill,
      x: across(laneOf(place)),
      y: lowest - place * STEP,
    }));
    stretches.unshift({
      level,
      top,
      height,
      sign: { x: width / 2, y: lowest + 112 },
      pads,
      friend: { x: width / 2, y: head + 148 },
      clearings: pads.flatMap(({ x, y }, place) =>
        place % (lanes > 2 ? 2 : 3) === 0
          ? [{ x: across(x < width / 2 ? lanes - 0.9 : -0.1), y }]
          : [],
      ),
    });
    top += height;
  }
  return { width, height: top, bankWidth, stretches };
}

/** How far down the whole path a skill's pad is. */
export function depthOf({ stretches }: PathLayout, skill: Skill): number {
  const { top, pads } = stretches.find(({ level }) => level === skill.level)!;
  return top + pads.find((pad) => pad.skill === skill)!.y;
}

export function levelAt({ stretches }: PathLayout, depth: number): Level {
  return (stretches.find(({ top }) => depth >= top) ?? stretches.at(-1)!).level;
}
