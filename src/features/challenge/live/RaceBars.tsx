import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CHALLENGE_QUESTIONS as total } from '@/core';
import type { Identity } from '@/services/players';
import { useOnline } from '@/services/server';
import {
  Avatar,
  Card,
  Column,
  Meter,
  radius,
  Row,
  space,
  Tag,
  Txt,
  useViewport,
  type Hue,
} from '@/ui';
import { t } from '../strings';

interface Props {
  me: Identity;
  rival: Identity;
  answered: number;
  rivalAnswered: number;
}

export const RaceBars = memo(function RaceBars({
  me,
  rival,
  answered,
  rivalAnswered,
}: Props): ReactNode {
  const online = useOnline();
  return (
    <Card gap="xs" style={styles.card}>
      <Lane {...me} nickname={t('live.you')} answered={answered} hue="orange" />
      <Lane {...rival} answered={online ? rivalAnswered : null} hue="blue" />
    </Card>
  );
});

/** `answered` is null while it can't be known. */
function Lane({
  nickname: name,
  avatarId,
  answered,
  hue,
}: Identity & { answered: number | null; hue: Hue }): ReactNode {
  const { height } = useViewport();
  return (
    <Row>
      <Avatar id={avatarId} size={height < 700 ? 26 : 38} />
      <Txt look="strong" zoom={1} numberOfLines={1} style={styles.name}>
        {name}
      </Txt>
      {answered === null ? (
        <Tag hue="blue" icon="cloud-offline" label={t('lobby.offline')} />
      ) : (
        <>
          <Column grow>
            <Meter
              hue={hue}
              label={t('live.progress', { name, answered, total })}
              value={answered}
              most={total}
            />
          </Column>
          <Txt look="strong" zoom={1} style={styles.count}>
            {answered}/{total}
          </Txt>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingHorizontal: space.gap, borderRadius: radius.md },
  name: { width: '24%', maxWidth: 140 },
  count: { width: 46, textAlign: 'right' },
});
