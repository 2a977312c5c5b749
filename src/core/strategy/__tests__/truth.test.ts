import fc from 'fast-check';
import { strategyFor } from '..';
import { LEVELS, OPS } from '../../arithmetic';
import { dealQuestions } from '../../dealing';
import { answerTo, isGiveaway } from '../../dealing/__tests__/curriculum';
import { LESSONS } from '../../dealing/__tests__/lessons';

const EXPRESSION = '(0|[1-9]\\d*)( [+−×÷] (0|[1-9]\\d*))*';
const EQUATION = new RegExp(`^${EXPRESSION}( = ${EXPRESSION})+$`);

/** Every number met in working an expression from left to right, × and ÷ first. The last is its value. */
function numbersMet(expression) {
  const met = [];
  let total = 0;
  for (const [, sign, term] of `+ ${expression}`.matchAll(/([+−]) ([^+−]+)/g)) {
    let value = 1;
    for (const [, by, number] of `× ${term}`.matchAll(/([×÷]) (\d+)/g)) {
      value = by === '×' ? value * Number(number) : value / Number(number);
      met.push(value);
    }
    total += sign === '+' ? value : -value;
    met.push(total);
  }
  return met;
}

function faultsOf(question) {
  const { steps } = strategyFor(question);
  const line = steps.join(', so ');
  const equations = steps.map((step) => step.split(' = '));
  const sides = equations.flat();
  const conclusion = equations.at(-1);
  const { a, op, b, gap } = question;
  const sign = { add: '+', sub: '−', mul: '×', div: '÷' }[op];
  const [asked, result] = gap ? [`${b} + ${a - b}`, a] : [`${a} ${sign} ${b}`, answerTo(question)];
  const turned = `${b} ${sign} ${a}`;

  const checks = {
    'is one or two plain equations': steps.length <= 2 && steps.every((s) => EQUATION.test(s)),
    'is true': equations.every((all) => new Set(all.map((s) => numbersMet(s).at(-1))).size === 1),
    'meets no negative or fraction': sides.flatMap(numbersMet).every((n) => n >= 0 && n % 1 === 0),
    'leads from the question to its answer':
      conclusion[0] === asked && conclusion.at(-1) === `${result}`,
    'says more than the question':
      isGiveaway(question) || sides.some((s) => s.includes(' ') && s !== asked && s !== turned),
    'has no idle step': !conclusion.slice(1, -1).some((s) => s === asked || /\b0\b/.test(s)),
    'fits a phone': line.length <= 46,
  };
  return Object.keys(checks).flatMap((check) => (checks[check] ? [] : [`${check}: ${line}`]));
}

describe('the evaluator', () => {
  it('multiplies and divides first, and sees a running total dip below zero', () => {
    expect(numbersMet('2 + 10 × 8 ÷ 4').at(-1)).toBe(22);
    expect(numbersMet('29 − 30 + 2')).toContain(-1);
  });
});

describe.each(LEVELS)('level %i', (level) => {
  it.each(OPS)('every %s strategy is short, true working that reaches the answer', (operation) => {
    // A deal of 400 goes through the whole of each small pool.
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        expect(dealQuestions({ operation, level, count: 400, seed }).flatMap(faultsOf)).toEqual([]);
      }),
      { seed: 7, numRuns: 8 },
    );
  });
});

test.each(Object.keys(LESSONS))('every correction in %s is short, true working', (id) => {
  for (const seed of [1, 2, 3]) {
    const deal = dealQuestions({ operation: 'mixed', level: 1, skills: [id], count: 400, seed });
    const different = new Map(deal.map((question) => [`${question.a} ${question.b}`, question]));
    expect([...different.values()].flatMap(faultsOf)).toEqual([]);
  }
});
