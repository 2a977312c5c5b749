import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';

// Jest can't change its own time zone, so the rule runs in a process that has another.
function readDueDate(TZ, now, dueDate) {
  const draft = { title: 'Doubles', questionCount: '10', assignees: 'all', dueDate };
  const contents = `import { readTaskDraft } from './src/core/classroom';
    console.log(JSON.stringify(readTaskDraft(${JSON.stringify(draft)}, ${Date.parse(now)})));`;
  const built = buildSync({ stdin: { contents, resolveDir: '.' }, bundle: true, write: false });
  const options = { input: built.outputFiles[0].text, env: { TZ }, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, options));
}

test.each([
  ['America/Los_Angeles', '23:30', '-08:00'],
  ['Pacific/Auckland', '00:30', '+13:00'],
])('today is the teacher’s own in %s at %s', (zone, time, offset) => {
  const now = `2027-01-15T${time}${offset}`;
  const endOfToday = Date.parse(`2027-01-15T23:59:59.999${offset}`);
  expect(readDueDate(zone, now, '2027-01-15').value.dueAt).toBe(endOfToday);
  expect(readDueDate(zone, now, '2027-01-14').problems).toEqual({ dueDate: 'past' });
});
