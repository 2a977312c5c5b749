import { call, newAdult, newClass, newTask, outcome } from './server';

jest.mock('firebase-functions/logger');

test('a parent is told the class’s name and their own child’s tasks, and nothing more', async () => {
  const [oak, elm, parent] = await Promise.all([newClass(), newClass(), newAdult('parent')]);
  const [lia, ben] = [await oak.enrol('Lia', parent), await oak.enrol('Ben')];
  const set = await Promise.all([
    newTask(oak, { title: 'Doubles', dueDate: '2030-03-04', assignees: [lia.uid, ben.uid] }),
    newTask(oak, { assignees: [ben.uid] }),
    newTask(elm),
  ]);
  const taskIds = [...set.map(({ game }) => game.taskId), 'deleted'];
  const ask = (ids = taskIds) => call(parent, 'readSchoolwork', { pupilId: lia.uid, taskIds: ids });

  expect(await ask()).toEqual({
    className: 'Oak',
    tasks: [{ id: taskIds[0], title: 'Doubles', dueDate: '2030-03-04', dueAt: set[0].dueAt }],
  });
  expect(await ask([])).toEqual({ className: 'Oak', tasks: [] });
  expect(await outcome(ask(Array(11).fill(taskIds[0])))).toBe('badInput');

  await call(oak.teacher, 'removeFromClass', { classId: oak.classId, pupilId: lia.uid });
  expect(await ask()).toBeNull();
});
