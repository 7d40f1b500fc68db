import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/test/**', 'e2e/**'];

/** Each level of a workspace may import only from the levels after it. */
function layers(root, levels) {
  return levels.slice(1).map((level, index) => ({
    target: `${root}/${level}`,
    from: levels.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));
}

/** Neither of two folders may import the other. */
function apart(root, folders) {
  return [...layers(root, folders), ...layers(root, [...folders].reverse())];
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'demo-data/', 'test-results/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The type checker covers these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layers('.', ['app/src', 'sync/src', 'domain/src']),
            ...layers('.', ['server/src', 'domain/src']),
            ...apart('.', ['server/src', 'app/src']),
            ...apart('.', ['server/src', 'sync/src']),
            ...layers('./app/src/features', ['driver', 'access', 'photos', 'account']),
            ...layers('./app/src/features', ['office', 'access', 'photos', 'account']),
            ...apart('./app/src/features', ['driver', 'office']),
            ...apart('./app/src', ['screens/driver', 'features/office']),
            ...apart('./app/src', ['screens/office', 'features/driver']),
            ...layers('./app/src/features/driver', [
              'shift',
              'profile',
              'unsent',
              'report',
              'jobs',
              'workday',
              'alerts',
            ]),
            ...layers('./app/src/features/office', [
              'planning',
              'orders',
              'containers',
              'customers',
              'spreadsheets',
              'team',
              'company',
              'common',
            ]),
            ...layers('./app/src', [
              'navigation',
              'screens',
              'store',
              'features',
              'components',
              'services',
              'utils',
            ]),
            ...layers('./server/src', ['features', 'services', 'db']),
          ],
        },
      ],
    },
  },
  {
    files: ['sync/src/stored/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@dispatch/domain', message: 'What a phone stores has schemas of its own.' },
      ],
    },
  },
  {
    files: ['{app,sync,domain}/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
        ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, '*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Fastify plugins are async by contract, whether or not they wait for anything.
      '@typescript-eslint/require-await': 'off',
    },
  },
);
