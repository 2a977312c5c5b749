import fc from 'fast-check';
import { checkRoster, LONGEST_ROSTER, readRoster } from '..';
import { nicknameKey, readNickname } from '../../input';

const kids = (count) =>
  Array.from({ length: count }, (_, n) => `Kid${String.fromCharCode(97 + n / 26, 97 + (n % 26))}`);

/** New pupils by name, those in the class after "=", and problems after "!". */
function told(entries) {
  return entries
    .filter(({ state }) => state !== 'ignored')
    .map(
      ({ state, nickname, reason }) =>
        ({ new: nickname, present: `=${nickname}` })[state] ?? `!${reason}`,
    )
    .join(', ');
}

function read(pasted, taken = []) {
  const reading = readRoster(pasted, taken);
  return reading.ok ? told(reading.value) : reading.reason;
}

const LISTS = [
  ...[
    'Name\nAva\nNoah',
    'Robins register\nAva\nNoah',
    'Robins register\n\nFirst name\tLast name\nAva\tPrice\nNoah\tOkafor',
    'Ava Price\nNoah Okafor',
    'Price, Ava\nOkafor, Noah',
    '1. Ava\n2. Noah',
    '- Ava\n- Noah',
    '\uF0B7\tAva Price\n•\tNoah Okafor',
    '1)\tAva Rose Price\n(2)\tNoah Okafor - new',
    'Ava\tPrice\nNoah\tOkafor',
    'Price Ava\nOkafor Noah',
    'Ava, Noah',
    'Ava & Noah',
    'Willow Class\nAva\nNoah',
    'Robins Year 4\nPupil list\nAva Price 4B F\nNoah Okafor Jr. 4B M',
    'Child, Ava\nLast, Noah',
    'Henry, Ava\nGeorge, Noah',
    '```csv\nＰｒｉｃｅ,Ａｖａ\nOkafor,Noah\n```',
    'Ava Price, Noah Okafor',
    'Name\nPrice, Ava\nOkafor, Noah',
    'First name\nAva Price\nNoah Okafor',
    'Year 4\nMrs Hill\nMonday 4 January 2027\nGirls:\nAva\nBoys:\nNoah\nTotal: 2\nPage 1 of 1',
    '17,Price,Ava,F,12 March 2018,Robins\n18,Okafor,Noah,M,01/02/2018,Robins',
    'Ava Price <ava@school.example>; Noah Okafor <noah@school.example>',
    'Teachers\nSarah Hill\nStudents\n2 students\nAva Price\nNoah Okafor',
    'Last Name,First Name,Email Address,Quiz\nDate,,,4 Jan\nPoints,,,10\nClass average,,,7\nPrice,Ava,a@b.example,8\nOkafor,Noah,n@b.example,6',
    'Surname Forename\tGender\tReg\nPrice Ava\tF\t4B\nOkafor Noah\tM\t4B\nMales: 1\tFemales: 1\t',
    'Student\tYear Group\tGuardian First Name\nPrice Ava\tYear 4\tSarah\nOkafor Noah\tYear 4\tJohn',
    'UPN,Legal_Surname,Legal_Forename,Middle name(s)\nA8012,Price,Ava,Rose\nA8013,Okafor,Noah,\nTotal,2,,',
    'Nom;Prénom\nPrice;Ava\nOkafor;Noah',
    'Ava,Price\nFirst name,Surname\nNoah,Okafor',
  ].map((list) => [list, 'Ava, Noah']),
  ['Ava, Noah, Priya', 'Ava, Noah, Priya'],
  ['Ava\tNoah\tPriya', 'Ava, Noah, Priya'],
  ['Ava, Noah, Wren,\nBen, Kofi', 'Ava, Noah, Wren, Ben, Kofi'],
  ['Mia S.\nMia T.', 'Mia S, Mia T'],
  ['Mia Stone\nMia Turner', 'Mia S, Mia T'],
  ['Stone, Mia\nSmith, Mia', 'Mia St, Mia Sm'],
  ['ID,Surname,Given name,Known as\n17,Price,Ava,\n18,Ng,Benjamin,Ben', 'Ava, Ben'],
  ['Forename,Surname,Prefered name\nMary Jane,Page,n/a\nBenjamin,Ng,Ben Ng', 'Mary Jane, Ben'],
  ['Łucja Nowak\nZoe\u0308 O’Neil\nJean-Luc de la Tour\nİpek Kaya', 'Łucja, Zoë, Jean-Luc, İpek'],
  [
    'Νίκος Παππάς\nОля Коваль\nمحمد علي\n佐藤 美咲\n王小明\n김민준',
    'Νίκος, Оля, محمد, 美咲, 小明, 민준',
  ],
  ['1 May\n2 April Price\n3 Ava List', 'May, April, Ava'],
];

