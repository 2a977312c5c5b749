import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Party, PupilChange, PupilFacts, PupilPass, SignInState } from '@/core';
import { reasonOf } from '../errors';
import { takeChoices } from '../players/choices';
import type { Players } from '../players/createPlayers';
import { NOTHING_SENT } from '../players/ledger';
import type { Player } from '../players/player';
import { isLeaving, type Enrolment } from '../players/profile';
import type { Server } from '../server/server';

/** A profile that went from this device, or was `kept` here alone, for a reason that arose elsewhere. */
export interface Departure {
  nickname: string;
  why: 'deleted' | 'leftClass' | 'unlinked' | 'kept';
}

/** How the profiles on a device take up, follow and give up their pupils on the server. */
export interface Enrolments {
  profilesOf(pupilId: string): Player[];
  redeem(pass: PupilPass, playerId?: string): Promise<string>;
  /** After `merged` or `ended` there is sending to do. */
  follow(change: PupilChange): Promise<SignInState['kind'] | null>;
  /** Call once a profile whose sign-in has ended has sent its games. */
  release(playerId: string, pupilId: string): Promise<void>;
  /** Erases a profile and its sign-in from this device. */
  forget(playerId: string): Promise<void>;
  /** In memory only, so that the disk keeps no name of a child who has gone. */
  departures: StoreApi<Departure[]>;
}

/** Of two who put one pupil on a device, the later in this list has the say. */
const CLAIMS: (Party | null)[] = [null, 'teacher', 'parent', 'child'];
const outranks = (one: Party | null, other: Party | null): boolean =>
  CLAIMS.indexOf(one) > CLAIMS.indexOf(other);

const tiesOf = ({ pupilId, classId, guardianId, joinedAt, version }: PupilFacts) => ({
  pupilId,
  classId,
  guardianId,
  joinedAt,
  version,
});

/** Brings an enrolled profile up to date, unless the news is older than what it knows. */
export function noteFacts(players: Players, playerId: string, facts: PupilFacts): void {
  const profile = players.find(playerId)?.profile;
  if (profile?.enrolment?.pupilId !== facts.pupilId) return;
  if (facts.version < profile.enrolment.version) return;
  const next = {
    ...profile,
    nickname: facts.nickname,
    ...takeChoices(profile, facts),
    enrolment: { ...profile.enrolment, ...tiesOf(facts) },
  };
  // Most changes to a pupil are to their totals, which are not worth a write.
  if (JSON.stringify(next) !== JSON.stringify(profile)) players.changeProfile(playerId, next);
}

