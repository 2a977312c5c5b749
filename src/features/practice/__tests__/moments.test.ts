import { momentsFor } from '../results/moments';

const KINDS = ['star', 'badge', 'rank', 'friend', 'outfit'];
const twoOf = (kinds) => kinds.flatMap((kind) => [1, 2].map((id) => ({ kind, id })));
const EVERY_MIX = Array.from({ length: 2 ** KINDS.length }, (_, mix) =>
  KINDS.filter((kind, place) => mix & (1 << place)),
);

test('whatever is won, each reward is in one moment, and all are over in six seconds', () => {
  for (const kinds of EVERY_MIX) {
    const moments = momentsFor(twoOf(kinds));
    expect(moments.flatMap(({ rewards }) => rewards)).toEqual(twoOf(kinds));
    expect(moments).toHaveLength(Math.min(kinds.length, 3));
    expect(moments.reduce((sum, { ms }) => sum + ms, 0)).toBeLessThanOrEqual(6000);
    expect(moments.filter(({ ms }) => ms < 1500)).toEqual([]);
  }
});
