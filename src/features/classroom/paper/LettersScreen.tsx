import type { ReactNode } from 'react';
import { byNickname, lettersHtml, localDay } from '@/core';
import { PaperScreen } from '@/features/worksheets';
import { useAdultLive } from '@/services/accounts';
import { EmptyState, formatDay, InfoCard, NoticeScreen, useNow, Waiting } from '@/ui';
import { CodeCard } from '../detail/CodeCard';
import { workingCode } from '../joinCode';
import { t } from './strings';
import { useFirstPages } from './useFirstPages';

interface Props {
  classId: string;
  /** For one pupil's letter, rather than the class's. */
  pupilId?: string;
  teacher: string;
  onBoard: () => void;
  onBack: () => void;
}

export function LettersScreen({ classId, pupilId, teacher, onBoard, onBack }: Props): ReactNode {
  const liveClass = useAdultLive(classId, (server) => server.watchClass(classId));
  const roster = useAdultLive(classId, (server) => server.watchRoster(classId));
  const now = useNow(60_000);
  const pupils = byNickname(roster.value ?? []).filter(({ id }) => id === (pupilId ?? id));
  const nicknames = pupils.filter(({ guardianId }) => !guardianId).map(({ nickname }) => nickname);
  const [drawn = [], drawRest] = useFirstPages(nicknames);
  const instead = (state: ReactNode): ReactNode => (
    <NoticeScreen title={t('letters')} onBack={onBack}>
      {state}
    </NoticeScreen>
  );
  const schoolClass = liveClass.value;
  if (!schoolClass || !roster.value) return instead(<Waiting on={[liveClass, roster]} />);

  if (pupils.length === 0) {
    return instead(<EmptyState mood="asleep" title={t('noPupils')} detail={t('noPupilsDetail')} />);
  }
  if (nicknames.length === 0) {
    return instead(<EmptyState mood="waving" title={t('linked')} detail={t('linkedDetail')} />);
  }

  const code = workingCode(schoolClass, now);
  if (!code) {
    return instead(
      <>
        <EmptyState mood="thinking" title={t('noCode')} detail={t('noCodeDetail')} />
        <CodeCard schoolClass={schoolClass} onBoard={onBoard} />
      </>,
    );
  }

  const lastDay = localDay(schoolClass.codeExpiresAt!);
  const paper = {
    title: pupilId ? t('letterFor', { name: nicknames[0]! }) : t('letters'),
    className: schoolClass.name,
    teacher,
    code: code.text,
    expiry: formatDay(lastDay, { weekday: 'long', day: 'numeric', month: 'long' }),
    nicknames: drawn,
  };
  const skipped = pupils.length - nicknames.length;
  return (
    <PaperScreen
      kind="letter"
      paper={paper}
      toHtml={lettersHtml}
      about={schoolClass.name}
      pageCount={nicknames.length}
      onRest={drawn.length < nicknames.length ? drawRest : undefined}
      onBack={onBack}
    >
      {skipped > 0 && <InfoCard icon="link" text={t('skipped', { count: skipped })} />}
    </PaperScreen>
  );
}
