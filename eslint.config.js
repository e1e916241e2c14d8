import expo from 'eslint-config-expo/flat.js';
import accessibility from 'eslint-plugin-react-native-a11y';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Each folder may import only from those after it. */
function layered(root, layers, alsoBarred = {}) {
  return layers.map((layer, index) => {
    const upwards = layers.slice(0, index).map((above) => ({
      regex: `^(@|(\\.\\./)*\\.\\.)/${above}(/|$)`,
      message: `Imports run one way: ${layers.join(' → ')}.`,
    }));
    return {
      files: [`${root}/${layer}/**`],
      ignores: TESTS,
      rules: { 'no-restricted-imports': ['error', { patterns: [...upwards, ...(alsoBarred[layer] ?? [])] }] },
    };
  });
}

const API_CALLS = [{ regex: '/stores/api$', message: 'Screens reach the server through hooks/.' }];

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
  layered('apps/mobile/src', ['app', 'components', 'hooks', 'stores', 'lib'], {
    app: API_CALLS,
    components: API_CALLS,
  }),
  layered('apps/backend/src', ['routes', 'controllers', 'catalog', 'database']),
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
