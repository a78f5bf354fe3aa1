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
// An area's directory is the only kind whose name starts with a capital letter.
const OTHER_AREAS = {
  regex: '^(\\.\\./)+[A-Z]\\w*/',
  caseSensitive: true,
  message:
    'Areas share code through src/components/, or through a slot of their index.js.',
};
const AREA_INTERNALS = {
  regex: '/screens/\\w+/(?!index\\.js$)',
  message: "Navigation imports only an area's index.js.",
};
const getLayerPattern = (...layers) => ({
  group: layers.map(layer => `**/${layer}/**`),
  message: 'Imports run one way, to the layers below.',
});

const restrictImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const restrictAppImports = (directory, ...patterns) =>
  restrictImports([`src/${directory}/**`], DEV, BACKEND, ADAPTERS, ...patterns);

// React Native's own rules declare these, so `no-undef` does not reject them as it does other browser globals.
const GLOBALS_ABSENT_ON_PHONES = [
  'alert',
  'Atomics',
  'document',
  'FinalizationRegistry',
  'navigator',
  'SharedArrayBuffer',
  'window',
];
// Absent from Hermes 250829098 and React Native's polyfills. NumberFormat's `formatToParts` aborts on iOS.
const PROPERTIES_ABSENT_ON_PHONES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Error', property: 'isError' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Math', property: 'sumPrecise' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'URL', property: 'canParse' },
  { object: 'URL', property: 'parse' },
  {
    object: 'Intl',
    allowProperties: [
      'Collator',
      'DateTimeFormat',
      'getCanonicalLocales',
      'NumberFormat',
    ],
  },
];
const ITERATOR_HELPER_CALL =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
  ':matches([object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0], [object.callee.property.name="matchAll"])';
const NATIVE_MODAL_IMPORT = {
  selector: 'ImportSpecifier[local.name="Modal"]',
  message:
    "Use AppModal: iOS cannot dismiss nested instances of React Native's Modal.",
};
const addPhoneMessage = restriction => ({
  ...restriction,
  message: 'Hermes does not provide it.',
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
  {
    files: ['index.js', 'App.js', 'src/**', 'domain/**'],
    languageOptions: { globals: { TextEncoder: 'readonly' } },
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_ABSENT_ON_PHONES.map(name => addPhoneMessage({ name })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_ABSENT_ON_PHONES.map(addPhoneMessage),
      ],
      'no-restricted-syntax': [
        'error',
        addPhoneMessage({ selector: ITERATOR_HELPER_CALL }),
        NATIVE_MODAL_IMPORT,
      ],
    },
  },
  { files: ['__tests__/app/**'], languageOptions: { globals: globals.jest } },
  // Playwright names a fixture's callback `use`, and requires its first parameter to be a pattern.
  {
    files: ['__tests__/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'jest/valid-expect': 'off' },
  },
  restrictImports(['index.js', 'App.js', 'web/**'], DEV, BACKEND),
  restrictImports(['src/**'], DEV, BACKEND, ADAPTERS),
  restrictAppImports('navigation', getLayerPattern('services'), AREA_INTERNALS),
  restrictAppImports(
    'screens',
    getLayerPattern('services', 'navigation', 'screens'),
    OTHER_AREAS,
  ),
  restrictAppImports(
    '{components,hooks}',
    getLayerPattern('services', 'navigation', 'screens'),
  ),
  restrictAppImports(
    '{utils,constants}',
    getLayerPattern('navigation', 'screens'),
  ),
  restrictAppImports(
    'store',
    getLayerPattern('navigation', 'screens', 'components', 'hooks'),
  ),
  restrictAppImports(
    'services',
    getLayerPattern('navigation', 'screens', 'components', 'hooks', 'store'),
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
