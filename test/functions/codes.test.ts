import { randomUUID } from 'node:crypto';
import { DAY_MS, readJoinCode } from '@/core';
import { callerAddress } from '../../functions/src/platform/address';
import { call, db, doUpkeep, found, newAdult, newClass, outcome, time } from './server';

const tryCode = (code, nickname = 'Lia', address) =>
  outcome(
    call(null, 'joinClass', { requestId: randomUUID(), code, nickname, avatarId: 'fox' }, address),
  );

test('a retried request makes one class, under its latest name', async () => {
  const teacher = await newAdult('teacher');
  const requestId = randomUUID();
  const create = (name) => call(teacher, 'createClass', { requestId, name });

  expect(await outcome(create(' '))).toBe('badClassName');
  const { schoolClass } = await create('Oak');
  await create(' Year  4 ');
  expect(await found('classes', 'ownerId', teacher.uid)).toEqual([
    { ...schoolClass, name: 'Year 4' },
  ]);
  expect(readJoinCode(schoolClass.joinCode).ok).toBe(true);
});

test('a code works as children type it, for 14 days', async () => {
  const { code } = await newClass();
  time.now += 14 * DAY_MS - 1;
  expect(await tryCode(` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase())).toBe('ok');
  time.now += 1;
  expect(await tryCode(code, 'Ben')).toBe('codeNotFound');
});

test('replaced, ended, unknown and malformed codes get one answer', async () => {
  const { teacher, classId, code } = await newClass();
  const { joinCode } = (await call(teacher, 'renewCode', { classId })).schoolClass;
  expect(await tryCode(code)).toBe('codeNotFound');
  expect(await tryCode(joinCode)).toBe('ok');

  await call(teacher, 'endCode', { classId });
  for (const typed of [joinCode, '222222', '', '../a/b'])
    expect(await tryCode(typed, 'Ben')).toBe('codeNotFound');
});

test('an address gets 300 different wrong codes an hour, and nothing else counts', async () => {
  const address = '198.51.100.7';
  const { code } = await newClass();
  time.now += 3_600_000;
  await doUpkeep(time.now);

  await tryCode('222222', 'Lia', address);
  expect(await tryCode(code, 'Lia', address)).toBe('ok');
  expect(await tryCode(code, 'Lia', address)).toBe('nicknameTaken');
  const { docs } = await db.collection('failedCodes').get();
  expect(docs.map((doc) => [doc.id, doc.data()])).toEqual([
    [expect.stringMatching(/^\d+_[0-9a-f]{6}$/), { codes: ['222222'], hour: expect.any(Number) }],
  ]);

  // One short of the limit, last week's code can be typed again and again.
  await docs[0].ref.update({ codes: Array.from({ length: 298 }, (_, place) => `guess ${place}`) });
  const lastWeek = await newClass();
  await call(lastWeek.teacher, 'renewCode', { classId: lastWeek.classId });
  for (const typed of [lastWeek.code, lastWeek.code.toLowerCase(), ` ${lastWeek.code}`])
    expect(await tryCode(typed, 'Ben', address)).toBe('codeNotFound');
  expect(await tryCode(code, 'Ava', address)).toBe('ok');

  expect(await tryCode('222222', 'Ben', address)).toBe('codeNotFound');
  expect(await tryCode(code, 'Ben', address)).toBe('tooManyTries');
  expect(await tryCode(code, 'Ben', '198.51.100.8')).toBe('ok');
  time.now += 3_600_000;
  expect(await tryCode(code, 'Cy', address)).toBe('ok');
});

test.each([
  ['203.0.113.9', '203.0.113.9'],
  ['192.0.2.5, 192.0.2.6, 203.0.113.9', '203.0.113.9'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
  ['2001:db8::c:d', '2001:db8:0:0'],
  ['::ffff:203.0.113.9', '::ffff:203.0.113.9'],
  [undefined, ''],
])('a request forwarded for %s counts against %j', (header, address) => {
  expect(callerAddress(header)).toBe(address);
});
