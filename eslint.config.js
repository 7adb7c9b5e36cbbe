const { builtinModules } = require('node:module');
const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const TESTS = ['**/*.test.{js,jsx}'];
const ROOT_APP_FILES = ['App.js', 'i18n.js', 'index.js', 'index.web.js'];
const APP = ['src/**', 'dev/app/**', 'tests/phone/**', ...ROOT_APP_FILES];

const folders = (...names) => `^(\\.{1,2}/)+(src/)?(${names.join('|')})(/|$)`;
const ban = (regex, message) => ({ regex, message, caseSensitive: true });

const unshipped = ban(folders('dev', 'tests', 'bench'), 'Shipped code never names a stand-in.');
const server = ban(folders('functions'), 'The app and the functions share only domain/.');
const app = ban('^(\\.\\./)+src/', 'The app and the functions share only domain/.');
const devices = ban(
  [
    folders('adapters'),
    '^(firebase|@firebase|@sentry|@react-native-async-storage|@react-native-community)(/|$)',
    '^expo-(?!status-bar|font|linear-gradient)',
    '^react-native-(pdf|blob-util)',
  ].join('|'),
  'Reach Firebase, Sentry and the device through a port.',
);
const state = ban(
  folders('screens', 'features', 'services', 'store'),
  'Components take props and draw; state belongs to screens.',
);
const serverEdges = ban(
  `${folders('handlers', 'adapters')}|^firebase-functions`,
  'An area gets its ports from the context.',
);
const impure = ban(
  `${folders('src', 'functions')}|^(node:|react|expo|firebase)|^(${builtinModules.join('|')})$`,
  'domain/ is pure: no I/O, no platform.',
);

/** Later layers replace earlier ones for the files they match, so each lists all its bans. */
const layer = (files, bans, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [unshipped, ...bans] }] },
});

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'dev/.run/', 'test-results/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-duplicates': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },

  { ignores: [...APP, 'domain/**'], languageOptions: { globals: globals.node } },
  { files: [...TESTS, '**/*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: APP,
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        cancelAnimationFrame: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
        XMLHttpRequest: 'readonly',
      },
    },
    rules: {
      ...reactHooks.configs.recommended.rules,
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  {
    files: [
      '**/index.web.js',
      'src/adapters/{browser,dom}/**',
      'tests/{acceptance,browser,outside}/**',
      'bench/**',
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['src/**/*.test.{js,jsx}', 'tests/phone/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['src/**', 'domain/**', 'functions/src/**', ...ROOT_APP_FILES],
    ignores: TESTS,
    rules: { 'no-console': 'error' },
  },

  layer(ROOT_APP_FILES, [server]),
  layer(['src/adapters/**'], [server]),
  layer(['src/**', 'App.js'], [server, devices], ['src/adapters/**']),
  layer(['src/components/**'], [server, devices, state]),
  layer(['functions/**'], []),
  layer(['functions/src/**'], [app]),
  layer(['functions/src/*/**'], [app, serverEdges], ['functions/src/{handlers,adapters}/**']),
  layer(['domain/**'], [impure]),
  {
    files: ['domain/**', 'functions/src/**'],
    ignores: [...TESTS, 'functions/src/adapters/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'MemberExpression[object.name="Date"][property.name="now"]',
          ].join(','),
          message: 'The time comes from the clock port, or as an argument.',
        },
      ],
    },
  },
];
