import { DAY_MS } from '@/core';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { daysLeft } from '../player';
import { everythingOn, finish, LIA, switchOn } from './device';

const NOON = new Date(2027, 5, 1, 12).getTime();
const span = (from, to) => Array.from({ length: to - from + 1 }, (_, place) => from + place);

/** A device on which Lia was removed while its date read that many days after `NOON`. */
async function removedOn(firstDay) {
  const disk = memoryDisk();
  let today = firstDay;
  const clock = { now: () => NOON + today * DAY_MS, sleep: async () => {} };
  let app = await switchOn(disk, clock);
  const id = app.players.add(LIA);
  finish(app.players, id, '110');
  app.players.putAside(id);
  await app.storage.settled();

  return {
    disk,
    left: () => app.players.removed.getState().map((player) => daysLeft(player, clock.now())),
    async startOn(...days) {
      for (today of days) {
        app = await switchOn(disk, clock);
        await app.storage.settled();
      }
    },
    async returnOn(...days) {
      for (today of days) app.players.ageRemoved();
      await app.storage.settled();
    },
    bringBack() {
      app.players.bringBack(id);
      return app.players.readGame(id, 0);
    },
    putAside: () => app.players.putAside(id),
  };
}

test.each(['startOn', 'returnOn'])('%s each day erases a profile on the 30th', async (open) => {
  const device = await removedOn(0);
  await device[open](...span(0, 29));
  expect(device.left()).toEqual([1]);
  await device[open](30);
  expect(everythingOn(device.disk)).not.toContain('Lia');
});

test.each([30, 3650])(
  'a date moved %i days on erases nothing, however often it is seen',
  async (day) => {
    const device = await removedOn(0);
    await device.startOn(...span(1, 40).flatMap(() => [0, day]));
    expect(device.left()).toEqual([29]);
    await device.startOn(0);
    expect(device.left()).toEqual([30]);
    expect(await device.bringBack()).toMatchObject({ answered: 3, correct: 2 });
  },
);

test.each([-3650, 3650])(
  'a profile removed under a date %i days out has its 30 days',
  async (day) => {
    const device = await removedOn(day);
    await device.startOn(...span(1, 29));
    expect(device.left()).toEqual([1]);
    await device.startOn(30);
    expect(device.left()).toEqual([]);
  },
);

test('a profile that is removed again has 30 days again', async () => {
  const device = await removedOn(0);
  await device.startOn(...span(1, 29));
  await device.bringBack();
  device.putAside();
  await device.startOn(60);
  expect(device.left()).toEqual([29]);
});
