import { MOST_CLASS_PUPILS } from '../classroom';
import type { Reading } from '../input';
import { checkRoster, LONGEST_ROSTER, type RosterDraft, type RosterEntry } from './check';
import { firstNameTest, type FirstNameTest } from './firstNames';
import { listHeaded } from './headed';
import { readHeadings } from './headings';
import type { Listing } from './listing';
import { chooseNicknames } from './nicknames';
import { listPlain } from './plain';
import { filled, readSheet, type Sheet } from './rows';

export type RosterRefusal =
  'empty' | 'tooLong' | 'tooMany' | 'noFirstNames' | 'needsHeading' | 'sideBySide';

const MOST_ROWS = MOST_CLASS_PUPILS * 3;

/** Turns a pasted class list into nicknames, for a class that already has `takenNicknames`. */
export function readRoster(
  pasted: string,
  takenNicknames: readonly string[],
): Reading<RosterRefusal, RosterEntry[]> {
  if (pasted.length > LONGEST_ROSTER) return { ok: false, reason: 'tooLong' };
  const sheet = readSheet(pasted);
  if (sheet.rows.length === 0) return { ok: false, reason: 'empty' };
  if (sheet.rows.length > MOST_ROWS) return { ok: false, reason: 'tooMany' };

  const listings = list(sheet, firstNameTest(takenNicknames));
  if (typeof listings === 'string') return { ok: false, reason: listings };
  const names = listings.flatMap(({ found }) => (typeof found === 'string' ? [] : found));
  if (names.length > MOST_CLASS_PUPILS) return { ok: false, reason: 'tooMany' };

  const namings = chooseNicknames(names, takenNicknames);
  const drafts = listings.map(({ found, ...place }): RosterDraft => {
    if (typeof found !== 'string') return { ...place, ...namings.get(found)! };
    return {
      ...place,
      nickname: '',
      ...(found === 'oneOrTwo' ? { unclear: true } : { skipped: found }),
    };
  });
  if (drafts.every(({ skipped }) => skipped)) return { ok: false, reason: 'noFirstNames' };
  return { ok: true, value: checkRoster(drafts, takenNicknames) };
}

function list(sheet: Sheet, isFirstName: FirstNameTest): Listing[] | RosterRefusal {
  const { rows } = sheet;
  // The row that names most columns, since a title above it may be "Pupils".
  const counts = rows.map(({ cells }) =>
    cells.some(isFirstName) ? 0 : Object.keys(readHeadings(cells) ?? {}).length,
  );
  const most = Math.max(...counts);
  if (most === 0) return listPlain(sheet, isFirstName) ?? 'needsHeading';

  const at = counts.indexOf(most);
  const heading = rows[at]!;
  const columns = readHeadings(heading.cells)!;
  if (most === 1 && 'family' in columns) return 'noFirstNames';
  const names = heading.cells[columns.given ?? columns.full ?? -1];
  if (heading.cells.filter((cell) => cell === names).length > 1) return 'sideBySide';

  // Sorting a sheet can move its heading down among the names.
  const sorted = rows.slice(0, at).some(({ cells }) => isFirstName(cells[columns.given ?? -1]));
  const from = sorted ? 0 : at;
  const titles = rows
    .slice(0, from)
    .map(({ line, text }): Listing => ({ line, text, found: 'notAName' }));
  const body = rows.slice(from);
  const children =
    filled(heading).length > 1
      ? listHeaded(heading, columns, body, isFirstName)
      : listPlain({ ...sheet, rows: body }, isFirstName, 'reversed' in columns);
  return children ? [...titles, ...children] : 'needsHeading';
}
