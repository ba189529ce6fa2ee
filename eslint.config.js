const { readdirSync, existsSync } = require('node:fs');
const path = require('node:path');
const javascript = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'src/testing/**', 'jest.setup.js'];
const UI_LAYERS = ['app', 'navigation', 'features', 'components'];

// Each directory under src/, with the directories that it must not import.
const FORBIDDEN_IMPORTS = {
  navigation: ['app'],
  features: ['app', 'navigation'],
  components: ['app', 'navigation', 'features'],
  'design-system': [...UI_LAYERS, 'sync', 'database', 'api', 'extensions', 'platform'],
  sync: [...UI_LAYERS, 'design-system'],
  database: [...UI_LAYERS, 'design-system', 'sync'],
  api: [...UI_LAYERS, 'design-system', 'sync'],
  extensions: [...UI_LAYERS, 'sync', 'database', 'api'],
  platform: [...UI_LAYERS, 'sync', 'database', 'api'],
  utils: [...UI_LAYERS, 'design-system', 'sync', 'database', 'api'],
};

function listFeatures() {
  const featureDirectory = path.join(__dirname, 'src/features');
  return existsSync(featureDirectory) ? readdirSync(featureDirectory) : [];
}

const toolingZone = {
  target: ['./src', './index.js'],
  from: ['./dev', './e2e'],
  message: 'The app must not depend on development tooling.',
};
const testingZone = {
  target: ['./src', './index.js'],
  from: './src/testing',
  message: 'Only tests may import src/testing.',
};
const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
  message: `src/${layer} must not import ${forbiddenLayers.join(', ')}.`,
}));
const featureZones = listFeatures().map((feature, _index, features) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`, ...features.map((otherFeature) => `./${otherFeature}/index.js`)],
  message: 'Import another feature through its index.js.',
}));

// The project has neither Flow nor TypeScript, so ESLint's own parser replaces those two slower ones.
const reactNativeRules = reactNativeConfig.filter((config) => !config.languageOptions?.parser);

module.exports = [
  { ignores: ['.cache/', 'android/', 'ios/', 'server/', 'coverage/', 'vendor/', '**/*.ts'] },
  javascript.configs.recommended,
  ...reactNativeRules,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { import: importPlugin },
    languageOptions: { parserOptions: { ecmaVersion: 'latest' } },
    settings: {
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs', '.json'] } },
    },
    rules: {
      // Without a type checker, these two catch a wrong path or export name before run time.
      'import/no-unresolved': ['error', { ignore: ['^[^.]', '\\?'] }],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [toolingZone, testingZone, ...layerZones, ...featureZones] },
      ],
      // Navigators take render functions as options.
      'react/no-unstable-nested-components': ['warn', { allowAsProps: true }],
    },
  },
  {
    files: ['src/**', 'index.js'],
    rules: { 'no-restricted-globals': ['error', 'document', 'window', 'localStorage'] },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [toolingZone] }],
    },
  },
  {
    // Scripts run in Node and also pass functions to the browser.
    files: ['dev/**', 'e2e/**', '*.config.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser, __DEV__: 'readonly' } },
  },
  {
    // A Playwright fixture takes an object pattern, even an empty one, and a `use` that is no hook.
    files: ['e2e/**', 'dev/screenshots/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
];
