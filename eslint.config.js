import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { phoneRules } from './scripts/eslintPhoneRules.js';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const PHONE_FILES = [
  'App/index.js',
  'App/app/**',
  'Data/lib/**',
  'packages/tag-client/src/**',
];

const IMPORT_GROUPS = [
  ['^\\u0000'], // Side effects.
  ['^node:'],
  // The plugin appends NUL to the source of a type import.
  ['^react\\u0000?$', '^react-native\\u0000?$', '^@?react'],
  ['^@?\\w'],
  ['^@haulfinch/'],
  ['^@app/'],
  ['^\\.'],
];

const MODULE_MOCK_BANS = ['jest', 'vi'].flatMap(object =>
  ['mock', 'doMock'].map(property => ({
    object,
    property,
    message: 'Pass a fake in. Only the adapter tests mock a module.',
  })),
);

export default defineConfig(
  globalIgnores([
    'App/android/',
    'App/ios/',
    'App/vendor/',
    '**/build/',
    '**/coverage/',
  ]),
  {
    name: 'all code',
    extends: [js.configs.recommended, typescript.configs.recommended],
    plugins: { 'simple-import-sort': simpleImportSort },
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'simple-import-sort/imports': ['error', { groups: IMPORT_GROUPS }],
      'simple-import-sort/exports': 'error',
      '@typescript-eslint/ban-ts-comment': [
        'error',
        { 'ts-expect-error': true },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|ttf)$'] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    name: 'JavaScript',
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    // Metro, Babel and dependency-cruiser load CommonJS configuration.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    name: 'type-checked source',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Fastify plugins and implementations of async interfaces need no await.
      '@typescript-eslint/require-await': 'off',
      // Services are objects of closures, whose methods do not use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    name: 'React',
    files: ['{App,dev,test}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    name: 'module mocks',
    ignores: ['App/app/modules/*.test.{ts,tsx}', 'test/support/jest.setup.ts'],
    rules: { 'no-restricted-properties': ['error', ...MODULE_MOCK_BANS] },
  },
  {
    name: 'code that ships to the phone',
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: phoneRules,
  },
);
