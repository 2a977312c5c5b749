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

// These ship untranspiled, or as ES modules only.
const transpiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@iconify-icons',
  '@?firebase',
];

const SOURCE = '\\.[jt]sx?$';

function phoneTransform(platform) {
  const [babel, options] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE];
  const plugins = [require.resolve('./test/phone/importAsRequire')];
  return { [SOURCE]: [babel, { ...options, plugins }], '\\.mjs$': babel };
}

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.phone.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  transform: phoneTransform(platform),
  transformIgnorePatterns: [`/node_modules/(?!${transpiled.join('|')})`],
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
