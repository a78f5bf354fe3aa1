import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';

const DEV = {
  group: ['**/dev/**'],
  message: 'Only tests and benchmarks import dev/.',
};
const APP = {
  group: ['**/src/**', '**/web/**'],
  message: 'The server and the domain do not import the app.',
};
const BACKEND = {
  group: ['**/backend/**', '@estatecrew/backend'],
  message: 'Only the server imports backend/.',
};
const ADAPTERS = {
  group: ['**/platform/**', '**/web/**'],
  message: 'Entry points hand the platform in.',
};
const getLayerPattern = (...layers) => ({
  group: layers.map(layer => `**/${layer}/**`),
  message: 'Imports run one way, to the layers below.',
});

const restrictImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default [
  { ignores: ['build/', '.data/', 'test-results/', 'android/', 'ios/'] },
  ...reactNative,
  {
    languageOptions: { globals: globals.es2021 },
    rules: {
      curly: 'error',
      'no-undef': 'error',
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: [
      'backend/**',
      'dev/**',
      'scripts/**',
      'benchmarks/**',
      '__tests__/**',
      '*.config.{js,cjs}',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['web/**', 'dev/web/**', 'benchmarks/**', '__tests__/e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  // Playwright names a fixture's callback `use`, and requires its first parameter to be a pattern.
  {
    files: ['__tests__/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'jest/valid-expect': 'off' },
  },
  restrictImports(['index.js', 'App.js', 'web/**'], DEV, BACKEND),
  restrictImports(['src/**'], DEV, BACKEND, ADAPTERS),
  restrictImports(
    ['src/{screens,components,navigation,hooks}/**'],
    DEV,
    BACKEND,
    ADAPTERS,
    getLayerPattern('services'),
  ),
  restrictImports(
    ['src/store/**'],
    DEV,
    BACKEND,
    ADAPTERS,
    getLayerPattern('screens', 'components', 'hooks'),
  ),
  restrictImports(
    ['src/services/**'],
    DEV,
    BACKEND,
    ADAPTERS,
    getLayerPattern('screens', 'components', 'hooks', 'store'),
  ),
  restrictImports(['domain/**'], DEV, APP, BACKEND, {
    group: ['node:*', 'react*'],
    message: 'The domain is pure.',
  }),
  restrictImports(['backend/**'], DEV, APP),
  restrictImports(
    ['backend/controllers/**'],
    DEV,
    APP,
    getLayerPattern('routes'),
  ),
  restrictImports(
    ['backend/services/**'],
    DEV,
    APP,
    getLayerPattern('routes', 'controllers'),
  ),
  restrictImports(
    ['backend/models/**'],
    DEV,
    APP,
    getLayerPattern('routes', 'controllers', 'services'),
  ),
];
