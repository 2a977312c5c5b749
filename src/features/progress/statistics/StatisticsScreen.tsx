import { useMemo, type ReactNode } from 'react';
import {
  deviceGames,
  markingDeletedTasks,
  players,
  progressOf,
  serverGames,
  type Player,
} from '@/services/players';
import { reachAsPupil } from '@/services/server';
import { EmptyState, Screen, Shore, TitleBar } from '@/ui';
import { t } from '../strings';
import { StatisticsView } from './StatisticsView';

export function StatisticsScreen({
  player,
  onBack,
}: {
  player: Player;
  onBack: () => void;
}): ReactNode {
  const summary = progressOf(player);
  const empty = summary.totalAnswered === 0;
  const pupilId = player.profile.enrolment?.pupilId;
  const history = useMemo(() => {
    const onDevice = deviceGames(players, player.id);
    if (!pupilId) return { sources: [onDevice] };
    const records = () => reachAsPupil(pupilId);
    return { sources: [onDevice, serverGames(records)].map(markingDeletedTasks), records };
  }, [player.id, pupilId]);

  return (
    <Screen
      backdrop={empty && <Shore height="26%" />}
      header={<TitleBar title={t('statistics.title')} onBack={onBack} />}
    >
      {empty ? (
        <EmptyState mood="asleep" title={t('statistics.empty')} />
      ) : (
        <StatisticsView summary={summary} learner={player.profile} {...history} />
      )}
    </Screen>
  );
}
