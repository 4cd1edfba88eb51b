const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', '**/*.spec.js', 'test/**', 'server/test/**', 'e2e/**'];

// A directory may import only the directories before it.
const SERVER_LAYERS = [
  'infrastructure',
  'http',
  'lettering',
  'catalog',
  'models',
  'pages',
  'web',
  'notifications',
  'accounts',
  'subscriptions',
  'analytics',
  'photos',
  'comics',
  'reports',
  'legal',
  'sharing',
  'vendors',
];

const APP_LAYERS = [
  'assets',
  'constants',
  'locales',
  'services',
  'utils',
  'state',
  'context',
  'hooks',
  'queries',
  'components/ui',
  'components/feedback',
  'components/navigation',
  'components/comic',
  'screens',
  'navigation',
];
const SCREEN_LAYERS = [
  'catalog',
  'auth',
  'create',
  'library',
  'paywall',
  'rendering',
  'characters',
  'settings',
  'tour',
  'export',
  'viewer',
  'home',
];

function createLayerZones(rootDirectory, layers) {
  const paths = layers.map((layer) => `${rootDirectory}/${layer}`);
  return paths.slice(0, -1).map((target, index) => ({
    target,
    from: paths.slice(index + 1),
    message: 'Imports between directories run one way; the order is in eslint.config.js.',
  }));
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'e2e/output/', 'server/storage/', '**/*.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 250],
      'max-params': ['error', 3],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The rule's SCC pass would walk node_modules, which takes minutes.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      // These rules parse dependencies, which is slow and misreads CommonJS packages.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'src/**', 'server/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['./index.js', './src'], from: ['./dev', './server', './test'] },
            { target: './server/src', from: ['./server/dev'] },
            ...createLayerZones('./src', APP_LAYERS),
            ...createLayerZones('./src/screens', SCREEN_LAYERS),
            ...createLayerZones('./server/src', SERVER_LAYERS),
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'react/jsx-no-literals': 'error' },
  },
  {
    files: ['server/**', 'scripts/**', 'e2e/**', '**/*.config.js'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright names a fixture's callback parameter `use`.
    files: ['e2e/**', 'server/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['src/**/*.test.js', 'dev/**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
