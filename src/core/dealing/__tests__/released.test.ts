import { createHash } from 'node:crypto';
import { dealQuestions } from '..';
import released from '../../../../test/fixtures/format-1/questions.json';
import tablet from '../../../../test/fixtures/format-1/tablet.json';
import { dealSheets } from '../../booklet/sheets';
import { SKILLS } from '../../skills';
import skillDeals from './skillDeals.json';

const digestOf = (questions) =>
  createHash('sha256')
    .update(questions.map(({ a, op, b }) => `${a} ${op} ${b}`).join())
    .digest('hex')
    .slice(0, 16);

// When one of these fails, put the catalogue or the dealer back as it was.
test('every plain deal is what 1.0 dealt', () => {
  const plain = released.deals.filter(({ table }) => table === null);
  expect(plain).toHaveLength(30);
  expect(plain.map(dealQuestions).map(digestOf)).toEqual(plain.map(({ digest }) => digest));
});

test('the booklets that 1.0 stored have the same questions', () => {
  const digests = JSON.parse(tablet['tallyhop/booklets']).data.recent.map((booklet) => [
    booklet.id,
    digestOf(dealSheets(booklet).flatMap(({ questions }) => questions)),
  ]);
  expect(Object.fromEntries(digests)).toEqual(released.booklets);
});

test('each skill deals what it dealt when it was released', () => {
  const digests = SKILLS.map(({ id, operation, level }) => {
    const questions = dealQuestions({ operation, level, skills: [id], count: 400, seed: 2027 });
    return [id, digestOf(questions)];
  });
  expect(Object.fromEntries(digests)).toEqual(skillDeals);
});

test('several skills take the same turns in every release', () => {
  const skills = ['make-10', 'times-3', 'times-8', 'add-big'];
  const questions = dealQuestions({ operation: 'mixed', level: 6, skills, count: 400, seed: 2027 });
  expect(digestOf(questions)).toBe('6f7709ed990b175e');
});
