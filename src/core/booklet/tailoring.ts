import { factKey, type Fact, type Level } from '../arithmetic';
import { dealQuestions } from '../dealing';
import type { FactCount } from '../needs';
import { currentSkill, type Recall } from '../recall';
import { isByHeart, stretchOf } from '../recall/facts';
import { stateOf } from '../recall/history';
import { unpack } from '../recall/record';
import { factsOf, skillById, SKILLS, skillsOf, type Skill, type SkillId } from '../skills';
import { focusOn, type Topic } from '../topic';
import { HALF_A_SHEET, QUESTIONS_PER_SHEET, type FactMix } from './mix';

/** Few enough facts that each comes back often. A method is learnt from many different sums. */
const MOST_TO_LEARN = { fact: 20, method: 50 };
const MOST_EASY = 50;

/**
 * What to print for one or more children: their tricky and growing facts, of one skill or of any,
 * among ones that they know. Too short a list is made up from the path.
 */
export function tailorBooklet(
  children: readonly { recall: Recall; startSkill: SkillId | null }[],
  seed: number,
  skillId?: SkillId,
): Topic & { mix: FactMix } {
  const counts = [...countFacts(children.map(({ recall }) => recall)).values()];
  const places = children.map(({ recall, startSkill }) => currentSkill(recall, startSkill));
  const skill = skillId ? skillById(skillId) : SKILLS.find((each) => places.includes(each))!;
  // Long sums from one wild game are no part of a child's practice.
  const wanted = (fact: Fact): boolean =>
    skillId
      ? skillsOf(fact).includes(skill)
      : isByHeart(factKey(fact)) || stretchOf(fact) <= skill.level;

  const theirs = neediestFirst(counts, skill).filter(wanted);
  const most = MOST_TO_LEARN[skillId ? skill.kind : 'fact'];
  const dealt = dealQuestions({ ...focusOn([skill.id]), count: most, seed });
  const toLearn = onceEach([...theirs, ...dealt])
    .slice(0, skillId ? most : Math.min(most, Math.max(theirs.length, HALF_A_SHEET)))
    .map((fact) => (skillId && skill.sample.gap ? { ...fact, gap: skill.sample.gap } : fact));

  const easy = easyBeside(toLearn, counts);
  const topic = skillId ? focusOn([skillId]) : topicOver([...toLearn, ...easy]);
  return { ...topic, mix: { toLearn, easy } };
}

/** By `factKey`, for every question that any of these pupils has met. */
function countFacts(recalls: readonly Recall[]): Map<string, FactCount> {
  const counts = new Map<string, FactCount>();
  for (const recall of recalls) {
    for (const entry of unpack(recall).facts.values()) {
      let count = counts.get(entry.key);
      if (!count) {
        count = { fact: entry.question, known: 0, growing: 0, tricky: 0, new: recalls.length };
        counts.set(entry.key, count);
      }
      count.new -= 1;
      count[stateOf(entry)] += 1;
    }
  }
  return counts;
}

/** Tricky before growing, and of each, the nearest to where the child is on the path. */
function neediestFirst(counts: FactCount[], place: Skill): Fact[] {
  return counts
    .filter(({ tricky, growing }) => tricky + growing > 0)
    .map((count) => ({ ...count, distance: Math.abs(stretchOf(count.fact) - place.level) }))
    .sort((a, b) => b.tricky - a.tricky || a.distance - b.distance || b.growing - a.growing)
    .map(({ fact }) => fact);
}

/** Facts that at least half know and none finds tricky, with the same signs where there are enough. */
function easyBeside(toLearn: Fact[], counts: FactCount[]): Fact[] {
  const tricky = new Set(counts.flatMap((count) => (count.tricky > 0 ? factKey(count.fact) : [])));
  const taken = new Set(toLearn.map(factKey));
  const signs = new Set(toLearn.slice(0, HALF_A_SHEET).map(({ op }) => op));
  const misfit = (fact: Fact): number =>
    tricky.has(factKey(fact)) ? 2 : signs.has(fact.op) ? 0 : 1;
  const usable = (facts: Fact[]): Fact[] =>
    facts
      .filter((fact) => !taken.has(factKey(fact)))
      .sort((one, other) => misfit(one) - misfit(other));

  const known = usable(
    counts
      .filter((count) => count.tricky === 0 && count.known >= count.growing + count.new)
      .map((count) => ({ ...count, level: stretchOf(count.fact) }))
      .sort((one, other) => other.known - one.known || other.level - one.level)
      .map(({ fact }) => fact),
  );
  const earliest = usable(SKILLS.flatMap(({ id, kind }) => (kind === 'fact' ? factsOf(id) : [])));
  const alike = known.filter(({ op }) => signs.has(op)).length;
  return onceEach([...known, ...earliest]).slice(
    0,
    Math.min(MOST_EASY, Math.max(alike, QUESTIONS_PER_SHEET)),
  );
}

/** Also drops all but the fact itself, since these are stored. */
function onceEach(facts: Fact[]): Fact[] {
  return [...new Map(facts.map(({ a, op, b }) => [factKey({ a, op, b }), { a, op, b }])).values()];
}

function topicOver(facts: Fact[]): Topic {
  const { op } = facts[0]!;
  return {
    operation: facts.every((fact) => fact.op === op) ? op : 'mixed',
    level: Math.max(...facts.map(stretchOf)) as Level,
  };
}
