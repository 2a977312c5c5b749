import { createStore, type StoreApi } from 'zustand/vanilla';
import { nextSettleAt, type ChallengeProgress, type ChallengeReply, type Topic } from '@/core';
import type { Clock } from '../clock';
import type { Duel, PupilServer } from '../firebase';

export interface DeskState {
  /** The pupil's latest challenge. */
  duel: Duel | null;
  /** What the server is known to hold of each player's progress in it. */
  progress: Record<string, ChallengeProgress>;
}

type Answer =
  'acceptInvite' | 'declineInvite' | 'cancelInvite' | 'leaveChallenge' | 'settleChallenge';

/** One pupil's view of their challenges. It asks the server to settle each deadline as it passes. */
export interface ChallengeDesk extends Omit<StoreApi<DeskState>, 'setState'> {
  pupilId: string;
  server: PupilServer;
  /** The server's clock, which a device with a wrong clock of its own can still count down by. */
  now(): number;
  /** Resolves once `now` can be trusted. */
  setClock(): Promise<void>;
  invite(toPupil: string, topic: Topic): Promise<void>;
  answer(call: Answer, challengeId: string): Promise<void>;
  noteProgress(challengeId: string, playerId: string, progress: ChallengeProgress): void;
  close(): void;
}

const RETRY_MS = 1500;
const stage = ({ state }: Duel): number => (state === 'invited' ? 0 : state === 'live' ? 1 : 2);

export function openDesk(server: PupilServer, pupilId: string, clock: Clock): ChallengeDesk {
  const { setState, ...store } = createStore<DeskState>(() => ({ duel: null, progress: {} }));
  let ahead: number | null = null;
  let closed = false;
  let alarm = 0;
  const now = (): number => clock.now() + (ahead ?? 0);

  // A reply is old by the time it arrives, so the reading that is furthest ahead is the best one.
  const readClock = (reply: { now: number }): void =>
    void (ahead = Math.max(ahead ?? -Infinity, reply.now - clock.now()));

  async function setClock(): Promise<void> {
    while (ahead === null && !closed) {
      await server.call('serverTime', null).then(readClock, () => clock.sleep(RETRY_MS));
    }
  }

  // Replies and the listener race each other, and only news that moves forward is taken.
  function note(duel: Duel): void {
    const known = store.getState().duel;
    if (known?.id === duel.id) {
      if (stage(duel) > stage(known)) setState({ duel });
    } else if (!known || duel.createdAt >= known.createdAt) {
      setState({ duel, progress: {} });
    }
  }

  function noteReply(reply: ChallengeReply): void {
    readClock(reply);
    note({ ...reply.challenge, id: reply.challengeId });
  }

  const answer: ChallengeDesk['answer'] = async (call, challengeId) =>
    noteReply(await server.call(call, { challengeId }));

  async function settleWhenDue({ duel, progress }: DeskState): Promise<void> {
    const mine = ++alarm;
    const dueAt = duel && nextSettleAt(duel, progress);
    if (!duel || dueAt === null) return;
    // The invited device waits a little longer, so that the two seldom ask at once.
    await clock.sleep(Math.max(0, dueAt - now()) + (duel.fromPupil === pupilId ? 0 : 800));
    while (mine === alarm && !closed) {
      await answer('settleChallenge', duel.id).catch(() => {});
      await clock.sleep(RETRY_MS);
    }
  }

  store.subscribe((state) => void settleWhenDue(state));
  const stop = server.watchLatestChallenge(
    ([duel]) => duel && (stage(duel) < 2 ? void setClock().then(() => note(duel)) : note(duel)),
    // The listener on the pupil's own document deals with a lost sign-in.
    () => {},
  );

  return {
    ...store,
    pupilId,
    server,
    now,
    setClock,
    answer,
    invite: async (toPupil, { operation, level }) =>
      noteReply(await server.call('sendInvite', { toPupil, operation, level })),
    noteProgress(challengeId, playerId, latest) {
      const { duel, progress } = store.getState();
      if (duel?.id === challengeId) setState({ progress: { ...progress, [playerId]: latest } });
    },
    close() {
      closed = true;
      stop();
    },
  };
}
