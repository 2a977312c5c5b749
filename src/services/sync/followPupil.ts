import { create } from 'zustand';
import type { TaskProgressDoc, TaskResult } from '@/core';
import { Failure } from '../errors';
import { noteClassTasks } from '../players/classTasks';
import { players } from '../players/devicePlayers';
import type { Enrolment } from '../players/profile';
import { firstValue } from '../server/firstValue';
import { FIRST_PAST_TASKS, pupilWatches } from '../server/lessonWatches';
import type { PupilServer } from '../server/pupilServer';
import { reachAsPupil, watchWhenReady } from '../server/setup';
import type { ClassTask, Pupil, Watch } from '../server/types';
import { sync } from './deviceSync';
import { noteFacts } from './enrolments';
import { takeSummary } from './sendQueue';

/** How many tasks whose due date has passed are followed, for the pupil who is playing. */
export const usePastTaskCount = create<number>(() => FIRST_PAST_TASKS);

export function followOlderTasks(): void {
  usePastTaskCount.setState((count) => count * 3);
}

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
    follow(pupilWatches.pupil, (pupil) =>
      pupil ? notePupil(playerId, pupil) : turnedAway(new Failure('denied')),
    ),
    follow(
      pupilWatches.summary,
      (summary) => summary && void takeSummary(players, playerId, summary),
    ),
  ];
  if (classId) {
    const followTasks = (pastCount: number) =>
      follow(
        (loaded) => pupilWatches.work(loaded, classId, pastCount),
        ([tasks, progress]) => {
          noteTaskProgress(playerId, progress);
          noteClassTasks(classId, tasks, pastCount);
        },
      );
    let stopTasks = followTasks(FIRST_PAST_TASKS);
    usePastTaskCount.setState(FIRST_PAST_TASKS);
    stops.push(
      () => stopTasks(),
      usePastTaskCount.subscribe((pastCount) => {
        stopTasks();
        stopTasks = followTasks(pastCount);
      }),
    );
  }
  return () => stops.forEach((stop) => stop());
}

/** Copies a pupil's tasks to the device once, without their profile being opened. */
export async function fetchTasks(pupilId: string, classId: string): Promise<ClassTask[]> {
  const server = await reachAsPupil(pupilId);
  const [tasks, progress] = await firstValue(pupilWatches.work(server, classId));
  const player = players.findPupil(pupilId);
  if (player) noteTaskProgress(player.id, progress);
  noteClassTasks(classId, tasks, FIRST_PAST_TASKS);
  return tasks;
}

function notePupil(playerId: string, pupil: Pupil): void {
  const version = pupil.pastVersions?.length ?? 0;
  noteFacts(players, playerId, { ...pupil, pupilId: pupil.id, version });
}

export function noteTaskProgress(playerId: string, progress: TaskProgressDoc[]): void {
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
