const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const DEV_IMPORTS = {
  regex: '^(@/|(\\.\\./)+|\\./)(dev|test|bench|e2e)/',
  message: 'Production code receives stand-ins from its entry point and never imports them.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|zustand|@/modules)',
  message: 'This layer is independent of React, Expo and native modules.',
};

/** The `src/` directories that each framework-independent layer may import. */
const LAYER_DEPENDENCIES = {
  project: [],
  mapping: ['project'],
  mutation: ['project'],
  engine: ['project', 'mapping', 'mutation'],
  playback: ['project', 'mutation', 'engine', 'services'],
  midi: ['project', 'services'],
  storage: ['project', 'mapping', 'services'],
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function restrictLayerImports([layer, dependencies]) {
  const allowedLayers = [layer, ...dependencies];
  return restrictImports(
    [`src/${layer}/**`],
    [
      FRAMEWORK_IMPORTS,
      {
        regex: `^@/src/(?!(${allowedLayers.join('|')})/)`,
        message: `src/${layer} may import only: ${allowedLayers.join(', ')}.`,
      },
    ],
  );
}

module.exports = defineConfig([
  globalIgnores(['ios/', '**/dist/', '**/build/', '**/.expo/', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'test/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
  restrictImports(['index.tsx', '{app,src,modules,targets}/**'], []),
  restrictImports(
    ['src/{components,hooks,theme}/**'],
    [{ regex: '^@/src/(stores|screens)/', message: 'Shared controls take their data as props.' }],
  ),
  Object.entries(LAYER_DEPENDENCIES).map(restrictLayerImports),
]);
