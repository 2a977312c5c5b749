import { isTitle, withoutClutter } from './clutter';
import type { FirstNameTest } from './firstNames';
import { readHeadings, type Columns } from './headings';
import type { Listing } from './listing';
import { nameFromParts, splitName, startWithSurnames, type Name } from './names';
import { filled, type Row } from './rows';

/** The children in the rows beneath a row of headings. */
export function listHeaded(
  heading: Row,
  columns: Columns,
  rows: Row[],
  isFirstName: FirstNameTest,
): Listing[] {
  const wholeAt = columns.reversed ?? columns.full;
  const cellAt = ({ cells }: Row, place = -1) => withoutClutter(cells[place] ?? '');

  function wholeName(row: Row): string {
    // "Price, Ava" without quotation marks spills into the next column.
    const spills = wholeAt !== undefined && filled(row).length > heading.cells.length;
    return spills ? `${cellAt(row, wholeAt)}, ${cellAt(row, wholeAt + 1)}` : cellAt(row, wholeAt);
  }
  const surnameFirst = 'reversed' in columns || startWithSurnames(rows.map(wholeName), isFirstName);

  function nameIn(row: Row): Name {
    const whole = splitName(wholeName(row), surnameFirst);
    const family = cellAt(row, columns.family);
    const given = cellAt(row, columns.preferred) || cellAt(row, columns.given);
    // Beside a column of first names, a "Name" of one word is the surname.
    if ('given' in columns) return nameFromParts(given, family || whole.family || whole.given);
    if (given) return nameFromParts(given, family || whole.family);
    return family ? nameFromParts(wholeName(row), family) : whole;
  }

  function find(row: Row): Listing['found'] {
    if (JSON.stringify(readHeadings(row.cells)) === JSON.stringify(columns)) return 'heading';
    const named = filled({ cells: Object.values(columns).map((place) => row.cells[place] ?? '') });
    if (!named.some(withoutClutter) || isTitle(named.join(' '))) return 'notAName';
    if (/^totals?\b/i.test(row.text)) return 'notAName';
    const name = nameIn(row);
    // With no surname to hold it against, a second word may be one.
    return name.family ? name : splitName(name.given);
  }

  return rows.map((row) => ({ line: row.line, text: row.text, found: find(row) }));
}
