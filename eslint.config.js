const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'benchmarks/screens/**'];

// Each of these index modules adds megabytes to the bundle.
const BARREL_IMPORTS = [
  'lucide-react-native',
  'lucide-react-native/icons',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/source-serif-4',
].map((name) => ({ name, allowTypeImports: true, message: 'Import one icon or font weight.' }));

const INJECTED_IMPORTS = ['react-native-maps', '@react-native-community/datetimepicker'].map(
  (name) => ({ name, allowTypeImports: true, message: 'Use useDeviceComponents.' }),
);

function createLayerZone(layer, forbiddenLayers) {
  return { target: `./src/${layer}`, from: forbiddenLayers.map((name) => `./src/${name}`) };
}

// screens -> components -> hooks -> services, styles -> types
const IMPORT_ZONES = [
  createLayerZone('components', ['screens']),
  createLayerZone('hooks', ['screens', 'components']),
  createLayerZone('services', ['screens', 'components', 'hooks', 'styles']),
  createLayerZone('styles', ['screens', 'components', 'hooks', 'services']),
  createLayerZone('types', ['screens', 'components', 'hooks', 'services', 'styles']),
  { target: './server', from: './src', except: ['./types', './services'] },
  { target: './src', from: ['./server', './scripts'] },
  { target: ['./index.ts', './src', './server', './scripts', './modules'], from: './dev' },
];

const DEVICE_ZONE = {
  target: ['./src', './server'],
  from: ['./src/services/device', './src/components/device'],
  message: 'Only an entry point imports device adapters.',
};

module.exports = defineConfig([
  globalIgnores(['build', 'ios', 'android', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      // tsc reports these faults without parsing every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...IMPORT_ZONES, DEVICE_ZONE] }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [...BARREL_IMPORTS, ...INJECTED_IMPORTS] },
      ],
    },
  },
  {
    files: ['src/{services,components}/device/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['src/{services,types}/**/*.ts', 'server/**/*.ts'],
    ignores: ['src/services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|jotai)($|[-/])',
              message: 'Services and types also run on the server.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
