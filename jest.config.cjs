// Prefixes of the packages whose entry for phones needs Babel.
const UNCOMPILED_PACKAGES = [
  '(@[^/]+/)?@?react-native',
  '@noble/',
  '@react-navigation/',
  '@shopify/',
  'country-to-currency/',
  'geolib/',
  'nanoid/',
  'plist/',
  'qr/',
  'react-freeze/',
  'standard-navigation/',
  'uuid/',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/__tests__/app'],
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: [`\\.(?!${platform})(android|ios)\\.test\\.js$`],
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/__tests__/app/support/transformer.cjs',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  resolver: '<rootDir>/__tests__/app/support/resolver.cjs',
  clearMocks: true,
  setupFilesAfterEnv: ['<rootDir>/__tests__/app/support/prepareRuntime.js'],
  setupFiles: [
    '<rootDir>/__tests__/app/support/mockNativeModules.js',
    '<rootDir>/node_modules/@react-native-documents/picker/jest/build/jest/setup.js',
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  testSequencer: '<rootDir>/__tests__/app/support/sequencer.cjs',
  // The first test of a run also transforms React Native.
  testTimeout: 600_000,
};
