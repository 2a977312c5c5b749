import type { Level, Op } from '../arithmetic';
import type { Grid } from './grid';

// Booklets and challenges are rebuilt from their seeds, and any change here changes their questions.
export const LEVEL_GRIDS: Record<Op, Record<Level, Grid>> = {
  add: {
    1: { x: [0, 10], y: [0, 10], turns: true, holds: (x, y) => x <= y },
    2: { x: [0, 20], y: [0, 20], turns: true, holds: (x, y) => x <= y },
    3: {
      x: [0, 50],
      y: [11, 100],
      turns: true,
      holds: (x, y) => x <= y && x + y > 20 && x + y <= 100,
    },
    4: {
      x: [10, 99],
      y: [51, 990],
      turns: true,
      holds: (x, y) => x <= y && x + y > 100 && x + y <= 1000,
    },
    5: {
      x: [100, 500],
      y: [100, 900],
      turns: true,
      holds: (x, y) => x <= y && x + y <= 1000 && (x % 10 === 0 || y % 10 === 0),
    },
    6: { x: [100, 999], y: [100, 999], turns: true, holds: (x, y) => x <= y },
  },
  sub: {
    1: { x: [0, 10], y: [0, 10], holds: (x, y) => x + y <= 10 },
    2: { x: [0, 20], y: [0, 20], holds: (x, y) => x + y <= 20 },
    3: { x: [0, 100], y: [0, 100], holds: (x, y) => x + y > 20 && x + y <= 100 },
    4: { x: [10, 99], y: [2, 990], holds: (x, y) => x + y > 100 && x + y <= 1000 },
    5: { x: [100, 990], y: [0, 899], holds: (x, y) => x + y <= 999 && x % 10 === 0 },
    6: { x: [100, 999], y: [0, 899], holds: (x, y) => x + y <= 999 },
  },
  mul: {
    1: { x: [0, 4], y: [0, 10], turns: true, holds: (x, y) => x <= y && x * y <= 20 },
    2: { x: [0, 5], y: [0, 10], turns: true, holds: (x, y) => x <= y && x * y <= 30 },
    3: { x: [2, 5], y: [1, 10], turns: true, holds: (x, y) => x <= y || y === 1 },
    4: { x: [2, 10], y: [1, 10], turns: true, holds: (x, y) => x <= y || y === 1 },
    5: { x: [10, 99], y: [2, 9] },
    6: { x: [26, 99], y: [6, 9] },
  },
  div: {
    1: { x: [1, 10], y: [0, 10], holds: (x, y) => x * y <= 10 },
    2: { x: [1, 20], y: [0, 20], holds: (x, y) => x * y <= 20 },
    3: { x: [2, 5], y: [1, 10] },
    4: { x: [2, 10], y: [1, 10] },
    5: { x: [2, 9], y: [10, 99] },
    6: { x: [10, 99], y: [2, 20], holds: (x, y) => x * y <= 999 },
  },
};
