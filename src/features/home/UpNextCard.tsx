import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { roundLength, shownOperation, upNext } from '@/core';
import { FrogAtHome } from '@/features/pond';
import { startTask } from '@/features/practice';
import { gameHeading, GameWell } from '@/features/progress';
import { dueText, type PupilTask } from '@/features/tasks';
import { progressOf } from '@/services/players';
import {
  Button,
  Card,
  Column,
  OperationWell,
  Row,
  space,
  Txt,
  useNow,
  useToday,
  useViewport,
  words,
} from '@/ui';
import { HopOffer } from './HopOffer';
import type { PlayActions } from './playActions';
import { t } from './strings';

/** A saved game comes first here, so nothing that this card starts can end one. */
export function UpNextCard({
  task,
  ...actions
}: PlayActions & { task: PupilTask | null }): ReactNode {
  const { player, onStarted } = actions;
  const { tablet, sideways, low, tight, height } = useViewport();
  const insets = useSafeAreaInsets();
  const now = useNow(60_000);
  const next = upNext({
    round: player.round,
    task,
    summary: progressOf(player),
    startSkill: player.profile.startSkill,
    today: useToday(),
  });
  // The pond shows where it leaves room for the rest of the card, and for a row of tiles below.
  const crowded = task !== null || (next.kind === 'hop' && next.advice !== null);
  const room = height - insets.top - insets.bottom;
  const withScene = tablet || (low ? room >= 360 && !crowded : room >= 640);
  const wellSize = tight ? 56 : 72;
  const beside = tablet && !sideways;

  return (
    <Card
      testID="up-next"
      gap={tablet ? 'md' : 'sm'}
      style={[(withScene || low) && styles.tall, !tablet && styles.snug, beside && styles.beside]}
    >
      {withScene && (
        <Column grow={beside} style={styles.tall}>
          <FrogAtHome player={player} minHeight={tablet ? 190 : low ? 72 : 108} />
        </Column>
      )}
      <Column
        grow={beside}
        gap={tablet ? 'md' : 'sm'}
        style={[styles.offer, !withScene && styles.tall]}
      >
        {next.kind === 'hop' && <HopOffer {...next} {...actions} withFrog={!withScene} />}
        {next.kind === 'resume' && (
          <>
            <Heading
              picture={<GameWell game={next.round} size={wellSize} />}
              title={next.round.taskTitle ?? gameHeading(next.round)}
              why={t('upNext.resume', {
                number: Math.min(next.round.answers.length + 1, roundLength(next.round)),
              })}
            />
            <Button icon="play" label={t('upNext.carryOn')} onPress={onStarted} />
          </>
        )}
        {next.kind === 'task' && (
          <>
            <Heading
              picture={<OperationWell operation={shownOperation(next.task)} size={wellSize} />}
              title={next.task.title}
              why={t('upNext.task', { due: dueText(next.task.dueDate, now) })}
            />
            <Button
              icon="play"
              label={words('start')}
              onPress={() => {
                startTask(player.id, next.task);
                onStarted();
              }}
            />
          </>
        )}
      </Column>
    </Card>
  );
}

function Heading({
  picture,
  title,
  why,
}: {
  picture: ReactNode;
  title: string;
  why: string;
}): ReactNode {
  const { low } = useViewport();
  return (
    <Row gap="gap" style={low && styles.tall}>
      {picture}
      <Column grow gap="none">
        <Txt look="small" soft>
          {t('upNext.title')}
        </Txt>
        <Txt look="name" numberOfLines={2}>
          {title}
        </Txt>
        <Txt look="small" soft>
          {why}
        </Txt>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  tall: { flexGrow: 1 },
  beside: { flexDirection: 'row' },
  offer: { justifyContent: 'space-around' },
  snug: { padding: space.gap },
});
