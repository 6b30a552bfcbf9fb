const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  'immer',
  'react-redux',
  '@reduxjs',
  '@notifee',
  'uuid',
];

function createProjectConfig(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
    modulePathIgnorePatterns: ['<rootDir>/server/.venv/', '<rootDir>/dist/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      // As in the app's bundle, React Compiler transforms the components and hooks.
      '^(?!.*node_modules).*/(app|components|hooks)/(?!.*\\.test\\.).*\\.tsx?$': [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProjectConfig),
  // The first render in a test file transpiles React Native when the cache is cold.
  testTimeout: 120_000,
  // Each test file leaves its React Native modules on the heap, so a worker restarts at this size.
  workerIdleMemoryLimit: '1500MB',
};
