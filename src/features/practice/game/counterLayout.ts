import type { Question } from '@/core';

/** A picture of a sum, measured in counters' widths. */
export interface CounterLayout {
  width: number;
  height: number;
  frames: { x: number; y: number; width: number; height: number }[];
  counters: { x: number; y: number; kind: CounterKind }[];
}

export type CounterKind = 'first' | 'second' | 'takenAway' | 'empty';

const GAP = 0.45;

export function layCounters({ a, op, b, expected }: Question): CounterLayout {
  const [smaller, larger] = [Math.min(a, b), Math.max(a, b)];
  switch (op) {
    case 'add':
      return tenFrames(larger, 'second', smaller);
    case 'sub':
      return tenFrames(expected, 'takenAway', b);
    case 'mul':
      return equalGroups(smaller, larger);
    case 'div':
      return equalGroups(expected, b);
  }
}

function tenFrames(plain: number, kind: CounterKind, marked: number): CounterLayout {
  const frames = Math.max(1, Math.ceil((plain + marked) / 10));
  return grid({ frames, perLine: Math.min(frames, 2), across: 5, down: 2 }, (place) =>
    place < plain ? 'first' : place < plain + marked ? kind : 'empty',
  );
}

// Many small groups stand side by side, since the room for the picture is wide and low.
function equalGroups(groups: number, each: number): CounterLayout {
  if (groups === 0) return tenFrames(0, 'empty', 0);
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
