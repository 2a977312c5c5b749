import { useState } from 'react';
import { isSameWork, taskChanges, type TaskFields } from '@/core';
import { reachAsAdult, useAdultLive } from '@/services/accounts';
import { deviceClock } from '@/services/clock';
import { reasonOf } from '@/services/errors';
import { randomId } from '@/services/random';
import { once, type ClassTask } from '@/services/server';
import { useAction, type Action } from '@/ui';

export type EditRefusal = 'locked' | 'deleted';

interface TaskSaving extends Pick<Action, 'busy' | 'problem'> {
  locked: boolean;
  refusal: EditRefusal | null;
  dismiss: () => void;
  create: (fields: TaskFields, classId: string) => void;
  edit: (before: ClassTask, fields: TaskFields) => void;
}

/** `task` is the one being edited, which another device may lock or delete at any moment. */
export function useTaskSaving(task: ClassTask | undefined, onSaved: () => void): TaskSaving {
  const { busy, problem, run } = useAction();
  const [refusal, setRefusal] = useState<EditRefusal | null>(null);
  // Kept for each class, so that saving again after a lost reply makes no second task.
  const [begun] = useState(() => new Map<string, Pick<ClassTask, 'id' | 'createdAt'>>());

  const taskId = task?.id ?? null;
  const latest = useAdultLive(taskId, (server) => server.watchTask(taskId!));
  // Results from format 1 lock their task only once the server's upkeep has reached it.
  const results = useAdultLive(taskId, (server) => once(server.countFinished(taskId!)));
  const deleted = latest.value === null || latest.failure === 'denied';
  const locked = !deleted && Boolean((latest.value ?? task)?.locked ?? results.value);

  return {
    busy,
    problem,
    locked,
    refusal: refusal && deleted ? 'deleted' : refusal,
    dismiss: () => setRefusal(null),
    create: (fields, classId) =>
      run(async () => {
        const identity = begun.get(classId) ?? { id: randomId(), createdAt: deviceClock.now() };
        begun.set(classId, identity);
        await (await reachAsAdult()).saveTask({ ...fields, ...identity, classId });
        onSaved();
      }),
    edit: (before, fields) =>
      run(async () => {
        const reworked = !isSameWork(before, fields);
        if (locked && reworked) return setRefusal('locked');
        try {
          await (await reachAsAdult()).editTask(before.id, taskChanges(before, fields));
          onSaved();
        } catch (error) {
          if (reasonOf(error) !== 'denied') throw error;
          setRefusal(reworked ? 'locked' : 'deleted');
        }
      }),
  };
}
