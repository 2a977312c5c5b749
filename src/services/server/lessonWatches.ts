// The listeners that stay open through a lesson. The app and its benchmark of reads both open
// them from here.
import type { Summary, TaskProgressDoc } from '@/core';
import type { AdultServer } from './adultServer';
import type { PupilServer } from './pupilServer';
import type { ClassTask, LinkRequest, Pupil, SchoolClass, Watch } from './types';
import { watchBoth } from './watchBoth';

// Older tasks are read only when asked for, so a class opens as cheaply in July as in September.
const LATEST_TASKS = 5;
export const FIRST_PAST_TASKS = 10;

type AdultWatch<Value> = (server: AdultServer) => Watch<Value>;

/** What a teacher's Class detail follows, besides the progress of its chosen task. */
export function classWatches(classId: string): {
  schoolClass: AdultWatch<SchoolClass | null>;
  roster: AdultWatch<Pupil[]>;
  tasks: AdultWatch<ClassTask[]>;
  requests: AdultWatch<LinkRequest[]>;
} {
  return {
    schoolClass: (server: AdultServer) => server.watchClass(classId),
    roster: (server: AdultServer) => server.watchRoster(classId),
    tasks: (server: AdultServer) => server.watchTasks(classId, LATEST_TASKS),
    requests: (server: AdultServer) => server.watchPendingRequests(classId),
  };
}

/** What is followed for the pupil who is playing, besides their challenges. */
export const pupilWatches = {
  pupil: (server: PupilServer): Watch<Pupil | null> => server.watchPupil,
  summary: (server: PupilServer): Watch<Summary | null> => server.watchSummary,
  // Together, or a task that was done on another device would show as missed at first.
  work: (
    server: PupilServer,
    classId: string,
    pastCount = FIRST_PAST_TASKS,
  ): Watch<[ClassTask[], TaskProgressDoc[]]> =>
    watchBoth(server.watchTasks(classId, pastCount), server.watchTaskProgress(classId, pastCount)),
};
