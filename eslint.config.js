const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

/** A layer imports only the layers after it. */
const APP_LAYERS = ['app', 'components', 'providers', 'services', 'lib', 'models'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench'];

const IMPORT_ZONES = [
  ...APP_LAYERS.map((layer, index) => ({ target: layer, from: ['server', ...APP_LAYERS.slice(0, index)] })),
  { target: 'server', from: APP_LAYERS.filter((layer) => layer !== 'models') },
  { target: [...APP_LAYERS, 'server', 'index.ts', 'start-app.tsx'], from: UNSHIPPED_DIRECTORIES },
  { target: 'components/ui', from: ['providers', 'services', 'models'] },
  { target: 'components/ui', from: 'components', except: ['./ui'] },
  {
    target: ['app', 'components', 'providers', 'services/*.ts', 'services/!(device)/**'],
    from: 'services/device',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/.cache', 'android', 'ios', 'dist', 'test-results']),
  expoConfig,
  {
    plugins: { 'import-sort': importSort },
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: {
      'import-sort/imports': ['error', { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^~/'], ['^\\.']] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'bench/**'],
    languageOptions: { parserOptions: { project: 'tsconfig.source.json' } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
    },
  },
  { ignores: UNSHIPPED_DIRECTORIES.map((directory) => `${directory}/**`), rules: { 'no-console': 'error' } },
]);
