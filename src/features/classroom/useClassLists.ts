import { useAdultLive } from '@/services/accounts';
import type { ClassTask, Live, Pupil } from '@/services/server';

// Older tasks are read only when asked for, so a class opens as cheaply in July as in September.
const LATEST_TASKS = 5;

/** Screens that follow one class make the same two queries, which the server then answers once. */
export function useClassLists(classId: string): {
  roster: Live<Pupil[]>;
  tasks: Live<ClassTask[]>;
} {
  return {
    roster: useAdultLive(classId, (server) => server.watchRoster(classId)),
    tasks: useAdultLive(classId, (server) => server.watchTasks(classId, LATEST_TASKS)),
  };
}
