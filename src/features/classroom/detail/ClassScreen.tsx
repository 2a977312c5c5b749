import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  Coverable,
  InfoCard,
  MenuDialog,
  NoticeScreen,
  NoticeShore,
  RoundButton,
  Screen,
  space,
  TitleBar,
  useViewport,
  Waiting,
} from '@/ui';
import { NeedsShown, NeedsView, type NeedsActions } from '../needs/NeedsView';
import { useNeeds } from '../needs/useNeeds';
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
    <NoticeScreen title={t('detail.title')} onBack={go.onBack}>
      <Waiting on={[schoolClass, roster, tasks]} />
    </NoticeScreen>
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
  const online = useOnline();
  const [menu, setMenu] = useState<'more' | 'paper' | null>(null);
  const [tab, setTab] = useState<ClassTab>('overview');
  const liveNeeds = useNeeds(roster, tasks, tab === 'needs');
  const needs = liveNeeds.value;

  const pupils = t('pupils', { count: roster.length });
  const hopped =
    needs?.uncounted.length === 0 && t('detail.hopped', { count: needs.hopped.length });
  const room = largeText ? 0 : width;
  const tabs = <ClassTabs tab={tab} onTab={setTab} />;
  // Memoised, so that a menu or the other tab does not draw sixty rows again.
  const overview = useMemo(
    () => <Overview schoolClass={schoolClass} roster={roster} latestTasks={tasks} go={go} />,
    [schoolClass, roster, tasks, go],
  );
  // It is drawn under the roster as soon as it is known, so that its tab has only to show it.
  const needsView = useMemo(() => needs && <NeedsView needs={needs} go={go} />, [needs, go]);
  const newTask = <Button icon="add" label={t('detail.newTask')} onPress={() => go.onTask(null)} />;

  return (
    <Screen
      backdrop={
        tab === 'needs' &&
        roster.every(({ totalAnswered }) => totalAnswered === 0) && <NoticeShore />
      }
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
      <Coverable covered={tab !== 'overview'} style={styles.tab}>
        {overview}
      </Coverable>
      <Coverable covered={tab !== 'needs'} style={styles.tab}>
        <NeedsShown value={tab === 'needs'}>
          {needsView ?? (tab === 'needs' && <Waiting on={[liveNeeds]} />)}
        </NeedsShown>
      </Coverable>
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

const styles = StyleSheet.create({ tab: { flexGrow: 1, gap: space.gap } });
