import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CHALLENGE_COUNTDOWN_MS, topicLabel, type ChallengeFace, type Topic } from '@/core';
import { playSound } from '@/services/sound';
import {
  Avatar,
  Card,
  Column,
  hues,
  measure,
  Motion,
  moves,
  palette,
  PondBackdrop,
  radius,
  Row,
  Screen,
  space,
  Txt,
  useAnnouncement,
  useViewport,
} from '@/ui';
import { Racer } from '../Racer';
import { t } from '../strings';

interface Props {
  seconds: number;
  topic: Topic;
  me: ChallengeFace;
  rival: ChallengeFace;
}

/** By the second, as traffic lights go. */
const LIGHTS = [hues.green, hues.gold, hues.coral];

export function Countdown({ seconds, topic, me, rival }: Props): ReactNode {
  const { low, width, height } = useViewport();
  const shown = Math.min(seconds, CHALLENGE_COUNTDOWN_MS / 1000);
  useAnnouncement(String(shown));
  useEffect(() => playSound('tick'), [shown]);

  const dial = Math.min(height * 0.22, 200);
  const light = LIGHTS[shown - 1]!;
  const racer = (face: ChallengeFace): ReactNode => (
    <Column grow center gap="xs">
      <Racer
        face={face}
        rival={face === rival}
        mood="waving"
        size={Math.min(width * 0.3, height * 0.26, 220)}
      />
      <Row gap="xs" style={styles.name}>
        <Avatar id={face.avatarId} size={30} />
        <Txt look="strong" numberOfLines={1} style={styles.shrink}>
          {face.nickname}
        </Txt>
      </Row>
    </Column>
  );

  return (
    <Screen fixed backdrop={<PondBackdrop level={topic.level} horizon="56%" zoom={1} />}>
      <Column grow gap="xs" style={styles.spread}>
        <Card center style={[styles.card, low && styles.across]}>
          <Column gap="none" style={styles.shrink}>
            <Txt role="heading" look="hero" center>
              {t('live.ready')}
            </Txt>
            <Txt soft center>
              {topicLabel(topic)}
            </Txt>
          </Column>
          <Motion
            key={shown}
            move={moves.pop}
            style={[
              styles.dial,
              { width: dial, height: dial, backgroundColor: light.tint, borderColor: light.face },
            ]}
          >
            <Txt look="giant" zoom={dial / 100}>
              {shown}
            </Txt>
          </Motion>
        </Card>
        <Row>
          {racer(me)}
          {racer(rival)}
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-evenly' },
  card: { width: '100%', maxWidth: measure.dialog, alignSelf: 'center' },
  across: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: space.sm },
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 6,
  },
  name: {
    maxWidth: '100%',
    padding: space.xs,
    paddingRight: space.gap,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
  shrink: { flexShrink: 1 },
});
