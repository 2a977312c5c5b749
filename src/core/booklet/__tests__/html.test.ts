import fc from 'fast-check';
import { bookletHtml, bookletPageCount } from '..';
import { LEVELS, OPERATIONS } from '../../arithmetic';

const booklet = {
  title: 'Tables practice',
  operation: 'mul',
  level: 4,
  withAnswers: true,
  seed: 1,
};

const pagesOf = (changes) =>
  bookletHtml({ ...booklet, ...changes })
    .split('<section')
    .slice(1);
const sheetsOf = (changes) =>
  pagesOf({ ...changes, withAnswers: false }).map((page) =>
    page
      .replace(/\s+/g, ' ')
      .match(/\d+ [+−×÷] \d+/g)
      .join(', '),
  );

describe('a booklet', () => {
  it.each([
    [false, 10],
    [true, 12],
  ])('with answers %p has %i pages', (withAnswers, count) => {
    expect(pagesOf({ withAnswers })).toHaveLength(count);
    expect(bookletPageCount(withAnswers)).toBe(count);
  });

  it('is the same for the same seed, with or without its key', () => {
    expect(bookletHtml(booklet)).toBe(bookletHtml({ ...booklet }));
    expect(pagesOf({ withAnswers: false })[0]).toBe(pagesOf({ withAnswers: true })[0]);
  });

  it('is the same in every release', () => {
    const sheets = sheetsOf({ seed: 2027 });
    expect(sheets[0]).toMatch(/^8 × 4, 8 × 9, 6 × 2, 8 × 6, 4 × 4, 2 × 5,/);
    expect(sheets[9]).toMatch(/^7 × 7, 3 × 2, 4 × 2, 3 × 7, 8 × 9, 9 × 6,/);
  });

  it('has ten different sheets, and shares none with the next seed', () => {
    const settings = fc.record({
      operation: fc.constantFrom(...OPERATIONS),
      level: fc.constantFrom(...LEVELS),
      seed: fc.integer({ min: 0, max: 2 ** 32 - 2 }),
    });
    fc.assert(
      fc.property(settings, (chosen) => {
        const both = [...sheetsOf(chosen), ...sheetsOf({ ...chosen, seed: chosen.seed + 1 })];
        expect(new Set(both).size).toBe(20);
      }),
      { seed: 7, numRuns: 60, examples: [[{ operation: 'div', level: 1, seed: 0 }]] },
    );
  });

  it('keeps its title as text', () => {
    const html = bookletHtml({ ...booklet, title: '</title><script>go()</script> &amp; $&' });
    const escaped = '&lt;/title&gt;&lt;script&gt;go()&lt;/script&gt; &amp;amp; $&amp;';
    expect(html).not.toContain('<script');
    expect(html).toContain(`<title>${escaped}</title>`);
    expect(html.split(`${escaped}</h1>`)).toHaveLength(13);
  });

  it('carries the fonts it is given, and refers to nothing outside itself', () => {
    const html = bookletHtml(booklet, {
      fonts: {
        display: 'data:;base64,AAAA',
        bold: 'data:;base64,BBBB',
        heavy: 'data:;base64,CCCC',
      },
    });
    expect(html).toMatch(/Fredoka; font-weight: 600[^}]+base64,AAAA/);
    expect(html).toMatch(/Nunito; font-weight: 700[^}]+base64,BBBB/);
    expect(html).toMatch(/Nunito; font-weight: 800[^}]+base64,CCCC/);
    expect(html).not.toMatch(/url\((?!data:)|href="(?!#)|src=/);
    expect(bookletHtml(booklet)).not.toContain('@font-face');
  });

  it.each([
    ['title', ' '],
    ['title', 'x'.repeat(61)],
    ['seed', -1],
    ['seed', 0.5],
    ['seed', 2 ** 32],
    ['level', 7],
    ['operation', 'pow'],
    ['skills', 'times-7'],
  ])('refuses a %s of %p by name', (name, value) => {
    const build = () => bookletHtml({ ...booklet, [name]: value });
    expect(build).toThrow(RangeError);
    expect(build).toThrow(`The ${name} `);
  });
});
