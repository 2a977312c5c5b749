import { DAY_MS, EMPTY_SUMMARY, foldSummary } from '@/core';
import { sampleGame } from '../support/samples';
import { call, found, newClass, play, stored, storeGame, time } from './server';

let oak;
let lia;
beforeEach(async () => {
  oak = await newClass();
  lia = await oak.enrol('Lia');
});

test('a game counts once however often its trigger runs, just as on the device', async () => {
  const game = sampleGame('11111111110');
  const trigger = await storeGame(lia, game);
  await Promise.all([trigger(), trigger()]);
  await trigger();

  expect(await stored(`summaries/${lia.uid}`)).toEqual(
    foldSummary(EMPTY_SUMMARY, { kind: 'game', game }),
  );
  expect(await stored(`pupils/${lia.uid}`)).toMatchObject({
    totalCorrect: 10,
    totalAnswered: 11,
    bestStreak: 10,
  });
  expect((await stored(`games/${game.id}`)).stamp.revision).toBe(1);
  const badges = await found('pupilBadges', 'pupilId', lia.uid);
  expect(badges.map(({ badgeId }) => badgeId)).toEqual(['firstGame', 'streak10']);
});

test('the server marks for itself, and rewrites nothing', async () => {
  const answers = sampleGame('100').answers.map((answer) => ({
    ...answer,
    expected: answer.given,
    correct: true,
  }));
  const id = await play(lia, '111', { answers });
  expect(await stored(`games/${id}`)).toMatchObject({
    correct: 3,
    stamp: { answered: 3, correct: 1, longestStreak: 1 },
  });
  expect(await stored(`games/${id}/answers/2`)).toMatchObject({
    given: answers[2].given,
    correct: false,
  });
  expect((await stored(`pupils/${lia.uid}`)).totalCorrect).toBe(1);
});

test('games from two devices at once add up, and earn the rank', async () => {
  await Promise.all([play(lia, '1'.repeat(30)), play(lia, '1'.repeat(20))]);
  expect(await stored(`pupils/${lia.uid}`)).toMatchObject({ totalCorrect: 50, rank: 'Explorer' });
});

test('a game with no answers is stamped, so that its device stops waiting', async () => {
  const id = await play(lia, '', { status: 'abandoned' });
  expect((await stored(`games/${id}`)).stamp).toMatchObject({ revision: 1, answered: 0 });
});

test('last activity neither runs ahead of the server nor goes back', async () => {
  await play(lia, '1', { finishedAt: time.now + 900 * DAY_MS });
  await play(lia, '1', { finishedAt: 0 });
  const pupil = await stored(`pupils/${lia.uid}`);
  expect([pupil.lastActiveAt.toMillis(), pupil.totalCorrect]).toEqual([time.now, 2]);
});

test('a stranger learns of a deletion, and cannot tell a living pupil from a made-up one', async () => {
  const ben = await oak.enrol('Ben');
  await call(oak.teacher, 'deletePupil', { pupilId: lia.uid });
  const pupils = [ben.uid, lia.uid, 'neverExisted'].map((pupilId) => ({ pupilId }));
  expect(await call(null, 'checkPupils', { pupils })).toEqual({
    changes: [{ pupilId: lia.uid, kind: 'deleted' }],
    now: time.now,
  });
});
