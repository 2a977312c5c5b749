import { randomUUID } from 'node:crypto';
import { warn } from 'firebase-functions/logger';
import { call, goOnline, handlers, idTokenOf, invite, newAdult, newClass, outcome } from './server';

jest.mock('firebase-functions/logger');

const ADULTS = ['guardian', 'teacher', 'otherAdult'];
const PUPILS = ['pupil', 'endedCopy', 'rival', 'classmate', 'outsider'];
const CALLERS = [...PUPILS, ...ADULTS, 'newcomer', 'nobody'];
const ABOUT_THE_CALLER = [
  'signInNeeded',
  'roleNeeded',
  'teachersOnly',
  'notAllowed',
  'notClassmates',
  'hasGuardian',
];

/** `pupil` has invited `rival`, and their guardian has asked to be linked to `classmate` too. */
async function newSchool() {
  const [oak, elm, guardian, newcomer] = await Promise.all([
    newClass(),
    newClass(),
    newAdult('parent'),
    newAdult(),
  ]);
  const [pupil, rival, classmate, outsider] = await Promise.all([
    oak.enrol('Lia'),
    oak.enrol('Ben'),
    oak.enrol('Cy'),
    elm.enrol('Di'),
  ]);
  await goOnline(pupil, rival, classmate);
  const { challengeId } = await invite(pupil, rival);
  const { classId, code, teacher } = oak;
  const first = await call(guardian, 'requestLink', { code, nickname: 'Lia' });
  await call(teacher, 'answerLink', { linkId: first.linkId, approve: true });
  const { linkId } = await call(guardian, 'requestLink', { code, nickname: 'Cy' });
  return {
    people: {
      pupil,
      endedCopy: { ...pupil, grant: { by: 'teacher', term: -1 } },
      rival,
      classmate,
      outsider,
      guardian,
      teacher,
      otherAdult: elm.teacher,
      newcomer,
      nobody: null,
    },
    values: {
      classId,
      code,
      linkId,
      challengeId,
      adultId: guardian.uid,
      gameId: 'played',
      pupilToken: await idTokenOf(rival),
      pupilId: pupil.uid,
      pupilIds: [pupil.uid],
      pupils: [{ pupilId: pupil.uid }],
      taskIds: ['a-task'],
      toPupil: rival.uid,
      requestId: randomUUID(),
      role: 'parent',
      name: 'Ash',
      nickname: 'Lia',
      nicknames: ['Eve'],
      avatarId: 'owl',
      startSkill: 'times-8',
      approve: true,
      operation: 'add',
      level: 1,
    },
  };
}

// Each function, the fields that it is sent, and who may call it so.
const TABLE = [
  ['serverTime', [], CALLERS],
  ['checkPupils', ['pupils'], CALLERS],
  ['checkAccount', ['adultId'], CALLERS],
  ['checkSignIn', [], PUPILS],
  ['nameMyClass', [], ['pupil', 'rival', 'classmate', 'outsider']],
  ['checkGame', ['gameId'], PUPILS],
  ['setRole', ['role'], [...ADULTS, 'newcomer']],
  ['deleteAccount', [], [...ADULTS, 'newcomer']],
  ['createClass', ['requestId', 'name'], ['teacher', 'otherAdult']],
  ['renewCode', ['classId'], ['teacher']],
  ['endCode', ['classId'], ['teacher']],
  ['deleteClass', ['classId'], ['teacher']],
  ['joinClass', ['requestId', 'code', 'pupilId'], ['pupil', 'guardian']],
  ['addPupils', ['requestId', 'classId', 'nicknames'], ['teacher']],
  ['listRemoved', ['classId'], ['teacher']],
  ['movePupils', ['pupilIds', 'classId'], ['teacher']],
  ['issuePasses', ['pupilIds'], ['guardian', 'teacher']],
  ['issuePasses', ['classId'], ['teacher']],
  ['readSummaries', ['pupilIds'], ADULTS],
  ['repairSummary', ['pupilId'], ['pupil', 'guardian', 'teacher']],
  ['renamePupil', ['pupilId', 'nickname'], ['guardian', 'teacher']],
  ['setStartSkill', ['pupilIds', 'startSkill'], ['guardian', 'teacher']],
  ['removeFromClass', ['classId', 'pupilId'], ['guardian', 'teacher']],
  ['deletePupil', ['pupilId'], ['guardian']],
  ['requestLink', ['code', 'nickname'], ['guardian']],
  ['answerLink', ['linkId', 'approve'], ['teacher']],
  ['undoLink', ['pupilId'], ['teacher']],
  ['addToFamily', ['pupilToken'], ADULTS],
  ['dismissLink', ['linkId'], ['guardian']],
  ['readSchoolwork', ['pupilId', 'taskIds'], ['guardian']],
  ['sendInvite', ['toPupil', 'operation', 'level'], ['pupil'], 'opponentBusy'],
  ['acceptInvite', ['challengeId'], ['rival']],
  ['declineInvite', ['challengeId'], ['rival']],
  ['cancelInvite', ['challengeId'], ['pupil']],
  ['leaveChallenge', ['challengeId'], ['pupil', 'rival']],
  ['settleChallenge', ['challengeId'], ['pupil', 'rival']],
].map(([name, fields, welcome, otherReason]) => ({ name, fields, welcome, otherReason }));

test('the table has every function', () => {
  expect(new Set(TABLE.map(({ name }) => name))).toEqual(new Set(Object.keys(handlers)));
});

test.each(TABLE)('$name with $fields', async ({ name, fields, welcome, otherReason }) => {
  const { people, values } = await newSchool();
  const input =
    fields.length > 0 ? Object.fromEntries(fields.map((key) => [key, values[key]])) : null;
  const ask = (caller, data = input) => outcome(call(people[caller], name, data));

  for (const caller of CALLERS.filter((other) => !welcome.includes(other))) {
    const refusals = [...ABOUT_THE_CALLER, otherReason].map((reason) => `${caller}: ${reason}`);
    expect(refusals).toContain(`${caller}: ${await ask(caller)}`);
  }

  const broken = fields.map((key) => ({ ...input, [key]: key.endsWith('Id') ? 'a/b' : 0.5 }));
  for (const data of ['text', { ...input, premium: true }, ...broken]) {
    expect(await ask(welcome[0], data)).toBe('badInput');
  }
  for (const caller of welcome) expect([caller, await ask(caller)]).toEqual([caller, 'ok']);
});

test('bad input is logged by its field, without its value', async () => {
  await outcome(call(await newAdult(), 'setRole', { role: 'Priya' }));
  expect(warn.mock.lastCall).toMatchObject(['badInput', { field: 'role' }]);
  expect(JSON.stringify(warn.mock.lastCall)).not.toContain('Priya');
});

test('only a Google sign-in makes an adult', async () => {
  const { uid } = await newAdult();
  const request = call({ uid, provider: 'anonymous' }, 'setRole', { role: 'teacher' });
  expect(await outcome(request)).toBe('signInNeeded');
});

test('a parent can become a teacher, and a teacher stays one', async () => {
  const adult = await newAdult('parent');
  expect((await call(adult, 'setRole', { role: 'teacher' })).role).toBe('teacher');
  expect((await call(adult, 'setRole', { role: 'parent' })).role).toBe('teacher');
});
