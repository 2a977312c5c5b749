import type { ReactNode } from 'react';
import { bookletHtml, bookletLabel, bookletPageCount, isKnownTopic, type Booklet } from '@/core';
import { Screen, TitleBar, UpdateNeeded } from '@/ui';
import { PaperScreen } from './PaperScreen';

interface Props {
  booklet: Booklet;
  onBack: () => void;
}

export function PreviewScreen({ booklet, onBack }: Props): ReactNode {
  return isKnownTopic(booklet) ? (
    <PaperScreen
      kind="booklet"
      paper={booklet}
      toHtml={bookletHtml}
      about={bookletLabel(booklet)}
      pageCount={bookletPageCount(booklet.withAnswers)}
      onBack={onBack}
    />
  ) : (
    <Screen header={<TitleBar title={booklet.title} onBack={onBack} />}>
      <UpdateNeeded />
    </Screen>
  );
}