export function createEnrolments(players: Players, reachServer: () => Promise<Server>): Enrolments {
  const departures = createStore<Departure[]>(() => []);
  const asPupil = async (pupilId: string) => (await reachServer()).asPupil(pupilId);
  const profilesOf = (pupilId: string) =>
    players.getState().filter(({ profile }) => profile.enrolment?.pupilId === pupilId);
  const turns = new Map<string, Promise<unknown>>();

  // One at a time for each pupil, or the answer about an old sign-in could be applied to a new one.
  function inTurn<Result>(pupilId: string, work: () => Promise<Result>): Promise<Result> {
    const turn = (turns.get(pupilId) ?? Promise.resolve()).then(work, work);
    turns.set(pupilId, turn);
    return turn;
  }

  function changeEnrolments(pupilId: string, changes: Partial<Enrolment>): void {
    for (const { id, profile } of profilesOf(pupilId))
      players.changeProfile(id, { enrolment: { ...profile.enrolment!, ...changes } });
  }

  async function signOutIfUnused(pupilId: string | undefined): Promise<void> {
    if (pupilId && !players.findPupil(pupilId)) await (await asPupil(pupilId)).signOut();
  }

  async function forget(playerId: string): Promise<void> {
    const pupilId = players.find(playerId)?.profile.enrolment?.pupilId;
    players.remove(playerId);
    await signOutIfUnused(pupilId);
  }

  async function depart({ id, profile }: Player, why: Departure['why']): Promise<void> {
    departures.setState((earlier) => [...earlier, { nickname: profile.nickname, why }], true);
    if (why !== 'kept') return forget(id);
    players.makeDeviceOnly(id);
    await signOutIfUnused(profile.enrolment?.pupilId);
  }

  async function stillHolds(pupilId: string): Promise<boolean> {
    try {
      return (await (await asPupil(pupilId)).call('checkSignIn', null)).kind === 'holds';
    } catch (error) {
      if (reasonOf(error) !== 'signedOut') throw error;
      return false;
    }
  }

  async function redeem(pass: PupilPass, playerId?: string): Promise<string> {
    const { pupilId, nickname, avatarId } = pass;
    const earlier = players.findPupil(pupilId)?.profile.enrolment?.placedBy ?? null;
    // A teacher who adds a whole class must not turn a child's own profile into a copy.
    const keepsOwn = outranks(earlier, pass.placedBy);
    if (!keepsOwn || !(await stillHolds(pupilId)))
      await (await asPupil(pupilId)).signIn(pass.token);

    const player = (playerId ? players.find(playerId) : null) ?? players.findPupil(pupilId);
    const beganHere = player && !player.profile.enrolment;
    const placedBy = beganHere ? 'child' : keepsOwn ? earlier : pass.placedBy;
    const enrolment = { ...tiesOf(pass), placedBy };
    const id = player?.id ?? players.add({ nickname, avatarId, enrolment });
    if (beganHere) players.changeLedger(id, () => NOTHING_SENT);
    const choices = takeChoices(players.find(id)!.profile, pass);
    players.enrol(id, { ...choices, nickname, enrolment });
    return id;
  }

  async function moveTo(heirId: string, token: string, formerId: string): Promise<void> {
    const held = players.findPupil(heirId)?.profile.enrolment;
    const own = players.findPupil(formerId)?.profile.enrolment?.placedBy ?? null;
    // A family's profile must not rest on a teacher's sign-in, which ends with the class.
    const replaces = !held || (held.placedBy === 'teacher' && outranks(own, 'teacher'));
    if (replaces || !(await stillHolds(heirId))) await (await asPupil(heirId)).signIn(token);

    // A refused game may be one that the heir has already, and it must not be counted on top.
    for (const { id } of profilesOf(formerId))
      players.changeLedger(id, ({ refused }) =>
        refused.length > 0 ? NOTHING_SENT : { stampRevision: 0 },
      );
    // A merge leaves version 0 behind, so the next check finds this profile if the app closes now.
    changeEnrolments(formerId, { pupilId: heirId, version: 0 });
    const placedBy = held && outranks(held.placedBy, own) ? held.placedBy : own;
    changeEnrolments(heirId, { placedBy, version: 0, ended: undefined });
    await signOutIfUnused(formerId);
    await askWhatChanged(heirId);
  }

  async function askWhatChanged(pupilId: string): Promise<SignInState['kind'] | null> {
    if (!players.findPupil(pupilId)) return null;
    const state = await (await asPupil(pupilId)).call('checkSignIn', null);
    if (state.kind === 'merged')
      await inTurn(state.pupilId, () => moveTo(state.pupilId, state.token, pupilId));
    if (state.kind === 'holds')
      for (const { id } of profilesOf(pupilId)) noteFacts(players, id, state.facts);
    if (state.kind === 'ended') {
      if (profilesOf(pupilId).every(({ profile }) => profile.enrolment?.ended)) return null;
      changeEnrolments(pupilId, { ended: true });
    }
    return state.kind;
  }

  async function follow({ pupilId, kind }: PupilChange): Promise<SignInState['kind'] | null> {
    if (kind === 'changed') return askWhatChanged(pupilId);
    for (const player of profilesOf(pupilId)) {
      if (kind === 'deleted') await depart(player, 'deleted');
      if (kind === 'expired') await depart(player, 'kept');
    }
    return null;
  }

  async function release(playerId: string): Promise<void> {
    const player = players.find(playerId);
    // It may have been given a new sign-in while its games were on their way.
    if (!player?.profile.enrolment?.ended || player.ledger.sent < player.ledger.games) return;
    if (!isLeaving(player.profile)) return depart(player, 'kept');
    await depart(
      player,
      player.profile.enrolment.placedBy === 'teacher' ? 'leftClass' : 'unlinked',
    );
  }

  return {
    profilesOf,
    redeem: (pass, playerId) => inTurn(pass.pupilId, () => redeem(pass, playerId)),
    follow: (change) => inTurn(change.pupilId, () => follow(change)),
    release: (playerId, pupilId) => inTurn(pupilId, () => release(playerId)),
    forget,
    departures,
  };
}
