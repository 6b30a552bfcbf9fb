module.exports = {
  rootDir: '..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/integration/**/*.integration.ts'],
  modulePathIgnorePatterns: ['<rootDir>/server/.venv/', '<rootDir>/dist/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testTimeout: 180_000,
};
