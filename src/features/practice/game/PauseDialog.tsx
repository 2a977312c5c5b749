import { useState, type ReactNode } from 'react';
import type { FrogOutfitId } from '@/core';
import { Button, Column, Dialog, FrogOnPad, Replies, Txt, useViewport } from '@/ui';
import { t } from '../strings';

export function PauseDialog({
  outfit,
  returning,
  onResume,
  onQuit,
}: {
  outfit: FrogOutfitId | null;
  returning: boolean;
  onResume: () => void;
  onQuit: () => void;
}): ReactNode {
  const [quitting, setQuitting] = useState(false);
  const { low } = useViewport();
  const greeting = returning ? 'returning' : 'pause';
  const resume = <Button icon="play" label={t(`${greeting}.resume`)} onPress={onResume} />;
  return (
    <Dialog title={t(quitting ? 'pause.quitTitle' : `${greeting}.title`)} onClose={onResume}>
      <Column center>
        {!(low && quitting) && (
          <FrogOnPad
            outfit={outfit}
            mood={quitting ? 'thinking' : 'asleep'}
            size={low ? 72 : 150}
          />
        )}
        {quitting && (
          <Txt soft center>
            {t('pause.quitDetail')}
          </Txt>
        )}
      </Column>
      {/* The buttons change places, so that a double tap on Quit does not confirm it too. */}
      <Replies>
        {quitting ? (
          <Button hue="white" icon="exit" label={t('pause.confirmQuit')} onPress={onQuit} />
        ) : (
          resume
        )}
        {quitting ? (
          resume
        ) : (
          <Button
            hue="white"
            icon="exit"
            label={t('pause.quit')}
            onPress={() => setQuitting(true)}
          />
        )}
      </Replies>
    </Dialog>
  );
}
