import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Column,
  fitFigures,
  Icon,
  LISTED,
  palette,
  radius,
  space,
  surfaces,
  Tappable,
  Txt,
  useViewport,
} from '@/ui';
import { t } from '../strings';
import type { Face } from './groups';

interface Props {
  face: Face;
  dense: boolean;
  avatarSize: number;
  width: number;
  onPick: (playerId: string) => void;
  onRemove: (playerId: string) => void;
}

const NAME_ZOOM = { least: 0.75, most: 1.4 };

export function PlayerTile({ face, dense, avatarSize, width, onPick, onRemove }: Props): ReactNode {
  const { playerId, avatarId, nickname, note } = face;
  const { largeText } = useViewport();
  // Letters are narrower than figures on average, so a word fitted as figures stays whole.
  const fit = Math.min(
    ...nickname.split(/[ -]/).map((word) => fitFigures(word, 'strong', width - 2 * space.xs)),
  );
  const fitted = fit < (largeText ? NAME_ZOOM.most : 1);
  return (
    <Tappable
      {...LISTED}
      aria-label={note ? `${nickname}, ${note}` : nickname}
      accessibilityHint={t('picker.holdHint')}
      delayLongPress={800}
      onPress={() => onPick(playerId)}
      onLongPress={() => onRemove(playerId)}
      style={[surfaces.card, styles.tile]}
    >
      <Avatar id={avatarId} size={avatarSize} />
      <Txt
        look={fitted || dense || nickname.length > (largeText ? 6 : 10) ? 'strong' : 'name'}
        center
        zoom={fitted ? Math.max(fit, NAME_ZOOM.least) : undefined}
        maxFontSizeMultiplier={NAME_ZOOM.most}
        style={styles.name}
      >
        {nickname}
      </Txt>
      {note && (
        <Txt look="small" soft center numberOfLines={2}>
          {note}
        </Txt>
      )}
    </Tappable>
  );
}

export function AddTile({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Tappable aria-label={t('picker.add')} onPress={onPress} style={[styles.tile, styles.add]}>
      <Column center style={[surfaces.card, styles.plus]}>
        <Icon name="add" size={28} />
      </Column>
      <Txt look="heading" center>
        {t('picker.add')}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  name: { alignSelf: 'stretch', marginTop: space.xs },
  add: {
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 140,
    borderRadius: radius.lg,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: palette.sandEdge,
    backgroundColor: palette.page,
  },
  plus: { padding: space.gap, borderRadius: radius.round },
});
