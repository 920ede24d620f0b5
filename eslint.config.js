const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only from itself and the layers below it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks'],
  ['session', 'i18n', 'theme'],
  ['store', 'sync'],
  ['api', 'services'],
  ['domain'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  // Type declarations only.
  except: ['./generated.ts'],
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'test-results', 'src/api/generated.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './modules', './index.ts'], from: ['./dev', './test', './e2e'] },
            ...layerZones,
          ],
        },
      ],
    },
  },
  {
    // React Navigation reads the route types from an interface that only extends them.
    files: ['src/navigation/routes.ts'],
    rules: { '@typescript-eslint/no-empty-object-type': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.test.{ts,tsx}'], rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'DisplayNames',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        ...['formatToParts', 'toSorted'].map((property) => ({
          property,
          message: 'Hermes does not implement it on every platform.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'The package root bundles every icon font.' },
      ],
    },
  },
]);
