import { strategyFor } from '..';
import { OPS, SIGNS } from '../../arithmetic';

const EXAMPLES = {
  noChange: ['0 + 7 = 7', '7 − 0 = 7'],
  oneMore: ['6 + 0 = 6, so 6 + 1 = 7'],
  countOn: ['2 + 6 = 6 + 1 + 1 = 8', '13 + 3 = 13 + 1 + 1 + 1 = 16'],
  makeTen: ['8 + 7 = 8 + 2 + 5 = 15', '7 + 8 = 8 + 2 + 5 = 15', '17 + 19 = 19 + 1 + 16 = 36'],
  double: ['25 + 26 = 25 + 25 + 1 = 51', '7 + 7 = 14, so 14 − 7 = 7', '7 × 2 = 7 + 7 = 14'],
  useOnes: ['3 + 4 = 7, so 13 + 4 = 17', '10 − 6 = 4, so 40 − 6 = 34'],
  countTwos: ['4 + 4 = 2 + 2 + 2 + 2 = 8'],
  twoFives: ['8 + 8 = 5 + 5 + 3 + 3 = 16'],
  takeAll: ['5 − 5 = 0'],
  oneLess: ['6 − 0 = 6, so 6 − 1 = 5'],
  countBack: ['8 − 2 = 8 − 1 − 1 = 6'],
  countUp: ['7 + 2 = 9, so 9 − 7 = 2', '487 + 13 + 12 = 512, so 512 − 487 = 25'],
  backToTen: ['12 − 5 = 12 − 2 − 3 = 7'],
  crossHundred: ['680 + 70 = 680 + 20 + 50 = 750', '432 − 70 = 432 − 30 − 40 = 362'],
  easierFact: [
    '3 + 4 = 7, so 30 + 40 = 70',
    '800 − 600 = 200, so 838 − 638 = 200',
    '91 − 60 = 31, so 791 − 760 = 31',
    '7 × 8 = 56, so 70 × 8 = 560',
    '24 ÷ 2 = 12, so 240 ÷ 20 = 12',
  ],
  roundAndAdjust: [
    '63 − 28 = 63 − 30 + 2 = 35',
    '399 + 861 = 400 + 861 − 1 = 1260',
    '59 × 8 = 60 × 8 − 8 = 480 − 8 = 472',
  ],
  partition: [
    '33 + 25 = 33 + 20 + 5 = 58',
    '135 + 600 = 100 + 600 + 35 = 735',
    '222 + 660 = 222 + 600 + 60 = 882',
    '972 − 231 = 972 − 200 − 30 − 1 = 741',
    '47 × 6 = 40 × 6 + 7 × 6 = 240 + 42 = 282',
  ],
  timesTen: ['7 × 1 = 7, so 7 × 10 = 70', '1 × 12 = 12, so 10 × 12 = 120'],
  timesZero: ['0 × 7 = 0'],
  byOne: ['1 × 7 = 7', '7 ÷ 1 = 7'],
  addGroups: [
    '7 × 3 = 7 + 7 + 7 = 21',
    '5 × 4 = 5 + 5 + 5 + 5 = 20',
    '5 × 6 = 5 + 5 + 5 + 5 + 5 + 5 = 30',
  ],
  doubleTwice: ['4 × 7 = 2 × 7 + 2 × 7 = 14 + 14 = 28'],
  halfOfTen: ['5 × 8 = 10 × 8 ÷ 2 = 80 ÷ 2 = 40'],
  fromFive: ['7 × 8 = 5 × 8 + 2 × 8 = 40 + 16 = 56'],
  fromTen: [
    '9 × 7 = 10 × 7 − 7 = 70 − 7 = 63',
    '7 × 11 = 10 × 7 + 7 = 70 + 7 = 77',
    '12 × 8 = 10 × 8 + 2 × 8 = 80 + 16 = 96',
    '12 × 11 = 10 × 12 + 12 = 120 + 12 = 132',
  ],
  shareNothing: ['0 ÷ 7 = 0'],
  oneGroup: ['7 ÷ 7 = 1'],
  countGroups: ['2 + 2 + 2 = 6, so 6 ÷ 2 = 3'],
  useTimes: [
    '8 × 7 = 56, so 56 ÷ 7 = 8',
    '11 × 12 = 132, so 132 ÷ 12 = 11',
    '4 × 25 = 100, so 100 ÷ 25 = 4',
  ],
  estimate: ['50 × 8 + 4 × 8 = 432, so 432 ÷ 54 = 8'],
  chunk: [
    '344 ÷ 8 = 320 ÷ 8 + 24 ÷ 8 = 40 + 3 = 43',
    '893 ÷ 47 = 940 ÷ 47 − 47 ÷ 47 = 20 − 1 = 19',
  ],
};

describe.each(Object.entries(EXAMPLES))('%s', (kind, lines) => {
  it.each(lines)('%s', (line) => {
    const steps = line.split(', so ');
    const [a, sign, b] = steps.at(-1).split(' ');
    const op = OPS.find((each) => SIGNS[each] === sign);
    expect(strategyFor({ a: Number(a), op, b: Number(b) })).toEqual({ kind, steps });
  });
});

test.each([
  [10, 7, 'fillTen', '7 + 1 + 1 + 1 = 10, so 7 + 3 = 10'],
  [10, 2, 'fillTen', '10 − 2 = 8, so 2 + 8 = 10'],
  [10, 9, 'oneLess', '10 − 1 = 9, so 9 + 1 = 10'],
  [20, 14, 'useOnes', '4 + 6 = 10, so 14 + 6 = 20'],
  [20, 3, 'countUp', '3 + 7 + 10 = 20, so 3 + 17 = 20'],
  [100, 30, 'easierFact', '3 + 7 = 10, so 30 + 70 = 100'],
  [100, 65, 'countUp', '65 + 5 + 30 = 100, so 65 + 35 = 100'],
])('the gap up to %i from %i is filled by %s', (a, b, kind, line) => {
  expect(strategyFor({ a, op: 'sub', b, gap: true })).toEqual({ kind, steps: line.split(', so ') });
});
