const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const NATIVE_AND_UI_PACKAGES = [
  'react',
  'react-*',
  'redux*',
  '@reduxjs/*',
  'expo',
  'expo-*',
  '@expo/*',
  '@react-*/*',
  '@notifee/*',
];

/** Dependencies point one way: each directory lists the directories that it must not import. */
const FORBIDDEN_DIRECTORIES = {
  app: ['dev'],
  components: ['dev', 'app'],
  hooks: ['dev', 'app'],
  store: ['dev', 'app', 'components', 'hooks'],
  services: ['dev', 'app', 'components', 'hooks', 'store'],
  modules: ['dev', 'app', 'components', 'hooks', 'store'],
  constants: ['dev', 'app', 'components', 'hooks', 'store', 'services'],
  lib: ['dev', 'app', 'components', 'hooks', 'store', 'services', 'modules'],
};

const layerZones = Object.entries(FORBIDDEN_DIRECTORIES).map(([directory, forbidden]) => ({
  target: `./${directory}`,
  from: forbidden.map((forbiddenDirectory) => `./${forbiddenDirectory}`),
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', '**/generated/', 'ios/', 'android/'] },
  expoConfig,
  prettierConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.spec.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // React Navigation's global route type is an interface that only extends another.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './index.ts', from: './dev' }] },
      ],
    },
  },
  {
    files: ['lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: NATIVE_AND_UI_PACKAGES }] },
  },
]);
