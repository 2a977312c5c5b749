import { addDays, daysBetween, timeLeft } from '../days';
import { inZone } from './inZone';

/** The trend as seen at the last of these moments, after a game of one answer at each. */
function trendAfter(zone, moments) {
  const times = moments.map((moment) => Date.parse(moment));
  return inZone(
    zone,
    `core.accuracyTrend(
      ${JSON.stringify(times)}.reduce((summary, playedAt) => {
        const plan = core.planPractice(core.FIRST_SETTINGS, 1);
        const answers = [core.markAnswer(plan.questions[0], null, 1, core.localDay(playedAt))];
        const game = core.closeRound({ ...plan, playedAt, answers }, 'abandoned');
        return core.foldSummary(summary, { kind: 'game', game });
      }, core.EMPTY_SUMMARY),
      core.localDay(${times.at(-1)}))`,
  );
}

describe.each([
  ['an ordinary day in UTC−8', 'America/Los_Angeles', '2027-01-01', '-08:00', '-08:00'],
  ['an ordinary day in UTC+13', 'Pacific/Auckland', '2027-01-01', '+13:00', '+13:00'],
  ['a day of 23 hours', 'America/Los_Angeles', '2027-03-14', '-08:00', '-07:00'],
  ['a day of 25 hours', 'Pacific/Auckland', '2027-04-04', '+13:00', '+12:00'],
  ['a day with no midnight', 'America/Sao_Paulo', '2018-11-04', '-03:00', '-02:00'],
])('%s', (_, zone, day, morning, evening) => {
  const [eve, morrow] = [addDays(day, -1), addDays(day, 1)];
  const [endOfEve, end] = [`${eve}T23:59:59.999${morning}`, `${day}T23:59:59.999${evening}`];

  test('holds the games of its first and last moments, in a trend with gaps', () => {
    const trend = trendAfter(zone, [
      endOfEve,
      `${day}T00:00${morning}`,
      end,
      `${morrow}T00:00${evening}`,
    ]);
    expect(trend.slice(-3).map((each) => each.day)).toEqual([eve, day, morrow]);
    expect(trend.map(({ tally }) => tally && tally.answered)).toEqual([
      ...Array(11).fill(null),
      1,
      2,
      1,
    ]);
  });

  test('begins and ends with the local clock', () => {
    expect(inZone(zone, `['${eve}', '${day}'].map(core.endOfLocalDay)`)).toEqual([
      Date.parse(endOfEve),
      Date.parse(end),
    ]);
  });
});

test('the trend reaches back 13 days and no further', () => {
  const trend = trendAfter('UTC', ['2027-02-28T12:00Z', '2027-03-01T12:00Z', '2027-03-14T12:00Z']);
  expect(trend.filter(({ tally }) => tally).map(({ day }) => day)).toEqual([
    '2027-03-01',
    '2027-03-14',
  ]);
});

test.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-02-28', 2, '2028-03-01'],
])('%s and %s days is %s', (from, count, to) => {
  expect(addDays(from, count)).toBe(to);
  expect(daysBetween(from, to)).toBe(count);
});

test.each([
  [0.1, 1, 'minutes'],
  [10, 10, 'minutes'],
  [36 * 60, 36, 'hours'],
  [14 * 24 * 60 - 1, 14, 'days'],
])('%d minutes left are told as %d %s', (minutes, count, unit) => {
  expect(timeLeft(minutes * 60_000)).toEqual({ count, unit });
});
