import { deleteField, serverTimestamp } from 'firebase/firestore';
import { AVATAR_IDS, MOST_FOCUS_SKILLS, OPERATIONS, OUTFIT_IDS, pathFrom, SKILLS } from '@/core';
import { sampleTask } from '../support/samples';
import { accepted, allowed, openSchool, SCHOOL } from './school';

const { as } = openSchool();

const each = (field, ...values) => values.map((value) => ({ [field]: value }));
const firstSkills = (count) => SKILLS.slice(0, count).map(({ id }) => id);
const UNKNOWN = [{ premium: true }, { email: 'someone@example.com' }];

// A field that no `good` edit names is the server's alone.
describe.each([
  {
    path: 'classes/oak',
    owner: 'teacher',
    good: each('name', '<b>4</b> & more', '🦊'.repeat(40)),
    bad: each('name', '', ['Oak'], 'two\nlines', 'x'.repeat(41)),
  },
  {
    path: 'pupils/pupil',
    owner: 'pupil',
    good: [
      ...each('avatarId', ...AVATAR_IDS),
      ...each('outfitId', ...OUTFIT_IDS, null),
      ...each('startSkill', ...pathFrom('add-big'), null),
    ],
    bad: [
      ...each('avatarId', 'call me', 3),
      ...each('outfitId', 'call me', 3),
      ...each('startSkill', 'times-13', ['doubles']),
      { terms: { parent: 0, teacher: 0 } },
      { pastVersions: [] },
      { madeBy: 'parent' },
      ...each('lastActiveAt', new Date(), serverTimestamp()),
      { rank: 'Genius' },
      { removal: { classId: 'elm', nickname: 'Lia', at: 1 } },
      { classId: 'elm' },
    ],
  },
  {
    path: 'tasks/bonds',
    owner: 'teacher',
    good: [
      { title: '🦊'.repeat(60), level: 6, dueDate: '2030-12-31', dueAt: 1924991999999 },
      ...each('operation', ...OPERATIONS),
      ...each('skills', firstSkills(MOST_FOCUS_SKILLS), ['times-3', 'divide-toughest']),
      ...each('questionCount', 5, 50),
      ...each('assignees', ['pupil', 'rival'], 'all'),
    ],
    bad: [
      ...each('title', '', 1, 'x'.repeat(61)),
      ...each('operation', 'pow'),
      ...each('skills', [], null, 'doubles', ['times-13'], ['doubles', 'doubles'], [7]),
      { skills: firstSkills(MOST_FOCUS_SKILLS + 1) },
      ...each('level', 0, 7, '1'),
      ...each('questionCount', 4, 51, 7.5, NaN, '10'),
      ...each('dueDate', 'soon', '2030-13-01', 5),
      ...each('dueAt', '5', new Date()),
      ...each('assignees', [], 'some', [7], ['a/b'], Array(61).fill('pupil')),
    ],
  },
  {
    path: 'challenges/race',
    owner: 'pupil',
    good: [],
    bad: [{ state: 'finished' }, { winnerId: 'pupil' }],
  },
  { path: 'summaries/pupil', owner: 'pupil', good: [], bad: [{ rank: 'Genius' }] },
  { path: 'games/played', owner: 'pupil', good: [], bad: [{ stamp: { revision: 1 } }] },
  { path: 'taskProgress/bonds_pupil', owner: 'pupil', good: [], bad: [{ state: 'done' }] },
  { path: 'linkRequests/asked', owner: 'guardian', good: [], bad: [{ state: 'approved' }] },
])('$path, written by $owner', ({ path, owner, good, bad }) => {
  const update = (edit) => as(owner).doc(path).update(edit);
  const writable = good.flatMap(Object.keys);
  const stored = Object.entries(SCHOOL[path]);

  test('takes good values, and no bad value or unknown field', async () => {
    expect(await accepted([...bad, ...UNKNOWN, ...good], update)).toEqual(good);
  });

  test('refuses a change to any of the server’s fields, and the removal of any field', async () => {
    const changes = stored
      .filter(([field]) => !writable.includes(field))
      .map(([field, value]) => ({ [field]: typeof value === 'number' ? value + 1 : 'elm' }));
    const removals = stored.map(([field]) => ({ [field]: deleteField() }));
    expect(await accepted([...changes, ...removals], update)).toEqual([]);
  });
});

test('nobody sets a task for a class that is not theirs', async () => {
  const setFor = (classId) => (caller) =>
    as(caller).collection('tasks').add(sampleTask(caller, classId));
  expect(await accepted(['otherAdult', 'guardian', 'pupil', 'teacher'], setFor('oak'))).toEqual([
    'teacher',
  ]);
  expect(await allowed(setFor('deleted')('teacher'))).toBe(false);
});
