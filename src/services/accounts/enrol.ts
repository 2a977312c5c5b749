import type { Calls, JoinInput, PupilPass } from '@/core';
import { Failure, reasonOf } from '../errors';
import { players } from '../players/devicePlayers';
import { MOST_PLAYERS, type Player } from '../players/player';
import type { Identity } from '../players/profile';
import { randomId } from '../random';
import type { Server } from '../server/server';
import { reachServer } from '../server/setup';
import type { LinkRequest } from '../server/types';
import { sync } from '../sync/deviceSync';
import { callAsAdult } from './adult';

// The ways in which a pupil on the server comes to have a profile on this device.

export function needRoomFor(newcomers: number): void {
  if (players.getState().length + newcomers > MOST_PLAYERS) throw new Failure('deviceFull');
}

async function join(call: Server['callSignedOut'], input: JoinInput): Promise<PupilPass> {
  try {
    return await call('joinClass', input);
  } catch (error) {
    if (reasonOf(error) !== 'requestUsed') throw error;
    return call('joinClass', { ...input, requestId: randomId() });
  }
}

/** Keep `requestId` for as long as the form is open, so that a retry makes no second pupil. */
export async function joinAsNewPupil(
  identity: Identity,
  code: string,
  requestId: string,
): Promise<string> {
  needRoomFor(1);
  return sync.redeem(
    await join((await reachServer()).callSignedOut, { ...identity, code, requestId }),
  );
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
  const pass = await join(call, { ...identity, code, requestId });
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
}

/** A format 1 request names a device-only profile, which becomes the class pupil once approved. */
export async function completeLink(request: LinkRequest, player: Player): Promise<void> {
  const { passes } = await callAsAdult('issuePasses', { pupilIds: [request.pupilId] });
  for (const pass of passes) await sync.redeem(pass, player.id);
  await callAsAdult('dismissLink', { linkId: request.id });
}
