import { useAdultLive } from '@/services/accounts';
import { classWatches, type ClassTask, type Live, type Pupil } from '@/services/server';

/** Screens that follow one class make the same two queries, which the server then answers once. */
export function useClassLists(classId: string): {
  roster: Live<Pupil[]>;
  tasks: Live<ClassTask[]>;
} {
  return {
    roster: useAdultLive(classId, classWatches(classId).roster),
    tasks: useAdultLive(classId, classWatches(classId).tasks),
  };
}
