const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**'];

// Each layer may import the layers after it, never those before it.
const LAYERS = [
  ['app'],
  ['screens'],
  ['components', 'navigation', 'hooks'],
  ['stores', 'theme'],
  ['lib/sync', 'lib/transfer'],
  ['lib/repositories', 'lib/api', 'lib/platform'],
  ['lib/db'],
  ['lib/domain'],
];

// Metro bundles the whole of a package's index file.
const RESTRICTED_PATHS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import from lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import from date-fns/<function>.' },
  { name: '@expo-google-fonts/fredoka', message: 'Import one font weight.' },
];

const SOURCE_PATTERNS = [
  { group: ['@dev/*'], message: 'Only the dev entry imports from dev/, and it injects its services.' },
  { group: ['../*'], message: 'Import from another directory by its @/ path.' },
];

const DOMAIN_PATTERN = {
  group: ['react', 'react-*', 'expo', 'expo-*', 'drizzle-orm', 'axios'],
  message: 'Domain rules use no React, Expo, SQL or HTTP.',
};

function createLayerConfig(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    ...SOURCE_PATTERNS,
    ...higherDirectories.map((directory) => ({ group: [`@/${directory}/*`], message: 'Imports point one way.' })),
    ...(directories.includes('lib/domain') ? [DOMAIN_PATTERN] : []),
  ];
  return {
    files: directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_PATHS, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '**/generated/', '**/migrations/', 'ios/', 'android/']),
  expoConfig,
  { rules: { 'no-nested-ternary': 'error', 'no-empty': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // TypeScript checks imports, and these rules parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...LAYERS.map(createLayerConfig),
]);
