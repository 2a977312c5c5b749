import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FROG_OUTFITS, type FrogOutfitId } from '@/core';
import {
  Choice,
  Column,
  Frog,
  HAT_ROOM,
  Icon,
  outfitName,
  palette,
  radius,
  Row,
  space,
  GoldStar,
  Tiles,
  Txt,
  useViewport,
} from '@/ui';
import { t } from './strings';

interface Props {
  stars: number;
  worn: FrogOutfitId | null;
  onWear: (outfit: FrogOutfitId | null) => void;
}

/** Every hat and pair of glasses. Stars open them, and are never spent. */
export function Wardrobe({ stars, worn, onWear }: Props): ReactNode {
  const { width, tablet, sideways } = useViewport();
  const tall = tablet && !sideways;
  const size = tall ? 76 : width < 360 ? 46 : 54;
  const next = FROG_OUTFITS.find((outfit) => outfit.stars > stars);
  const room = { paddingTop: size * HAT_ROOM + space.xs };
  return (
    <>
      <Tiles columns={tall ? 3 : 4} gap="sm" role="group" aria-label={t('wardrobe.title')}>
        {FROG_OUTFITS.map(({ id, stars: count }) =>
          count <= stars ? (
            <Choice
              key={id}
              role="checkbox"
              label={outfitName(id)}
              chosen={id === worn}
              onChoose={() => onWear(id === worn ? null : id)}
              style={room}
            >
              <Frog size={size} outfit={id} />
            </Choice>
          ) : (
            <Column
              key={id}
              accessible
              role="img"
              aria-label={t('wardrobe.locked', { outfit: outfitName(id), count })}
              gap="none"
              center
              style={[styles.locked, room]}
            >
              <View style={styles.faint}>
                <Frog size={size} outfit={id} />
              </View>
              <Row gap="none" style={styles.price}>
                <Icon name="lock-closed" size={12} />
                <Txt look="tag" zoom={1} style={styles.count}>
                  {count}
                </Txt>
                <GoldStar size={14} />
              </Row>
            </Column>
          ),
        )}
      </Tiles>
      <Txt look="small" soft center>
        {next ? t('wardrobe.next', { count: next.stars - stars }) : t('wardrobe.all')}
        {worn && ` ${t('wardrobe.takeOff')}`}
      </Txt>
    </>
  );
}

const styles = StyleSheet.create({
  locked: { flexGrow: 1, paddingBottom: 6, borderRadius: radius.md, backgroundColor: palette.sand },
  faint: { opacity: 0.5 },
  price: {
    marginTop: -12,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
  count: { marginHorizontal: 2 },
});
