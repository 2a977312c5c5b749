import { useMemo, useState, type ReactNode } from 'react';
import type { Summary } from '@/core';
import { callAsAdult, reachAsAdult, useAdultLive } from '@/services/accounts';
import { serverGames } from '@/services/players';
import type { Pupil } from '@/services/server';
import {
  Avatar,
  EmptyState,
  NoticeScreen,
  RoundButton,
  Screen,
  Shore,
  TitleBar,
  useToday,
  useViewport,
  Waiting,
  words,
} from '@/ui';
import { StartingPointButton } from '../recall/StartingPoint';
import { StatisticsView } from '../statistics/StatisticsView';
import { t } from '../strings';
import { lastActiveText } from './lastActive';
import { PrintButton, type PaperActions } from './PrintButton';
import { PupilMenu } from './PupilMenu';

interface Props extends PaperActions {
  pupilId: string;
  onJoinClass: (pupil: Pupil) => void;
  onBack: () => void;
}

export function ReportScreen({ pupilId, onJoinClass, onBack, ...paper }: Props): ReactNode {
  const { wide, tablet } = useViewport();
  const today = useToday();
  const [managing, setManaging] = useState(false);
  const livePupil = useAdultLive(pupilId, (server) => server.recordsOf(pupilId).watchPupil);
  const liveSummary = useAdultLive(pupilId, (server) => server.recordsOf(pupilId).watchSummary);
  const [pupil, summary] = [livePupil.value, liveSummary.value];

  if (!pupil || !summary) {
    return (
      <NoticeScreen title={t('report.title')} onBack={onBack}>
        <Waiting on={[livePupil, liveSummary]} />
      </NoticeScreen>
    );
  }
  const unplayed = summary.totalAnswered === 0;
  return (
    <Screen
      backdrop={tablet && unplayed && <Shore />}
      header={
        <TitleBar
          title={pupil.nickname}
          subtitle={`${words(`rank.${pupil.rank}`)} · ${lastActiveText(pupil, today)}`}
          onBack={onBack}
        >
          {wide && <Avatar id={pupil.avatarId} size={48} />}
          <PrintButton pupil={{ ...pupil, summary }} {...paper} />
          <RoundButton
            icon="ellipsis-horizontal"
            label={t('report.manage')}
            onPress={() => setManaging(true)}
          />
        </TitleBar>
      }
    >
      {unplayed ? (
        <EmptyState
          mood="asleep"
          title={t('report.empty')}
          detail={t('report.emptyDetail', { name: pupil.nickname })}
        >
          <StartingPoint pupil={pupil} />
        </EmptyState>
      ) : (
        <Report pupil={pupil} summary={summary} />
      )}
      {managing && (
        <PupilMenu
          pupil={pupil}
          onJoinClass={() => onJoinClass(pupil)}
          onGone={onBack}
          onClose={() => setManaging(false)}
        />
      )}
    </Screen>
  );
}

function Report({ pupil, summary }: { pupil: Pupil; summary: Summary }): ReactNode {
  const { revision } = summary;
  const pupilId = pupil.id;
  // A new revision means a new game, so the history is read again.
  const { sources, records } = useMemo(() => {
    const reach = async () => (await reachAsAdult()).recordsOf(pupilId);
    return { revision, sources: [serverGames(reach)], records: reach };
  }, [pupilId, revision]);

  return (
    <StatisticsView summary={summary} learner={pupil} sources={sources} records={records}>
      <StartingPoint pupil={pupil} />
    </StatisticsView>
  );
}

function StartingPoint({ pupil }: { pupil: Pupil }): ReactNode {
  return (
    <StartingPointButton
      learner={pupil}
      save={(startSkill) => callAsAdult('setStartSkill', { pupilIds: [pupil.id], startSkill })}
    />
  );
}
