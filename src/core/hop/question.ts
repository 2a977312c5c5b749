import { factKey, solve, toQuestion, type Fact, type Question } from '../arithmetic';
import { isByHeart } from '../recall/facts';
import { isQuick, stateOf } from '../recall/history';
import { factState } from '../recall';
import { skillsOf } from '../skills';
import { situationOf, type HopSoFar, type Situation } from './situation';
import {
  again,
  anyMethod,
  dueFacts,
  dueMethods,
  easy,
  longestAgo,
  unmet,
  type Source,
} from './sources';

export const HOP_LENGTH = 20;

const RIGHT_SHARE = 0.75;
const MOST_TRICKY = 4;
const MOST_ASKS = 3;
const REST = 3;

export function hopQuestion(hop: HopSoFar): Question {
  const situation = situationOf(hop);
  return dress(situation, choose(situation));
}

function reasonsToAsk({ answers, met, before }: Situation): [Source | false, number][] {
  const place = answers.length;
  const right = answers.filter(({ correct }) => correct).length;
  const struggling = answers.at(-1)?.correct === false && right < RIGHT_SHARE * place;
  const hasRoom = met.filter((entry) => stateOf(entry) === 'tricky').length < MOST_TRICKY;
  const nothingNew = answers.every((answer) => factState(before, answer) !== 'new');
  const cruising = place % 5 === 0 && answers.every(isQuick);
  return [
    [(struggling || cruising) && easy, 2],
    [again, MOST_ASKS],
    [(hasRoom ? place % 3 === 1 : nothingNew && place >= HOP_LENGTH / 2) && unmet, 1],
    [place % 3 === 2 && dueMethods, 1],
    [dueFacts, 1],
    [hasRoom && unmet, 1],
    [longestAgo, 1],
    [hasRoom && anyMethod, 1],
    [longestAgo, MOST_ASKS],
    [unmet, MOST_ASKS],
    [anyMethod, Infinity],
    [longestAgo, Infinity],
  ];
}

function choose(situation: Situation): Question {
  const { answers } = situation;
  const asked = answers.map(factKey);
  const resting = asked.slice(-REST);
  for (const [source, mostAsks] of reasonsToAsk(situation)) {
    if (!source) continue;
    const free = source(situation).filter((question) => {
      const key = factKey(question);
      return !resting.includes(key) && asked.filter((other) => other === key).length < mostAsks;
    });
    const chosen = free.find((question) => !followsOn(answers.at(-1), question)) ?? free[0];
    if (chosen) return chosen;
  }
  throw new RangeError('A hop needs a path with more than three questions on it.');
}

/** Whether a question is one step along from the last, as 7 × 3 is from 7 × 2. */
function followsOn(last: Fact | undefined, next: Fact): boolean {
  if (last?.op !== next.op) return false;
  const [x, y] = partsOf(last);
  const [p, q] = partsOf(next);
  return Math.abs(x - p) + Math.abs(y - q) === 1 || Math.abs(x - q) + Math.abs(y - p) === 1;
}

const turns = ({ op }: Fact): boolean => op === 'add' || op === 'mul';
const partsOf = (fact: Fact): [number, number] => [turns(fact) ? fact.a : solve(fact), fact.b];

function dress({ random }: Situation, question: Question): Question {
  const { a, op, b } = question;
  if (skillsOf(question).some(({ sample }) => sample.gap))
    return toQuestion({ a, op, b, gap: true });
  const turned = turns(question) && isByHeart(factKey(question)) && random(0, 1) === 1;
  return toQuestion(turned ? { a: b, op, b: a } : { a, op, b });
}
