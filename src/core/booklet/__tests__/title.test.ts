import { readBookletTitle } from '..';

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
