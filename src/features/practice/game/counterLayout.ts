import { productGroups, strategyFor, type Question } from '@/core';

/** A picture of a sum, measured in counters' widths. */
export interface CounterLayout {
  width: number;
  height: number;
  frames: { x: number; y: number; width: number; height: number }[];
  counters: { x: number; y: number; kind: CounterKind }[];
}

export type CounterKind = 'first' | 'second' | 'takenAway' | 'empty';

const GAP = 0.45;

/** Follows the question's strategy, so that the picture shows what the words say. */
export function layCounters(question: Question, solved = true): CounterLayout {
  const { op, b, expected, gap } = question;
  if (gap) return tenFrames([b, 'first'], [expected, solved ? 'second' : 'empty']);
  switch (op) {
    case 'add':
      return added(question);
    case 'sub':
      return takenAway(question);
    case 'mul': {
      const { rows, each } = productGroups(question);
      return equalGroups(rows, each);
    }
    case 'div':
      return equalGroups(expected, b);
  }
}

function added(question: Question): CounterLayout {
  const { a, b } = question;
  switch (strategyFor(question).kind) {
    case 'countTwos':
      return tenFrames([a, 'first'], [5 - a, 'empty'], [b, 'second']);
    case 'twoFives':
      return tenFrames([a, 'first'], [10 - a, 'empty'], [b, 'second']);
    default:
      return tenFrames([Math.max(a, b), 'first'], [Math.min(a, b), 'second']);
  }
}

function takenAway(question: Question): CounterLayout {
  const { b, expected } = question;
  switch (strategyFor(question).kind) {
    case 'countUp':
      return tenFrames([b, 'takenAway'], [expected, 'first']);
    case 'partition':
      return tenFrames([10, 'takenAway'], [expected, 'first'], [b - 10, 'takenAway']);
    default:
      return tenFrames([expected, 'first'], [b, 'takenAway']);
  }
}

function tenFrames(...runs: [count: number, kind: CounterKind][]): CounterLayout {
  const kinds = runs.flatMap(([count, kind]) => Array<CounterKind>(count).fill(kind));
  const frames = Math.max(1, Math.ceil(kinds.length / 10));
  const shape = { frames, perLine: Math.min(frames, 2), across: 5, down: 2 };
  return grid(shape, (place) => kinds[place] ?? 'empty');
}

// Many small groups stand side by side, since the room for the picture is wide and low.
function equalGroups(groups: number, each: number): CounterLayout {
  if (groups === 0) return tenFrames();
  if (groups === 1 && each > 10) {
    return grid({ frames: 1, perLine: 1, across: 10, down: 2 }, (place) =>
      place < each ? 'first' : 'empty',
    );
  }
  const shape =
    groups > each
      ? { perLine: groups, across: 1, down: each }
      : { perLine: 1, across: each, down: 1 };
  return grid({ frames: groups, ...shape }, () => 'first');
}

function grid(
  { frames, perLine, across, down }: Record<'frames' | 'perLine' | 'across' | 'down', number>,
  kindAt: (place: number) => CounterKind,
): CounterLayout {
  const outlines = Array.from({ length: frames }, (_, index) => ({
    x: (index % perLine) * (across + GAP),
    y: Math.floor(index / perLine) * (down + GAP),
    width: across,
    height: down,
  }));
  return {
    width: perLine * (across + GAP) - GAP,
    height: Math.ceil(frames / perLine) * (down + GAP) - GAP,
    frames: outlines,
    counters: outlines.flatMap(({ x, y }, frame) =>
      Array.from({ length: across * down }, (_, cell) => ({
        x: x + (cell % across) + 0.5,
        y: y + Math.floor(cell / across) + 0.5,
        kind: kindAt(frame * across * down + cell),
      })),
    ),
  };
}
