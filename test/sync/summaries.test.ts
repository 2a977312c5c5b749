import { evidenceOf, localDay, readEvidence, trickyFacts } from '@/core';
import { classSummaries } from '@/services/server/classSummaries';
import { takeSummary } from '@/services/sync/sendQueue';
import { adminDb } from '../support/admin';
import { openAdult, openClass, seen } from '../support/devices';
import { newPass, newPupil, school } from './school';

test('a format 1 summary empties no device’s record, and a report first sees it rebuilt', async () => {
  const lia = await newPupil();
  const onDevice = () => lia.players.find(lia.id).ledger.summary;
  lia.play(lia.id, '11100');
  await lia.drain();
  const whole = onDevice();
  expect(trickyFacts(whole.recall)).toHaveLength(2);

  const { v, games, lastGame, lastTasks, lastHops, recall, ...format1 } = whole;
  await adminDb.doc(`summaries/${lia.pupilId}`).set({ ...format1, recent: {}, tricky: [] });
  await takeSummary(lia.players, lia.id, await lia.own.readSummary());
  expect(onDevice()).toEqual(whole);

  expect(await seen(school.teacher.recordsOf(lia.pupilId).watchSummary)).toEqual(whole);
});

test('the roster carries what Needs reads: before any game, after one, and after a rebuild', async () => {
  const lia = await newPupil();
  const records = school.teacher.recordsOf(lia.pupilId);
  async function expectEvidence(answered) {
    const pupil = await seen(records.watchPupil, (now) => now.totalAnswered === answered);
    const summary = await records.readSummary();
    expect(readEvidence(pupil)).toEqual(evidenceOf(summary, localDay(Date.now())));
  }
  await expectEvidence(0);

  lia.play(lia.id, '11100');
  await lia.drain();
  await expectEvidence(5);

  await adminDb.doc(`summaries/${lia.pupilId}`).update({ recall: 'damaged' });
  lia.play(lia.id, '000');
  await lia.drain();
  await expectEvidence(8);
});

test('a class’s summaries come at once, with a damaged one marked until it is rebuilt', async () => {
  const [lia, ben] = [await newPupil(), await newPupil()];
  lia.play(lia.id, '11100');
  await lia.drain();
  await adminDb.doc(`summaries/${lia.pupilId}`).update({ recall: 'damaged' });

  const [told, read] = [[], new Map()];
  const roster = (answered) => [
    { id: lia.pupilId, totalAnswered: 5 },
    { id: ben.pupilId, totalAnswered: answered },
  ];
  const mended = await seen(classSummaries(school.teacher, roster(0), read), (all) => {
    told.push([lia, ben].map(({ pupilId }) => all.get(pupilId).partial));
    return !all.get(lia.pupilId).partial;
  });
  expect(told[0]).toEqual([true, undefined]);
  expect(trickyFacts(mended.get(lia.pupilId).recall)).toHaveLength(2);

  ben.play(ben.id, '111');
  await ben.drain();
  const later = await seen(classSummaries(school.teacher, roster(3), read));
  expect(later.get(ben.pupilId).totalAnswered).toBe(3);
  expect(later.get(lia.pupilId)).toBe(mended.get(lia.pupilId));
});

test('of the summaries asked for together, an adult gets only their own pupils’', async () => {
  const other = await openAdult('teacher');
  const [theirs] = (await openClass(other, ['Di'])).passes;
  const [kept, removed] = [newPass(), newPass()];
  const { teacher, classId } = school;
  await teacher.call('removeFromClass', { classId, pupilId: removed.pupilId });

  const pupilIds = [theirs.pupilId, removed.pupilId, 'nobody', kept.pupilId];
  const givenTo = async (adult) => Object.keys(await adult.call('readSummaries', { pupilIds }));
  expect(await givenTo(teacher)).toEqual([kept.pupilId]);
  expect(await givenTo(other)).toEqual([theirs.pupilId]);
});
