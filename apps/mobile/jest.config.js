const { availableParallelism } = require('node:os');

/** Packages that ship untranspiled code. */
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '@expo',
  'expo',
  'immer',
  'react-redux',
  'standard-navigation',
];

const SCRIPTS = '\\.[jt]sx?$';
const babelOptions = (platform) => require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS][1];

const project = (platform, testMatch) => ({
  // Names the cache's folder, which is otherwise named after the checkout's.
  id: `card-show-${platform}`,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  transform: { [SCRIPTS]: ['<rootDir>/jest.transform.js', babelOptions(platform)] },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED.join('|')})`],
  // Node has no XMLHttpRequest, so tests against the real server need axios's Node build.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 8),
  // Everything runs as iOS. What can differ between the phones is named *.phones.test and runs as Android too.
  projects: [
    project('ios', ['<rootDir>/src/**/__tests__/**/*.test.ts?(x)']),
    project('android', ['<rootDir>/src/**/__tests__/**/*.phones.test.ts?(x)']),
  ],
};
