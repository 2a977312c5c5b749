import { rebuildSummary } from '@/core';
import phone from '../../../../test/fixtures/format-1/phone.json';
import tablet from '../../../../test/fixtures/format-1/tablet.json';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { crashesDuring, switchOn } from './device';

const rowOf = ({ a, op, b, given, ms }) => [a, op, b, given, ms];
const BASICS = 'id type format operation level taskId taskTitle challengeId startedAt'.split(' ');
const basicsOf = (game) => BASICS.map((name) => game[name]);

/** Checks what a start finds on a disk against the format 1 records that it came from. */
async function expectWhole(disk, fixture) {
  const was = (key) => JSON.parse(fixture[`tallyhop/${key}`] ?? '{"data":null}').data;
  const { storage, players } = await switchOn(memoryDisk(disk.entries));
  expect(players.getState().map(({ id }) => id)).toEqual(was('players').ids);

  for (const { id, profile, ledger, round } of players.getState()) {
    const { link, lastSettings, ...identity } = was(`player/${id}/profile`);
    const { table, operation, level, ...settings } = lastSettings ?? {};
    expect(profile).toMatchObject({
      nickname: identity.nickname,
      avatarId: identity.avatarId,
      requestId: identity.requestId,
      enrolment: link,
      lastSettings: lastSettings && { ...settings, operation, level },
    });

    const games = [];
    for (let slot = 0; slot < ledger.games; slot++) {
      const game = await players.readGame(id, slot);
      const { status, questionCount, finishedAt, day, answers } = game;
      expect([basicsOf(game), status, questionCount, finishedAt, day, answers.map(rowOf)]).toEqual(
        was(`player/${id}/game/${slot}`),
      );
      games.push(game);
    }

    const { summary, ...counts } = was(`player/${id}/ledger`);
    const { revision, recent, tricky, factsFixed, ...shown } = summary;
    const { recall } = rebuildSummary(games);
    expect(ledger).toMatchObject({ ...counts, summary: { ...shown, recall } });
    expect(ledger.summary.partial).toBeUndefined();

    const open = was(`player/${id}/round`);
    expect(
      round && [
        basicsOf(round),
        round.questions.map(({ a, op, b }) => [a, op, b]),
        round.answers.map(rowOf),
      ],
    ).toEqual(open && [open[0], open[5], open[6]]);
  }
  expect(await storage.listUnreadable()).toEqual([]);
}

/** The tablet, had Zoë also opened twenty games and left them at once, which fills a page. */
function longerTablet() {
  const folder = Object.keys(tablet)
    .find((key) => key.endsWith('/round'))
    .replace('round', '');
  const ledger = JSON.parse(tablet[`${folder}ledger`]);
  const [[, ...basics], ...rest] = JSON.parse(tablet[`${folder}game/3`]).data;
  const more = Array.from({ length: 20 }, (_, place) => [
    `${folder}game/${4 + place}`,
    JSON.stringify({ v: 1, data: [[`left${place}`, ...basics], ...rest.with(-1, [])] }),
  ]);
  Object.assign(ledger.data, { games: 24, lastGameId: 'left19' });
  return { ...tablet, ...Object.fromEntries(more), [`${folder}ledger`]: JSON.stringify(ledger) };
}

test.each([
  ['tablet', tablet],
  ['phone', phone],
  ['tablet with a full page', longerTablet()],
])('the %s opens whole, also when killed at any write of the migration', async (_, fixture) => {
  const crashes = await crashesDuring(memoryDisk(Object.entries(fixture)));
  expect(crashes.length).toBeGreaterThan(1);
  const parsed = ({ entries }) =>
    new Map([...entries].map(([key, text]) => [key, JSON.parse(text)]));
  for (const disk of crashes) {
    await expectWhole(disk, fixture);
    expect(parsed((await crashesDuring(disk)).at(-1))).toEqual(parsed(crashes.at(-1)));
  }
});

test('a times table becomes a focus, in the last settings and in a game in progress', async () => {
  const { players } = await switchOn(memoryDisk(Object.entries(tablet)));
  const focuses = players
    .getState()
    .map(({ profile, round }) => [profile.nickname, [profile.lastSettings.skills, round?.skills]]);
  expect(Object.fromEntries(focuses)).toEqual({
    Mia: [undefined, undefined],
    Lia: [undefined, undefined],
    Zoë: [['times-7'], ['times-7']],
  });
});
