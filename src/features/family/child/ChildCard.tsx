import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { accuracyBand } from '@/core';
import { FrogScene } from '@/features/pond';
import { FactsKnown, HelpCard, KnownCard } from '@/features/progress';
import { useAdultLive } from '@/services/accounts';
import type { Pupil } from '@/services/server';
import {
  BandTag,
  Button,
  Card,
  Column,
  RankTag,
  RoundButton,
  Row,
  Tiles,
  useViewport,
  Waiting,
} from '@/ui';
import { joinerOf, type Joiner } from '../joiner';
import { t } from '../strings';
import { AtSchool } from './AtSchool';
import { NamePlate } from './NamePlate';
import { PlayHere } from './PlayHere';
import { WeekChart } from './WeekChart';

export interface ChildActions {
  onPlay: (playerId: string) => void;
  onReport: (pupilId: string) => void;
  onJoinClass: (child: Joiner | null) => void;
}

/** `tall` fills spare height with the child's frog. `page` is a wide screen to themselves. */
export type Room = 'card' | 'tall' | 'page';

interface Props extends ChildActions {
  child: Pupil;
  room: Room;
  /** It is under the first row, whose figures are painted first. */
  lower: boolean;
  onManage: () => void;
}

/** How a child is getting on, and what their parent can do next. */
export function ChildCard({
  child,
  room,
  lower,
  onManage,
  onPlay,
  onReport,
  onJoinClass,
}: Props): ReactNode {
  const { sideways, low } = useViewport();
  const { id: pupilId, nickname: name } = child;
  const live = useAdultLive(pupilId, (server) => server.recordsOf(pupilId).watchSummary);
  const unhurried = useDeferredValue(lower ? live.value : undefined);
  const summary = lower ? unhurried : live.value;
  const onJoin = (): void => onJoinClass(joinerOf(child));
  const apart = room === 'page' && summary;
  const school = <AtSchool child={child} onJoin={onJoin} />;

  const card = (
    <Card style={!(apart && low) && styles.fill}>
      <Top child={child} onManage={onManage} />
      {summary && room !== 'card' && (
        <FrogScene
          label={t('frog', { name })}
          recall={summary.recall}
          choices={child}
          minHeight={apart && !low ? 200 : 96}
        />
      )}
      {!apart && (
        <Column style={room === 'card' && styles.fill}>
          {summary ? (
            <>
              <WeekChart child={child} summary={summary} />
              <FactsKnown recall={summary.recall} well={48} />
              <HelpCard
                unplayed={summary.totalAnswered === 0}
                recall={summary.recall}
                learner={child}
              />
            </>
          ) : (
            <Waiting on={[live]} />
          )}
          {school}
        </Column>
      )}
      <PlayHere child={child} onPlay={onPlay}>
        <Button
          grow
          hue="sand"
          label={t('report')}
          spoken={t('reportOf', { name })}
          onPress={() => onReport(pupilId)}
        />
      </PlayHere>
    </Card>
  );

  return (
    <Column testID="child" style={[styles.fill, apart && sideways && styles.across]}>
      <Column grow={Boolean(apart) && sideways} style={styles.fill}>
        {card}
      </Column>
      {apart && (
        <Tiles columns={sideways ? 1 : 2} grow={sideways}>
          <Card style={styles.panel}>
            <WeekChart large child={child} summary={summary} />
          </Card>
          <KnownCard recall={summary.recall} learner={child} style={styles.panel} />
          <HelpCard
            unplayed={summary.totalAnswered === 0}
            recall={summary.recall}
            learner={child}
            style={styles.panel}
          />
          <Card style={styles.panel}>{school}</Card>
        </Tiles>
      )}
    </Column>
  );
}

function Top({ child, onManage }: Pick<Props, 'child' | 'onManage'>): ReactNode {
  const { totalCorrect: correct, totalAnswered: answered } = child;
  return (
    <NamePlate
      {...child}
      action={
        <RoundButton
          hue="sand"
          icon="ellipsis-horizontal"
          label={t('manage', { name: child.nickname })}
          onPress={onManage}
        />
      }
    >
      <Row wrap>
        <RankTag rank={child.rank} />
        {accuracyBand(correct, answered) && <BandTag correct={correct} answered={answered} />}
      </Row>
    </NamePlate>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  across: { flexDirection: 'row' },
  panel: { flexGrow: 1, justifyContent: 'center' },
});
