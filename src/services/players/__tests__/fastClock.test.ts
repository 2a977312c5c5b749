import * as v from 'valibot';
import * as core from '@/core';
import { gameFormat } from '../gameRecords';

const asked = core.toQuestion({ a: 6, op: 'mul', b: 8 });
const TODAY = Date.UTC(2027, 2, 10, 12);

/** A game of the one question, as it comes back from the disk. */
function play(recall, now, ...rights) {
  const plan = core.planPractice(core.FIRST_SETTINGS, 1);
  const dates = { startedAt: now, playedAt: now };
  const round = {
    ...plan,
    ...dates,
    id: `${now}`,
    questions: rights.map(() => asked),
    answers: [],
  };
  const typed = [{ type: 'digit', digit: 4 }, { type: 'digit', digit: 8 }, { type: 'submit' }];
  const loop = rights
    .flatMap((right) => [...(right ? typed : [{ type: 'skip' }]), { type: 'next' }])
    .reduce(
      (soFar, input, place) => core.stepLoop(soFar, input, place * 600, now, recall),
      core.openLoop(round, 0),
    );
  return v.parse(gameFormat.schema, gameFormat.pack(core.closeRound(loop.round, 'finished')));
}

test.each([30, 365])(
  'a miss dated %i days ahead is fixed, learnt and missed like any other',
  (ahead) => {
    const fold = (played) => played.reduce(core.foldRecall, core.NO_RECALL);
    const games = [play(core.NO_RECALL, TODAY + ahead * core.DAY_MS, false)];
    for (const [day, rights, state] of [
      [0, [true], 'tricky'],
      [0, [true], 'growing'],
      [1, [true], 'known'],
      [2, [false], 'tricky'],
      [3, [true, true], 'growing'],
      [4, [true], 'known'],
    ]) {
      games.push(play(fold(games), TODAY + day * core.DAY_MS + games.length, ...rights));
      expect(core.factState(fold(games), asked)).toBe(state);
      expect(fold(games.toSorted(core.compareGames))).toEqual(fold(games));
    }
    expect(games[1].answers[0].day).toBe(core.localDay(TODAY));
  },
);
