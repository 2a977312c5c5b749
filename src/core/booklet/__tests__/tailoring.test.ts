import { bookletHtml, bookletMark, tailorBooklet } from '..';
import { factKey, factsOf, factState, factText, NO_RECALL, SKILLS, skillsOf } from '../..';
import {
  deal,
  everything,
  fact,
  miss,
  quick,
  recallOf,
  slow,
  stored,
} from '../../recall/__tests__/answers';
import { dealSheets } from '../sheets';

const known = ['times-2', 'times-5', 'times-10'].flatMap(factsOf).map(quick);
const child = (...answers) => ({ recall: recallOf(known, known, answers), startSkill: 'times-8' });
const bookletFor = (children, skill?) => ({
  title: 'Practice',
  withAnswers: true,
  seed: 2027,
  ...tailorBooklet(children, 2027, skill),
});
const sheetsOf = (booklet) => dealSheets(booklet).map(({ questions }) => questions);

const tricky = [fact(7, 'mul', 8), fact(6, 'mul', 9), fact(8, 'mul', 12)];
const lia = child(...tricky.map(miss), ...factsOf('times-3').map(slow));

describe('a booklet made for a child', () => {
  it('sets a known fact before each tricky or growing one, and has the tricky on every sheet', () => {
    const sheets = sheetsOf(bookletFor([lia]));
    expect(sheets).toHaveLength(10);
    for (const questions of sheets) {
      const states = questions.map((question) => factState(lia.recall, question)[0]).join('');
      expect(states).toMatch(/^(k[tg]){10}$/);
      expect(states.match(/t/g)).toHaveLength(3);
    }
  });

  it('takes tables from ahead of the path, but not the long sums of one wild game', () => {
    const wild = child(...tricky.map(miss), ...deal('add-big-regroup', 10).map(miss));
    const { level, mix } = bookletFor([{ ...wild, startSkill: null }]);
    expect(level).toBe(4);
    expect(mix.toLearn.slice(0, 3).map(factKey).sort()).toEqual(tricky.map(factKey).sort());
  });

  it('prints the same from storage, and in every release', () => {
    const booklet = bookletFor([lia]);
    expect(bookletHtml(stored(booklet))).toBe(bookletHtml(booklet));
    expect(bookletMark(booklet)).toBe('Set\u00A0D327');
    const mix = { toLearn: factsOf('divide-8'), easy: factsOf('add-past-10') };
    expect(
      sheetsOf({ ...booklet, mix })[9]
        .slice(0, 4)
        .map(factText),
    ).toEqual(['10 + 7', '80 ÷ 8', '7 + 6', '24 ÷ 8']);
  });
});

describe('a booklet made for a group', () => {
  it('leads with what is tricky for most, and calls nothing easy that one of them gets wrong', () => {
    const omar = child(miss(fact(8, 'mul', 12)), miss(fact(5, 'mul', 9)));
    const { mix, skills } = bookletFor([lia, omar], 'times-8');
    expect(skills).toEqual(['times-8']);
    expect(mix.toLearn.slice(0, 2).map(factKey)).toEqual(['8mul12', '7mul8']);
    for (const { recall } of [lia, omar]) {
      expect(new Set(mix.easy.map((each) => factState(recall, each)))).toEqual(new Set(['known']));
    }
  });

  it('asks pairs with their gap', () => {
    const [questions] = sheetsOf(bookletFor([lia], 'make-10'));
    expect(questions.filter(({ gap }) => gap)).toHaveLength(factsOf('make-10').length);
  });
});

it.each([
  ['has never played', NO_RECALL],
  ['knows everything', recallOf(everything().map(quick), everything().map(quick))],
  ['has missed everything', recallOf(everything().map(miss))],
])('a child who %s gets 20 different questions a sheet, on any skill or none', (_, recall) => {
  for (const skill of [undefined, ...SKILLS]) {
    const sheets = sheetsOf(bookletFor([{ recall, startSkill: null }], skill?.id));
    expect(sheets.map((sheet) => new Set(sheet.map(factKey)).size)).toEqual(Array(10).fill(20));
    if (skill) expect(skillsOf(sheets[0][1])).toContain(skill);
  }
});
