import { use, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { byNickname } from '@/core';
import { useAdult } from '@/services/accounts';
import { usePlayers, useUnopenedCount } from '@/services/players';
import { pollPupils } from '@/services/sync';
import {
  Avatar,
  Column,
  Icon,
  InfoCard,
  measure,
  palette,
  PillButton,
  radius,
  RoundButton,
  Row,
  Screen,
  ScreenInUse,
  Shore,
  space,
  surfaces,
  Tappable,
  Tiles,
  Txt,
  useViewport,
  words,
} from '@/ui';
import { Departures } from './departures/Departures';
import { t } from './strings';

interface Props {
  onPick: (playerId: string) => void;
  onRemove: (playerId: string) => void;
  onAdd: () => void;
  onAdult: () => void;
  onSettings: () => void;
}

const CROWD = 8;
const WIDEST_TILE = 220;

export function PickerScreen({ onPick, onRemove, onAdd, onAdult, onSettings }: Props): ReactNode {
  const { width, wide, low, tablet, largeText } = useViewport();
  const adult = useAdult();
  const unopened = useUnopenedCount();
  const everyone = byNickname(
    usePlayers().map((player) => ({ ...player, nickname: player.profile.nickname })),
  );
  const inUse = use(ScreenInUse);
  useEffect(() => (inUse ? pollPupils() : undefined), [inUse]);

  // A whole class gets smaller tiles, so that a child finds their own without much scrolling.
  const dense = everyone.length >= CROWD && !largeText;
  const fitting = Math.max(
    2,
    Math.floor(Math.min(width, 1100) / (dense ? (wide ? 140 : 125) : 190)),
  );
  const columns = Math.min(fitting, everyone.length + 1);
  const avatarSize = dense || low ? 68 : tablet ? 140 : 104;

  return (
    <Screen
      backdrop={<Shore />}
      header={
        <Row style={styles.bar}>
          {adult && (
            <PillButton
              hue="white"
              icon="lock-closed"
              label={t('picker.grownUps')}
              onPress={onAdult}
            />
          )}
          <RoundButton icon="settings" label={words('settings')} onPress={onSettings} />
        </Row>
      }
    >
      <Txt role="heading" look="hero" center style={tablet && !dense && styles.lowered}>
        {t('picker.title')}
      </Txt>
      {unopened > 0 && (
        <Column style={styles.unopened}>
          <InfoCard
            hue="gold"
            icon="alert-circle"
            text={t('picker.unopened', { count: unopened })}
          />
        </Column>
      )}
      <Departures />
      <Tiles columns={columns} style={[styles.tiles, { maxWidth: columns * WIDEST_TILE }]}>
        {everyone.map(({ id, profile, ledger }) => (
          <Tappable
            key={id}
            aria-label={profile.nickname}
            accessibilityHint={t('picker.holdHint')}
            delayLongPress={800}
            onPress={() => onPick(id)}
            onLongPress={() => onRemove(id)}
            style={[surfaces.card, styles.tile]}
          >
            <Avatar id={profile.avatarId} size={avatarSize} />
            <Txt
              look={dense || profile.nickname.length > 10 ? 'strong' : 'name'}
              center
              style={styles.name}
            >
              {profile.nickname}
            </Txt>
            <Txt look="small" soft>
              {words(`rank.${ledger.summary.rank}`)}
            </Txt>
          </Tappable>
        ))}
        <Tappable aria-label={t('picker.add')} onPress={onAdd} style={[styles.tile, styles.add]}>
          <Column center style={[surfaces.card, styles.plus]}>
            <Icon name="add" size={28} />
          </Column>
          <Txt look="heading" center>
            {t('picker.add')}
          </Txt>
        </Tappable>
      </Tiles>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lowered: { marginTop: space.xxl * 2, marginBottom: space.md },
  bar: { justifyContent: 'flex-end' },
  unopened: { width: '100%', maxWidth: measure.dialog, alignSelf: 'center' },
  tiles: { width: '100%', alignSelf: 'center', paddingTop: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    userSelect: 'none',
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