const eachLine = (change) => (list) => list.split('\n').map(change).join('\n');
const separated = (by) => (list) => list.replace(/\t|[,;] ?/g, by);
const VARIANTS = Object.entries({
  'as it is': (list) => list,
  tabs: separated('\t'),
  commas: separated(','),
  semicolons: separated(';'),
  'Windows line ends': (list) => `\uFEFF${list.replace(/\n/g, '\r\n')}\r\n`,
  'old Mac line ends': (list) => list.replace(/\n/g, '\r'),
  capitals: (list) => list.toUpperCase(),
  'small letters': (list) => list.toLowerCase(),
  'quoted cells': (list) => list.replace(/[^\t,;\n]+/g, '"$&"'),
  'quoted lines': eachLine((line) => `"${line}"`),
  'empty rows': (list) => `\n${list.replace(/\n/g, '\n\n \t\n')}\n,,\n`,
  'an empty last column': eachLine((line) => `${line}\t`),
  'non-breaking spaces': eachLine((line) => ` ${line} `.replace(/ /g, '\u00A0')),
});

describe.each(LISTS)('%j', (list, names) => {
  test('gives its names however it was saved', () => {
    const results = VARIANTS.map(([how, vary]) => `${how}: ${read(vary(list))}`);
    expect(results).toEqual(VARIANTS.map(([how]) => `${how}: ${names}`));
  });

  test('adds nobody the second time', () => {
    expect(read(list, names.split(', '))).toBe(`=${names.replace(/, /g, ', =')}`);
  });
});

test.each([
  ['PRICE Wren\nVAN DER BERG Kofi\nTariq NG\nAJ Hart', 'Wren, Kofi, Tariq, AJ'],
  ['Benjamin (Ben) Ng\nRobert "Bob" Hart\nAva Price (EAL)\nMcKenzie', 'Ben, Bob, Ava, McKenzie'],
  ['Robins\n\nWren Price\nKofi Okafor', 'Wren, Kofi'],
  ['Name,Form\n"Price, Wren",4B\nOkafor, Kofi,4B', 'Wren, Kofi'],
  ['"Wren\nKofi\nTariq', 'Wren, Kofi, Tariq'],
  ['No Surname Forename DOB\n1 Price Wren 01/02/2018\n2 Okafor Kofi 01/03/2018', 'Wren, Kofi'],
  ['Child, Wren\nPrice, Kofi', 'Wren, Kofi'],
  ['a. Wren\nb. Kofi', 'Wren, Kofi'],
  ['Ava, Noah and Priya', 'Ava, Noah, Priya'],
  ['Ava Noah Priya Ben', '!oneOrTwo'],
  ['Name\tName\nAva\tNoah', 'sideBySide'],
  ['Wren, Kofi', '!oneOrTwo'],
  ['Ava Price\nAva Price\nB3n\nX', 'Ava, !repeated, !notLetters, !tooShort'],
  ['Mia Li\nMia Lo', 'Mia L, !repeated'],
  ['Surname,Forename\nPrice,\nHart,Ben', '!empty, Ben'],
  ['Price\tWren\nOkafor\tKofi', 'needsHeading'],
  ['Price,Ava,Rose\nOkafor,Noah,Chidi', 'needsHeading'],
  ['Surname\nPrice\nOkafor', 'noFirstNames'],
  ['ava@school.example\n17', 'noFirstNames'],
  [' \n\t\n', 'empty'],
])('%j gives %s', (pasted, result) => {
  expect(read(pasted)).toBe(result);
});

