import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { paperFileName, type PaperOptions } from '@/core';
import { logError } from '@/services/errors';
import { printer } from '@/services/printing';
import { afterPaint, Button, Column, Row, Screen, showToast, TitleBar, useViewport } from '@/ui';
import { loadPaperFonts, usePaperFonts } from './fonts';
import { Preview } from './Preview';
import { t } from './strings';

type Job = 'print' | 'share';

const WIDEST_PAGE = 760;

interface Props<Paper> {
  kind: 'booklet' | 'report' | 'letter';
  paper: Paper;
  toHtml: (paper: Paper, options: PaperOptions) => string;
  about: string;
  pageCount: number;
  /** Given while `paper` holds only its first pages. It asks for the rest. */
  onRest?: () => void;
  onBack: () => void;
  /** A note above the pages. */
  children?: ReactNode;
}

/** Previews, prints and shares anything that goes on paper. */
export function PaperScreen<Paper extends { title: string }>({
  kind,
  paper,
  toHtml,
  about,
  pageCount,
  onRest,
  onBack,
  children,
}: Props<Paper>): ReactNode {
  const { title } = paper;
  const { wide } = useViewport();
  const { fonts } = usePaperFonts();
  useEffect(() => loadPaperFonts(), []);
  const html = useMemo(() => toHtml(paper, { fonts }), [toHtml, paper, fonts]);
  const [running, setRunning] = useState<Job | null>(null);

  function start(job: Job): void {
    if (running) return;
    setRunning(job);
    onRest?.();
  }
  const send = useEffectEvent((job: Job) => {
    void printer[job]?.(html, paperFileName(title))
      .catch((error: unknown) => {
        logError('printing', error);
        showToast(t(`failed.${job}`, { kind: t(`kind.${kind}`) }), 'bad');
      })
      .finally(() => setRunning(null));
  });
  // A job waits for the last page.
  const due = onRest ? null : running;
  useEffect(() => {
    if (due) send(due);
  }, [due]);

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
  const subtitle = `${about} · ${t('pages', { count: pageCount })}`;

  return (
    <Screen
      fixed
      header={
        <TitleBar title={title} subtitle={subtitle} onBack={onBack}>
          {wide && buttons}
        </TitleBar>
      }
      footer={!wide && buttons}
    >
      <Column grow style={{ width: '100%', maxWidth: WIDEST_PAGE, alignSelf: 'center' }}>
        {children}
        <Preview
          html={html}
          label={t(onRest ? 'firstPages' : `preview.${kind}`)}
          onLoad={onRest && (() => afterPaint(onRest))}
        />
      </Column>
    </Screen>
  );
}
