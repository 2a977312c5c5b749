import { readRoster } from '..';

const names = (count) =>
  Array.from({ length: count }, (_, n) => `Kid${String.fromCharCode(97 + n / 26, 97 + (n % 26))}`);

test('28 names from a spreadsheet come out clean', () => {
  const pasted = `\uFEFF${names(28).join(' \t\r\n\r\n\t ')}\r\n`;
  expect(readRoster(pasted, [])).toEqual({ ok: true, value: names(28) });
});

test.each([
  ['Ana\rBen\nCy', ['Ana', 'Ben', 'Cy']],
  ['\uFEFF"Ana"\r\n "O’Neil" \t\r\n""', ['Ana', 'O’Neil']],
  ['"Anne\r\nMarie"\nSam\t"B"', ['Anne Marie', 'Sam B']],
  ['Zoe\u0308\n美咲', ['Zoë', '美咲']],
])('reads %j', (pasted, value) => {
  expect(readRoster(pasted, [])).toEqual({ ok: true, value });
});

test('every problem is given with the line that the teacher sees', () => {
  expect(readRoster('"Ana\n"\n\nB3n\nANA\nłucja\n"Cy\nX', ['Łucja']).problems).toEqual([
    { line: 4, text: 'B3n', reason: 'notLetters' },
    { line: 5, text: 'ANA', reason: 'repeated' },
    { line: 6, text: 'łucja', reason: 'taken' },
    { line: 7, text: '"Cy', reason: 'notLetters' },
    { line: 8, text: 'X', reason: 'tooShort' },
  ]);
});

test('names past the sixtieth place are pointed out', () => {
  expect(readRoster('Ana\nBen', names(58)).ok).toBe(true);
  expect(readRoster('Ana\nBen', names(59)).problems).toEqual([
    { line: 2, text: 'Ben', reason: 'overLimit' },
  ]);
});

test('no names, or far too much text, is refused as a whole', () => {
  expect(readRoster(' \n\t\n', []).reason).toBe('empty');
  expect(readRoster('Ana\n'.repeat(1e6), []).reason).toBe('tooLong');
});

test.each(['Name', 'First name', 'FORENAME', 'Pupils', 'Child’s name'])(
  'the column heading %s does not become a pupil',
  (text) => {
    expect(readRoster(`${text}\r\nLia\r\nNamid`, []).problems).toEqual([
      { line: 1, text, reason: 'heading' },
    ]);
  },
);
