const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const missingOnHermes = ['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
  property,
  message: 'Hermes does not have it.',
}));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-properties': ['error', ...missingOnHermes, { object: 'Object', property: 'groupBy' }],
    },
  },
  {
    files: ['**/*.js', '**/*.mjs', '**/*.cjs'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
