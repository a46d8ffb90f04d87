import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**'];

/** Forbids each directory in `layers` (outermost first) from importing the ones before it. */
function restrictLayers(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((outerLayer) => `${root}/${outerLayer}`),
    message: `Imports run one way: ${layers.join(' → ')}.`,
  }));
}

const IMPORT_ZONES = [
  ...restrictLayers('apps/mobile', ['app', 'components', 'hooks', 'lib']),
  ...restrictLayers('apps/api/src', ['routes', 'services', 'lib']),
  { target: 'apps/mobile', from: 'apps/api', message: 'The apps never import each other.' },
  { target: 'apps/api', from: 'apps/mobile', message: 'The apps never import each other.' },
  { target: 'packages', from: 'apps', message: 'packages/shared imports no app.' },
  { target: ['apps', 'packages'], from: 'dev', message: 'Shipped source never imports dev/.' },
];

const HERMES_RESTRICTIONS = [
  { property: 'toSorted', message: 'Hermes has no toSorted. Copy the array and sort it.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes has no Object.groupBy.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes has no Map.groupBy.' },
];
const TIMEZONE_RESTRICTION = { property: 'tz', message: 'Unsafe on Hermes. Use calendar/ukTime.ts.' };

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{apps,packages,dev}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['apps/mobile/**', 'packages/shared/src/**'],
    ignores: [...TEST_FILES, 'packages/shared/src/calendar/ukTime.ts'],
    rules: { 'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS, TIMEZONE_RESTRICTION] },
  },
  {
    files: ['packages/shared/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'node:*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'packages/shared has no clock. Take the date or instant as an argument.',
        },
      ],
    },
  },
]);
