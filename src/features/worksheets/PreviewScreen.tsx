import { useMemo, useState, type ReactNode } from 'react';
import {
  bookletFileName,
  bookletHtml,
  bookletPageCount,
  isKnownTopic,
  topicLabel,
  type Booklet,
} from '@/core';
import { logError } from '@/services/errors';
import { printer } from '@/services/printing';
import { Button, Column, Row, Screen, showToast, TitleBar, UpdateNeeded, useViewport } from '@/ui';
import { useBookletFonts } from './fonts';
import { Pages } from './Pages';
import { t } from './strings';

type Job = 'print' | 'share';

const WIDEST_PAGE = 760;

interface Props {
  booklet: Booklet;
  onBack: () => void;
}

export function PreviewScreen({ booklet, onBack }: Props): ReactNode {
  if (isKnownTopic(booklet)) return <Preview booklet={booklet} onBack={onBack} />;
  return (
    <Screen header={<TitleBar title={booklet.title} onBack={onBack} />}>
      <UpdateNeeded />
    </Screen>
  );
}

function Preview({ booklet, onBack }: Props): ReactNode {
  const { wide } = useViewport();
  const { fonts } = useBookletFonts();
  const html = useMemo(() => bookletHtml(booklet, { fonts }), [booklet, fonts]);
  const [running, setRunning] = useState<Job | null>(null);

  function start(job: Job): void {
    if (running) return;
    setRunning(job);
    void printer[job]?.(html, bookletFileName(booklet.title))
      .catch((error: unknown) => {
        logError('printing', error);
        showToast(t(`failed.${job}`), 'bad');
      })
      .finally(() => setRunning(null));
  }

  const buttons = (
    <Row>
      {printer.share && (
        <Button
          grow={!wide}
          hue="white"
          icon="share-outline"
          label={t('share')}
          busy={running === 'share'}
          onPress={() => start('share')}
        />
      )}
      <Button
        grow={!wide}
        icon="print"
        label={t('print')}
        busy={running === 'print'}
        onPress={() => start('print')}
      />
    </Row>
  );
  const subtitle = `${topicLabel(booklet)} · ${t('pages', { count: bookletPageCount(booklet.withAnswers) })}`;

  return (
    <Screen
      fixed
      header={
        <TitleBar title={booklet.title} subtitle={subtitle} onBack={onBack}>
          {wide && buttons}
        </TitleBar>
      }
      footer={!wide && buttons}
    >
      <Column grow style={{ width: '100%', maxWidth: WIDEST_PAGE, alignSelf: 'center' }}>
        <Pages html={html} />
      </Column>
    </Screen>
  );
}
