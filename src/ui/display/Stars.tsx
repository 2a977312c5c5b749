import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { MOST_STARS, STARS_TO_PASS } from '@/core';
import { heightAt, line, moved, type Artwork } from '../art/artwork';
import { Drawing } from '../art/Drawing';
import { PICTURES } from '../art/pictures';
import { GREEN_PAD, PALE_PAD } from '../art/pondArtwork';
import { hues, palette } from '../tokens';
import { t } from './strings';

const BOX = 24;
const OUTLINE = 'm12 3l2.9 5.7 6.3 1-4.5 4.5 1 6.3-5.7-2.9-5.7 2.9 1-6.3-4.5-4.5 6.3-1z';

/** A star still to win is hollow, so colour is not the only sign. */
function starRow(lit: number, length: number): Artwork {
  const stars = Array.from({ length }, (_, place) => {
    const [fill, stroke] =
      place < lit ? [hues.gold.face, hues.gold.edge] : [palette.card, palette.sandEdge];
    return `<path d="M${place * BOX} 0${OUTLINE}" fill="${fill}" stroke="${stroke}" stroke-width="1.8" stroke-linejoin="round"/>`;
  });
  return { width: length * BOX, height: BOX, body: stars.join('') };
}

export function starsText(count: number): string {
  return t('stars', { count, most: MOST_STARS });
}

/** One gold star, to stand beside a count. */
export function GoldStar({ size }: { size: number }): ReactNode {
  return <Drawing artwork={starRow(1, 1)} width={size} />;
}

/** A skill's three stars. `size` is the width of one. */
export const Stars = memo(function Stars({ count, size = 24 }: { count: number; size?: number }) {
  return (
    <View accessible role="img" aria-label={starsText(count)}>
      <Drawing artwork={starRow(count, MOST_STARS)} width={size * MOST_STARS} />
    </View>
  );
});

const LILY_ROOM = 22;

/**
 * A lily pad over its stars, with a flower once it is passed. It is one picture, because a path of
 * them scrolls more smoothly for each view that it saves.
 */
export function StarredPad({
  count,
  pale,
  width,
}: {
  count: number;
  pale: boolean;
  width: number;
}): ReactNode {
  const { lily } = PICTURES;
  const bloom = count === MOST_STARS ? 40 : 28;
  const place = `translate(${99 - bloom / 2} ${18 - heightAt(bloom, lily)}) scale(${bloom / lily.width!})`;
  const parts = [
    (pale ? PALE_PAD : GREEN_PAD).body,
    count >= STARS_TO_PASS ? moved(place, lily.body) : '',
    line('M38 65h44', palette.card, 24),
    moved('translate(33 56) scale(0.75)', starRow(count, MOST_STARS).body),
  ];
  const body = moved(`translate(0 ${LILY_ROOM})`, parts.join(''));
  return (
    <Drawing
      artwork={{ width: 120, height: 78 + LILY_ROOM, overhang: LILY_ROOM, body }}
      width={width}
    />
  );
}
