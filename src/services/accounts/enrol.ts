import * as v from 'valibot';
import type { Calls, JoinInput, PupilPass } from '@/core';
import { Failure, reasonOf } from '../errors';
import { players } from '../players/devicePlayers';
import { MOST_PLAYERS, type Player } from '../players/player';
import type { Identity } from '../players/profile';
import { randomId } from '../random';
import type { Server } from '../server/server';
import { reachServer } from '../server/setup';
import type { LinkRequest } from '../server/types';
import { storage } from '../storage/deviceStorage';
import { textOrNull } from '../storage/fields';
import { storedValue } from '../storage/storedValue';
import { sync } from '../sync/deviceSync';
import { callAsAdult } from './adult';
import { fetchClass } from './classesHere';

// The ways in which a pupil on the server comes to have a profile on this device.

export function needRoomFor(newcomers: number): void {
  if (players.getState().length + newcomers > MOST_PLAYERS) throw new Failure('deviceFull');
}

/** `keep` stores a request's id before it is sent, so that a later try finds the same pupil. */
async function join(
  call: Server['callSignedOut'],
  input: JoinInput,
  keep?: (requestId: string) => void,
): Promise<PupilPass> {
  function send(requestId: string): Promise<PupilPass> {
    keep?.(requestId);
    return call('joinClass', { ...input, requestId });
  }
  try {
    return await send(input.requestId);
  } catch (error) {
    if (reasonOf(error) !== 'requestUsed') throw error;
    return send(randomId());
  }
}

/** The join that has had no reply. It outlasts the form and the app, as the pupil it made does. */
const openJoin = storedValue(storage, 'joining', v.object({ requestId: textOrNull }), {
  requestId: null,
});

/** Whose join is on its way. Another child must not take its request over. */
let joining: string | null = null;

export async function joinAsNewPupil(identity: Identity, code: string): Promise<string> {
  needRoomFor(1);
  const [server] = await Promise.all([reachServer(), openJoin.load()]);
  const isFree = joining === null || joining === identity.nickname;
  const requestId = (isFree && openJoin.getState().requestId) || randomId();
  joining = identity.nickname;
  try {
    const pass = await join(server.callSignedOut, { ...identity, code, requestId }, (sent) =>
      openJoin.change({ requestId: sent }),
    );
    const playerId = await sync.redeem(pass);
    openJoin.change({ requestId: null });
    return playerId;
  } finally {
    joining = null;
  }
}

/** A profile on this device joins a class, and takes its history along. */
export async function joinWithProfile(
  player: Player,
  identity: Identity,
  code: string,
): Promise<string> {
  const { enrolment, requestId } = player.profile;
  const server = await reachServer();
  const call = enrolment ? server.asPupil(enrolment.pupilId).call : server.callSignedOut;
  const pass = await join(call, { ...identity, code, requestId }, (sent) =>
    players.changeProfile(player.id, { requestId: sent }),
  );
  players.choose(player.id, { avatarId: identity.avatarId });
  return sync.redeem(pass, player.id);
}

export async function addHomePupil(identity: Identity, requestId: string): Promise<string> {
  needRoomFor(1);
  return sync.redeem(await join(callAsAdult, { ...identity, requestId }));
}

/** A device-only profile becomes the adult's child, and perhaps a class's pupil in the same step. */
export async function adoptProfile(
  player: Player,
  intoClass?: { code: string; nickname: string },
): Promise<string> {
  const { nickname, avatarId, requestId } = player.profile;
  const pass = await join(callAsAdult, { nickname, avatarId, requestId, ...intoClass });
  await sync.redeem(pass, player.id);
  return pass.pupilId;
}

export async function joinChildToClass(
  pupilId: string,
  nickname: string,
  code: string,
): Promise<void> {
  const pass = await join(callAsAdult, { pupilId, nickname, code, requestId: randomId() });
  if (players.findPupil(pupilId)) await sync.redeem(pass);
}

/** "Add to this device". Pupils who are here already keep their profile and get a new sign-in. */
export async function addToDevice(
  whom: Calls['issuePasses']['input'],
  onProgress?: (done: number, total: number) => void,
): Promise<void> {
  const { passes } = await callAsAdult('issuePasses', whom);
  needRoomFor(passes.filter(({ pupilId }) => !players.findPupil(pupilId)).length);
  for (const [index, pass] of passes.entries()) {
    await sync.redeem(pass);
    onProgress?.(index + 1, passes.length);
  }
  const pupilOfClass = new Map(passes.map(({ classId, pupilId }) => [classId, pupilId]));
  for (const [classId, pupilId] of pupilOfClass)
    if (classId) await fetchClass(pupilId, classId, 'classId' in whom);
}

/** A format 1 request names a device-only profile, which becomes the class pupil once approved. */
export async function completeLink(request: LinkRequest, player: Player): Promise<void> {
  const { passes } = await callAsAdult('issuePasses', { pupilIds: [request.pupilId] });
  for (const pass of passes) await sync.redeem(pass, player.id);
  await callAsAdult('dismissLink', { linkId: request.id, profileId: player.id });
}
