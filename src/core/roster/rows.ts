import Papa from 'papaparse';
import { tidyText } from '../input';

export interface Row {
  /** Counted from 1, blank lines included, as the teacher sees them. */
  line: number;
  text: string;
  cells: string[];
}

export interface Sheet {
  delimiter: string;
  /** Those with something in them. */
  rows: Row[];
}

/** A comma comes last, because it also stands inside "Price, Ava". */
const DELIMITERS = ['\t', ';', '|', ','];
const NO_QUOTING = '\uFFFF';
/** Far longer than any name, and short enough for every pattern to be quick. */
const LONGEST_CELL = 120;
const QUOTED = /^["“”„«'‘]+(.*?)["“”»'’]+$/;

/** Splits pasted text into cells, by whichever separator it uses. */
export function readSheet(pasted: string): Sheet {
  const text = pasted
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/[\uFF01-\uFFEF]+/g, (wide) => wide.normalize('NFKC'))
    .replace(/[、،]/g, ',')
    .replace(/؛/g, ';');
  // A spreadsheet that holds each whole line in one cell quotes the separators too.
  const unwrapped = text.replace(/^"(.*)"$/gm, (_, line: string) => line.replace(/""/g, '"'));
  return bestSplit(text) ?? bestSplit(unwrapped) ?? split(text, ',');
}

function bestSplit(text: string): Sheet | undefined {
  const sheets = DELIMITERS.filter((delimiter) => text.includes(delimiter)).map((delimiter) =>
    split(text, delimiter),
  );
  const divided = sheets.map(({ rows }) => rows.filter((row) => filled(row).length > 1).length);
  return sheets.find((_, place) => divided[place]! * 2 > Math.max(...divided));
}

function split(text: string, delimiter: string, quoteChar = '"'): Sheet {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, quoteChar, newline: '\n' });
  // A quotation mark that was typed and never closed would swallow the names after it.
  if (errors.length > 0 && quoteChar !== NO_QUOTING) return split(text, delimiter, NO_QUOTING);

  let nextLine = 1;
  const rows = data.flatMap((raw) => {
    const line = nextLine;
    nextLine += raw.join('').split('\n').length;
    const cells = raw.map((cell) => cell && tidyCell(cell));
    const shown = cells.filter(Boolean).join(delimiter === ',' ? ', ' : ' · ');
    return /[\p{L}\p{N}]/u.test(shown) ? [{ line, text: shown, cells }] : [];
  });
  return { delimiter, rows };
}

function tidyCell(cell: string): string {
  return tidyText(cell.trim().slice(0, LONGEST_CELL))
    .replace(/^[,;| ]+|[,;| ]+$/g, '')
    .replace(QUOTED, '$1')
    .trim();
}

export function filled({ cells }: Pick<Row, 'cells'>): string[] {
  return cells.filter(Boolean);
}
