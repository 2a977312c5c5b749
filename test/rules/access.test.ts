import {
  collection,
  getCountFromServer,
  getDocs,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import { gameWrites, sampleGame, writeTogether } from '../support/samples';
import { accepted, allowed, CALLERS, newBeat, openSchool, SCHOOL } from './school';

const { as, asIssued, seed, change, remove } = openSchool();

const CARERS = ['pupil', 'guardian', 'teacher'];
const CLASS = ['pupil', 'rival', 'classmate'];
const PLAYERS = ['pupil', 'rival'];
const theirs = { get: CARERS, list: CARERS, filter: [['pupilId', '==', 'pupil']] };

// Who may do what to each document. An action that a row leaves out is open to no one.
const TABLE = {
  'adults/guardian': { get: ['guardian'], edit: { role: 'teacher' } },
  'adults/teacher': { get: ['teacher'], edit: { displayName: 'Mr O' } },
  'classes/oak': {
    get: ['teacher'],
    list: ['teacher'],
    filter: [['ownerId', '==', 'teacher']],
    update: ['teacher'],
    edit: { name: 'Ash' },
  },
  'pupils/pupil': {
    get: CARERS,
    list: ['guardian'],
    filter: [['guardianId', '==', 'guardian']],
    update: ['pupil'],
    edit: { avatarId: 'owl' },
  },
  'pupils/rival': {
    get: ['rival', 'teacher'],
    filter: [
      ['classId', '==', 'oak'],
      ['online', '==', true],
    ],
    update: ['rival'],
    edit: { avatarId: 'owl' },
  },
  'lobby/rival': {
    get: CLASS,
    list: CLASS,
    filter: [['classId', '==', 'oak']],
    create: ['rival'],
    fresh: { seenAt: serverTimestamp() },
    update: ['rival'],
    edit: { seenAt: serverTimestamp() },
    delete: ['rival'],
  },
  'summaries/pupil': { get: CARERS },
  'games/played': { ...theirs, create: ['pupil'] },
  'games/played/answers/0': { get: CARERS, list: CARERS },
  'pupilBadges/pupil_firstGame': theirs,
  'tasks/bonds': {
    get: [...CLASS, 'teacher'],
    list: CLASS,
    filter: [['classId', '==', 'oak']],
    create: ['teacher'],
    update: ['teacher'],
    edit: { title: 'Doubles' },
    delete: ['teacher'],
  },
  'taskProgress/bonds_pupil': theirs,
  'linkRequests/asked': {
    get: ['guardian', 'teacher'],
    list: ['guardian'],
    filter: [['parentId', '==', 'guardian']],
  },
  'challenges/race': {
    get: PLAYERS,
    list: ['pupil'],
    filter: [
      ['players', 'array-contains', 'pupil'],
      ['state', 'in', ['invited', 'live']],
    ],
  },
  'challenges/run': {
    get: [...PLAYERS, 'guardian', 'teacher'],
    list: ['pupil'],
    filter: [['players', 'array-contains', 'pupil']],
  },
  'challenges/race/progress/pupil': {
    get: PLAYERS,
    list: PLAYERS,
    update: ['pupil'],
    edit: newBeat(),
  },
  'claims/code_ABCDEF': {},
  'tombstones/gone': {},
  'lastChallenges/pupil': {},
  'checkpoints/pupil_0': {},
  'rebuilds/pupil': {},
  'upgrades/summaries-2': {},
  'failedCodes/1_abcdef': {},
};

const list = (caller, path, filter = []) =>
  getDocs(query(collection(as(caller), path), ...filter.map((clause) => where(...clause))));

describe.each(Object.entries(TABLE))('%s', (path, row) => {
  const restore = () => seed({ [path]: SCHOOL[path] });
  const actions = {
    get: (caller) => as(caller).doc(path).get(),
    list: (caller) => list(caller, path.replace(/\/[^/]+$/, ''), row.filter),
    create: (caller) =>
      remove(path).then(() =>
        as(caller)
          .doc(path)
          .set({ ...SCHOOL[path], ...row.fresh }),
      ),
    update: (caller) =>
      as(caller)
        .doc(path)
        .update(row.edit ?? SCHOOL[path])
        .then(restore),
    delete: (caller) => as(caller).doc(path).delete().then(restore),
  };

  test.each(Object.keys(actions))('%s', async (action) => {
    expect(await accepted(CALLERS, actions[action])).toEqual(row[action] ?? []);
  });
});

const ofTeacher = ['teacherId', '==', 'teacher'];
const ofOak = ['classId', '==', 'oak'];

test.each([
  ['pupils', [ofTeacher, ofOak]],
  ['tasks', [['ownerId', '==', 'teacher']]],
  ['taskProgress', [ofTeacher, ['taskId', '==', 'bonds']]],
  ['linkRequests', [ofTeacher, ofOak, ['state', '==', 'pending']]],
])('only the teacher can run their query on %s', async (path, filter) => {
  expect(await accepted(CALLERS, (caller) => list(caller, path, filter))).toEqual(['teacher']);
});

test('only the teacher can count who has finished a task', async () => {
  const finished = [
    where(...ofTeacher),
    where('taskId', '==', 'bonds'),
    where('state', 'in', ['done', 'late']),
  ];
  const count = (caller) =>
    getCountFromServer(query(collection(as(caller), 'taskProgress'), ...finished));
  expect(await accepted(CALLERS, count)).toEqual(['teacher']);
  expect((await count('teacher')).data().count).toBe(1);
});

test('nobody lists a whole collection, or the pupils of their class', async () => {
  const collections = new Set(Object.keys(TABLE).map((path) => path.split('/')[0]));
  for (const caller of ['pupil', 'teacher']) {
    expect(await accepted(collections, (name) => list(caller, name))).toEqual([]);
  }
  expect(await allowed(list('pupil', 'pupils', [ofOak]))).toBe(false);
});

test('pupils with no class are not classmates', async () => {
  for (const id of PLAYERS) await change(`pupils/${id}`, { classId: null, teacherId: null });
  await change('lobby/rival', { classId: null });
  expect(await allowed(as('pupil').doc('lobby/rival').get())).toBe(false);
  expect(await allowed(list('pupil', 'lobby', [['classId', '==', null]]))).toBe(false);
});

test('leaving a class ends access both ways, and the history stays the pupil’s', async () => {
  await change('pupils/pupil', { classId: null, teacherId: null });
  await change('taskProgress/bonds_pupil', { teacherId: null });
  const history = Object.keys(TABLE).filter((path) => TABLE[path].get === CARERS);
  const readBy = (caller) => (path) => as(caller).doc(path).get();

  expect(await accepted(history, readBy('teacher'))).toEqual([]);
  expect(await accepted([...history, 'tasks/bonds', 'lobby/rival'], readBy('pupil'))).toEqual(
    history,
  );
});

const lobbyEntry = { ...SCHOOL['lobby/rival'], seenAt: serverTimestamp() };

test('a lobby entry holds the pupil’s true name, class and time, and nothing else', async () => {
  const lies = [
    { nickname: 'Ben' },
    { classId: 'elm' },
    { avatarId: 'call me' },
    { seenAt: new Date(2e12) },
    { note: 'hello' },
  ];
  const show = (lie) =>
    as('rival')
      .doc('lobby/rival')
      .set({ ...lobbyEntry, ...lie });
  expect(await accepted(lies, show)).toEqual([]);
});

test.each([
  ['teacher', 'parent'],
  ['parent', 'teacher'],
])('a sign-in from the %s can only send games once they have parted', async (by, other) => {
  const db = asIssued({ by, term: 0 });
  const readable = Object.keys(TABLE).filter((path) => TABLE[path].get?.includes('pupil'));
  const attempts = {
    ...Object.fromEntries(readable.map((path) => [path, () => db.doc(path).get()])),
    listGames: () => db.collection('games').where('pupilId', '==', 'pupil').get(),
    choose: () => db.doc('pupils/pupil').update({ avatarId: 'owl' }),
    enterLobby: () => db.doc('lobby/pupil').set(lobbyEntry),
    leaveLobby: () => db.doc('lobby/pupil').delete(),
    race: () => db.doc('challenges/race/progress/pupil').update(newBeat()),
    sendGame: () => writeTogether(db, gameWrites(sampleGame(), 'pupil')),
  };
  const possible = () => accepted(Object.keys(attempts), (name) => attempts[name]());

  expect(await possible()).toEqual(Object.keys(attempts));
  await change('pupils/pupil', { terms: { [by]: 0, [other]: 1 } });
  expect(await possible()).toEqual(Object.keys(attempts));
  await change('pupils/pupil', { terms: { [by]: 1, [other]: 0 } });
  expect(await possible()).toEqual(['sendGame']);
});

test('a sign-in that names no adult ends if it could be from a parent of 1.0', async () => {
  await change('pupils/pupil', { terms: { parent: 1, teacher: 0, ownBefore: 100 } });
  const signIns = {
    older: asIssued(undefined, 99),
    newer: asIssued(undefined, 100),
    olderExchanged: asIssued({ by: 'child', since: 99 }, 200),
    newerExchanged: asIssued({ by: 'child', since: 100 }, 200),
    classTablet: asIssued({ by: 'teacher', term: 0 }, 200),
  };
  for (const path of ['pupils/pupil', 'summaries/pupil', 'games/played', 'tasks/bonds']) {
    const readers = await accepted(Object.keys(signIns), (name) => signIns[name].doc(path).get());
    expect(readers).toEqual(['older', 'olderExchanged', 'classTablet']);
  }
});
