const resolvePresetModule = require('@react-native/jest-preset/jest/resolver.js');

// Metro prefers a package's `react-native` entry to its `main`, and Jest by itself does not.
module.exports = (request, options) =>
  resolvePresetModule(request, {
    ...options,
    packageFilter: manifest =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
