import { useMemo, useState, type ReactNode } from 'react';
import { byNickname, reportsHtml } from '@/core';
import { helpSentence } from '@/features/progress';
import { PaperScreen } from '@/features/worksheets';
import { useAdultLive } from '@/services/accounts';
import { EmptyState, formatDay, InfoCard, namesText, NoticeScreen, useToday, Waiting } from '@/ui';
import { useSummaries, type SummedPupil } from '../useSummaries';
import { t } from './strings';
import { useFirstPages } from './useFirstPages';

interface Props {
  onBack: () => void;
}

/** One pupil's page, for their teacher or their parent. */
export function PaperReportScreen({ pupilId, onBack }: Props & { pupilId: string }): ReactNode {
  const pupil = useAdultLive(pupilId, (server) => server.recordsOf(pupilId).watchPupil);
  const summary = useAdultLive(pupilId, (server) => server.recordsOf(pupilId).watchSummary);
  return pupil.value && summary.value ? (
    <ReportPages
      title={t('reportFor', { name: pupil.value.nickname })}
      pupils={[{ ...pupil.value, summary: summary.value }]}
      pageCount={1}
      onBack={onBack}
    />
  ) : (
    <NoticeScreen title={t('report')} onBack={onBack}>
      <Waiting on={[pupil, summary]} />
    </NoticeScreen>
  );
}

export function ClassReportsScreen({ classId, onBack }: Props & { classId: string }): ReactNode {
  const schoolClass = useAdultLive(classId, (server) => server.watchClass(classId));
  const roster = useAdultLive(classId, (server) => server.watchRoster(classId));
  const inOrder = useMemo(() => roster.value && byNickname(roster.value), [roster.value]);
  const [wanted, wantRest] = useFirstPages(inOrder);
  const summed = useSummaries(wanted);
  const instead = (state: ReactNode): ReactNode => (
    <NoticeScreen title={t('reports')} onBack={onBack}>
      {state}
    </NoticeScreen>
  );
  if (!schoolClass.value || !inOrder || !summed.value)
    return instead(<Waiting on={[schoolClass, roster, summed]} />);
  if (summed.value.length === 0) {
    return instead(<EmptyState mood="asleep" title={t('noPupils')} detail={t('noPupilsDetail')} />);
  }

  const unfinished = summed.value.length < inOrder.length;
  if (unfinished && summed.failure) return instead(<Waiting on={[summed]} />);

  const whole = summed.value.filter(({ summary }) => !summary.partial);
  const partial = summed.value.filter(({ summary }) => summary.partial);
  const uncounted = t('uncounted', { names: namesText(partial, 5) });
  if (whole.length === 0) {
    if (wanted !== inOrder) wantRest();
    return instead(<EmptyState mood="thinking" title={t('counting')} detail={uncounted} />);
  }
  return (
    <ReportPages
      title={t('reports')}
      className={schoolClass.value.name}
      pupils={whole}
      onRest={unfinished ? wantRest : undefined}
      pageCount={inOrder.length - partial.length}
      onBack={onBack}
    >
      {partial.length > 0 && <InfoCard icon="time" text={uncounted} />}
    </ReportPages>
  );
}

interface PagesProps extends Props {
  title: string;
  className?: string;
  pupils: SummedPupil[];
  pageCount: number;
  onRest?: () => void;
  children?: ReactNode;
}

function ReportPages({ title, className, pupils: live, ...screen }: PagesProps): ReactNode {
  // As they stood on opening, or each game of a lesson would send the preview back to its first page.
  const [pupils, setPupils] = useState(live);
  if (pupils.length !== live.length) setPupils(live);
  const today = useToday();
  const paper = useMemo(
    () => ({
      title,
      className,
      today,
      date: formatDay(today, { day: 'numeric', month: 'long', year: 'numeric' }),
      pupils: pupils.map((pupil) => ({
        ...pupil,
        help: helpSentence(pupil.summary.recall, pupil, pupil.summary.totalAnswered === 0),
      })),
    }),
    [title, className, today, pupils],
  );
  return (
    <PaperScreen
      kind="report"
      paper={paper}
      toHtml={reportsHtml}
      about={className ?? paper.date}
      {...screen}
    />
  );
}