test.each([
  ['Ava Price\nNoah Okafor\nPriya Shah', ['ava', 'Noah'], '=ava, =Noah, Priya'],
  ['Mia Turner\nMia Wong\nMia Stone', ['Mia S', 'Mia T'], '=Mia T, Mia W, =Mia S'],
  ['Mia Turner', ['Mia S', 'Mia T'], '=Mia T'],
  ['Mia Wong', ['Mia S'], 'Mia W'],
  ['Mia\nMia', ['Mia S', 'Mia T'], '=Mia S, =Mia T'],
  ['Mia Stone\nMia Turner', ['Mia', 'Mia T'], '=Mia, =Mia T'],
  ['Mia Stone\nMia Turner', ['Mia'], '!whichOne, !whichOne'],
  ['Mia Stone\nMia Smith', ['Mia S'], '!whichOne, !whichOne'],
  ['Mia\nMia Turner', ['Mia'], '=Mia, Mia T'],
  ['Mia T', ['Mia'], 'Mia T'],
  ['Mary Jane Page', ['Mary Jane'], '=Mary Jane'],
  ['Price\tWren\nOkafor\tKofi', ['Wren'], '=Wren, Kofi'],
  ['Ana\nKidaa\nBen', kids(59), 'Ana, =Kidaa, !overLimit'],
])('%j beside the pupils of a class, case %#', (pasted, taken, result) => {
  expect(read(pasted, taken)).toBe(result);
});

test('saying which Mia is in the class settles the other', () => {
  const [stone, turner] = readRoster('Mia Stone\nMia Turner', ['Mia']).value;
  expect(told(checkRoster([stone, { ...turner, nickname: 'Mia' }], ['Mia']))).toBe('Mia S, =Mia');
  expect(told(checkRoster([{ ...stone, skipped: 'leftOut' }, turner], ['Mia']))).toBe('Mia T');
});

test('each entry has the line that the teacher sees', () => {
  expect(readRoster('"First\nname",Surname\n\nAva,Price', []).value).toMatchObject([
    { line: 1, text: 'First name, Surname', state: 'ignored' },
    { line: 4, text: 'Ava, Price', nickname: 'Ava', state: 'new' },
  ]);
});

test('more than a class is refused as a whole', () => {
  expect(read(kids(60).join('\n'))).toBe(kids(60).join(', '));
  expect(read(kids(61).join(','))).toBe('tooMany');
  expect(read('Ana\n'.repeat(1e6))).toBe('tooLong');
});

test('whatever is pasted, new nicknames are valid and distinct', () => {
  const piece = fc.oneof(
    fc.constantFrom(...'\n\n\t,;|"(). -1', 'Name', 'Surname', 'Known as', 'Mia', 'Stone', 'NG'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const holds = (pasted) => {
    const { value = [] } = readRoster(pasted, ['Mia']);
    const added = value.filter(({ state }) => state === 'new').map(({ nickname }) => nickname);
    expect(added.filter((name) => !readNickname(name).ok)).toEqual([]);
    expect(new Set(['Mia', ...added].map(nicknameKey)).size).toBe(added.length + 1);
  };
  const pastes = fc.array(piece, { maxLength: 40, size: 'max' }).map((all) => all.join(''));
  fc.assert(fc.property(pastes, holds), { seed: 15, numRuns: 1500 });
  for (const unit of ['"', '"a', 'ab,', ',', '\n', '(', ' 1', '\u0301', 'a\t;|,'])
    holds(`a${unit.repeat(LONGEST_ROSTER)}`.slice(0, LONGEST_ROSTER));
});
