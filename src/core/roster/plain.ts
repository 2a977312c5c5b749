import { isFootnote, isTitle, withoutClutter } from './clutter';
import type { FirstNameTest } from './firstNames';
import { readHeadings } from './headings';
import type { Listing } from './listing';
import { isInitial, splitName, startWithSurnames } from './names';
import { filled, type Row, type Sheet } from './rows';

/** Whether each cell is a child, or a row is one child with the first name in one of two places. */
type Layout = 'eachCell' | 'givenFirst' | 'surnameFirst' | 'unknown';

/** The children in a list that has no columns named. Null if only a heading could tell. */
export function listPlain(
  { delimiter, rows }: Sheet,
  isFirstName: FirstNameTest,
  reversed = false,
): Listing[] | null {
  const named = withoutLabels(nameRows(rows, isFirstName));
  const table = named.map(filled);
  const layout = reversed ? 'surnameFirst' : layoutOf(table, delimiter, isFirstName);
  if (layout === 'unknown' && table.filter((cells) => cells.length > 1).length > 1) return null;
  const surnameFirst = reversed || startWithSurnames(table.flat(), isFirstName);

  function listCell(line: number, cell: string, text = cell): Listing[] {
    return cell
      .split(/(?:^| )and /i)
      .filter(Boolean)
      .map((name) => ({
        line,
        text: name === cell ? text : name,
        found:
          name.split(' ').filter(isFirstName).length > 2
            ? 'oneOrTwo'
            : splitName(name, surnameFirst),
      }));
  }

  return rows.flatMap(({ line, text, cells: raw }): Listing[] => {
    const cells = table[named.findIndex((row) => row.line === line)] ?? [];
    const [one, other] = cells;
    if (!one) return [{ line, text, found: readHeadings(raw) ? 'heading' : 'notAName' }];
    if (!other) return listCell(line, one, text);
    if (layout === 'unknown') return [{ line, text, found: 'oneOrTwo' }];
    if (layout === 'eachCell') return cells.flatMap((cell) => listCell(line, cell));
    const inOrder = layout === 'givenFirst' ? [other, one] : [one, other];
    return [{ line, text, found: splitName(inOrder.join(',')) }];
  });
}

/** The rows that hold names, with all else in them blanked. */
function nameRows(rows: Row[], isFirstName: FirstNameTest): Row[] {
  const isHeading = (cells: string[]) => readHeadings(cells) && !cells.some(isFirstName);
  // A child's row may start with the name of their class.
  const isTitleRow = ([first = '', ...rest]: string[]) => isTitle(first) && !rest.some(isFirstName);
  const named = rows
    .filter(({ text, cells }) => !isFootnote(text) && !isHeading(cells))
    .filter(({ cells }) => !isTitleRow(cells.filter(withoutClutter)))
    .map((row) => ({ ...row, cells: row.cells.map(withoutClutter) }))
    .filter((row) => filled(row).length > 0);

  // One word that stands apart above whole names, such as "Robins", is what the class is called.
  const [top, ...below] = named;
  const [next, third] = below;
  const isWhole = (row: Row) => filled(row).join(' ').includes(' ');
  const standsApart = top && next && next.line > top.line + 1 && third?.line === next.line + 1;
  return standsApart && !isWhole(top) && !top.cells.some(isFirstName) && below.every(isWhole)
    ? below
    : named;
}

/** Blanks the columns that sort children rather than name them, such as their class or sex. */
function withoutLabels(rows: Row[]): Row[] {
  const labels = (rows[0]?.cells ?? []).map((_, place) => {
    const values = rows.map(({ cells }) => cells[place]?.toLowerCase()).filter(Boolean);
    if (values.length < 2) return false;
    const kinds = new Set(values).size;
    const repeats = kinds === 1 || kinds * 4 <= values.length;
    // Of two columns, one that repeats may be the first name of two Mias, or the surname of twins.
    const canSpare = values.length > 3 || filled(rows[0]!).join(' ').split(' ').length > 2;
    return (repeats && canSpare) || values.every((value) => /^[mf]$/.test(value!));
  });
  const kept = rows.map((row) => ({
    ...row,
    cells: row.cells.filter((_, place) => !labels[place]),
  }));
  return kept.every((row) => filled(row).length > 0) ? kept : rows;
}

function layoutOf(table: string[][], delimiter: string, isFirstName: FirstNameTest): Layout {
  const wide = table.filter((cells) => cells.length > 1);
  const known = (place: number) => wide.filter((cells) => isFirstName(cells[place])).length;
  const [left, right] = [known(0), known(1)];

  if (wide.flat().every((cell) => cell.includes(' '))) return 'eachCell';
  if (wide.length === 1 && wide[0]!.length > 2) return 'eachCell';
  if (wide.every((cells) => isInitial(cells[1]!))) return 'givenFirst';
  if (Math.min(left, right) * 2 > wide.length) return 'eachCell';
  if (wide.some((cells) => cells.length > 2)) {
    const mixed = [left, right, known(2)].filter((count) => count * 2 >= wide.length).length > 1;
    return mixed && left > 0 ? 'eachCell' : 'unknown';
  }
  if (wide.length === 1) return right > 0 && delimiter === ',' ? 'surnameFirst' : 'unknown';
  // One surname such as Oliver is too little to overturn the usual meaning of a comma.
  if (left > right * 2) return left > 1 || delimiter !== ',' ? 'givenFirst' : 'unknown';
  return right > left * 2 || delimiter === ',' ? 'surnameFirst' : 'unknown';
}
