import { useMemo, useState, type ReactNode } from 'react';
import { classNeeds } from '@/core';
import { useAdultLive } from '@/services/accounts';
import {
  classWatches,
  useOnline,
  type ClassTask,
  type Pupil,
  type SchoolClass,
} from '@/services/server';
import {
  Button,
  InfoCard,
  MenuDialog,
  RoundButton,
  Screen,
  TitleBar,
  useToday,
  useViewport,
  Waiting,
} from '@/ui';
import { NeedsView, type NeedsActions } from '../needs/NeedsView';
import { useSummaries } from '../needs/useSummaries';
import { t } from '../strings';
import { useClassLists } from '../useClassLists';
import { ClassMenu } from './ClassMenu';
import { ClassTabs, type ClassTab } from './ClassTabs';
import { Overview, type OverviewActions } from './Overview';

interface Actions extends OverviewActions, NeedsActions {
  onWorksheets: () => void;
  onPaperReports: () => void;
  onLetters: () => void;
  onBack: () => void;
}

export function ClassScreen({ classId, ...go }: Actions & { classId: string }): ReactNode {
  const schoolClass = useAdultLive(classId, classWatches(classId).schoolClass);
  const { roster, tasks } = useClassLists(classId);

  return schoolClass.value && roster.value && tasks.value ? (
    <ClassDetail
      schoolClass={schoolClass.value}
      roster={roster.value}
      tasks={tasks.value}
      go={go}
    />
  ) : (
    <Screen header={<TitleBar title={t('detail.title')} onBack={go.onBack} />}>
      <Waiting on={[schoolClass, roster, tasks]} />
    </Screen>
  );
}

interface DetailProps {
  schoolClass: SchoolClass;
  roster: Pupil[];
  tasks: ClassTask[];
  go: Actions;
}

function ClassDetail({ schoolClass, roster, tasks, go }: DetailProps): ReactNode {
  const { width, wide, largeText } = useViewport();
  const [online, today] = [useOnline(), useToday()];
  const [menu, setMenu] = useState<'more' | 'paper' | null>(null);
  const [tab, setTab] = useState<ClassTab>('overview');
  // Summaries are read when Needs first opens, and followed from then on, so that coming back is free.
  const [following, setFollowing] = useState(false);
  if (tab === 'needs' && !following) setFollowing(true);
  const summed = useSummaries(following ? roster : undefined);
  const needs = useMemo(
    () => summed.value && classNeeds(summed.value, tasks, today),
    [summed.value, tasks, today],
  );

  const pupils = t('pupils', { count: roster.length });
  const hopped =
    needs?.uncounted.length === 0 && t('detail.hopped', { count: needs.hopped.length });
  const room = largeText ? 0 : width;
  const tabs = <ClassTabs tab={tab} onTab={setTab} />;
  const newTask = <Button icon="add" label={t('detail.newTask')} onPress={() => go.onTask(null)} />;

  return (
    <Screen
      header={
        <TitleBar
          title={schoolClass.name}
          subtitle={hopped && room >= 960 ? `${pupils} · ${hopped}` : pupils}
          onBack={go.onBack}
        >
          {room >= 760 && tabs}
          {wide && newTask}
          {room >= 960 && roster.length > 0 && (
            <RoundButton icon="person-add" label={t('detail.addPupils')} onPress={go.onAddPupils} />
          )}
          <RoundButton icon="print" label={t('detail.paper')} onPress={() => setMenu('paper')} />
          <RoundButton
            icon="ellipsis-horizontal"
            label={t('detail.more')}
            onPress={() => setMenu('more')}
          />
        </TitleBar>
      }
      footer={!wide && tab === 'overview' && newTask}
    >
      {room < 760 && tabs}
      {!online && <InfoCard icon="cloud-offline" text={t('detail.offline')} />}
      {tab === 'overview' && (
        <Overview schoolClass={schoolClass} roster={roster} latestTasks={tasks} go={go} />
      )}
      {tab === 'needs' && (needs ? <NeedsView needs={needs} go={go} /> : <Waiting on={[summed]} />)}
      {menu === 'paper' && (
        <MenuDialog
          title={t('detail.paper')}
          onClose={() => setMenu(null)}
          items={[
            { icon: 'stats-chart', label: t('detail.reports'), act: go.onPaperReports },
            { icon: 'home', label: t('detail.letters'), act: go.onLetters },
            { icon: 'document-text', label: t('detail.worksheets'), act: go.onWorksheets },
          ]}
        />
      )}
      {menu === 'more' && (
        <ClassMenu
          schoolClass={schoolClass}
          hasPupils={roster.length > 0}
          onClose={() => setMenu(null)}
          {...go}
        />
      )}
    </Screen>
  );
}
