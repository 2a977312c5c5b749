import { useMemo, useState, type ReactNode } from 'react';
import { factKey, factText, type Summary, trickyFacts } from '@/core';
import { reachAsAdult, useAdultLive } from '@/services/accounts';
import { serverGames } from '@/services/players';
import type { Pupil } from '@/services/server';
import {
  Avatar,
  Card,
  EmptyState,
  OPERATION_HUES,
  RoundButton,
  Row,
  Screen,
  Section,
  Tag,
  TitleBar,
  Txt,
  useToday,
  useViewport,
  Waiting,
  words,
} from '@/ui';
import { StatisticsView } from '../statistics/StatisticsView';
import { t } from '../strings';
import { lastActiveText } from './lastActive';
import { PupilMenu } from './PupilMenu';

interface Props {
  pupilId: string;
  onJoinClass: (pupil: Pupil) => void;
  onBack: () => void;
}

export function ReportScreen({ pupilId, onJoinClass, onBack }: Props): ReactNode {
  const { tight } = useViewport();
  const today = useToday();
  const [managing, setManaging] = useState(false);
  const livePupil = useAdultLive(pupilId, (server) => server.recordsOf(pupilId).watchPupil);
  const liveSummary = useAdultLive(pupilId, (server) => server.recordsOf(pupilId).watchSummary);
  const [pupil, summary] = [livePupil.value, liveSummary.value];

  if (!pupil || !summary) {
    return (
      <Screen header={<TitleBar title={t('report.title')} onBack={onBack} />}>
        <Waiting on={[livePupil, liveSummary]} />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <TitleBar
          title={pupil.nickname}
          subtitle={`${words(`rank.${pupil.rank}`)} · ${lastActiveText(pupil, today)}`}
          onBack={onBack}
        >
          {!tight && <Avatar id={pupil.avatarId} size={48} />}
          <RoundButton
            icon="ellipsis-horizontal"
            label={t('report.manage')}
            onPress={() => setManaging(true)}
          />
        </TitleBar>
      }
    >
      {summary.totalAnswered === 0 ? (
        <EmptyState
          mood="asleep"
          title={t('report.empty')}
          detail={t('report.emptyDetail', { name: pupil.nickname })}
        />
      ) : (
        <Report pupilId={pupilId} summary={summary} />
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

function Report({ pupilId, summary }: { pupilId: string; summary: Summary }): ReactNode {
  const { revision } = summary;
  const tricky = trickyFacts(summary.recall);
  // A new revision means a new game, so the history is read again.
  const { sources, records } = useMemo(() => {
    const reach = async () => (await reachAsAdult()).recordsOf(pupilId);
    return { revision, sources: [serverGames(reach)], records: reach };
  }, [pupilId, revision]);

  return (
    <StatisticsView summary={summary} sources={sources} records={records}>
      <Card>
        <Section title={t('statistics.tricky')}>
          <Txt look="small" soft>
            {t(tricky.length > 0 ? 'statistics.trickyDetail' : 'statistics.noTricky')}
          </Txt>
          <Row wrap>
            {tricky.map((fact) => (
              <Tag key={factKey(fact)} large hue={OPERATION_HUES[fact.op]} label={factText(fact)} />
            ))}
          </Row>
        </Section>
      </Card>
    </StatisticsView>
  );
}
