import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CHALLENGE_COUNTDOWN_MS, topicLabel, type Topic } from '@/core';
import type { Identity } from '@/services/players';
import { playSound } from '@/services/sound';
import {
  Avatar,
  Column,
  Motion,
  moves,
  Picture,
  Row,
  Screen,
  Shore,
  Txt,
  useAnnouncement,
  useViewport,
} from '@/ui';
import { t } from '../strings';

interface Props {
  seconds: number;
  topic: Topic;
  faces: [Identity, Identity];
}

export function Countdown({ seconds, topic, faces: [me, rival] }: Props): ReactNode {
  const { low } = useViewport();
  const shown = Math.min(seconds, CHALLENGE_COUNTDOWN_MS / 1000);
  useAnnouncement(String(shown));
  useEffect(() => playSound('tick'), [shown]);

  const face = ({ avatarId, nickname }: Identity): ReactNode => (
    <Column grow center gap="xs">
      <Avatar id={avatarId} size={low ? 72 : 104} />
      <Txt look="name" center numberOfLines={1} style={styles.stretch}>
        {nickname}
      </Txt>
    </Column>
  );

  return (
    <Screen fixed column backdrop={<Shore />}>
      <Column grow center gap={low ? 'xs' : 'md'}>
        <Column gap="none">
          <Txt role="heading" look="hero" center>
            {t('live.ready')}
          </Txt>
          <Txt soft center>
            {topicLabel(topic)}
          </Txt>
        </Column>
        <Row style={styles.stretch}>
          {face(me)}
          <Picture name="bolt" size={48} />
          {face(rival)}
        </Row>
        <Motion key={shown} move={moves.pop}>
          <Txt look="giant" zoom={low ? 1.4 : 2}>
            {shown}
          </Txt>
        </Motion>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ stretch: { alignSelf: 'stretch' } });
