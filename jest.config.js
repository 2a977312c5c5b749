const { availableParallelism } = require('node:os');

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.build', '<rootDir>/dist'],
};

const node = {
  ...shared,
  testEnvironment: 'node',
  transform: { '\\.tsx?$': 'babel-jest' },
};

const UNTRANSPILED = '(jest-)?react-native|@react-native|@?expo';
const ES_MODULES = '@?firebase|@react-navigation|@iconify-icons';
const WITHOUT_FLOW = `/node_modules/(.*\\.tsx?|(${ES_MODULES})/.*\\.m?js|.*/ReactFabric-dev\\.js)$`;
const SOURCE = '\\.[jt]sx?$';

function phoneTransform(platform) {
  const [babel, options] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE];
  const plugins = [require.resolve('./test/phone/importAsRequire')];
  return {
    [WITHOUT_FLOW]: ['<rootDir>/test/phone/toCommonJs.js', { platform }],
    [SOURCE]: [babel, { ...options, plugins }],
  };
}

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.phone.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  // No test waits on the clock, and no timer that a library leaves behind can hold Jest open.
  fakeTimers: { enableGlobally: true },
  transform: phoneTransform(platform),
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED}|${ES_MODULES})`],
});

module.exports = {
  testTimeout: 60_000,
  // Jest leaves one core spare, which on two cores would double the wait.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      ...node,
      displayName: 'unit',
      testMatch: ['<rootDir>/src/**/*.test.ts', '<rootDir>/test/unit/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.'],
      // Looking up a global is slow in Jest's sandbox, and property tests do so millions of times.
      sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
    },
    phone('ios'),
    phone('android'),
    {
      ...node,
      displayName: 'backend',
      testMatch: ['<rootDir>/test/{rules,functions,sync}/**/*.test.ts'],
    },
  ],
};
