// Each of these runs after the change that it follows has been stored, and works from the present
// state. So they can run twice or out of order, and a pupil who joins as a task is set still gets it.
import { drain, games, PAGE_SIZE, pupils, read, taskProgress, tasks } from '../platform/store';
import { refreshProgress, type ProgressKey } from './progress';
import { rejudgeGames } from './rejudging';

/** Follows a task's creation, edit or deletion. */
export async function followTask(taskId: string, now: number): Promise<void> {
  const [task, records] = await Promise.all([
    read(tasks.doc(taskId)),
    taskProgress.where('taskId', '==', taskId).get(),
  ]);
  const keys: ProgressKey[] = records.docs.map((record) => record.data());

  if (task) {
    const roster = await pupils.where('classId', '==', task.classId).select().get();
    keys.push(...roster.docs.map(({ id }) => ({ taskId, pupilId: id })));
  }
  await refreshProgress(keys, now);

  const played = games.where('taskId', '==', taskId);
  if (task) return rejudgeGames(played);
  const { docs } = await played.select().get();
  await Promise.all(docs.map(({ ref }) => ref.update({ taskDeleted: true })));
}

/** Gives new pupils the open tasks, and shows the teacher the work of any who were here before. */
export async function followArrivals(
  classId: string,
  pupilIds: string[],
  now: number,
): Promise<void> {
  const [open, leftBehind] = await Promise.all([
    tasks.where('classId', '==', classId).where('dueAt', '>=', now).select().get(),
    taskProgress.where('classId', '==', classId).where('teacherId', '==', null).get(),
  ]);
  const fresh = open.docs.flatMap(({ id }) => pupilIds.map((pupilId) => ({ taskId: id, pupilId })));
  const kept = leftBehind.docs.map((doc) => doc.data());
  await refreshProgress([...fresh, ...kept.filter((key) => pupilIds.includes(key.pupilId))], now);
  await Promise.all(pupilIds.map((pupilId) => rejudgeGames(games.where('pupilId', '==', pupilId))));
}

export function markMissedTasks(now: number): Promise<void> {
  const overdue = taskProgress.where('state', '==', 'assigned').where('dueAt', '<', now);
  return drain(overdue.limit(PAGE_SIZE), (docs) => {
    const keys = docs.map((doc) => doc.data());
    return refreshProgress(keys, now);
  });
}
