import fc from 'fast-check';
import { paperFileName } from '..';

describe('paperFileName', () => {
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
    expect(paperFileName(title)).toBe(name);
  });

  it('is one safe name within 255 bytes for any title', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), (title) => {
        const name = paperFileName(title);
        expect(name).toMatch(/^Tallyhop[^\\/:*?"<>|#%\p{Cc}\p{Cs}]*\.pdf$/u);
        expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
      }),
      { seed: 7, examples: [['𠮷'.repeat(60)], ['셈'.repeat(60)], ['a\\/:*?"<>|#%\0\uD800b']] },
    );
  });
});
