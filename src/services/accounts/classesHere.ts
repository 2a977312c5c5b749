// The classes whose pupils have profiles on this device.
import * as v from 'valibot';
import { deviceClock } from '../clock';
import { Failure, logAs } from '../errors';
import { players } from '../players/devicePlayers';
import type { Player } from '../players/player';
import { firstValue } from '../server/firstValue';
import { useOnline } from '../server/online';
import { reachAsPupil } from '../server/setup';
import { storage } from '../storage/deviceStorage';
import { storedValue } from '../storage/storedValue';
import { waitingGames } from '../sync/createSync';
import { sync } from '../sync/deviceSync';
import { fetchTasks, noteTaskProgress } from '../sync/followPupil';
import { reachAsAdult } from './adult';

const NAME_FRESH_MS = 10 * 60_000;
const namedAt = new Map<string, number>();

export const classNames = storedValue(
  storage,
  'classes',
  v.object({ names: v.record(v.string(), v.string()) }),
  { names: {} },
);

function membersOf(classId: string): Player[] {
  return players.getState().filter(({ profile }) => profile.enrolment?.classId === classId);
}

/** A name leaves the device with the last of its pupils. */
function storeNames(news: Record<string, string>): void {
  const before = classNames.getState().names;
  const names = Object.fromEntries(
    Object.entries({ ...before, ...news }).filter(([classId]) => membersOf(classId).length > 0),
  );
  if (JSON.stringify(names) !== JSON.stringify(before)) classNames.change({ names });
}
players.subscribe(() => storeNames({}));

async function fetchName(pupilId: string): Promise<void> {
  const found = await (await reachAsPupil(pupilId)).call('nameMyClass', null);
  if (!found) return;
  namedAt.set(found.classId, deviceClock.now());
  storeNames({ [found.classId]: found.name });
}

/** Asks what a class is called, unless the device heard lately. */
export function refreshClassName(classId: string): void {
  const member = membersOf(classId).find(({ id }) => !sync.signedOut.getState()[id]);
  const fresh = deviceClock.now() - (namedAt.get(classId) ?? -Infinity) < NAME_FRESH_MS;
  if (member && useOnline.getState() && !(fresh && classId in classNames.getState().names))
    fetchName(member.profile.enrolment!.pupilId).catch(logAs('naming a class'));
}

export async function renameClass(classId: string, name: string): Promise<void> {
  await (await reachAsAdult()).renameClass(classId, name);
  storeNames({ [classId]: name });
}

/** Fetches the name and tasks of a pupil's class, so that both are here offline. */
export async function fetchClass(
  pupilId: string,
  classId: string,
  forEveryone: boolean,
): Promise<void> {
  const [tasks] = await Promise.all([fetchTasks(pupilId, classId), fetchName(pupilId)]);
  if (!forEveryone) return;
  // The teacher reads all the results at once, where each pupil would need a connection.
  const teacher = await reachAsAdult();
  const results = await Promise.all(
    tasks.map(({ id }) => firstValue(teacher.watchTaskProgress(id))),
  );
  for (const { id, profile } of membersOf(classId)) {
    const own = results.flat().filter((result) => result.pupilId === profile.enrolment?.pupilId);
    if (own.length > 0) noteTaskProgress(id, own);
  }
}

/** Not the profiles that a child or a parent put here, which belong to the family. */
export function classCopies(everyone: readonly Player[], classId: string): Player[] {
  return everyone.filter(
    ({ profile: { enrolment } }) =>
      enrolment?.classId === classId && (enrolment.placedBy ?? 'teacher') === 'teacher',
  );
}

/** Sends these profiles' games, and then erases from the device each that has none left to send. */
export async function takeOffDevice(playerIds: string[]): Promise<void> {
  for (const id of playerIds) players.endRound(id, 'abandoned');
  await sync.run();
  const leaving = playerIds.flatMap((id) => players.find(id) ?? []);
  const waiting = leaving.filter((player) => waitingGames(player) > 0);
  await Promise.all(
    leaving.filter((player) => !waiting.includes(player)).map(({ id }) => sync.forget(id)),
  );
  if (waiting[0])
    throw new Failure(sync.signedOut.getState()[waiting[0].id] ? 'signedOut' : 'offline');
}
