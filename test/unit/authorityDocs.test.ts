import { readFileSync } from 'node:fs';
import { AUTHORITY, PARTIES } from '@/core';

test('docs/profiles.md prints the table of who may do what', () => {
  const [table] = readFileSync('docs/profiles.md', 'utf8').match(/^\| Action.*\n(\|.*\n)+/m);
  const lines = table.trim().toLowerCase().replace(/[ `]/g, '').split('\n').slice(2);
  expect(lines.map((line) => line.split('|').slice(1, 5).join())).toEqual(
    Object.entries(AUTHORITY).map(([action, row]) =>
      [action, ...PARTIES.map((party) => row[party])].join().toLowerCase(),
    ),
  );
});
