import expo from 'eslint-config-expo/flat.js';
import accessibility from 'eslint-plugin-react-native-a11y';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{public,ios,android}/', '**/test-results/']),
  expo,
  { settings: { react: { version: '19.2' } } },
  {
    // tsc resolves and checks imports, and knows the workspace and its platform files.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules), {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    }),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    plugins: { 'react-native-a11y': accessibility },
    rules: {
      'react-native-a11y/has-valid-accessibility-descriptors': ['error', { touchables: ['TouchableRipple'] }],
      'react-native-a11y/has-valid-accessibility-role': 'error',
      'react-native-a11y/no-nested-touchables': 'error',
    },
  },
);
