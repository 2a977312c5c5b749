import { divide, facts, method, times, withGap } from './entries';
import type { CellTest } from './grid';

/** The sum for +, and the number taken from for −. */
function total(least: number, most = least): CellTest {
  return (x, y) => x + y >= least && x + y <= most;
}

/** Some column of x + y carries, which is just when taking x from that sum borrows. */
function regroups(x: number, y: number): boolean {
  return (x % 10) + (y % 10) >= 10 || (x % 100) + (y % 100) >= 100 || x + y >= 1000;
}

function straight(x: number, y: number): boolean {
  return !regroups(x, y);
}

// Every skill, in path order. Booklets and challenges are rebuilt from their seeds, so a skill that
// has been released keeps its id, its questions and its order among the others.
// prettier-ignore
export const CATALOGUE = [
  facts(1, 'add-to-5', 'Sums to 5', [3, 'add', 2], { where: total(2, 5) }),
  facts(1, 'sub-from-5', 'Take away within 5', [4, 'sub', 1], { where: total(2, 5) }),
  facts(1, 'add-to-10', 'Sums to 10', [6, 'add', 3], { where: total(6, 10) }),
  withGap(facts(1, 'make-10', 'Pairs that make 10', [10, 'sub', 6], { where: total(10) })),
  facts(1, 'sub-from-10', 'Take away within 10', [8, 'sub', 3], { where: total(6, 10) }),
  facts(1, 'doubles', 'Doubles', [7, 'add', 7], { where: (x, y) => x === y }),
  facts(1, 'add-past-10', 'Add past 10', [8, 'add', 5], { where: total(11, 20) }),

  method(2, 'add-teens', 'Add to teens', [13, 'add', 4], { y: [11, 18], where: total(12, 19) }),
  method(2, 'sub-teens', 'Take from teens', [17, 'sub', 4], { y: [10, 18], where: total(11, 19) }),
  withGap(method(2, 'make-20', 'Pairs that make 20', [20, 'sub', 14], { where: total(20) })),
  facts(2, 'sub-past-10', 'Back past 10', [13, 'sub', 6], { x: [1, 10], y: [1, 10], where: total(11, 20) }),
  method(2, 'add-teens-regroup', 'Teens with carrying', [14, 'add', 9], { y: [11, 19], where: regroups }),

  times(3, 2),
  divide(3, 2),
  method(3, 'add-ones', 'Add ones', [34, 'add', 5], { x: [1, 9], where: straight }),
  method(3, 'sub-ones', 'Take ones', [47, 'sub', 4], { x: [1, 9], where: straight }),
  times(3, 5),
  divide(3, 5),
  method(3, 'add-ones-regroup', 'Ones with carrying', [37, 'add', 6], { x: [1, 9], where: regroups }),
  method(3, 'sub-ones-regroup', 'Ones with borrowing', [42, 'sub', 7], { x: [1, 9], where: regroups }),
  times(3, 3),
  divide(3, 3),
  method(3, 'add-tens', 'Add tens', [34, 'add', 25], { x: [10, 50], where: straight }),
  method(3, 'sub-tens', 'Take tens', [68, 'sub', 25], { x: [10, 99], where: straight }),
  times(3, 4),
  divide(3, 4),
  method(3, 'add-tens-regroup', 'Tens with carrying', [38, 'add', 27], { x: [10, 50], where: regroups }),
  method(3, 'sub-tens-regroup', 'Tens with borrowing', [63, 'sub', 28], { x: [10, 99], where: regroups }),
  withGap(method(3, 'make-100', 'Pairs that make 100', [100, 'sub', 65], { where: total(100) })),

  times(4, 10),
  divide(4, 10),
  method(4, 'add-hundreds', 'Add to hundreds', [243, 'add', 35], { where: straight }),
  method(4, 'sub-hundreds', 'Take from hundreds', [378, 'sub', 46], { where: straight }),
  times(4, 8),
  divide(4, 8),
  times(4, 6),
  divide(4, 6),
  method(4, 'add-hundreds-regroup', 'Hundreds with carrying', [245, 'add', 68], { where: regroups }),
  method(4, 'sub-hundreds-regroup', 'Hundreds with borrowing', [352, 'sub', 76], { where: regroups }),
  times(4, 9),
  divide(4, 9),
  times(4, 7),
  divide(4, 7),
  times(4, 11),
  divide(4, 11),
  times(4, 12),
  divide(4, 12),

  method(5, 'add-round', 'Add round numbers', [340, 'add', 215], { where: straight }),
  method(5, 'sub-round', 'Take round numbers', [685, 'sub', 230], { where: straight }),
  method(5, 'add-round-regroup', 'Round numbers with carrying', [370, 'add', 256], { where: regroups }),
  method(5, 'sub-round-regroup', 'Round numbers with borrowing', [625, 'sub', 270], { where: regroups }),
  method(5, 'times-teens', 'Multiply teens', [14, 'mul', 6], { x: [11, 19] }),
  method(5, 'divide-teens', 'Divide into teens', [84, 'div', 6], { y: [11, 19] }),
  method(5, 'times-big', 'Multiply big numbers', [43, 'mul', 4], { x: [20, 99] }),
  method(5, 'divide-big', 'Divide big numbers', [172, 'div', 4], { y: [20, 99] }),

  method(6, 'add-big', 'Add big numbers', [423, 'add', 354], { where: straight }),
  method(6, 'sub-big', 'Take big numbers', [786, 'sub', 342], { where: straight }),
  method(6, 'add-big-regroup', 'Big numbers with carrying', [687, 'add', 594], { where: regroups }),
  method(6, 'sub-big-regroup', 'Big numbers with borrowing', [704, 'sub', 268], { where: regroups }),
  method(6, 'times-toughest', 'Toughest times', [68, 'mul', 7]),
  method(6, 'divide-toughest', 'Toughest dividing', [432, 'div', 24]),
] as const;
