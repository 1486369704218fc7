const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const ICON_BARREL = {
  name: '@expo/vector-icons',
  message: 'Import one icon set by path, such as @expo/vector-icons/Feather.',
};
const DEVELOPMENT_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|e2e)/',
  message: 'Production code must not import dev/, test/ or e2e/.',
};
const NATIVE_SERVICES = {
  regex: '(^|/)platform/native(/|$)',
  message: 'Use the injected services. Only the entry point imports platform/native.',
};
const DATABASE = {
  regex: '^(@/|(\\.\\./)+)db(/|$)|^drizzle-orm',
  message: 'Screens and components access the database through repositories.',
};
const REACT_AND_IO = {
  regex:
    '^(react|expo|@react-|@expo|axios|drizzle-orm|zustand|socket\\.io|node:)' +
    '|^(@/|(\\.\\./)+)(api|components|db|hooks|navigation|platform|repositories|screens|store|sync)(/|$)',
  message: 'src/domain must not import React or I/O.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [ICON_BARREL], patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/public/',
    'android/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/api/schema.d.ts',
    'src/db/migrations/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // These rules parse every imported package to find errors that tsc also reports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.property.name='query'][object.object.name=/^(db|database|tx|transaction)$/], MemberExpression[object.property.name='query'][object.object.property.name='database']",
          message: "Drizzle's sql.js driver returns wrong rows for `.query.*`. Use select().",
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright names the callback of a fixture `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  restrictImports(['index.ts'], [DEVELOPMENT_CODE]),
  restrictImports(['src/**'], [DEVELOPMENT_CODE, NATIVE_SERVICES]),
  restrictImports(
    ['src/screens/**', 'src/components/**'],
    [DEVELOPMENT_CODE, NATIVE_SERVICES, DATABASE],
  ),
  restrictImports(['src/domain/**'], [DEVELOPMENT_CODE, REACT_AND_IO]),
  prettierConfig,
]);
