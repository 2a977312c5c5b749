import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Classmate } from '@/services/server';
import {
  Avatar,
  clamp,
  LilyPad,
  palette,
  radius,
  Reeds,
  space,
  surfaces,
  Tag,
  Tappable,
  Tiles,
  Txt,
  useInViewFirst,
  useViewport,
} from '@/ui';
import { t } from '../strings';

const ROW_HEIGHT = 194;

interface Props {
  mates: Classmate[];
  onChoose: (mate: Classmate) => void;
}

export function MateTiles({ mates, onChoose }: Props): ReactNode {
  const { width } = useViewport();
  const columns = Math.min(mates.length, clamp(2, Math.floor(width / 180), 6));
  return (
    <Tiles columns={columns}>
      {useInViewFirst(mates, ROW_HEIGHT, { columns }).map((mate) => (
        <MateTile key={mate.id} mate={mate} onChoose={onChoose} />
      ))}
    </Tiles>
  );
}

/** A classmate, waiting on a lily pad. */
const MateTile = memo(function MateTile({
  mate,
  onChoose,
}: { mate: Classmate } & Pick<Props, 'onChoose'>): ReactNode {
  const { nickname: name, avatarId } = mate;
  return (
    <Tappable
      aria-label={t('lobby.challengeName', { name })}
      onPress={() => onChoose(mate)}
      style={[surfaces.card, styles.tile]}
    >
      <View style={styles.water}>
        <View style={styles.reeds}>
          <Reeds width={26} />
        </View>
        <View style={styles.farReeds}>
          <Reeds width={18} />
        </View>
        <LilyPad width={104} />
        <View style={styles.sitting}>
          <Avatar id={avatarId} size={64} />
        </View>
      </View>
      <Txt look={name.length > 10 ? 'strong' : 'name'} center style={styles.name}>
        {name}
      </Txt>
      <Tag hue="gold" icon="flash" label={t('lobby.challenge')} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingBottom: space.gap,
  },
  water: {
    alignSelf: 'stretch',
    height: 100,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.xs,
    borderRadius: radius.md,
    backgroundColor: palette.water,
  },
  reeds: { position: 'absolute', left: space.xs, top: space.gap },
  farReeds: { position: 'absolute', right: space.xs, top: space.sm },
  sitting: {
    position: 'absolute',
    bottom: space.lg,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
  name: { alignSelf: 'stretch', flexGrow: 1 },
});
