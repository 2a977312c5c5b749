import { factKey, type Question } from '../arithmetic';
import { dealQuestions } from '../dealing';
import { LAST_SEED } from '../dealing/random';
import { factState, historyOf, isByHeart } from '../recall/facts';
import { isQuick, lastSeen, stateOf, wasMissed, wasQuick } from '../recall/history';
import { NOT_BEGUN, unpack, type FactEntry } from '../recall/record';
import { isPassed, MOST_STARS } from '../recall/stars';
import { factsOf, skillsOf, type Skill } from '../skills';
import { boxOf, isDue } from './boxes';
import type { Situation } from './situation';

/** One reason to ask, and the questions that it holds for, best first. */
export type Source = (situation: Situation) => Question[];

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

/** Facts that were quick last time. Those that one more quick day makes known come first. */
export const easy: Source = (situation) => {
  const sure = metByHeart(situation).filter(({ visits }) =>
    visits.slice(-1).every((last) => wasQuick(last) && !wasMissed(last)),
  );
  return rankedFacts(situation, sure, (entry) => {
    if (lastSeen(entry) >= situation.today) return Infinity;
    return lastSeen(entry) - (stateOf(entry) === 'known' ? 0 : situation.today);
  });
};

/** What was missed or slow in this hop, longest waiting first. A method's question returns only once. */
export const again: Source = ({ answers, recall }) =>
  answers.filter((answer) => {
    const tries = answers.filter((other) => factKey(other) === factKey(answer));
    if (answer !== tries.at(-1)) return false;
    if (!isByHeart(factKey(answer))) return !answer.correct && tries.length === 1;
    return !isQuick(answer) || factState(recall, answer) === 'tricky';
  });

/** The shakiest first. */
export const dueFacts: Source = (situation) => {
  const { met, answers, today } = situation;
  const asked = new Set(answers.map(factKey));
  const due = met.filter((entry) => {
    const key = factKey(entry.question);
    if (asked.has(key)) return false;
    return stateOf(entry) === 'tricky' || (isByHeart(key) && isDue(entry, today));
  });
  return rankedFacts(situation, due, (entry) => boxOf(entry) * today + lastSeen(entry));
};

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

export const longestAgo: Source = (situation) => {
  const asked = situation.answers.map(factKey);
  return rankedFacts(
    situation,
    metByHeart(situation),
    (entry) => lastSeen(entry) + asked.lastIndexOf(factKey(entry.question)),
  );
};

export const anyMethod: Source = (situation) => {
  const methods = situation.open.filter(({ kind }) => kind === 'method');
  return examplesOf(situation, ranked(situation, methods, () => 0)[0]);
};
