import { SKILLS } from '@/core';
import { depthOf, layOutPath, levelAt, PAD } from '../pathLayout';

describe.each([280, 320, 390, 568, 844, 1366])('a path %i wide', (width) => {
  const layout = layOutPath(width, { top: 150, bottom: 90 });

  test('climbs through every skill in order, and no pad covers another', () => {
    const depths = SKILLS.map((skill) => depthOf(layout, skill));
    for (const [place, depth] of depths.slice(1).entries()) {
      expect(depths[place] - depth).toBeGreaterThanOrEqual(PAD.height);
    }
    expect(depths.map((depth) => levelAt(layout, depth))).toEqual(SKILLS.map(({ level }) => level));
  });

  test('keeps every pad on the screen', () => {
    for (const { x } of layout.stretches.flatMap(({ pads }) => pads)) {
      expect(Math.min(x, width - x)).toBeGreaterThan(PAD.width / 2);
    }
  });

  test('names a stretch when it is pulled past either end', () => {
    expect([levelAt(layout, layout.height + 99), levelAt(layout, -99)]).toEqual([1, 6]);
  });
});
