import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { accuracyBand } from '@/core';
import { lastActiveText } from '@/features/progress';
import { StandingTag, standingText, type Standing } from '@/features/tasks';
import type { ClassTask, Pupil } from '@/services/server';
import {
  Avatar,
  BandTag,
  Card,
  Column,
  EmptyState,
  LISTED,
  palette,
  PillButton,
  RankTag,
  Row,
  size,
  space,
  Tappable,
  Txt,
  useInViewFirst,
  useToday,
  useViewport,
  words,
} from '@/ui';
import { t } from '../strings';
import { MostMissed } from '../taskResults/MostMissed';
import type { Standings } from './useStandings';

interface Props {
  /** One line to a pupil under column headings, rather than two lines. */
  table: boolean;
  pupils: Pupil[];
  task: ClassTask | undefined;
  standings: Standings | undefined;
  onReport: (pupilId: string) => void;
  onAddPupils: () => void;
}

export function Roster({
  table,
  pupils,
  task,
  standings,
  onReport,
  onAddPupils,
}: Props): ReactNode {
  const drawn = useInViewFirst(pupils, table ? size.button : 2 * size.button);
  if (pupils.length === 0) {
    return (
      <Card style={styles.card}>
        <EmptyState mood="asleep" title={t('roster.none')} detail={t('roster.noneDetail')}>
          <PillButton icon="person-add" label={t('detail.addPupils')} onPress={onAddPupils} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <Card gap="none">
      {task && standings && <MostMissed title={task.title} standings={standings} />}
      <Row style={styles.head}>
        {table ? (
          (['pupil', 'rank', 'accuracy', 'lastActive'] as const).map((name) => (
            <Txt key={name} look="small" soft style={columns[name]}>
              {t(`roster.${name}`)}
            </Txt>
          ))
        ) : (
          <Txt role="heading" aria-level={2} look="heading" style={styles.title}>
            {t('roster.title')}
          </Txt>
        )}
        {task && (
          <Txt look="small" soft numberOfLines={2} style={table && columns.task}>
            {task.title}
          </Txt>
        )}
      </Row>
      {drawn.map((pupil) => (
        <RosterRow
          key={pupil.id}
          table={table}
          pupil={pupil}
          withTask={task !== undefined}
          standing={standings && (standings.get(pupil.id) ?? null)}
          onPress={() => onReport(pupil.id)}
        />
      ))}
    </Card>
  );
}

interface RowProps {
  table: boolean;
  pupil: Pupil;
  withTask: boolean;
  /** Null when the task was not set for this pupil, and undefined while that is unknown. */
  standing: Standing | null | undefined;
  onPress: () => void;
}

function RosterRow({ table, pupil, withTask, standing, onPress }: RowProps): ReactNode {
  const { tight } = useViewport();
  const { nickname, avatarId, rank, totalCorrect: correct, totalAnswered: answered } = pupil;
  const active = lastActiveText(pupil, useToday());
  const spoken = [
    nickname,
    words(`rank.${rank}`),
    words(`band.${accuracyBand(correct, answered) ?? 'none'}`),
    active,
    standing && standingText(standing),
  ];
  const avatar = <Avatar id={avatarId} size={tight ? 36 : 42} />;
  const band = <BandTag correct={correct} answered={answered} />;
  const state = standing ? (
    <StandingTag {...standing} />
  ) : (
    standing === null && (
      <Txt look="small" soft>
        {t('roster.notSet')}
      </Txt>
    )
  );

  return (
    <Tappable
      {...LISTED}
      testID="roster-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {table ? (
        <>
          <Row style={columns.pupil}>
            {avatar}
            <Txt look={LONG_WORD.test(nickname) ? 'tag' : 'strong'} grow>
              {nickname}
            </Txt>
          </Row>
          <Row style={columns.rank}>
            <RankTag rank={rank} />
          </Row>
          <Row style={columns.accuracy}>{band}</Row>
          <Txt look="small" style={columns.lastActive}>
            {active}
          </Txt>
          {withTask && <Row style={columns.task}>{state}</Row>}
        </>
      ) : (
        <>
          {avatar}
          <Column grow gap="xs">
            <Row wrap gap="xs" style={styles.line}>
              <Txt look="strong" {...(LONG_WORD.test(nickname) && { maxFontSizeMultiplier: 1.3 })}>
                {nickname}
              </Txt>
              {state}
            </Row>
            <Row wrap gap="xs" style={styles.line}>
              <Txt look="small" soft>
                {words(`rank.${rank}`)} · {active}
              </Txt>
              {answered > 0 && band}
            </Row>
          </Column>
        </>
      )}
    </Tappable>
  );
}

/** Too long for the table's narrowest name column, or for a phone's row in large text. */
const LONG_WORD = /[^ -]{13}/;

const columns = StyleSheet.create({
  pupil: { flex: 1 },
  rank: { width: 86 },
  accuracy: { width: 126 },
  lastActive: { width: 98 },
  task: { width: 124 },
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  head: { paddingBottom: space.sm },
  title: { flexGrow: 1, flexShrink: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.page,
  },
  line: { justifyContent: 'space-between' },
});
