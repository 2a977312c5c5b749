import { useCallback, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { justBeatRecord, openLoop, stepLoop, type Loop, type LoopInput, type Round } from '@/core';
import { deviceClock } from '@/services/clock';
import { buzz } from '@/services/haptics';
import { players } from '@/services/players';
import { playSound, prepareSounds } from '@/services/sound';
import { stopSpeaking } from '@/services/speech';

export interface RunningLoop {
  loop: Loop;
  send: (input: LoopInput) => void;
}

const RIGHT_SHOWN_MS = 280;

/**
 * Runs the Game loop for a round: saves each answer, gives feedback, and moves on after a right
 * answer. A correction waits for the pupil, unless `correctionMs` says how long it shows.
 */
export function useLoop(playerId: string, round: Round, correctionMs?: number): RunningLoop {
  const [store] = useState(() => createStore<Loop>(() => openLoop(round, deviceClock.monotonic())));
  const loop = useStore(store);

  const send = useCallback(
    (input: LoopInput): void => {
      const before = store.getState();
      const after = stepLoop(before, input, deviceClock.monotonic(), deviceClock.now());
      store.setState(after, true);
      if (after.round === before.round) return;

      players.saveRound(playerId, after.round);
      const verdict = after.stage === 'right' ? 'right' : 'wrong';
      stopSpeaking();
      buzz(verdict);
      playSound(justBeatRecord(after.round) ? 'record' : verdict);
    },
    [playerId, store],
  );

  useEffect(() => {
    prepareSounds();
    return stopSpeaking;
  }, []);

  const shownMs = { right: RIGHT_SHOWN_MS, correction: correctionMs, asking: null, over: null }[
    loop.stage
  ];
  useEffect(() => {
    if (!shownMs || loop.paused) return;
    const timer = setTimeout(() => send({ type: 'next' }), shownMs);
    return () => clearTimeout(timer);
  }, [shownMs, loop.paused, loop.round, send]);

  return { loop, send };
}
