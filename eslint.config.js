const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/{test,tests}/**', 'e2e/**'];
const UI = ['react', 'react-native', 'react-native-*', '@react-navigation/*', '**/screens/**', '**/components/**'];
const SIMULATOR = ['@ski/engine/simulator', '**/simulator', '**/simulator/**'];

/** The folders of src, lowest first. Each imports only from those before it. */
const LAYERS = [
  'config',
  'db',
  'i18n',
  'device',
  'recorder',
  'services',
  'stores',
  'theme',
  'preview',
  'app',
  'hooks',
  'components',
  'screens',
  'navigation',
];

/** @type {(files: string[], group: string[], message: string, ignores?: string[]) => import('eslint').Linter.Config} */
const forbidImports = (files, group, message, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '.expo/', 'android/', 'ios/', 'test-results/', 'playwright-report/', 'backend/data/']),
  expo,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'packages/{engine,contract,ride-files}/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'd3-array',
          importNames: ['median', 'quantile'],
          message: 'They fill a typed array from a generator, which Hermes leaves empty.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'src/theme/**', 'src/config/brand.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours come from the theme.' },
        { selector: 'JSXText[value=/[a-z]{2}/i]', message: 'Text comes from i18next.' },
      ],
    },
  },

  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: `${__dirname}/src`,
          zones: LAYERS.slice(0, -1).map((layer, place) => ({
            target: layer,
            from: LAYERS.slice(place + 1),
            message: `Imports go one way: ${LAYERS.join(' < ')}.`,
          })),
        },
      ],
    },
  },
  forbidImports(['src/**'], SIMULATOR, 'Only the browser preview may hold the simulator.', [
    'src/preview/**',
    'src/components/preview/**',
  ]),
  forbidImports(['src/{db,recorder}/**'], [...UI, ...SIMULATOR], 'The database and the recorder live outside React.'),
  forbidImports(['src/{screens,components}/**'], ['drizzle-orm', ...SIMULATOR], 'Queries belong in src/db.', [
    'src/components/preview/**',
  ]),
  forbidImports(['src/components/preview/**'], ['drizzle-orm'], 'Queries belong in src/db.'),
  forbidImports(
    ['packages/{engine,contract,ride-files}/**'],
    [...UI, 'expo', 'expo-*', 'node:*', ...SIMULATOR],
    'Shared packages run on the phone, the server and the command line alike.',
    ['packages/engine/src/simulator/**', 'packages/engine/validation/**'],
  ),
  forbidImports(
    ['packages/engine/src/simulator/**'],
    ['node:*', '../motion/*', '../turns/*', '../track/*', '../runs/*', '../index'],
    'The simulator shares no signal code with the detector that it tests.',
  ),
  {
    files: ['packages/engine/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-globals': ['error', { name: 'Date', message: 'The engine reads no clock.' }] },
  },
]);
