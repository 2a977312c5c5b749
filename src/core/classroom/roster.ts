import { nicknameKey, readNickname, tidyText, type NicknameProblem } from '../input';
import { MOST_CLASS_PUPILS } from './limits';

export interface RosterProblem {
  /** Counted from 1, blank lines included, as the teacher sees them. */
  line: number;
  text: string;
  reason: NicknameProblem | 'heading' | 'repeated' | 'taken' | 'overLimit';
}

export type RosterReading =
  | { ok: true; value: string[] }
  | { ok: false; reason: 'empty' | 'tooLong' | 'badLines'; problems: RosterProblem[] };

const LONGEST_PASTE = 10_000;
const COLUMN_HEADING =
  /^(((first|fore|nick|full|given|pupil|student|child)('s)? ?)?names?|pupils?|students?)$/;
const QUOTED_CELL = /(^|\t)[^\S\t\n]*"([^"]*)"[^\S\t\n]*(?=\t|$)/gm;

/** Reads nicknames pasted one per line, for a class that already has `takenNicknames`. */
export function readRoster(pasted: string, takenNicknames: readonly string[]): RosterReading {
  if (pasted.length > LONGEST_PASTE) return { ok: false, reason: 'tooLong', problems: [] };

  const taken = new Set(takenNicknames.map(nicknameKey));
  const room = MOST_CLASS_PUPILS - takenNicknames.length;
  const names = new Map<string, string>();
  const problems: RosterProblem[] = [];

  for (const row of filledRows(pasted)) {
    const name = readNickname(row.text);
    const key = nicknameKey(row.text);
    if (!name.ok) problems.push({ ...row, reason: name.reason });
    else if (COLUMN_HEADING.test(key)) problems.push({ ...row, reason: 'heading' });
    else if (taken.has(key)) problems.push({ ...row, reason: 'taken' });
    else if (names.has(key)) problems.push({ ...row, reason: 'repeated' });
    else if (names.size >= room) problems.push({ ...row, reason: 'overLimit' });
    else names.set(key, name.value);
  }

  if (problems.length > 0) return { ok: false, reason: 'badLines', problems };
  if (names.size === 0) return { ok: false, reason: 'empty', problems };
  return { ok: true, value: [...names.values()] };
}

function filledRows(pasted: string): { line: number; text: string }[] {
  // A spreadsheet quotes a cell that holds a line break. Such a break is kept as \r, so that it
  // counts as a line without ending the row.
  const rows = pasted
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(QUOTED_CELL, (_, before: string, cell: string) => before + cell.replace(/\n/g, '\r'))
    .split('\n');

  let nextLine = 1;
  return rows.flatMap((row) => {
    const found = { line: nextLine, text: tidyText(row) };
    nextLine += row.split('\r').length;
    return found.text === '' ? [] : [found];
  });
}
