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

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED.join('|')})`],
  // Node has no XMLHttpRequest, so tests against the real server need axios's Node build.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  // Everything runs as iOS. What can differ between the phones is named *.phones.test and runs as Android too.
  projects: [
    project('ios', ['<rootDir>/src/**/__tests__/**/*.test.ts?(x)']),
    project('android', ['<rootDir>/src/**/__tests__/**/*.phones.test.ts?(x)']),
  ],
};
