const reactNative = require('@react-native/eslint-config/flat');
const {importX, createNodeResolver} = require('eslint-plugin-import-x');
const bans = require('./eslint.bans');

/** The app from the top down. A layer imports only from the layers below it. */
const layers = [
  ['App.tsx'],
  ['screens'],
  ['components', 'services'],
  ['rules'],
  ['utils', 'config'],
];
const app = layers.flat();
const appFiles = app.map(name => (name.includes('.') ? name : `${name}/**`));

const zones = [
  ...layers.slice(1).map((target, above) => ({
    target,
    from: layers.slice(0, above + 1).flat(),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
  {target: 'components', from: 'services', message: 'Pass data by props.'},
  {target: 'services', from: 'components'},
  {
    target: [
      'App.tsx',
      'screens',
      'dev',
      'services/*.*',
      'services/!(device)/**',
    ],
    from: 'services/device',
    message: 'Only index.js imports the device services.',
  },
  {
    target: ['index.js', ...app],
    from: ['dev', 'test', 'bench', 'scripts'],
    message: 'The app ships without this folder.',
  },
];

module.exports = [
  {ignores: ['android', 'ios', '**/dist', '**/build', 'test-results']},
  ...reactNative,
  {
    files: ['**/*.{js,ts,tsx}'],
    plugins: {'import-x': importX},
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({extensions: ['.ts', '.tsx', '.js', '.json']}),
      ],
    },
    rules: {'import-x/no-restricted-paths': ['error', {zones}]},
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {files: ['index.js', ...appFiles], rules: bans},
  {
    files: appFiles,
    ignores: ['utils/log.ts'],
    rules: {'no-console': 'error'},
  },
  {
    files: ['rules/**', 'utils/**'],
    rules: {
      'no-bitwise': 'off',
      'no-restricted-imports': ['error', {patterns: ['react', 'react-*']}],
    },
  },
];
