const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = ['screens', 'components', 'hooks', 'context', 'store', 'domain'];
const LEAF_DIRECTORIES = ['theme', 'locales'];
const ADAPTER_DIRECTORIES = ['native', 'api'];
const TEST_FILES = ['src/**/*.test.js', 'src/testing/**'];

function getSourcePaths(directories) {
  return directories.map((directory) => `./src/${directory}`);
}

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: getSourcePaths(LAYERS.slice(0, index + 1)),
  })),
  { target: getSourcePaths(LEAF_DIRECTORIES), from: getSourcePaths(LAYERS) },
  { target: getSourcePaths(ADAPTER_DIRECTORIES), from: getSourcePaths(LAYERS.slice(0, -1)) },
  {
    target: ['./src/!(services).js', ...getSourcePaths([...LAYERS, ...LEAF_DIRECTORIES])],
    from: getSourcePaths(ADAPTER_DIRECTORIES),
    message: 'Use useServices(); only services.js imports the adapters.',
  },
  { target: './src', from: ['./dev', './src/testing'], message: 'Only tests import this module.' },
];

const iconBarrelRestriction = {
  name: 'lucide-react-native',
  message: 'Import from lucide-react-native/icons/<name>; the barrel bundles every icon.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'server/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: [iconBarrelRestriction] }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: restrictedZones }] },
  },
  {
    files: ['src/domain/**', 'src/store/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }] },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: [
      '**/*.config.js',
      'benchmarks/**',
      'dev/start.js',
      'e2e/**/*.js',
      'plugins/**',
      'scripts/**',
    ],
    languageOptions: { globals: globals.node },
  },
]);
