const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const NOTIFEE = {
  group: ['@notifee/*'],
  message: 'Only services/device talks to Notifee.',
};

const layers = (...folders) => ({
  group: folders.map(folder => `**/${folder}/**`),
  message:
    'Imports point one way: screens → context → services → types, utils, constants.',
});

const REACT = {group: ['react'], message: 'There is no React at this level.'};
const INTERFACE = ['screens', 'components', 'navigation'];

const forbid = (files, ...patterns) => ({
  files,
  excludedFiles: ['*.test.ts', '*.test.tsx'],
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'android', 'ios'],
  rules: {
    'no-restricted-globals': ['error', ...NETWORK],
    'no-restricted-properties': [
      'error',
      ...NETWORK.map(property => ({object: 'globalThis', property})),
    ],
  },
  overrides: [
    {files: ['*.mjs'], parserOptions: {ecmaVersion: 2022}},
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.ts', '*.test.tsx', 'src/testing/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    forbid(
      INTERFACE.map(folder => `src/${folder}/**`),
      layers('services'),
      NOTIFEE,
    ),
    forbid(['src/context/**'], layers(...INTERFACE), NOTIFEE),
    forbid(
      ['src/services/**'],
      layers(...INTERFACE, 'context'),
      REACT,
      NOTIFEE,
    ),
    forbid(['src/services/device/**'], layers(...INTERFACE, 'context'), REACT),
    forbid(
      ['src/types/**', 'src/utils/**', 'src/constants/**'],
      layers(...INTERFACE, 'context', 'services'),
      REACT,
      NOTIFEE,
    ),
  ],
};
