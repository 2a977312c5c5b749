import { execFileSync } from 'node:child_process';

const PATHS = 'import/no-restricted-paths';
const CASES = [
  ['src/core', "import '@/services/clock'", PATHS],
  ['src/core', "import 'react'", 'no-restricted-imports'],
  ['src/core', "import 'firebase/app'", 'no-restricted-imports'],
  ['src/core', 'Math.random()', 'no-restricted-properties'],
  ['src/core', 'Date.now()', 'no-restricted-syntax'],
  ['src/services/sync', 'Date.now()', 'no-restricted-syntax'],
  ['src/features/home', 'new Date()', 'no-restricted-syntax'],
  ['src/services/sync', "import 'firebase/auth'", 'no-restricted-imports'],
  ['src/services/server/firebase', "import 'firebase/auth'", 'nothing'],
  ['src/core', 'new Date()', 'no-restricted-syntax'],
  ['src/services', "import '@/ui/tokens'", PATHS],
  ['src/services', "import '../../test/support/memoryDisk'", PATHS],
  ['src/ui', "import '@/features/practice'", PATHS],
  ['src/ui', "import '@/services/players'", PATHS],
  ['src/ui', "import '@/services/haptics'", 'nothing'],
  ['src/features/home', "import '@/app/strings'", PATHS],
  ['src/features/home', "import '@/features/practice/start'", PATHS],
  ['src/features/home', "import '../practice/start'", PATHS],
  ['src/features/home', "import '@/features/practice'", 'nothing'],
  ['src/features/practice', "import '@/features/home'", PATHS],
  ['src/features/tasks', "import '@/features/challenge'", PATHS],
  ['src/app', "import '@/features/home/PlayTab'", PATHS],
  ['src/app', "import '../../dev/testLogins'", PATHS],
  ['functions/src', "import '../../src/services/clock'", PATHS],
  ['functions/src', "import '../../dev/testLogins'", PATHS],
  ['functions/src', "import '../../src/core'", 'nothing'],
];

// ESLint loads its config with import(), which Jest's sandbox lacks, so it gets a process of its own.
const input = `(async () => {
  const eslint = new (require('eslint').ESLint)({ ruleFilter: ({ ruleId }) => ruleId.includes('restricted') });
  const verdicts = {};
  for (const [folder, code] of ${JSON.stringify(CASES)}) {
    const [{ messages }] = await eslint.lintText(code, { filePath: folder + '/trial.ts' });
    verdicts[folder + code] = messages.map(({ ruleId, message }) => ruleId ?? message).join() || 'nothing';
  }
  console.log(JSON.stringify(verdicts));
})()`;
const verdicts = JSON.parse(execFileSync(process.execPath, { input, encoding: 'utf8' }));

test.each(CASES)('in %s, %s is refused by %s', (folder, code, rule) => {
  expect(verdicts[folder + code]).toBe(rule);
});
