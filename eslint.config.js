const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['forms'],
  ['components', 'hooks'],
  ['theme'],
  ['services'],
  ['storage', 'exporters'],
  ['i18n'],
  ['domain', 'content'],
];

const toSourcePaths = (directoryNames) => directoryNames.map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports point one way: see docs/architecture.md.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'coverage', 'test-results', 'playwright-report']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network requests.',
        })),
        ...['window', 'document'].map((name) => ({
          name,
          message: 'Browser code belongs in dev/.',
        })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test', './scripts'] },
            {
              target: [...toSourcePaths(LAYERS.flat()), './src/*.js'],
              from: './src/platform',
              message: 'Only the entry points import adapters. Use the platform object.',
            },
            {
              target: toSourcePaths(['screens', 'forms', 'components', 'hooks']),
              from: './src/storage',
              message: 'UI code reaches storage through a service.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react*'] }] },
  },
]);
