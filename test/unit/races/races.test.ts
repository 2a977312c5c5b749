import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';

let found;

// In a process of its own, since promises are several times slower inside Jest.
beforeAll(() => {
  const entryPoints = [require.resolve('./simulate.ts')];
  const [{ text }] = buildSync({
    entryPoints,
    bundle: true,
    platform: 'node',
    write: false,
  }).outputFiles;
  found = JSON.parse(
    execFileSync(process.execPath, ['-', '10000', '16'], {
      input: text,
      maxBuffer: 1e8,
    }),
  );
});

test('in 10,000 races with cuts, late messages and restarts, both pupils see one verdict', () => {
  expect(found).toMatchObject({ races: 10_000, split: [] });
});

test('it is the verdict that the rule gives on the true timeline', () => {
  expect(found.unfair.slice(0, 3)).toEqual([]);
});

test('nobody waits more than 10 s for it, and no device goes on asking', () => {
  expect([found.stuck.slice(0, 3), found.quiet]).toEqual([[], true]);
});

test('the races end in every way, and about nine in ten have only one fair end', () => {
  expect(Object.keys(found.reasons).sort().join(' ')).toBe(
    'bothSilent disconnect draw forfeit higherScore quicker',
  );
  expect(found.open).toBeLessThan(1200);
});
