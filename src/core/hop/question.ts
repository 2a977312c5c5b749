import { factKey, solve, toQuestion, type Fact, type Question } from '../arithmetic';
import { factState, isByHeart } from '../recall/facts';
import { isQuick } from '../recall/history';
import { skillsOf } from '../skills';
import { situationOf, type HopSoFar, type Situation } from './situation';
import * as sources from './sources';

export const HOP_LENGTH = 20;

const RIGHT_SHARE = 0.75;
const MOST_TRICKY = 4;
const MOST_ASKS = 3;
/** A question stays away for this many others. */
const REST = 3;

export function hopQuestion(hop: HopSoFar): Question {
  const situation = situationOf(hop);
  return dress(situation, choose(situation));
}

interface Rule {
  source: sources.Source;
  when?: boolean;
  /** How often this rule lets a question come in one hop, if more than once. */
  asks?: number;
}

/** The first rule that has a question to offer gives it. */
function rulesFor({ answers, tricky, before }: Situation): Rule[] {
  const place = answers.length;
  const right = answers.filter(({ correct }) => correct).length;
  const noMissToSpare = right < place && right < RIGHT_SHARE * (place + 1);
  const hasRoom = tricky.length < MOST_TRICKY;
  const nothingNew = answers.every((answer) => factState(before, answer) !== 'new');
  return [
    // However hard the going, every hop has one new thing.
    { source: sources.unmet, when: nothingNew && place >= HOP_LENGTH / 2 },
    { source: sources.easy, when: noMissToSpare, asks: MOST_ASKS },
    // A gentle start. It also lets a quick child see facts become known without a fortnight's wait.
    { source: sources.easy, when: place % 5 === 0 && answers.every(isQuick) },
    { source: sources.missed, asks: MOST_ASKS },
    { source: sources.newlySlow, when: place % 2 === 0, asks: 2 },
    { source: sources.dueAndShaky },
    // Sound facts can wait their turn, so that a backlog of them doesn't hold the child up.
    { source: sources.unmet, when: hasRoom && place % 2 === 1 },
    { source: sources.dueMethods, when: place % 4 === 2 },
    { source: sources.dueFacts },
    { source: sources.unmet, when: hasRoom },
    { source: sources.longestAgo },
    { source: sources.anyMethod, when: hasRoom },
    { source: sources.longestAgo, asks: MOST_ASKS },
    { source: sources.dueAndShaky, asks: 2 },
    { source: sources.unmet, asks: MOST_ASKS },
    // Only a path of one or two small skills gets this far.
    { source: sources.anyMethod, asks: HOP_LENGTH },
    { source: sources.longestAgo, asks: HOP_LENGTH },
  ];
}

function choose(situation: Situation): Question {
  const { answers } = situation;
  const asked = answers.map(factKey);
  const resting = asked.slice(-REST);
  let giveaway: Question | undefined;
  for (const { source, when = true, asks = 1 } of rulesFor(situation)) {
    if (giveaway && asks > MOST_ASKS) break;
    for (const question of when ? source(situation) : []) {
      const key = factKey(question);
      if (resting.includes(key) || asked.filter((other) => other === key).length >= asks) continue;
      if (!followsOn(answers.at(-1), question)) return question;
      giveaway ??= question;
    }
  }
  // Every skill has more facts than can be resting.
  return giveaway!;
}

/** Whether a question is one step along from the last, as 7 × 3 is from 7 × 2, or 9 − 5 from 9 − 4. */
function followsOn(last: Fact | undefined, next: Fact): boolean {
  if (last?.op !== next.op) return false;
  if (last.a === next.a && Math.abs(last.b - next.b) === 1) return true;
  const [x, y] = partsOf(last);
  const [p, q] = partsOf(next);
  return Math.abs(x - p) + Math.abs(y - q) === 1 || Math.abs(x - q) + Math.abs(y - p) === 1;
}

const turns = ({ op }: Fact): boolean => op === 'add' || op === 'mul';
const partsOf = (fact: Fact): [number, number] => [turns(fact) ? fact.a : solve(fact), fact.b];

/** Number pairs get their gap, and a sum or product comes either way round. */
function dress({ random }: Situation, question: Question): Question {
  const { a, op, b } = question;
  if (skillsOf(question).some(({ sample }) => sample.gap))
    return toQuestion({ a, op, b, gap: true });
  const turned = turns(question) && isByHeart(factKey(question)) && random(0, 1) === 1;
  return toQuestion(turned ? { a: b, op, b: a } : { a, op, b });
}
