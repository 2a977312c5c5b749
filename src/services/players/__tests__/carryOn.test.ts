import { FIRST_SETTINGS, markAnswer, planPractice } from '@/core';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { LIA, switchOn } from './device';

test('answers keep their day when the app is closed, and the game carried on two days later', async () => {
  const disk = memoryDisk();
  let { storage, players } = await switchOn(disk);
  const id = players.add(LIA);
  function answer(count, right, day) {
    const { round } = players.find(id);
    const given = round.questions
      .slice(round.answers.length, round.answers.length + count)
      .map((question) => markAnswer(question, right ? question.expected : null, 900, day));
    const playedAt = new Date(`${day}T12:00`).getTime();
    players.saveRound(id, { ...round, answers: [...round.answers, ...given], playedAt });
  }

  players.startRound(id, planPractice({ ...FIRST_SETTINGS, length: 'free' }, 1));
  answer(12, true, '2027-01-15');
  await storage.settled();
  ({ storage, players } = await switchOn(disk));
  answer(3, false, '2027-01-17');
  const { game } = players.endRound(id, 'finished');
  await storage.settled();
  ({ players } = await switchOn(disk));

  expect((await players.readGame(id, 0)).answers).toEqual(game.answers);
  expect(players.find(id).ledger.summary).toMatchObject({
    daysPlayed: 2,
    perDay: {
      '2027-01-15': { answered: 12, correct: 12 },
      '2027-01-17': { answered: 3, correct: 0 },
    },
  });
});
