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

// In Jest's sandbox every read of a global is slow, and React reads these for each element.
const INJECTED_GLOBALS = [
  'Array',
  'Error',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'String',
  'Symbol',
];

const createProject = (platform, options) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/console-guard.js', '<rootDir>/test/setup.js'],
  sandboxInjectedGlobals: INJECTED_GLOBALS,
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
    // Only the launch and the services, which call native modules, run under both presets.
    createProject('android', {
      testMatch: ['**/*.android.test.js', '**/src/App.test.js', '**/src/services/*.test.js'],
    }),
  ],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
