import { deleteField } from 'firebase/firestore';
import { accepted, allowed, openSchool, SCHOOL } from './school';

const { as, change, remove } = openSchool();
const PATH = 'tasks/bonds';
const edit = (changes) => as('teacher').doc(PATH).update(changes);

test('a task with a result keeps its topic and length, and can change in all else', async () => {
  await change(PATH, { locked: true, skills: ['add-to-5'] });
  const free = [
    { title: 'Renamed' },
    { dueDate: '2031-01-01', dueAt: 5 },
    { assignees: ['rival'] },
  ];
  const fixed = [
    { operation: 'div' },
    { level: 2 },
    { skills: ['add-to-10'] },
    { skills: deleteField() },
    { questionCount: 20 },
    { locked: false },
    { locked: deleteField() },
  ];
  expect(await accepted([...fixed, ...free], edit)).toEqual(free);
  expect(await allowed(as('teacher').doc(PATH).set(SCHOOL[PATH]))).toBe(false);
});

test('only the server locks a task', async () => {
  const locked = { ...SCHOOL[PATH], locked: true };
  expect(await allowed(edit({ locked: true }))).toBe(false);
  expect(await allowed(as('teacher').collection('tasks').add(locked))).toBe(false);
});

test('an edit does not bring back a deleted task', async () => {
  await remove(PATH);
  expect(await allowed(edit({ title: 'Back again' }))).toBe(false);
});
