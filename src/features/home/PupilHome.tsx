import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { InviteBanner, LobbyTab, UnderInvites, useChallenges } from '@/features/challenge';
import { FrogAtHome } from '@/features/pond';
import { MeTab } from '@/features/progress';
import { TasksTab, usePupilTasks } from '@/features/tasks';
import { hasBackend } from '@/services/server';
import { Button, EmptyState, failureText, NoticeShore, Screen, useViewport } from '@/ui';
import { PlayerBar } from './PlayerBar';
import type { PlayActions } from './playActions';
import { PlayTab } from './PlayTab';
import { t } from './strings';
import { TabRow, type HomeTab } from './TabRow';

interface Props extends PlayActions {
  /** Home stays mounted under the screens that it opens. */
  inFront: boolean;
  tab: HomeTab;
  onTab: (tab: HomeTab) => void;
  onChallenge: () => void;
  onStatistics: () => void;
  onJoinClass: () => void;
  onSwitch: () => void;
  onSettings: () => void;
}

export function PupilHome({ player, inFront, tab, onTab, ...go }: Props): ReactNode {
  const { low, wide } = useViewport();
  const scroller = useRef<ScrollView>(null);
  const tasks = usePupilTasks(player);
  const due = tasks.filter((task) => task.state === 'assigned');
  const missed = tasks.filter((task) => task.state === 'missed');
  const classId = player.profile.enrolment?.classId;

  useChallenges(player, inFront, go.onChallenge);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [tab]);

  function body(): ReactNode {
    if (tab === 'play')
      return (
        <PlayTab
          player={player}
          due={due}
          missed={missed}
          onSetup={go.onSetup}
          onPond={go.onPond}
          onFirstHop={go.onFirstHop}
          onStarted={go.onStarted}
          onTasks={() => onTab('tasks')}
        />
      );
    if (tab === 'me')
      return (
        <MeTab
          player={player}
          scene={<FrogAtHome player={player} minHeight={240} />}
          onStatistics={go.onStatistics}
          onJoinClass={go.onJoinClass}
        />
      );
    if (!classId) return <NoClass title={t(`noClass.${tab}`)} onJoinClass={go.onJoinClass} />;
    if (tab === 'tasks') return <TasksTab player={player} tasks={tasks} onStarted={go.onStarted} />;
    return inFront && <LobbyTab player={player} classId={classId} />;
  }

  // A phone on its side has no height to spare, so its tabs share the top row.
  const tabsOnTop = low && wide;
  const shore = tab === 'tasks' || tab === 'challenge';
  const tabs = <TabRow tab={tab} tasksDue={due.length + missed.length} onTab={onTab} />;
  return (
    <Screen
      backdrop={shore && <NoticeShore />}
      scroller={scroller}
      header={
        <>
          <PlayerBar player={player} onSwitch={go.onSwitch} onSettings={go.onSettings}>
            {tabsOnTop && tabs}
          </PlayerBar>
          {inFront && <InviteBanner player={player} />}
        </>
      }
      footer={!tabsOnTop && tabs}
    >
      <UnderInvites player={player}>{body()}</UnderInvites>
    </Screen>
  );
}

function NoClass({ title, onJoinClass }: { title: string; onJoinClass: () => void }): ReactNode {
  return (
    <EmptyState
      mood="waving"
      title={title}
      detail={hasBackend() ? t('noClass.detail') : failureText('notSetUp')}
    >
      {hasBackend() && (
        <Button centered icon="school" label={t('noClass.join')} onPress={onJoinClass} />
      )}
    </EmptyState>
  );
}
