const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const HERMES_MESSAGE = 'Hermes does not implement this.';
const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results']),
  expoConfig,
  {
    rules: {
      // tsc already checks that imports resolve, and these rules parse every imported package again.
      ...Object.fromEntries(
        [
          'namespace',
          'named',
          'default',
          'export',
          'no-unresolved',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
    settings: { 'import/internal-regex': '^@(dev|test)?/' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.source.json' },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal', 'WebAssembly', 'Worker', 'Buffer'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...['__DEV__', 'window', 'document'].map((name) => ({
          name,
          message: 'The dev entry point passes stand-ins.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'modifyEnd', message: 'Kysely calls toSorted here, which Hermes does not implement.' },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'RegExp', property: 'escape', message: HERMES_MESSAGE },
        { object: 'Uint8Array', property: 'fromBase64', message: HERMES_MESSAGE },
      ],
    },
  },
]);
