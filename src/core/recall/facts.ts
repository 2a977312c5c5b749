import {
  factKey,
  solve,
  toQuestion,
  type Fact,
  type Level,
  type Op,
  type Question,
} from '../arithmetic';
import { addDays, type Day } from '../days';
import { factsOf, SKILLS, skillsOf, type SkillId } from '../skills';
import {
  isTricky,
  lastMissed,
  lastSeen,
  NO_HISTORY,
  stateOf,
  type FactState,
  type History,
} from './history';
import { byKey, dayNumber, unpack, type Recall } from './record';

/** A fact as the record names it: with no gap, and one way round. */
export function smallerFirst({ a, op, b }: Fact): Question {
  const turned = { a: b, op, b: a };
  return toQuestion(a > b && factKey(turned) === factKey({ a, op, b }) ? turned : { a, op, b });
}

type PlacedFacts = ReadonlyMap<string, { fact: Question; place: number }>;

let listed: { keys: Map<SkillId, string[]>; facts: PlacedFacts } | undefined;

function byHeart(): NonNullable<typeof listed> {
  if (listed) return listed;
  const ids = SKILLS.filter(({ kind }) => kind === 'fact').map(({ id }) => id);
  const facts = new Map<string, { fact: Question; place: number }>();
  for (const fact of ids.flatMap((id) => factsOf(id))) {
    if (!facts.has(factKey(fact)))
      facts.set(factKey(fact), { fact: smallerFirst(fact), place: facts.size });
  }
  listed = {
    keys: new Map(ids.map((id) => [id, factsOf(id).map(factKey)])),
    facts,
  };
  return listed;
}

/** The facts that are learnt by heart, by `factKey`, in the order that the path first meets them. */
export function byHeartFacts(): PlacedFacts {
  return byHeart().facts;
}

/** The `factKey`s of a fact skill. A method skill has none. */
export function keysOf(id: SkillId): string[] {
  return byHeart().keys.get(id) ?? [];
}

/** Whether a `factKey` names one of the facts that are learnt by heart. */
export function isByHeart(key: string): boolean {
  return byHeartFacts().has(key);
}

/** How many facts there are to learn by heart. */
export function factCount(op?: Op): number {
  return [...byHeartFacts().values()].filter(({ fact }) => fact.op === (op ?? fact.op)).length;
}

/** The first stretch that teaches a question. One that no skill deals, such as 7 + 0, goes by its size. */
export function stretchOf(fact: Fact): Level {
  const largest = Math.max(fact.a, fact.b, solve(fact));
  return skillsOf(fact)[0]?.level ?? (largest <= 20 ? 1 : largest <= 100 ? 3 : 5);
}

export function historyOf(recall: Recall, fact: Fact): History {
  return unpack(recall).facts.get(factKey(fact)) ?? NO_HISTORY;
}

/**
 * When a wrong clock has dated a fact's last answer later than today, the day that a new answer must
 * follow so as still to come last.
 */
export function dayToFollow(recall: Recall, fact: Fact, today: Day): Day | undefined {
  const history = historyOf(recall, fact);
  if (lastSeen(history) <= dayNumber(today)) return undefined;
  const ahead = Math.max(lastSeen(history), lastMissed(history) + 1) - dayNumber(today);
  // Counting an even number of days ahead keeps today's games on one day, and tomorrow's on the next.
  return addDays(today, ahead + (ahead % 2) - 1);
}

export function factState(recall: Recall, fact: Fact): FactState {
  return stateOf(historyOf(recall, fact));
}

/** Every tricky question, or those among some facts, with the latest misses first. */
export function trickyFacts(recall: Recall, among?: readonly Fact[]): Question[] {
  const wanted = among && new Set(among.map(factKey));
  return [...unpack(recall).facts.values()]
    .filter((entry) => isTricky(entry) && (wanted?.has(entry.key) ?? true))
    .sort((one, other) => lastMissed(other) - lastMissed(one) || byKey(one, other))
    .map(({ question }) => question);
}

/** The facts known, of those that are learnt by heart. */
export function knownFacts(recall: Recall, op?: Op): Question[] {
  return [...unpack(recall).facts.values()]
    .filter(({ question }) => question.op === (op ?? question.op))
    .filter((entry) => isByHeart(entry.key) && stateOf(entry) === 'known')
    .map(({ question }) => question);
}

export function knownCount(recall: Recall, op?: Op): number {
  return knownFacts(recall, op).length;
}
