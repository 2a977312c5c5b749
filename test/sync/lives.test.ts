// Random lives of profiles on real devices, held against a model of who should have what.
import { countStoredGames } from '../support/servedHere';
import { db } from '../../functions/src/platform/store';
import { catchUp } from './servedDevices';
import { enrolledOn, openWorld, readsGames, STEPS } from './world';

const taken = new Set();
const idsOf = (list) => list.map(({ id }) => id).sort();

test.each([1, 2])(
  'seed %i loses and doubles no game, and leaves nobody a right that they lost',
  async (seed) => {
    const { step, devices, living, adults } = await openWorld(seed);
    for (let count = 0; count < STEPS; count += 1) taken.add(await step());
    await Promise.all(devices.map(catchUp));
    await countStoredGames();
    await Promise.all(devices.map(catchUp));

    const { docs } = await db.collection('games').get();
    expect(idsOf(docs)).toEqual(idsOf(living().flatMap(({ games }) => games)));

    for (const { id, games, teacher, parent } of living()) {
      expect(idsOf(docs.filter((game) => game.get('pupilId') === id))).toEqual(idsOf(games));
      expect((await db.doc(`summaries/${id}`).get()).data()).toMatchObject({
        games: games.length,
        totalAnswered: games.reduce((sum, game) => sum + game.answered, 0),
      });
      expect(await Promise.all(adults.map((adult) => readsGames(adult.recordsOf(id))))).toEqual(
        adults.map((adult) => adult === teacher || adult === parent),
      );
    }
    for (const device of devices) {
      const held = enrolledOn(device);
      expect(held.map(({ profile }) => profile.enrolment.pupilId).sort()).toEqual(
        idsOf(living().filter(({ holders }) => holders.has(device))),
      );
      for (const { profile, ledger } of held) {
        expect(ledger).toMatchObject({ stamped: ledger.games, refused: [] });
        expect(await readsGames(device.server.asPupil(profile.enrolment.pupilId))).toBe(true);
      }
    }
  },
  180_000,
);

test('between them, the seeds took every kind of step', () => {
  expect(taken.size).toBe(14);
});
