import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pupil } from '@/services/server';
import {
  Avatar,
  Column,
  LilyPad,
  LISTED,
  palette,
  radius,
  space,
  Txt,
  useBox,
  type Box,
} from '@/ui';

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

/** Shares the width out so that the rows are as even as they can be. */
function evenWidth(count: number, side: number, { width }: Box): number {
  const rows = Math.ceil(count / Math.floor(width / side));
  return Math.floor((width - 1) / Math.ceil(count / rows));
}

/** A pad for each pupil, fitted to whatever room the card has. All but the `seated` leave theirs empty. */
export function ClassPond({ pupils, seated }: { pupils: Pupil[]; seated: Pupil[] }): ReactNode {
  const [box, onLayout] = useBox();
  const side = box ? placeWidth(pupils.length, box) : 0;
  const width = box && side > 0 ? evenWidth(pupils.length, side, box) : 0;
  const named = side >= NAMED_FROM;
  const picture = (side - (named ? NAME_HEIGHT : 0)) * 0.92;
  return (
    <View aria-hidden style={styles.water}>
      <View {...LISTED} onLayout={onLayout} style={styles.places}>
        {side > 0 &&
          pupils.map((pupil) => (
            <Column key={pupil.id} center gap="none" style={{ width, height: side }}>
              <View style={[styles.pad, { height: picture, paddingTop: picture * 0.55 }]}>
                <LilyPad width={picture} pale={!seated.includes(pupil)} />
                {seated.includes(pupil) && (
                  <View style={{ marginTop: picture * -0.9 }}>
                    <Avatar id={pupil.avatarId} size={picture * 0.72} />
                  </View>
                )}
              </View>
              {named && (
                <Txt
                  look="fine"
                  center
                  zoom={1}
                  numberOfLines={1}
                  style={{ width: width - space.xs }}
                >
                  {pupil.nickname}
                </Txt>
              )}
            </Column>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  water: { flexGrow: 1, minHeight: 116, borderRadius: radius.md, backgroundColor: palette.water },
  places: {
    position: 'absolute',
    inset: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
  pad: { alignItems: 'center' },
});
