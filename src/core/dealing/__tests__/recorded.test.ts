import { createHash } from 'node:crypto';
import { dealQuestions } from '..';
import { factText, OPERATIONS } from '../../arithmetic';

const dealt = (settings) => dealQuestions(settings).map(factText).join(', ');

// Saved booklets, and challenges between different releases, are rebuilt from a seed. When one of
// these fails, put the dealer or pure-rand back as it was; do not record the deals again.
describe('recorded deals', () => {
  it.each([
    [1, 'add', '2 + 8, 9 + 0, 1 + 1, 9 + 7, 5 + 1, 10 + 1'],
    [1, 'sub', '7 − 5, 10 − 1, 8 − 7, 5 − 1, 10 − 2, 6 − 1'],
    [1, 'mul', '2 × 3, 4 × 1, 2 × 2, 5 × 3, 5 × 4, 5 × 2'],
    [1, 'div', '4 ÷ 2, 6 ÷ 2, 10 ÷ 2, 9 ÷ 3, 6 ÷ 3, 10 ÷ 5'],
    [1, 'mixed', '7 − 5, 7 + 4, 4 ÷ 2, 3 × 2, 3 + 2, 6 ÷ 3'],
    [2, 'add', '5 + 7, 14 + 0, 14 + 5, 17 + 2, 19 + 4, 11 + 5'],
    [2, 'sub', '13 − 8, 14 − 13, 9 − 2, 13 − 9, 8 − 6, 5 − 1'],
    [2, 'mul', '3 × 4, 4 × 1, 4 × 4, 5 × 4, 5 × 2, 3 × 3'],
    [2, 'div', '12 ÷ 2, 14 ÷ 2, 18 ÷ 2, 10 ÷ 2, 16 ÷ 8, 14 ÷ 7'],
    [2, 'mixed', '13 − 8, 17 + 9, 4 ÷ 2, 4 × 4, 12 + 2, 6 ÷ 2'],
    [3, 'add', '17 + 47, 47 + 6, 4 + 75, 51 + 9, 36 + 23, 10 + 70'],
    [3, 'sub', '24 − 17, 88 − 88, 43 − 6, 80 − 68, 94 − 90, 28 − 24'],
    [3, 'mul', '3 × 10, 1 × 5, 3 × 3, 6 × 5, 6 × 4, 8 × 5'],
    [3, 'div', '12 ÷ 2, 4 ÷ 2, 50 ÷ 5, 30 ÷ 3, 8 ÷ 2, 16 ÷ 2'],
    [3, 'mixed', '24 − 17, 88 + 0, 4 ÷ 2, 8 × 5, 4 + 75, 20 ÷ 2'],
    [4, 'add', '86 + 397, 207 + 65, 514 + 59, 23 + 265, 681 + 28, 21 + 129'],
    [4, 'sub', '832 − 86, 900 − 87, 132 − 67, 512 − 63, 551 − 23, 555 − 77'],
    [4, 'mul', '6 × 7, 1 × 7, 10 × 3, 8 × 4, 10 × 10, 10 × 7'],
    [4, 'div', '48 ÷ 8, 72 ÷ 8, 35 ÷ 7, 10 ÷ 2, 4 ÷ 2, 18 ÷ 3'],
    [4, 'mixed', '832 − 86, 878 + 46, 60 ÷ 6, 9 × 5, 54 + 378, 20 ÷ 5'],
    [5, 'add', '320 + 238, 390 + 336, 486 + 240, 174 + 670, 438 + 390, 334 + 250'],
    [5, 'sub', '868 − 240, 914 − 320, 386 − 380, 229 − 210, 574 − 230, 695 − 460'],
    [5, 'mul', '86 × 8, 87 × 7, 67 × 5, 63 × 5, 23 × 4, 77 × 2'],
    [5, 'div', '92 ÷ 2, 325 ÷ 5, 205 ÷ 5, 837 ÷ 9, 222 ÷ 3, 140 ÷ 5'],
    [5, 'mixed', '868 − 240, 277 + 650, 102 ÷ 2, 82 × 7, 290 + 238, 216 ÷ 8'],
    [6, 'add', '987 + 540, 803 + 723, 770 + 208, 755 + 572, 992 + 366, 209 + 699'],
    [6, 'sub', '847 − 605, 886 − 603, 821 − 208, 935 − 705, 840 − 703, 977 − 378'],
    [6, 'mul', '72 × 6, 64 × 9, 47 × 7, 96 × 6, 43 × 7, 94 × 7'],
    [6, 'div', '520 ÷ 65, 246 ÷ 41, 930 ÷ 93, 700 ÷ 50, 315 ÷ 21, 494 ÷ 38'],
    [6, 'mixed', '847 − 605, 689 + 311, 700 ÷ 50, 34 × 9, 755 + 572, 442 ÷ 34'],
  ])('level %i %s', (level, operation, questions) => {
    expect(dealt({ operation, level, count: 6, seed: 2027 })).toBe(questions);
  });

  it.each([
    [0, '236 + 45, 2 × 6, 40 ÷ 4, 489 − 98, 6 ÷ 2, 149 − 91'],
    [1, '998 − 30, 542 + 94, 7 × 2, 56 ÷ 8, 20 ÷ 4, 96 + 742'],
    [2147483648, '7 × 7, 14 ÷ 7, 909 − 54, 47 + 761, 222 − 51, 40 ÷ 5'],
    [4294967295, '30 ÷ 10, 9 × 3, 146 + 84, 121 − 71, 73 + 654, 72 ÷ 9'],
  ])('seed %i', (seed, questions) => {
    expect(dealt({ operation: 'mixed', level: 4, count: 6, seed })).toBe(questions);
  });

  it.each([
    [1, 'e87447429c4994a1'],
    [2, 'ea9ee8897a2a3816'],
    [3, '414528764448511f'],
    [4, '7e0ce0f55927f958'],
    [5, '0dc09a87c855b02c'],
    [6, 'd9817e738dfa6920'],
  ])('level %i to the 400th question, through giveaways and fresh decks', (level, digest) => {
    const deals = OPERATIONS.map((operation) =>
      dealt({ operation, level, count: 400, seed: 2027 }),
    );
    expect(createHash('sha256').update(deals.join()).digest('hex').slice(0, 16)).toBe(digest);
  });
});
