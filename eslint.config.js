const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Rejects imports that match `group` in `files`, tests excepted. */
function restrictImports(files, group) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios'] },
  expoConfig,
  { rules: { curly: ['error', 'multi-line'] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['index.ts', 'app/**'], ['@/dev/*', '@/test/*']),
  restrictImports(['src/**'], ['@/dev/*', '@/test/*', '@/app/*']),
  restrictImports(['src/lib/**'], ['@/*', '../*', 'react', 'react-*', 'expo*']),
]);
