import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { topicLabel, upNext, type Operation, type Suggestion } from '@/core';
import { startHop, startTask } from '@/features/practice';
import type { PupilTask } from '@/features/tasks';
import type { Player } from '@/services/players';
import {
  Button,
  Card,
  Column,
  OperationWell,
  PictureWell,
  PondScene,
  Row,
  Txt,
  useToday,
  useViewport,
  words,
} from '@/ui';
import { t } from './strings';

interface Props {
  player: Player;
  task: PupilTask | null;
  onStarted: () => void;
}

interface Offer {
  operation?: Operation;
  title: string;
  why: string;
  start?: () => void;
}

function toOffer(playerId: string, next: Suggestion<PupilTask>): Offer {
  switch (next.kind) {
    case 'resume': {
      const { operation, taskTitle, answers, questions } = next.round;
      const number = Math.min(answers.length + 1, questions.length);
      return {
        operation,
        title: taskTitle ?? topicLabel(next.round),
        why: t('upNext.resume', { number }),
      };
    }
    case 'task': {
      const { operation, title, due } = next.task;
      return {
        operation,
        title,
        why: t('upNext.task', { due }),
        start: () => startTask(playerId, next.task),
      };
    }
    case 'hop':
      return {
        operation: next.skill.operation,
        title: t('upNext.hop'),
        why: next.skill.name,
        start: () => startHop(playerId),
      };
  }
}

export function UpNextCard({
  player: { id, round, profile, ledger },
  task,
  onStarted,
}: Props): ReactNode {
  const { tablet, sideways, tight, height } = useViewport();
  const today = useToday();
  const insets = useSafeAreaInsets();
  // The frog shows where the tiles, and any row of tasks due, still fit below.
  const withScene = tablet || height - insets.top - insets.bottom >= (task ? 810 : 740);
  const wellSize = tight ? 56 : 72;
  const { operation, title, why, start } = toOffer(
    id,
    upNext({ round, task, startSkill: profile.startSkill, today, summary: ledger.summary }),
  );

  return (
    <Card testID="up-next" style={(withScene || sideways) && styles.tall}>
      {withScene && (
        <PondScene
          mood="happy"
          frogSize={tablet ? (sideways ? 210 : 140) : 84}
          style={[styles.tall, { minHeight: tablet ? 160 : 96 }]}
        />
      )}
      <Row gap="gap" style={!withScene && styles.tall}>
        {operation ? (
          <OperationWell operation={operation} size={wellSize} />
        ) : (
          <PictureWell name="puzzle" hue="green" size={wellSize} />
        )}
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
      <Button
        icon="play"
        label={start ? words('start') : t('upNext.carryOn')}
        onPress={() => {
          start?.();
          onStarted();
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ tall: { flexGrow: 1 } });
