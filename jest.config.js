// Packages that publish ES modules or JSX, which Jest cannot load without Babel.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@notifee',
  'react-redux',
  '@reduxjs',
  'immer',
  'd3-',
  'supercluster',
  'kdbush',
  'fast-check',
  'pure-rand',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transform: { '\\.(js|jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  cacheDirectory: '<rootDir>/.cache/jest',
  // React Native loads its components lazily, so the first render in a file includes their transform.
  testTimeout: 60_000,
  watchman: false,
};
