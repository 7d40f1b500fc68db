// Packages that ship only ES modules to React Native.
const UNCOMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|immer|@reduxjs|react-redux|color';

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED}))`, '/@react-native/babel-preset/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native/install.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  // This only catches a hang: speed is measured in the benchmarks.
  testTimeout: 120_000,
};
