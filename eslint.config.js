const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const NON_SHIPPING_IMPORTS = ['@dev/*', '@test/*', '**/dev/*', '**/test/*'];
const UI_IMPORTS = ['@/screens/*', '@/navigation/*', '@/components/*'];
const STATE_IMPORTS = ['@/stores/*', '@/hooks/*'];

/** Imports point one way: screens → stores and hooks → services → domain. */
function restrictImports(directory, patterns) {
  const group = [...NON_SHIPPING_IMPORTS, ...patterns];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptConfigs.strict.at(-1).rules,
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
    settings: { 'import/internal-regex': '^@(assets|dev|test)?/' },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    // Node and Chromium have these APIs and Hermes does not, so no test would notice them.
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'Intl',
        'crypto',
        'document',
        'localStorage',
        'location',
        'navigator',
        'window',
      ],
    },
  },
  restrictImports('src', []),
  restrictImports('src/{components,hooks}', ['@/screens/*']),
  restrictImports('src/stores', UI_IMPORTS),
  restrictImports('src/{services,format}', [...UI_IMPORTS, ...STATE_IMPORTS]),
  restrictImports('src/domain', ['@/*', 'react*', 'expo*', '@expo*']),
]);
