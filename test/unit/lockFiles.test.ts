import { readFileSync } from 'node:fs';
import deployed from '../../functions/package-lock.json';
import { dependencies } from '../../functions/package.json';
import tested from '../../package-lock.json';

const releases = ({ packages }) =>
  Object.entries(packages)
    .filter(([place]) => place !== '')
    .map(([place, { version }]) => `${place.split('node_modules/').at(-1)}@${version}`);

test('the functions deploy with only the releases that the tests ran on', () => {
  expect(deployed.packages[''].dependencies).toEqual(dependencies);
  const known = new Set(releases(tested));
  expect(releases(deployed).filter((release) => !known.has(release))).toEqual([]);
});

test.each(['package-lock.json', 'functions/package-lock.json'])('%s names no registry', (file) => {
  expect(readFileSync(file, 'utf8')).not.toContain('"resolved"');
});
