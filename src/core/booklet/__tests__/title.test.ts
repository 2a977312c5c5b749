import fc from 'fast-check';
import { bookletFileName, readBookletTitle } from '..';

describe('readBookletTitle', () => {
  it('tidies spaces and accents', () => {
    expect(readBookletTitle('  Zoe\u0308’s \n sums ')).toEqual({ ok: true, value: 'Zoë’s sums' });
  });

  it.each(['W', '算', '🐸'])('takes 60 of %s and refuses 61', (character) => {
    expect(readBookletTitle(character.repeat(60)).ok).toBe(true);
    expect(readBookletTitle(character.repeat(61))).toEqual({ ok: false, reason: 'tooLong' });
  });

  it('refuses a blank title', () => {
    expect(readBookletTitle(' \u200B ')).toEqual({ ok: false, reason: 'empty' });
  });
});

describe('bookletFileName', () => {
  it.each([
    ['Tables practice', 'Tallyhop - Tables practice.pdf'],
    ['Week 1.2: 7× (hard)', 'Tallyhop - Week 1.2 7× (hard).pdf'],
    ["Łucja's <b>sums</b> & more", "Tallyhop - Łucja's b sums b & more.pdf"],
    ['算数の練習', 'Tallyhop - 算数の練習.pdf'],
    ['गुणा अभ्यास', 'Tallyhop - गुणा अभ्यास.pdf'],
    ['../../sums', 'Tallyhop - sums.pdf'],
    ['100% #1?', 'Tallyhop - 100 1.pdf'],
    ['Sums.', 'Tallyhop - Sums.pdf'],
    ['???', 'Tallyhop.pdf'],
  ])('names %p %p', (title, name) => {
    expect(bookletFileName(title)).toBe(name);
  });

  it('is one safe name within 255 bytes for any title', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), (title) => {
        const name = bookletFileName(title);
        expect(name).toMatch(/^Tallyhop[^\\/:*?"<>|#%\p{Cc}\p{Cs}]*\.pdf$/u);
        expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
      }),
      { seed: 7, examples: [['𠮷'.repeat(60)], ['셈'.repeat(60)], ['a\\/:*?"<>|#%\0\uD800b']] },
    );
  });
});
