const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'frontend/tests/**', 'frontend/jest*.js'];

// A layer imports only the layers after it.
const FRONTEND_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'services', 'utils'];
const LAYER_PATHS = FRONTEND_LAYERS.map((directory) => `./frontend/${directory}`);
const layerZones = LAYER_PATHS.slice(1).map((target, index) => ({
  target,
  from: LAYER_PATHS.slice(0, index + 1),
}));

module.exports = defineConfig([
  globalIgnores([
    '**/.venv/',
    '**/.expo/',
    '**/dist/',
    '.local/',
    'test-results/',
    'backend/staticfiles/',
    '**/*.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['frontend/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, { target: './frontend', from: './dev' }] }],
    },
  },
  {
    files: ['*.js', '**/*.config.js', 'dev/**', 'e2e/**', 'benchmarks/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  // Playwright's fixtures receive a callback named `use`, which is not React's.
  { files: ['e2e/**', 'benchmarks/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
