import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  nextSettleAt,
  topicOf,
  type ChallengeProgress,
  type ChallengeReply,
  type Topic,
} from '@/core';
import type { CorrectedClock } from '../clock';
import { logAs, reasonOf } from '../errors';
import { keepTrying } from '../retry';
import type { PupilServer } from '../server/pupilServer';
import type { ClassChallenge } from '../server/types';

export interface ClientState {
  /** The pupil's latest challenge. */
  challenge: ClassChallenge | null;
  /** What the server is known to hold of each player's progress in it. */
  progress: Record<string, ChallengeProgress>;
}

type Answer = 'declineInvite' | 'cancelInvite' | 'leaveChallenge' | 'settleChallenge';

/** One pupil's view of their challenges. It asks the server to settle each deadline as it passes. */
export interface ChallengeClient extends Omit<StoreApi<ClientState>, 'setState'> {
  pupilId: string;
  /** The pupil's profile on this device. */
  profileId: string;
  server: PupilServer;
  /** The server's clock, which a device with a wrong clock of its own can still count down by. */
  now(): number;
  /** Resolves once `now` can be trusted. */
  setClock(): Promise<void>;
  invite(toPupil: string, topic: Topic): Promise<void>;
  accept(challenge: ClassChallenge): Promise<void>;
  answer(call: Answer, challengeId: string): Promise<void>;
  noteProgress(challengeId: string, playerId: string, progress: ChallengeProgress): void;
  close(): void;
}

const stage = ({ state }: ClassChallenge): number =>
  state === 'invited' ? 0 : state === 'live' ? 1 : 2;

/** For calls in a race. One that a cut leaves hanging must not hold up the next. */
export const URGENTLY = { pace: 'live', patienceMs: 2000 } as const;

export function openChallengeClient(
  server: PupilServer,
  { pupilId, profileId }: Pick<ChallengeClient, 'pupilId' | 'profileId'>,
  clock: CorrectedClock,
): ChallengeClient {
  const { setState, ...store } = createStore<ClientState>(() => ({
    challenge: null,
    progress: {},
  }));
  let closed = false;
  let alarm = { dueAt: null as number | null };
  /** The server has judged the challenge at this time or later. */
  let judgedAt = 0;
  /** How far the server's clock was ahead of the monotonic one, when that was last known. */
  let leadMs: number | null = null;
  const { sleep } = clock;

  // The device's clock follows a leap forward until the server is heard, which would end a race.
  function now(): number {
    const time = clock.now();
    if (clock.isSure()) leadMs = time - clock.monotonic();
    else if (leadMs !== null) return clock.monotonic() + leadMs;
    return time;
  }

  const setClock = (): Promise<void> =>
    keepTrying(() => clock.setBy(server.call('serverTime', null)), {
      during: 'asking the time',
      ...URGENTLY,
      sleep,
      wanted: () => !closed && !clock.isSure(),
    });

  // Replies and the listener race each other, and only news that moves forward is taken.
  function note(challenge: ClassChallenge): void {
    const known = store.getState().challenge;
    if (known?.id === challenge.id) {
      if (stage(challenge) > stage(known)) setState({ challenge });
    } else if (!known || challenge.createdAt >= known.createdAt) {
      setState({ challenge, progress: {} });
    }
  }

  async function noteReply(request: Promise<ChallengeReply>): Promise<void> {
    const sent = clock.monotonic();
    const reply = await clock.setBy(request);
    judgedAt = reply.now - (clock.monotonic() - sent);
    note({ ...reply.challenge, id: reply.challengeId });
    void settleWhenDue(store.getState());
  }

  async function answer(call: Answer, challengeId: string): Promise<void> {
    try {
      await noteReply(server.call(call, { challengeId }));
    } catch (error) {
      const { challenge } = store.getState();
      const gone = call === 'settleChallenge' && reasonOf(error) === 'notAllowed';
      if (!gone || challenge?.id !== challengeId) throw error;
      // Deleting a pupil cancels their challenge and then erases it, and this device saw neither.
      note({ ...challenge, state: 'cancelled', reason: 'leftClass' });
    }
  }

  function noteLatest([latest]: ClassChallenge[]): void {
    const known = store.getState().challenge;
    if (known && stage(known) < 2 && (latest?.createdAt ?? 0) < known.createdAt) {
      // Either the listener is behind a reply or the challenge has gone. The server knows which.
      answer('settleChallenge', known.id).catch(logAs('settling a challenge'));
    }
    if (latest && stage(latest) < 2) void setClock().then(() => note(latest));
    else if (latest) note(latest);
  }

  async function settleWhenDue({ challenge, progress }: ClientState): Promise<void> {
    const dueAt = challenge && nextSettleAt(challenge, progress, judgedAt);
    if (dueAt === alarm.dueAt) return;
    const mine = (alarm = { dueAt });
    if (!challenge || dueAt === null) return;
    // The invited device waits a little longer, so that the two seldom ask at once.
    await sleep(Math.max(0, dueAt - now()) + (challenge.fromPupil === pupilId ? 0 : 800));
    // A reply that settles it, or finds nothing due, sets a new alarm in place of this one.
    await keepTrying(() => answer('settleChallenge', challenge.id).then(() => false), {
      during: 'settling a challenge',
      ...URGENTLY,
      sleep,
      wanted: () => mine === alarm && !closed,
    });
  }

  store.subscribe((state) => void settleWhenDue(state));
  // The listener on the pupil's own document deals with a lost sign-in.
  const stop = server.watchLatestChallenge(noteLatest, () => {});

  return {
    ...store,
    pupilId,
    profileId,
    server,
    now,
    setClock,
    answer,
    invite: (toPupil, topic) =>
      noteReply(server.call('sendInvite', { toPupil, profileId, ...topicOf(topic) })),
    accept: ({ id, skills = [] }) =>
      noteReply(server.call('acceptInvite', { challengeId: id, profileId, skills })),
    noteProgress(challengeId, playerId, latest) {
      const { challenge, progress } = store.getState();
      if (challenge?.id === challengeId)
        setState({ progress: { ...progress, [playerId]: latest } });
    },
    close() {
      closed = true;
      stop();
    },
  };
}
