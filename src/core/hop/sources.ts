import { factKey, type Question } from '../arithmetic';
import { dealQuestions } from '../dealing';
import { LAST_SEED } from '../dealing/random';
import { historyOf, isByHeart } from '../recall/facts';
import { isQuick, lastSeen, stateOf, wasMissed, wasQuick, wasSure } from '../recall/history';
import { NOT_BEGUN, unpack, type FactEntry } from '../recall/record';
import { isPassed, MOST_STARS } from '../recall/stars';
import { factsOf, skillsOf, type Skill } from '../skills';
import { boxOf, isDue } from './boxes';
import type { Situation } from './situation';

/** One reason to ask, and the questions that it holds for, best first. */
export type Source = (situation: Situation) => Question[];

const LAST_SHAKY_BOX = 2;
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

const metByHeart = ({ met }: Situation): FactEntry[] =>
  met.filter(({ question }) => isByHeart(factKey(question)));

const shakiestFirst = (situation: Situation, entries: FactEntry[]): Question[] =>
  rankedFacts(situation, entries, (entry) => boxOf(entry) * situation.today + lastSeen(entry));

/** Facts that were quick on their last day, those not yet known first, and then today's right answers. */
export const easy: Source = (situation) => {
  const facts = metByHeart(situation);
  const today = facts.filter((entry) => lastSeen(entry) >= situation.today);
  const sure = facts.filter((entry) => !today.includes(entry) && wasSure(entry.visits.at(-1)!));
  const right = today.filter(({ visits }) => !visits.at(-1)!.tries.endsWith('x'));
  return [
    ...shakiestFirst(
      situation,
      sure.filter((entry) => stateOf(entry) !== 'known'),
    ),
    ...shakiestFirst(
      situation,
      sure.filter((entry) => stateOf(entry) === 'known'),
    ),
    ...longestAgoFirst(situation, right),
  ];
};

/**
 * What was missed or slow in this hop, longest waiting first. A child who always counts is not asked
 * everything twice: a slow fact returns once, and only if it wasn't slow on its last day too.
 */
export const again: Source = ({ answers, before }) =>
  answers.filter((answer) => {
    const tries = answers.filter((other) => factKey(other) === factKey(answer));
    if (answer !== tries.at(-1)) return false;
    const byHeart = isByHeart(factKey(answer));
    if (!answer.correct) return byHeart || tries.length === 1;
    const slowBefore = !historyOf(before, answer).visits.slice(-1).every(wasQuick);
    return byHeart && tries.length === 1 && !isQuick(answer) && !slowBefore;
  });

function dueEntries({ met, today }: Situation): FactEntry[] {
  return met.filter(
    (entry) =>
      stateOf(entry) === 'tricky' || (isByHeart(factKey(entry.question)) && isDue(entry, today)),
  );
}

export const dueFacts: Source = (situation) => shakiestFirst(situation, dueEntries(situation));

export const dueAndShaky: Source = (situation) =>
  shakiestFirst(
    situation,
    dueEntries(situation).filter((entry) => boxOf(entry) <= LAST_SHAKY_BOX),
  );

function passedMethods({ reached, recall }: Situation): Skill[] {
  return reached.filter(({ id, kind }) => kind === 'method' && isPassed(recall, id));
}

export const dueMethods: Source = (situation) => {
  const { before, today } = situation;
  const asked = situation.answers.flatMap(skillsOf);
  const daysToWait = ({ id }: Skill): number => {
    const { stars, answers } = unpack(before).skills.get(id) ?? NOT_BEGUN;
    const sure = stars === MOST_STARS && !answers.slice(-METHOD_REVIEWS_A_HOP).some(wasMissed);
    return (answers.at(-1)?.day ?? 0) + METHOD_WAITS[sure ? 'sure' : 'unsure'] - today;
  };
  const due = passedMethods(situation).filter(
    (skill) =>
      daysToWait(skill) <= 0 &&
      asked.filter((other) => other === skill).length < METHOD_REVIEWS_A_HOP,
  );
  return examplesOf(situation, ranked(situation, due, daysToWait)[0]);
};

/** From the first open skill that has something left to meet. Passing leaves none of its facts out. */
export const unmet: Source = (situation) => {
  const { open, recall } = situation;
  for (const skill of open) {
    if (skill.kind === 'method') {
      if (!isPassed(recall, skill.id)) return examplesOf(situation, skill);
      continue;
    }
    const left = factsOf(skill.id).filter((fact) => historyOf(recall, fact).visits.length === 0);
    if (left.length > 0) return ranked(situation, left, () => 0);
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

export const longestAgo: Source = (situation) => longestAgoFirst(situation, metByHeart(situation));

export const anyMethod: Source = (situation) => {
  const methods = situation.open.filter(({ kind }) => kind === 'method');
  return examplesOf(situation, ranked(situation, methods, () => 0)[0]);
};
