const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TOOLING = ['dev', 'deploy', 'bench', 'test'];
const SCREENS = ['app', 'components'];
const REACT = [...SCREENS, 'hooks', 'contexts'];
const CLIENT = [...REACT, 'services', 'constants'];

/** Imports run one way: screens, hooks and contexts, services, contract. */
const zones = [
  { target: SCREENS, from: ['services'], message: 'Go through a hook.' },
  { target: ['hooks', 'contexts'], from: ['app'] },
  { target: ['services', 'constants', 'locales'], from: REACT },
  { target: [...CLIENT, 'locales', 'index.ts'], from: ['server', ...TOOLING] },
  { target: ['contract'], from: [...CLIENT, 'locales', 'server', ...TOOLING] },
  { target: ['server'], from: [...CLIENT, ...TOOLING] },
  { target: ['deploy'], from: ['dev', 'bench', 'test'] },
  { target: ['dev'], from: ['deploy', 'bench', 'test'] },
];

module.exports = defineConfig([
  { ignores: ['dist', 'data', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['*.js', '{dev,deploy,bench,test,plugins}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['public/**'],
    languageOptions: { globals: globals.serviceworker },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Jest's mock factories cannot import.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
]);
