import type { TaskProgressDoc } from '@/core';
import { Failure } from '../errors';
import { classTasks } from '../players/classTasks';
import { players } from '../players/devicePlayers';
import type { TaskResult } from '../players/ledger';
import type { Enrolment } from '../players/profile';
import type { PupilServer } from '../server/pupilServer';
import { reachAsPupil, watchWhenReady } from '../server/setup';
import type { Pupil, Watch } from '../server/types';
import { sync } from './deviceSync';
import { takeSummary } from './sendQueue';

/** Keeps the open profile in step with the server: its name and class, its summary and its tasks. */
export function followPupil(
  playerId: string,
  { pupilId, classId }: Pick<Enrolment, 'pupilId' | 'classId'>,
): () => void {
  const server = reachAsPupil(pupilId);
  const turnedAway = (failure: Failure): void => void sync.turnedAway(playerId, failure);
  const follow = <Value>(
    pick: (loaded: PupilServer) => Watch<Value>,
    onValue: (value: Value) => void,
  ) => watchWhenReady(server.then(pick))(onValue, turnedAway);

  const stops = [
    follow(
      (loaded) => loaded.watchPupil,
      (pupil) => (pupil ? notePupil(playerId, pupil) : turnedAway(new Failure('denied'))),
    ),
    follow(
      (loaded) => loaded.watchSummary,
      (summary) => summary && void takeSummary(players, playerId, summary),
    ),
  ];
  if (classId) {
    stops.push(
      follow(
        (loaded) => loaded.watchTasks(classId),
        (tasks) =>
          classTasks.change({ byClass: { ...classTasks.getState().byClass, [classId]: tasks } }),
      ),
      follow(
        (loaded) => loaded.watchTaskProgress,
        (progress) => noteTaskProgress(playerId, progress),
      ),
    );
  }
  return () => stops.forEach((stop) => stop());
}

function notePupil(
  playerId: string,
  { id, nickname, avatarId, classId, guardianId, joinedAt }: Pupil,
): void {
  const profile = players.find(playerId)?.profile;
  if (!profile) return;
  const next = {
    ...profile,
    nickname,
    avatarId: profile.avatarUnsent ? profile.avatarId : avatarId,
    enrolment: { pupilId: id, classId, guardianId, joinedAt },
  };
  // Most changes to the document are heartbeats, which are not worth a write.
  if (JSON.stringify(next) !== JSON.stringify(profile)) players.changeProfile(playerId, next);
}

function noteTaskProgress(playerId: string, progress: TaskProgressDoc[]): void {
  const results = progress.flatMap(
    ({ taskId, finishedAt, score, outOf }): [string, TaskResult][] =>
      finishedAt === null || score === null || outOf === null
        ? []
        : [[taskId, { finishedAt, score, outOf }]],
  );
  players.changeLedger(playerId, ({ taskResults }) => ({
    taskResults: { ...taskResults, ...Object.fromEntries(results) },
  }));
}
