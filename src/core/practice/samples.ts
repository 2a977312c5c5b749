import { OPS, type Fact, type Level, type Op, type Operation } from '../arithmetic';

const SAMPLES: Record<Op, Record<Level, [a: number, b: number]>> = {
  add: { 1: [3, 4], 2: [12, 7], 3: [36, 25], 4: [248, 35], 5: [340, 215], 6: [587, 468] },
  sub: { 1: [8, 3], 2: [17, 9], 3: [63, 28], 4: [352, 46], 5: [685, 230], 6: [704, 268] },
  mul: { 1: [3, 4], 2: [4, 7], 3: [4, 9], 4: [7, 8], 5: [23, 4], 6: [68, 7] },
  div: { 1: [6, 2], 2: [18, 3], 3: [35, 5], 4: [56, 7], 5: [96, 4], 6: [432, 24] },
};

/** A typical question, to show what a level is like. */
export function sampleFact(operation: Operation, level: Level): Fact {
  const op = operation === 'mixed' ? OPS[(level - 1) % OPS.length]! : operation;
  const [a, b] = SAMPLES[op][level];
  return { a, op, b };
}
