const expoPreset = require('jest-expo/jest-preset');

// These packages publish ES modules only, so Jest must transform them.
const ES_MODULE_PACKAGES = ['cheap-ruler', 'kdbush', '@mapbox', 'react-error-boundary'];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupTests.ts'],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
  // A cold transform cache makes the first render in a file slow.
  testTimeout: 120_000,
};
