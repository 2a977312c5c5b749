import type { AdultRole } from '@/core';
import { Failure, isTemporary, logAs, reasonOf } from '../errors';
import { players } from '../players/devicePlayers';
import type { AdultServer } from '../server/adultServer';
import { firstValue } from '../server/firstValue';
import { useOnline } from '../server/online';
import { backendSetup, reachServer } from '../server/setup';
import { booklets, type BookletRecord } from '../settings/booklets';
import { sync } from '../sync/deviceSync';
import { account } from './account';

export async function reachAsAdult(): Promise<AdultServer> {
  const { adult } = account.getState();
  if (!adult) throw new Failure('signedOut');
  return (await reachServer()).asAdult(adult.uid);
}

export const callAsAdult: AdultServer['call'] = async (name, input) =>
  (await reachAsAdult()).call(name, input);

export async function askForGoogleToken(): Promise<string> {
  const { askGoogle } = backendSetup();
  if (!useOnline.getState()) throw new Failure('offline');
  try {
    const idToken = await askGoogle();
    if (idToken === null) throw new Failure('signInCancelled');
    return idToken;
  } catch (cause) {
    const explained = ['signInCancelled', 'offline', 'notSetUp'].includes(reasonOf(cause));
    throw explained ? cause : new Failure('signInRefused', { cause });
  }
}

export async function signOutAdult(): Promise<void> {
  await (await reachServer()).signOutAdult();
  account.change({ adult: null });
}

export function noteRole(role: AdultRole): void {
  const { adult } = account.getState();
  if (adult && adult.role !== role) account.change({ adult: { ...adult, role } });
}

export async function chooseRole(role: AdultRole): Promise<void> {
  noteRole((await callAsAdult('setRole', { role })).role);
}

function eraseBooklets(goes: (booklet: BookletRecord) => boolean): void {
  booklets.change({ recent: booklets.getState().recent.filter((booklet) => !goes(booklet)) });
}

/** Erases this adult's booklets of any child who has been deleted or merged, or has left them. */
export async function eraseLostBooklets(): Promise<void> {
  const uid = account.getState().adult?.uid;
  const named = booklets
    .getState()
    .recent.flatMap(({ ownerId, pupilId }) => (ownerId === uid && pupilId ? pupilId : []));
  await Promise.all(
    [...new Set(named)].map(async (pupilId) => {
      try {
        await firstValue((await reachAsAdult()).recordsOf(pupilId).watchPupil);
      } catch (error) {
        if (reasonOf(error) === 'denied') eraseBooklets((booklet) => booklet.pupilId === pupilId);
      }
    }),
  );
}

export async function deletePupil(pupilId: string): Promise<void> {
  await callAsAdult('deletePupil', { pupilId });
  eraseBooklets((booklet) => booklet.pupilId === pupilId);
  for (const { id, profile } of players.getState()) {
    if (profile.enrolment?.pupilId === pupilId) await sync.forget(id);
  }
}

async function isGone(adultId: string): Promise<boolean> {
  return (await (await reachServer()).callSignedOut('checkAccount', { adultId })) === 'gone';
}

export async function deleteAccount(deleteStranded = false): Promise<void> {
  const uid = account.getState().adult?.uid;
  const ask = () => callAsAdult('deleteAccount', { deleteStranded });
  const catchUp = () => sync.checkPupils().catch(logAs('checking pupils'));
  try {
    // Only the reply may have been lost. Asking again is safe, and tells which it was.
    await ask().catch((first) => (isTemporary(reasonOf(first)) ? ask() : Promise.reject(first)));
  } catch (error) {
    await catchUp();
    // A sign-in ends with its account, but can end without it too.
    if (!uid || reasonOf(error) !== 'signedOut' || !(await isGone(uid))) throw error;
  }
  if (account.getState().pinOwnerId === uid) account.change({ pinOwnerId: null });
  eraseBooklets(({ ownerId }) => ownerId === uid);
  for (const { id, profile } of players.getState()) {
    if (profile.enrolment && profile.enrolment.guardianId === uid) await sync.forget(id);
  }
  await catchUp();
  await signOutAdult();
}

export async function renamePupil(pupilId: string, nickname: string): Promise<void> {
  const renamed = await callAsAdult('renamePupil', { pupilId, nickname });
  const player = players.findPupil(pupilId);
  if (player) players.changeProfile(player.id, renamed);
}
