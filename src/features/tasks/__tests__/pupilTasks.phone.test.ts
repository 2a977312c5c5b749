import { renderHook } from '@testing-library/react-native';
import { DAY_MS, planTask } from '@/core';
import { startTask } from '@/features/practice';
import { classTasks, markingDeletedTasks, noteClassTasks, players } from '@/services/players';
import { usePupilTasks } from '..';
import { sampleTask } from '../../../../test/support/samples';
import { finish } from '../../../services/players/__tests__/device';

const dueIn = (days, id) => ({
  ...sampleTask('teacher', 'oak', { dueAt: Date.now() + days * DAY_MS }),
  id,
});

describe('a task that is changed after a pupil has begun it', () => {
  const before = { ...dueIn(1, 'tables'), operation: 'mul' };
  const after = { ...before, operation: 'div', questionCount: 20 };
  const enrolment = { pupilId: 'lia', classId: 'oak', joinedAt: 0 };
  let id;

  function seenAs(task) {
    const player = players.find(id);
    noteClassTasks('oak', [task], 10);
    const { result, unmount } = renderHook(() =>
      usePupilTasks({ ...player, profile: { enrolment } }),
    );
    unmount();
    return result.current[0];
  }

  beforeEach(() => {
    id = players.add({ nickname: 'Lia', avatarId: 'fox' });
    startTask(id, before);
  });

  test('starts afresh rather than carrying on', () => {
    expect(seenAs(before)).toMatchObject({ begun: true, changed: false });
    expect(seenAs(after)).toMatchObject({ begun: false, changed: true });
    startTask(id, after);
    expect(seenAs(after)).toMatchObject({ begun: true, changed: false });
  });

  test('is done only for the work that it asks for', () => {
    finish(players, id, '1111111110', planTask(before, 1));
    expect(seenAs(after)).toMatchObject({ state: 'assigned', changed: true });
    expect(seenAs(before)).toMatchObject({ state: 'done', score: 9, outOf: 10 });
    finish(players, id, '1'.repeat(20), planTask(after, 1));
    expect(seenAs({ ...after, assignees: ['ben'] })).toMatchObject({ state: 'done', outOf: 20 });
  });
});

describe('games on the device are marked', () => {
  const ids = ['open', 'recent', 'old'];
  const [open, recent, old] = [dueIn(1, 'open'), dueIn(-2, 'recent'), dueIn(-3, 'old')];
  async function marked() {
    const lines = await markingDeletedTasks(async () => ids.map((taskId) => ({ taskId })))(9);
    return lines.filter(({ taskDeleted }) => taskDeleted).map(({ taskId }) => taskId);
  }
  beforeEach(() => classTasks.change({ byClass: { oak: [open, recent, old] }, deleted: [] }));

  test('when their task is deleted, but not when it only grows old', async () => {
    noteClassTasks('oak', [dueIn(-1, 'newer'), recent], 2);
    expect(await marked()).toEqual(['open']);
    noteClassTasks('oak', [open], 2);
    expect(await marked()).toEqual(['recent']);
  });

  test('not when a fast clock, since put right, counted an open task as past', async () => {
    noteClassTasks('oak', [open, recent], 2);
    expect(await marked()).toEqual([]);
  });

  test('once the server’s history has told of an older deletion', async () => {
    await markingDeletedTasks(async () => [{ taskId: 'old', taskDeleted: true }])(9);
    expect(await marked()).toEqual(['old']);
  });
});
