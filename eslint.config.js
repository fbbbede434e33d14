const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/{test,e2e,bench}/**'];

/** `target` may not import from any of `sources`. Both are relative to apps/mobile. */
function createImportZone(target, sources) {
  return { target: `apps/mobile/${target}`, from: sources.map((source) => `apps/mobile/${source}`) };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile' } } },
    rules: { curly: 'error', 'no-nested-ternary': 'error', 'import/no-named-as-default': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            createImportZone('app', ['dev', 'test', 'e2e', 'bench']),
            createImportZone('src', ['app', 'dev', 'test', 'e2e', 'bench']),
            createImportZone('dev', ['test', 'e2e', 'bench']),
            createImportZone('src/store', ['src/features', 'src/ui']),
            createImportZone('src/services', ['src/features']),
            createImportZone('src/ui', ['src/features', 'src/store', 'src/services']),
            { target: 'packages', from: 'apps' },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/dosimetry/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@react-native*', 'redux*', 'node:*'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'This package reads no clock. Take the current time as an argument.',
        },
      ],
    },
  },
  // `jest.mock` factories are hoisted above imports and must use `require`.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
