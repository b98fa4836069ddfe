const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
];

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper,
  transformIgnorePatterns: ['node_modules/(?!expo/virtual)'],
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      'node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  // The first screen test of a run also transforms React Native.
  testTimeout: 120_000,
  // Restarts a worker whose heap has grown, so that a single worker cannot run out of memory.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts', '!**/*.contract.test.ts'],
    },
    { ...nodeProject, displayName: 'contract', testMatch: ['<rootDir>/**/*.contract.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
