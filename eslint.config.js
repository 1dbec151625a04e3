const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'controllers',
  'repositories',
  'constants',
  'types',
  'utils',
];
const UI_LAYERS = LAYERS.slice(0, LAYERS.indexOf('controllers'));
const ROOT_MODULES = ['./src/App.tsx', './src/createAppContainer.ts'];

const toLayerPath = (layer) => `./src/${layer}`;

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: toLayerPath(layer),
    from: [...[...LAYERS.slice(0, index), 'services'].map(toLayerPath), ...ROOT_MODULES],
  })),
  { target: ROOT_MODULES, from: './src/services' },
  { target: './src/services', from: UI_LAYERS.map(toLayerPath) },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './scripts'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'dev/generated', 'test-results', 'playwright-report'] },
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // The schedule assets are build products, absent from a fresh clone.
      'import/no-unresolved': ['error', { ignore: ['schedule\\.json$'] }],
      'max-lines': ['error', { max: 300 }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a stand-in from dev/ instead.' }],
    },
  },
  {
    files: ['src/{navigation,screens,components}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Pressable', 'TouchableOpacity', 'TouchableHighlight', 'Button', 'Alert'],
          message: 'Use AppText, Touchable or the dialog: they enforce the text scale, role and label.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]', message: 'Use a color token.' },
      ],
    },
  },
  {
    files: ['src/components/Common/{AppText,Touchable}.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    files: ['src/{controllers,repositories}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(react|@?expo|@react-)', message: 'Pass a service to this layer instead.' }],
        },
      ],
    },
  },
]);
