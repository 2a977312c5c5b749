import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { lastActiveText } from '@/features/progress';
import { adoptProfile } from '@/services/accounts';
import { usePlayers, type Identity, type Player } from '@/services/players';
import type { Pupil } from '@/services/server';
import {
  Avatar,
  BandTag,
  Card,
  Column,
  PillButton,
  Problem,
  RankTag,
  RoundButton,
  Row,
  Tag,
  Txt,
  useAction,
  useToday,
} from '@/ui';
import type { Joiner } from './JoinChildScreen';
import { t } from './strings';

export interface ChildActions {
  onPlay: (playerId: string) => void;
  onReport: (pupilId: string) => void;
  onJoinClass: (child: Joiner | null) => void;
}

export function ChildCard({
  child,
  onPlay,
  onReport,
  onJoinClass,
}: ChildActions & { child: Pupil }): ReactNode {
  const { id: pupilId, nickname: name } = child;
  const here = usePlayers().find(({ profile }) => profile.enrolment?.pupilId === pupilId);
  const day = lastActiveText(child, useToday());
  return (
    <Card testID="child" style={styles.card}>
      <Heading
        {...child}
        action={
          here && (
            <RoundButton
              hue="green"
              icon="play"
              label={t('playAs', { name })}
              onPress={() => onPlay(here.id)}
            />
          )
        }
      >
        <Row wrap>
          <RankTag rank={child.rank} />
          <BandTag correct={child.totalCorrect} answered={child.totalAnswered} />
        </Row>
        <Txt look="small" soft>
          {child.lastActiveAt === null ? day : t('lastPlayed', { day })}
        </Txt>
      </Heading>
      <Row wrap>
        <PillButton
          icon="stats-chart"
          label={t('report')}
          spoken={t('reportOf', { name })}
          onPress={() => onReport(pupilId)}
        />
        {child.classId ? (
          <Tag hue="blue" icon="school" label={t('inClass')} />
        ) : (
          <PillButton
            icon="school"
            label={t('join.title')}
            spoken={t('joinWith', { name })}
            onPress={() => onJoinClass({ pupilId, nickname: name })}
          />
        )}
      </Row>
    </Card>
  );
}

export function DeviceOnlyCard({
  player,
  onJoinClass,
}: Pick<ChildActions, 'onJoinClass'> & { player: Player }): ReactNode {
  const adopting = useAction();
  const name = player.profile.nickname;
  return (
    <Card style={styles.card}>
      <Heading {...player.profile}>
        <Txt look="small" soft>
          {t('deviceOnly.detail', { name })}
        </Txt>
      </Heading>
      <Problem text={adopting.problem} />
      <Row wrap>
        <PillButton
          hue="gold"
          icon="person-add"
          label={t('deviceOnly.adopt')}
          spoken={t('deviceOnly.adoptName', { name })}
          busy={adopting.busy}
          onPress={() => adopting.run(() => adoptProfile(player))}
        />
        <PillButton
          icon="school"
          label={t('join.title')}
          spoken={t('joinWith', { name })}
          onPress={() => onJoinClass({ playerId: player.id, nickname: name })}
        />
      </Row>
    </Card>
  );
}

function Heading({
  nickname,
  avatarId,
  action,
  children,
}: Identity & { action?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Row gap="gap">
      <Avatar id={avatarId} size={68} />
      <Column grow gap="xs">
        <Txt look="name">{nickname}</Txt>
        {children}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
