import { Timestamp } from 'firebase-admin/firestore';
import { factKey, readEvidence, readSummary, trickyFacts } from '@/core';
import fixture from '../fixtures/format-1/firestore.json';
import { format1Writes, sampleGame, writeTogether } from '../support/samples';
import { call, db, doUpkeep, startChallenge, stored, storeGame, time } from './server';

const documents = JSON.parse(JSON.stringify(fixture), (_, value) =>
  value?._seconds ? new Timestamp(value._seconds, value._nanoseconds) : value,
);

function pupilNamed(name) {
  const [path, fields] = Object.entries(documents).find(
    ([at, { nickname }]) => at.startsWith('pupils/') && nickname === name,
  );
  return { ...fields, uid: path.split('/')[1], provider: 'custom' };
}
const everyone = ['Lia', 'Omar', 'Mia', 'Noor'].map(pupilNamed);
const [lia, omar] = everyone;
const teacher = { uid: lia.teacherId, provider: 'google.com' };
const summaryOf = ({ uid }) => stored(`summaries/${uid}`);

/** Every figure and badge that 1.0 stored, with its tricky facts now in the recall record. */
function expectWhole(summary, { uid }) {
  const { tricky, recent, ...kept } = documents[`summaries/${uid}`];
  expect(summary).toMatchObject({ ...kept, v: 2 });
  expect(readSummary(summary)).toEqual(summary);
  expect(trickyFacts(summary.recall).map(factKey).sort()).toEqual(tricky.map(factKey).sort());
}

beforeEach(async () => {
  time.now = lia.lastActiveAt.toMillis() + 60_000;
  for (const collection of await db.listCollections()) await db.recursiveDelete(collection);
  await writeTogether(db, documents);
});

test('upkeep gives pupils who never play again their record, locks tasks with results, and changes nothing else', async () => {
  const gains = {};
  for (const [path, { taskId, gameId, score, outOf }] of Object.entries(documents)) {
    if (!path.startsWith('taskProgress/') || !gameId) continue;
    gains[path] = { missed: Array(outOf - score).fill(expect.any(Object)) };
    gains[`tasks/${taskId}`] = { locked: true };
  }
  expect(gains).not.toEqual({});

  await doUpkeep(time.now);
  for (const pupil of everyone) {
    expectWhole(await summaryOf(pupil), pupil);
    expect(readEvidence(await stored(`pupils/${pupil.uid}`))).not.toBeNull();
    gains[`pupils/${pupil.uid}`] = { evidence: expect.any(String) };
  }
  for (const [path, fields] of Object.entries(documents)) {
    if (path.startsWith('summaries/')) continue;
    expect([path, await stored(path)]).toEqual([path, { ...fields, ...gains[path] }]);
  }
});

test('upkeep gives a pupil the result that 1.0 withheld while they were unticked', async () => {
  const [path, result] = Object.entries(documents).find(
    ([at, { gameId }]) => at.startsWith('taskProgress/') && gameId,
  );
  await db.doc(path).delete();
  await doUpkeep(time.now);
  expect(await stored(path)).toMatchObject(result);
  expect((await summaryOf({ uid: result.pupilId })).tasksCompleted).toBe(1);
});

test('a report or a device that asks before then is given the whole summary', async () => {
  expectWhole(await call(teacher, 'repairSummary', { pupilId: lia.uid }), lia);
  const { passes } = await call(teacher, 'issuePasses', { classId: lia.classId });
  expect(passes).toHaveLength(3);
  for (const { summary, pupilId } of passes) expectWhole(summary, { uid: pupilId });
});

test('a game that 1.0 sends is counted with those before it', async () => {
  const game = sampleGame('1110', { finishedAt: time.now, day: '2027-01-10' });
  const trigger = await storeGame(lia, game, format1Writes);
  await trigger();
  expect(await summaryOf(lia)).toMatchObject({
    games: 3,
    totalCorrect: 16,
    tasksCompleted: 1,
    challengesWon: 1,
    perDay: { '2027-01-09': { answered: 15 }, '2027-01-10': { answered: 4 } },
    revision: (await stored(`games/${game.id}`)).stamp.revision,
  });
});

test('a win before the rebuild is kept, and leaves the summary still to be rebuilt', async () => {
  const { challengeId } = await startChallenge(lia, omar);
  await call(omar, 'leaveChallenge', { challengeId });
  expect(readSummary(await summaryOf(lia)).partial).toBe(true);
  expect(await call(lia, 'repairSummary', { pupilId: lia.uid })).toMatchObject({
    challengesWon: 2,
    games: 2,
  });
});
