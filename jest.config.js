// These ship untranspiled source or ES modules only.
const TRANSPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'moti',
  '@reduxjs',
  'immer',
  'react-redux',
  '@?firebase',
  '@sentry',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/tests/phone'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/support/setup.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/tests/phone/support/noStyles.js' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED.join('|')})`,
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
