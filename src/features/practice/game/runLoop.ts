import { createStore, type StoreApi } from 'zustand';
import { justBeatRecord, openLoop, stepLoop, type Loop, type LoopInput, type Round } from '@/core';
import { deviceClock } from '@/services/clock';
import { buzz } from '@/services/haptics';
import { players } from '@/services/players';
import { playSound } from '@/services/sound';
import { afterPaint } from '@/ui';

export interface LoopRunner {
  playerId: string;
  store: StoreApi<Loop>;
  send: (input: LoopInput) => void;
  /** Saves an answer that is still waiting for its feedback to be painted. */
  save: () => void;
}

/** The Game loop with its effects. An answer's feedback is painted first, and saved a frame later. */
export function runLoop(playerId: string, round: Round): LoopRunner {
  const store = createStore<Loop>(() => openLoop(round, deviceClock.monotonic()));
  const recall = players.find(playerId)?.ledger.summary.recall;
  const save = (): void => players.saveHeldRound(playerId);

  function send(input: LoopInput): void {
    save();
    const before = store.getState();
    const after = stepLoop(before, input, deviceClock.monotonic(), deviceClock.now(), recall);
    store.setState(after, true);
    if (after.round.answers === before.round.answers) return;

    players.holdRound(playerId, after.round);
    const verdict = after.stage === 'right' ? 'right' : 'wrong';
    buzz(verdict);
    afterPaint(() => {
      save();
      playSound(justBeatRecord(after.round) ? 'record' : verdict);
    });
  }

  return { playerId, store, send, save };
}
