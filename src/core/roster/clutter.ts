// What a register holds besides names.

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const SPELT_DATE = new RegExp(
  `(?:\\b[a-z]{3,6}day,? )?\\b(?:${DAY}[ -]${MONTH}[ ,-]+\\d{2,4}|${MONTH} (?:${DAY},? )?\\d{4})`,
  'gi',
);
const NUMBERING =
  /^(?:[^\p{L}\p{N}]*(?:\d+(?:[.):-]+| )|[a-z]\))|(?:o|[a-z]\.) (?=\p{Lu}))?[^\p{L}\p{N}]*/u;
const REMARK = / [-–—] .*/;
/** An address, a number, or a code such as 4B, Y4 or a pupil number. "B3n" is a mistyped name. */
const DATA_WORD = /@|^\P{L}*$|^\P{L}*\d|^\p{L}{1,2}\d+\p{Lu}*$|\d{3}/u;
const DATA_CELL =
  /^(?:(?:fe)?male|boy|girl|yes|no|true|false|present|absent|late|n\/a|none|null|(?:year|yr|grade|class|room) \d.*)$/i;

const TITLE_WORD =
  /(?:^|[^\p{L}\p{M}])(?:regist(?:er|ration)|class(?:list|room)?|roster|group|school|primary|academy|reception|term|maths?|attendance|report|teachers?|pupils|students|classmates|children|names|boys|girls)(?![\p{L}\p{M}])|\b(?:year|grade) \d|\d(?:st|nd|rd|th) grade|(?:pupil|student|name|^) ?list\b|:$/iu;
const FOOTNOTE =
  /^```|^\P{L}*(?:(?:(?:sub|grand )?totals?|count|sum(?= *$)|average|points|number|(?:fe)?males|printed|generated|exported|created|updated|source|notes?|date|mrs?|ms|miss|mx|dr)(?![\p{L}\p{M}])|(?:page|table|set|week|room) \d|sep=)/iu;

/** A total, a page number, the teacher's name or the like. */
export function isFootnote(text: string): boolean {
  return FOOTNOTE.test(text);
}

export function isTitle(text: string): boolean {
  return isFootnote(text) || TITLE_WORD.test(text);
}

/** What is left of a cell without its bullet, number, dates and codes. */
export function withoutClutter(cell: string): string {
  if (DATA_CELL.test(cell)) return '';
  const words = cell
    .replace(SPELT_DATE, '')
    .replace(NUMBERING, '')
    .replace(REMARK, '')
    .replace(/ & /g, ' and ')
    .replace(/ ?, ?/g, ', ')
    .split(' ');
  // A name is the first run of words. Whatever follows a number or a code is about the child.
  const [name = ''] = words
    .map((word) => (DATA_WORD.test(word) ? '\n' : word))
    .join(' ')
    .trim()
    .split('\n');
  return name.replace(/(?:(?:^| )[js]n?r\.?)?[,*† ]*$/i, '');
}
