import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pupil } from '@/services/server';
import { Collage, palette, radius, seat, space, Txt, useBox, type Box } from '@/ui';

const WIDEST_PLACE = 132;
/** A narrower place has no room for a name. */
const NAMED_FROM = 62;
const NAME_HEIGHT = 18;

/** The most width that each of `count` square places can have in a box. */
function placeWidth(count: number, { width, height }: Box): number {
  const widths = Array.from({ length: count }, (_, fewer) =>
    Math.min(width / (fewer + 1), height / Math.ceil(count / (fewer + 1))),
  );
  return Math.floor(Math.min(WIDEST_PLACE, Math.max(...widths)));
}

/** Centred rows, as even as they can be, with each pupil's place in them. */
function layOut(pupils: Pupil[], seated: Pupil[], box: Box) {
  const side = Math.max(1, placeWidth(pupils.length, box));
  const rows = Math.ceil(pupils.length / Math.floor(box.width / side));
  const columns = Math.ceil(pupils.length / rows);
  const width = box.width / columns;
  const named = side >= NAMED_FROM;
  const picture = (side - (named ? NAME_HEIGHT : 0)) * 0.92;

  const places = pupils.map((pupil, order) => {
    const row = Math.floor(order / columns);
    const inRow = Math.min(columns, pupils.length - row * columns);
    const left = ((order % columns) + (columns - inRow) / 2) * width;
    const top = (box.height - rows * side) / 2 + row * side + picture * 0.04;
    return { pupil, left, top };
  });
  return {
    pieces: places.flatMap(({ pupil, left, top }) =>
      seat(seated.includes(pupil) ? pupil.avatarId : null, {
        left: left + (width - picture) / 2,
        top,
        width: picture,
      }),
    ),
    names: named
      ? places.map(({ pupil, left, top }) => ({
          pupil,
          place: { left, top: top + picture, width },
        }))
      : [],
  };
}

/** A pad for each pupil, fitted to whatever room the card has. All but the `seated` leave theirs empty. */
export function ClassPond({ pupils, seated }: { pupils: Pupil[]; seated: Pupil[] }): ReactNode {
  const [box, onLayout] = useBox();
  const pond = box && layOut(pupils, seated, box);
  return (
    <View aria-hidden style={styles.water}>
      <View onLayout={onLayout} style={styles.places}>
        {box && pond && <Collage pieces={pond.pieces} width={box.width} height={box.height} />}
        {pond?.names.map(({ pupil, place }) => (
          <Txt
            key={pupil.id}
            look="fine"
            center
            zoom={1}
            numberOfLines={1}
            style={[styles.name, place]}
          >
            {pupil.nickname}
          </Txt>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  water: { flexGrow: 1, minHeight: 116, borderRadius: radius.md, backgroundColor: palette.water },
  places: { position: 'absolute', inset: space.sm },
  name: { position: 'absolute', paddingHorizontal: space.xs / 2 },
});
