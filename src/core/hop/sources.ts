import { factKey, type Question } from '../arithmetic';
import { dealQuestions } from '../dealing';
import { LAST_SEED } from '../dealing/random';
import { historyOf, isByHeart } from '../recall/facts';
import {
  isQuick,
  isSecure,
  lastSeen,
  stateOf,
  wasMissed,
  wasQuick,
  wasSure,
  type Visit,
} from '../recall/history';
import { NOT_BEGUN, unpack, type FactEntry } from '../recall/record';
import { MOST_STARS } from '../recall/stars';
import { factsOf, skillsOf, type Skill } from '../skills';
import { boxOf, isDue } from './boxes';
import type { Situation } from './situation';

/** One reason to ask, and the questions that it holds for, best first. */
export type Source = (situation: Situation) => Question[];

const LAST_SHAKY_BOX = 2;
const LAST_HALF_LEARNT_BOX = 3;
const METHOD_WAITS = { unsure: 2, sure: 14 };
const METHOD_REVIEWS_A_HOP = 2;
/** Enough that one is sure to differ from the last few questions. */
const METHOD_CHOICES = 6;

/** Lowest first, with ties in a seeded order. */
function ranked<Item>({ random }: Situation, items: readonly Item[], rank: (item: Item) => number) {
  return items
    .map((item) => ({ item, place: rank(item), tie: random(0, 0xffff) }))
    .sort((one, other) => one.place - other.place || one.tie - other.tie)
    .map(({ item }) => item);
}

const inAnyOrder = <Item>(situation: Situation, items: readonly Item[]): Item[] =>
  ranked(situation, items, () => 0);

function rankedFacts(
  situation: Situation,
  entries: FactEntry[],
  rank: (entry: FactEntry) => number,
) {
  return ranked(situation, entries, rank).map(({ question }) => question);
}

function examplesOf({ random }: Situation, skill: Skill | undefined): Question[] {
  if (!skill) return [];
  const { id, operation, level } = skill;
  const seed = random(0, LAST_SEED);
  return dealQuestions({ operation, level, skills: [id], count: METHOD_CHOICES, seed });
}

const shakiestFirst = (situation: Situation, entries: FactEntry[]): Question[] =>
  rankedFacts(situation, entries, (entry) => boxOf(entry) * situation.today + lastSeen(entry));

/** Facts that were quick on their last day, those not yet known first, and then today's right answers. */
export const easy: Source = (situation) => {
  const { met, today } = situation;
  const lastDay = (holds: (visit: Visit) => boolean): FactEntry[] =>
    met.filter(({ visits }) => visits.slice(-1).every(holds));
  const sure = lastDay((visit) => visit.day < today && wasSure(visit));
  const growing = sure.filter((entry) => stateOf(entry) === 'growing');
  const right = lastDay(({ day, tries }) => day >= today && !tries.endsWith('x'));
  return [
    ...shakiestFirst(situation, growing),
    ...shakiestFirst(situation, sure),
    ...longestAgoFirst(situation, right),
  ];
};

/** This hop's misses not yet put right, longest waiting first. A method's question returns once. */
export const missed: Source = ({ answers }) =>
  answers.filter((answer) => {
    const tries = answers.filter((other) => factKey(other) === factKey(answer));
    const returns = isByHeart(factKey(answer)) || tries.length === 1;
    return returns && answer === tries.at(-1) && !answer.correct;
  });

/** Slow in this hop but not on their last day, so that a child who counts isn't asked all twice. */
export const newlySlow: Source = (situation) => {
  const slow = situation.answers.filter(
    (answer) =>
      answer.correct &&
      !isQuick(answer) &&
      isByHeart(factKey(answer)) &&
      historyOf(situation.before, answer).visits.slice(-1).every(wasQuick),
  );
  return inAnyOrder(situation, slow);
};

function dueEntries({ met, tricky, today }: Situation): FactEntry[] {
  return [...new Set([...tricky, ...met.filter((entry) => isDue(entry, today))])];
}

export const dueFacts: Source = (situation) => shakiestFirst(situation, dueEntries(situation));

export const dueAndShaky: Source = (situation) =>
  shakiestFirst(
    situation,
    dueEntries(situation).filter((entry) => boxOf(entry) <= LAST_SHAKY_BOX),
  );

/** Quick on their last day, but not for long enough yet to last without more practice. */
export const halfLearnt: Source = (situation) =>
  shakiestFirst(
    situation,
    situation.met.filter(
      (entry) =>
        lastSeen(entry) < situation.today &&
        entry.visits.slice(-1).every(wasQuick) &&
        boxOf(entry) <= LAST_HALF_LEARNT_BOX,
    ),
  );

export const dueMethods: Source = (situation) => {
  const { before, today, reached, isPassed } = situation;
  const asked = situation.answers.flatMap(skillsOf);
  const daysToWait = ({ id }: Skill): number => {
    const { stars, answers } = unpack(before).skills.get(id) ?? NOT_BEGUN;
    const sure = stars === MOST_STARS && !answers.slice(-METHOD_REVIEWS_A_HOP).some(wasMissed);
    return (answers.at(-1)?.day ?? 0) + METHOD_WAITS[sure ? 'sure' : 'unsure'] - today;
  };
  const due = reached.filter(
    (skill) =>
      skill.kind === 'method' &&
      isPassed(skill) &&
      daysToWait(skill) <= 0 &&
      asked.filter((other) => other === skill).length < METHOD_REVIEWS_A_HOP,
  );
  return examplesOf(situation, ranked(situation, due, daysToWait)[0]);
};

/** From the first open skill that has something left to meet. Passing leaves none of its facts out. */
export const unmet: Source = (situation) => {
  const { open, memory, isPassed, answers, today } = situation;
  const asked = answers.map(factKey);
  const isLeft = (key: string): boolean => {
    const entry = memory.facts.get(key);
    // One that a fast clock dated ahead never falls due, and would keep its skill from being passed.
    return !entry || (lastSeen(entry) > today && !isSecure(entry) && !asked.includes(key));
  };
  for (const skill of open) {
    if (skill.kind === 'method') {
      if (!isPassed(skill)) return examplesOf(situation, skill);
      continue;
    }
    const left = factsOf(skill.id).filter((fact) => isLeft(factKey(fact)));
    if (left.length > 0) return inAnyOrder(situation, left);
  }
  return [];
};

function longestAgoFirst(situation: Situation, entries: FactEntry[]): Question[] {
  const asked = situation.answers.map(factKey);
  return rankedFacts(
    situation,
    entries,
    (entry) =>
      Math.min(lastSeen(entry), situation.today) + asked.lastIndexOf(factKey(entry.question)),
  );
}

export const longestAgo: Source = (situation) => longestAgoFirst(situation, situation.met);

export const anyMethod: Source = (situation) => {
  const methods = situation.open.filter(({ kind }) => kind === 'method');
  return examplesOf(situation, inAnyOrder(situation, methods)[0]);
};
