import { factKey, solve, toQuestion, type Fact, type Question } from '../arithmetic';
import { factState, historyOf, isByHeart } from '../recall/facts';
import { isQuick } from '../recall/history';
import type { FactEntry } from '../recall/record';
import { skillsOf } from '../skills';
import { paceFor } from './pace';
import { situationOf, type HopSoFar, type Situation } from './situation';
import * as sources from './sources';

export const HOP_LENGTH = 20;

/** A hop is flowing while this share of its answers are quick. */
const FLOWING_SHARE = 0.75;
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
function rulesFor(situation: Situation): Rule[] {
  const { answers, tricky, memory } = situation;
  const pace = paceFor(memory.facts);
  const place = answers.length;
  const right = answers.filter(({ correct }) => correct).length;
  const canSpare = (misses: number): boolean =>
    right === place || right >= pace.rightShare * (place + misses);
  const flowing = answers.filter(isQuick).length >= FLOWING_SHARE * place;
  const hasRoom = tricky.length < pace.mostTricky && canSpare(2);
  const stale = place >= HOP_LENGTH / 2 && !metSomethingNew(situation);
  return [
    // However hard the going, something new comes at least every other day.
    { source: sources.unmet, when: stale },
    { source: sources.easy, when: !canSpare(1), asks: MOST_ASKS },
    // A gentle start. It also lets a quick child see facts become known without a fortnight's wait.
    { source: sources.easy, when: place % 5 === 0 && answers.every(isQuick) },
    { source: sources.missed, asks: MOST_ASKS },
    // A try on another day teaches more than a second one today, so only a child with time gets both.
    { source: sources.newlySlow, when: flowing && place % 2 === 0, asks: 2 },
    { source: sources.dueAndShaky },
    { source: sources.halfLearnt, when: pace.thorough },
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

/** Whether a question was first met in this hop, or a fact yesterday. */
function metSomethingNew({ answers, before, met, today }: Situation): boolean {
  const metYesterday = ({ question }: FactEntry): boolean => {
    const [first, second] = historyOf(before, question).visits;
    return first?.day === today - 1 && !second;
  };
  return answers.some((answer) => factState(before, answer) === 'new') || met.some(metYesterday);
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
