import { useState, type ReactNode } from 'react';
import type { Player } from '@/services/players';
import { Button, Column, Dialog, FrogOnPad, Replies, Row, Tag, Txt, useViewport } from '@/ui';
import { t } from './strings';

/** A game with no answer holds nothing to lose, and a challenge can't be carried on later. */
export function hasSavedGame(player: Player | undefined): boolean {
  return Boolean(player?.round?.answers.length && !player.round.challengeId);
}

/** For a form that starts a game: says, before the tap, that the saved one will end. */
export function SavedGameNotice({ player }: { player: Player | undefined }): ReactNode {
  if (!hasSavedGame(player)) return null;
  return (
    <Row center>
      <Tag hue="gold" icon="information-circle" label={t('saved.willEnd')} />
    </Row>
  );
}

interface Starter {
  /** Give a task's id with it, since the task that is under way only carries on. */
  start: (begin: () => void, taskId?: string) => void;
  question: ReactNode;
}

/** For a button that starts a game in one tap: asks first, if that would end a saved one. */
export function useStart(player: Player, onStarted: () => void): Starter {
  const [waiting, setWaiting] = useState<{ begin: () => void } | null>(null);
  const { low, hugeText } = useViewport();

  function play(begin?: () => void): void {
    setWaiting(null);
    begin?.();
    onStarted();
  }

  return {
    start(begin, taskId) {
      if (hasSavedGame(player) && player.round?.taskId !== taskId) setWaiting({ begin });
      else play(begin);
    },
    question: waiting && (
      <Dialog title={t('saved.title')} onClose={() => setWaiting(null)}>
        <Column center>
          {!low && !hugeText && <FrogOnPad mood="thinking" size={110} />}
          <Txt center>{t('saved.detail')}</Txt>
        </Column>
        <Replies>
          <Button icon="play" label={t('saved.startNew')} onPress={() => play(waiting.begin)} />
          <Button hue="white" icon="arrow-forward" label={t('saved.keep')} onPress={() => play()} />
        </Replies>
      </Dialog>
    ),
  };
}
