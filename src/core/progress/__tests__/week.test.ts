import { EMPTY_SUMMARY } from '../summary';
import { weekOfPlay } from '../week';

const played = (ms) => ({ answered: 1, correct: 1, ms, hops: 0 });
const summary = {
  ...EMPTY_SUMMARY,
  perDay: {
    '2030-03-03': played(600_000),
    '2030-03-04': played(4_000),
    '2030-03-06': played(215_000),
    '2030-03-10': played(130_000),
  },
};

test('a week runs from Monday to Sunday, and a short game still shows', () => {
  const week = weekOfPlay(summary, '2030-03-10');
  expect(week.days.map(({ minutes }) => minutes)).toEqual([1, 0, 4, 0, 0, 0, 2]);
  expect(week).toMatchObject({ daysPlayed: 3, minutes: 7 });
  expect(weekOfPlay(summary, '2030-03-11')).toMatchObject({ daysPlayed: 0, minutes: 0 });
});
