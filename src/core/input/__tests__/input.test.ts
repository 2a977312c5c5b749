import fc from 'fast-check';
import {
  byNickname,
  JOIN_CODE_ALPHABET,
  nicknameKey,
  readJoinCode,
  readNickname,
  tidyText,
} from '..';

describe('nicknames', () => {
  test.each([
    'Маша',
    'Łucja',
    'Zoë',
    'O’Neil',
    "O'Neil",
    'Anne-Marie',
    '美咲',
    'अनु',
    'Mary Jo',
    'Abcdefgh-Ijklmnop',
    'علی\u200Cرضا',
    'ශ්\u200Dරී',
    'র\u200D্যাম',
  ])('%s is accepted as typed', (name) => {
    expect(readNickname(name)).toEqual({ ok: true, value: name });
  });

  test.each([
    ['  Mary \t\u00A0Jo\n', 'Mary Jo'],
    ['Zoe\u0308', 'Zoë'],
    ['\u202ELi\u200Ba\uFEFF', 'Lia'],
  ])('%j is tidied to %s', (typed, value) => {
    expect(readNickname(typed)).toEqual({ ok: true, value });
  });

  test.each([
    ['empty', ['', '   ', '\u200B']],
    ['tooShort', ['A', 'E\u0301', 'नु', '--']],
    ['tooLong', ['A'.repeat(17), `Xx${'\u0301'.repeat(47)}`]],
    ['notLetters', ['Lia2', 'Lia🐸', '<b>Li</b>', 'a/b', 'J.R.', '\u3164\u3164', 'Lia\u1160']],
    [
      'strayPunctuation',
      ['-Lia', 'Lia’', 'Li--a', 'Li - a', '\u0301Lia', 'Li \u0301a', 'Lia\u200D'],
    ],
  ])('the reason "%s" is given', (reason, names) => {
    expect(names.map(readNickname)).toEqual(names.map(() => ({ ok: false, reason })));
  });

  test('the limits count letters and code points, not UTF-16 units', () => {
    expect(readNickname('𠮷'.repeat(16)).ok).toBe(true);
    expect(readNickname(`Xx${'\u0301'.repeat(46)}`).ok).toBe(true);
  });

  test('whatever is accepted reads the same a second time, as on the server', () => {
    const unit = fc.constantFrom(..."aZßİe美 -'’\u0301\u0323\u200D\u200B\u00AD\t");
    fc.assert(
      fc.property(fc.string({ unit }), (typed) => {
        const first = readNickname(typed);
        fc.pre(first.ok);
        expect(readNickname(first.value)).toEqual(first);
      }),
      { seed: 16, numRuns: 300 },
    );
  });

  test.each([
    ['Маша', 'МАША'],
    ['Zoë', 'ZOE\u0308'],
    ['O’Neil', "o'neil"],
    ['Дар\u02BCя', "Дар'я"],
    ['Anne\u2011Marie', 'anne-marie'],
    ['Groß', 'GROSS'],
    ['İpek', 'ipek'],
    ['Νίκος', 'ΝΊΚΟΣ'],
    ['Li\u200Da', 'Lia'],
  ])('%s and %s are the same name', (one, other) => {
    expect(nicknameKey(one)).toBe(nicknameKey(other));
  });

  test('an accent makes another name', () => {
    expect(nicknameKey('Zoë')).not.toBe(nicknameKey('Zoe'));
  });

  test('a register ignores case and accents in its order', () => {
    const pupils = ['Zoë', 'Émile', 'ada', 'Finn'].map((nickname) => ({ nickname }));
    expect(byNickname(pupils).map(({ nickname }) => nickname)).toEqual([
      'ada',
      'Émile',
      'Finn',
      'Zoë',
    ]);
  });
});

describe('class codes', () => {
  test.each(['K7M2QX', 'k7m2qx', ' k7m 2qx\n', 'K7M-2QX', 'K7M – 2QX', 'Ｋ７Ｍ２ＱＸ'])(
    '%j is K7M2QX',
    (typed) => {
      expect(readJoinCode(typed)).toEqual({ ok: true, value: 'K7M2QX' });
    },
  );

  test.each([
    [' - ', 'empty'],
    ['K7M2Q', 'wrongLength'],
    ['K7M2QXX', 'wrongLength'],
    ['K7M2Q/', 'badCharacter'],
    ['K7M2QÉ', 'badCharacter'],
  ])('%j is refused as %s', (typed, reason) => {
    expect(readJoinCode(typed)).toEqual({ ok: false, reason });
  });

  test.each([...'0O1IL'])('no code has %s', (character) => {
    expect(JOIN_CODE_ALPHABET).not.toContain(character);
    expect(readJoinCode(`K7M2Q${character.toLowerCase()}`).reason).toBe('lookAlike');
  });
});

test('a huge paste is refused, and its heap of accents is cut before it is sorted', () => {
  const heap = `a${'\u0301\u0323'.repeat(100_000)}`;
  expect(tidyText(heap).length).toBeLessThan(200);
  for (const paste of [heap, 'ab '.repeat(100_000)]) {
    expect(readNickname(paste).reason).toBe('tooLong');
    expect(readJoinCode(paste).reason).toBe('wrongLength');
  }
});
