import * as core from '@/core';
import { adminDb } from '../support/admin';
import { seen } from '../support/devices';
import { newPupil, school } from './school';

afterAll(() => adminDb.terminate());

test("a hop is sent like any game, and gives the teacher the device's recall record", async () => {
  const { players, id, pupilId, clock, drain } = await newPupil();
  const today = core.localDay(clock.now());
  players.startRound(id, core.planHop(core.NO_RECALL, 'make-10', today, 1));
  let { round } = players.find(id);
  for (let place = 0; place < core.HOP_LENGTH; place += 1) {
    const asked = round.questions[place];
    const day = core.addDays(today, place < 10 ? -1 : 0);
    // The date shuffles a hop, so the misses wait until the first skill is sure to be passed.
    const missed = place > 13 && place % 2 === 1;
    const answer = core.markAnswer(asked, missed ? null : asked.expected, 2000, day);
    round = core.withNextQuestion({ ...round, answers: [...round.answers, answer] });
  }
  players.saveRound(id, round);
  players.endRound(id, 'finished');
  const { recall } = players.find(id).ledger.summary;
  expect(core.skillStars(recall, 'make-10')).toBe(2);

  await drain();
  const counted = await seen(school.teacher.recordsOf(pupilId).watchSummary);
  expect(counted.recall).toEqual(recall);
  expect(counted.perDay[today].hops).toBe(1);
});
