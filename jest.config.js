const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'uuid',
];

const createProject = (platform, options) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/console-guard.js', '<rootDir>/test/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  ...options,
});

module.exports = {
  projects: [
    createProject('ios', { testPathIgnorePatterns: ['\\.android\\.test\\.js$'] }),
    // Of the screens' tests, only those of Android's own behaviour are repeated.
    createProject('android', {
      testPathIgnorePatterns: ['<rootDir>/src/screens/.*(?<!\\.android)\\.test\\.js$'],
    }),
  ],
  testTimeout: 60_000,
};
