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

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.phone.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${transpiled.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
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
