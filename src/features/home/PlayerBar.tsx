import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { progressOf, type Player } from '@/services/players';
import {
  Avatar,
  Column,
  palette,
  Picture,
  radius,
  RankTag,
  Readout,
  RoundButton,
  Row,
  shadow,
  Txt,
  useViewport,
  words,
} from '@/ui';
import { t } from './strings';

interface Props {
  player: Player;
  onSwitch: () => void;
  onSettings: () => void;
  children: ReactNode;
}

export function PlayerBar({ player, onSwitch, onSettings, children }: Props): ReactNode {
  const { width, tablet, largeText } = useViewport();
  const { profile } = player;
  const { rank, bestStreak: best } = progressOf(player);
  const spoken = t('bestSpoken', { best });
  // Where the name needs the room, the streak moves out of its pill and in beside the rank.
  const tucked =
    !tablet && (width < 385 || largeText || profile.nickname.length > 6 || Boolean(children));

  return (
    <Row gap={tablet ? 'sm' : 'xs'}>
      {(!children || width >= 640) && (
        <View style={styles.ring}>
          <Avatar id={profile.avatarId} size={46} />
        </View>
      )}
      <Column grow gap="none">
        <Txt
          role="heading"
          look={tablet || profile.nickname.length < 12 ? 'name' : 'strong'}
          numberOfLines={1}
        >
          {profile.nickname}
        </Txt>
        <Row gap="xs" wrap={largeText}>
          <RankTag rank={rank} />
          {tucked && (
            <Row accessible role="img" aria-label={spoken} gap="none">
              <Picture name="fire" size={18} />
              <Txt look="tag">{best}</Txt>
            </Row>
          )}
        </Row>
      </Column>
      {children && <View style={styles.middle}>{children}</View>}
      {!tucked && <Readout picture="fire" text={t('best', { best })} spoken={spoken} />}
      <RoundButton icon="people" label={t('switchPlayer')} onPress={onSwitch} />
      <RoundButton icon="settings" label={words('settings')} onPress={onSettings} />
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 3,
    marginRight: 2,
    borderRadius: radius.round,
    backgroundColor: palette.card,
    ...shadow.card,
  },
  middle: { flex: 2.4, marginRight: 8 },
});
