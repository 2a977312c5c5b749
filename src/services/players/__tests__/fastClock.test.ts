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

test('a miss that a fast clock dated next year is fixed, learnt and missed again like any other', () => {
  const fold = (played) => played.reduce(core.foldRecall, core.NO_RECALL);
  const games = [play(core.NO_RECALL, TODAY + 365 * core.DAY_MS, false)];
  const states = [[true], [true], [false], [true, true], [true]].map((rights, day) => {
    games.push(play(fold(games), TODAY + day * core.DAY_MS, ...rights));
    expect(fold(games.toSorted(core.compareGames))).toEqual(fold(games));
    return core.factState(fold(games), asked);
  });
  expect(states).toEqual(['tricky', 'known', 'tricky', 'growing', 'known']);
  expect(games[1].answers[0].day).toBe(core.localDay(TODAY));
});
