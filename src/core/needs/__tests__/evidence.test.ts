import fc from 'fast-check';
import { classFacts, classNeeds, evidenceText, readEvidence } from '..';
import { EMPTY_SUMMARY, factChart, factState, foldRecall, NO_RECALL, OPS } from '../..';
import {
  dayAt,
  deal,
  everything,
  miss,
  quick,
  recallOf,
  slow,
} from '../../recall/__tests__/answers';

const SEEDED = { seed: 15, numRuns: 60 };
const play = fc.record({
  day: fc.nat(40),
  skill: fc.constantFrom('make-10', 'times-7', 'times-8', 'add-tens-regroup'),
  marks: fc.array(fc.constantFrom(quick, slow, miss), { minLength: 6, maxLength: 14 }),
});
const summaries = fc.array(play, { maxLength: 12 }).map((plays) => {
  const summary = { ...EMPTY_SUMMARY, perDay: {}, recall: NO_RECALL };
  for (const { day, skill, marks } of plays) {
    const answers = deal(skill, marks.length, day).map((question, at) => marks[at](question));
    const correct = answers.filter((answer) => answer.correct).length;
    summary.recall = foldRecall(summary.recall, { day: dayAt(day), answers });
    summary.perDay[dayAt(day)] = { answered: answers.length, correct, hops: day % 2, ms: 0 };
  }
  return summary;
});
const storedOn = (day, summary) => ({ ...summary, evidence: evidenceText(summary, dayAt(day)) });

test('what was cut as too old never matters, on any day from two before it was stored', () => {
  const pupil = { id: 'a', classId: 'maple', joinedAt: 0, startSkill: null };
  const needs = (document, day) =>
    classNeeds(new Map([[pupil, readEvidence(document)]]), [], dayAt(day));
  fc.assert(
    fc.property(summaries, fc.nat(60), (summary, day) => {
      for (const later of [-2, 0, 1, 9, 30]) {
        expect(needs(storedOn(day, summary), day + later)).toEqual(
          needs(storedOn(-100, summary), day + later),
        );
      }
    }),
    SEEDED,
  );
});

test('the map of a class of one is that pupil’s own', () => {
  const facts = OPS.flatMap((op) => factChart(op).rows.flatMap((row) => row.facts));
  fc.assert(
    fc.property(summaries, (summary) => {
      const { stateOf } = classFacts([readEvidence(storedOn(40, summary)).facts]);
      expect(facts.map(stateOf)).toEqual(facts.map((fact) => factState(summary.recall, fact)));
    }),
    SEEDED,
  );
});

test.each([
  ['is missing', () => undefined],
  ['is cut short', (text) => text.slice(0, -9)],
  ['has another shape', (text) => text.replace('"stars"', '"suns"')],
  ['is in another format', (text) => `9${text}`],
  ['is of other skills', (text) => text.replace(' ', ' 1')],
  ['is from before the latest game', (text) => text.replace(' 20 {', ' 10 {')],
])('evidence that %s is not used', (_, spoil) => {
  const pupil = storedOn(0, { ...EMPTY_SUMMARY, totalAnswered: 20 });
  expect(readEvidence(pupil)).not.toBeNull();
  expect(readEvidence({ ...pupil, evidence: spoil(pupil.evidence) })).toBeNull();
});

test('a child who has met everything takes under 600 bytes, and under 16 kB if all was missed', () => {
  const size = (mark) =>
    evidenceText({ ...EMPTY_SUMMARY, recall: recallOf(everything().map(mark)) }, dayAt(0)).length;
  expect(size(slow)).toBeLessThan(600);
  expect(size(miss)).toBeLessThan(16_000);
});
