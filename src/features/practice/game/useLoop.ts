import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { Loop, Round, ShownLoop } from '@/core';
import { prepareSounds } from '@/services/sound';
import { speaking, stopSpeaking } from '@/services/speech';
import { afterPaint } from '@/ui';
import { runLoop, type LoopRunner } from './runLoop';

export interface RunningLoop extends Pick<LoopRunner, 'playerId' | 'store' | 'send'> {
  /** It hears of an answer just after the question card has shown the verdict. */
  loop: ShownLoop;
}

const RIGHT_SHOWN_MS = 280;

/** Leaves out the entry, so that a digit redraws only what reads that from the store. */
const shownPart = ({ entry, ...shown }: Loop): ShownLoop => shown;

/**
 * Runs the Game loop for a round, and moves on after a right answer. A correction waits for the
 * pupil, unless `correctionMs` says how long it shows.
 */
export function useLoop(playerId: string, round: Round, correctionMs?: number): RunningLoop {
  const [{ store, send, save }] = useState(() => runLoop(playerId, round));
  const [loop, setLoop] = useState(() => shownPart(store.getState()));
  useLayoutEffect(
    () =>
      store.subscribe((now, before) => {
        const show = (): void => setLoop(shownPart(store.getState()));
        if (now.round.answers !== before.round.answers) afterPaint(show);
        else if (!shallow(shownPart(now), shownPart(before))) show();
      }),
    [store],
  );

  useEffect(() => {
    prepareSounds();
    const leaving = AppState.addEventListener('change', save);
    const stopListening = speaking.subscribe((on) => send({ type: on ? 'listen' : 'think' }));
    return () => {
      save();
      leaving.remove();
      stopListening();
      stopSpeaking();
    };
  }, [send, save]);

  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const shownMs = { right: RIGHT_SHOWN_MS, correction: correctionMs, asking: null, over: null };
    const stopListening = store.subscribe(({ stage, paused }, before) => {
      if (stage === before.stage && paused === before.paused) return;
      clearTimeout(timer);
      if (shownMs[stage] && !paused)
        timer = setTimeout(() => send({ type: 'next' }), shownMs[stage]);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [store, send, correctionMs]);

  return { playerId, store, send, loop };
}
