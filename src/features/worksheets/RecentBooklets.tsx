import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { bookletLabel, bookletMark, localDay, shownOperation } from '@/core';
import type { BookletRecord } from '@/services/settings';
import { dayText, MenuRow, OperationWell, Section, useToday, useViewport } from '@/ui';
import { t } from './strings';

type OnPreview = (booklet: BookletRecord) => void;

export function RecentBooklets({
  recent,
  onPreview,
}: {
  recent: BookletRecord[];
  onPreview: OnPreview;
}): ReactNode {
  // One steady callback, so that the old rows are not drawn again while a preview is opening.
  const latest = useRef(onPreview);
  useEffect(() => void (latest.current = onPreview));
  const open = useCallback<OnPreview>((booklet) => latest.current(booklet), []);

  if (recent.length === 0) return null;
  return (
    <Section title={t('recent')}>
      {recent.map((booklet) => (
        <BookletRow key={booklet.id} booklet={booklet} open={open} />
      ))}
    </Section>
  );
}

const BookletRow = memo(function BookletRow({
  booklet,
  open,
}: {
  booklet: BookletRecord;
  open: OnPreview;
}): ReactNode {
  const { hugeText } = useViewport();
  const day = dayText(localDay(booklet.createdAt), useToday());
  const time = new Date(booklet.createdAt).toTimeString().slice(0, 5);
  const made = [
    bookletMark(booklet),
    `${day}, ${time}`,
    ...(booklet.withAnswers ? [t('withKey')] : []),
  ];
  return (
    <MenuRow
      lead={<OperationWell operation={shownOperation(booklet)} size={hugeText ? 28 : 44} />}
      label={booklet.title}
      detail={`${bookletLabel(booklet)}\n${made.join(' · ')}`}
      onPress={() => open(booklet)}
    />
  );
});
