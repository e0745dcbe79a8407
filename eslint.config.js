const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const html = require('eslint-plugin-html');
const globals = require('globals');

/** Directories of src/, from the lowest layer to the highest. None imports a later one. */
const LAYERS = [
  'constants',
  'utils',
  'services',
  'store',
  'contexts',
  'hooks',
  'components',
  'screens',
  'navigation',
];
const TEST_FILES = ['tests/**', '**/*.test.js'];

const DEVICE_MODULES = {
  regex:
    '^(expo-(audio|crypto|document-picker|file-system|haptics|keep-awake|location|network|sensors|sharing|splash-screen|sqlite)|react-native-(background-actions|ble-plx|bluetooth-classic|tcp-socket|webview))',
  message: 'Device I/O belongs in src/platform/.',
};
const UI_MODULES = {
  regex: '^(react|expo|@expo|@react|@reduxjs|redux)',
  message: 'Services and utilities must also run under Node.',
};

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', 'coverage', '**/.expo'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These two rules parse every imported package, which takes minutes.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.html'], plugins: { html }, languageOptions: { globals: globals.browser } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', '.ci/**', 'plugins/**', 'e2e/**', 'dev/{cli,bench,relay}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: [...LAYERS.map((layer) => `./src/${layer}`), './src/App.js'],
              from: './src/platform',
            },
            { target: ['./src', './index.js'], from: ['./dev', './tests'] },
          ],
        },
      ],
      // Hermes lacks these APIs, although Node and browsers have them.
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'Iterator', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Promise', property: 'withResolvers' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
        },
      ],
      'no-eval': 'error',
      'no-new-func': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_MODULES] }] },
  },
  {
    files: ['src/{constants,utils,services}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [UI_MODULES] }] },
  },
]);
