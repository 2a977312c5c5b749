/** `full` and `reversed` hold a whole name. A `reversed` one is known to start with the surname. */
export type ColumnKind = 'preferred' | 'given' | 'family' | 'full' | 'reversed';

export type Columns = Partial<Record<ColumnKind, number>>;

const CHILD = '(?:pupil|student|child(?:ren)?|learner)s?';
const GIVEN =
  '(?:(?:first|1st|fore|given|christian)(?:names?)?|fname|prenoms?|vorname|imie|enwcyntaf)';
const FAMILY = '(?:(?:last|sur|family|second|l)names?|last|nachname|apellidos?|nazwisko|cyfenw)';
const PREFERRED = '(?:pref+er+ed|pref|chosen|usual)';

// Each is the whole heading, so "Parent's first name" and "Class name" are none of them.
const HEADINGS = Object.entries({
  preferred: `${PREFERRED}(?:name|${GIVEN})?|nicknames?|knownas(?:name)?|goesby|rufname`,
  given: GIVEN,
  family: `${PREFERRED}?${FAMILY}`,
  full: `(?:full|display)?names?(?:of${CHILD})?|${CHILD}|${GIVEN}(?:and)?${FAMILY}|nom|nombre|enw`,
  reversed: `(?:(?:full)?name)?${FAMILY}(?:and)?${GIVEN}`,
}).map(([kind, words]) => ({
  kind: kind as ColumnKind,
  pattern: new RegExp(`^(?:${CHILD})?(?:legal)?(?:${words})(?:legal|required)?$`),
}));

/** Text that is copied from a PDF has only spaces between its columns. */
const RUN_TOGETHER: typeof HEADINGS = [
  { kind: 'full', pattern: /(?:first|fore)name.*(?:last|sur)name/ },
  { kind: 'reversed', pattern: /(?:last|sur)name.*(?:first|fore)name/ },
];
const ALSO_SURNAMES = /^(?:childs?|last)$/i;

/** Where a row of headings says that the names are. Null for any other row. */
export function readHeadings(cells: readonly string[]): Columns | null {
  const columns: Columns = {};
  const alone = cells.filter(Boolean).length === 1;
  cells.forEach((cell, place) => {
    const bare = cell
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]/gu, '');
    const heading = (alone ? [...HEADINGS, ...RUN_TOGETHER] : HEADINGS).find(({ pattern }) =>
      pattern.test(bare),
    );
    if (heading) columns[heading.kind] ??= place;
  });
  const places = Object.values(columns);
  const isSurname = !alone && places.length === 1 && ALSO_SURNAMES.test(cells[places[0]!]!);
  return places.length > 0 && !isSurname ? columns : null;
}
