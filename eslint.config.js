import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'benchmarks/**'];
const configFiles = ['**/*.{js,cjs,mjs}', '**/*.config.ts'];
const phoneBundleFiles = [
  'apps/mobile/index.ts',
  'apps/mobile/src/**',
  'packages/{api-client,design-tokens,domain,translations}/src/**',
];

const hermesMessage = 'Hermes does not implement this.';
const missingHermesMembers = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];
const iteratorHelperSelector =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/] > ' +
  'CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/public/', 'apps/mobile/{ios,android}/', 'test-results/']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['apps/{mobile,web}/**', 'packages/document-editor/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: phoneBundleFiles,
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'WebAssembly'].map((name) => ({ name, message: hermesMessage })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingHermesMembers.map((member) => ({ ...member, message: hermesMessage })),
      ],
      'no-restricted-syntax': ['error', { selector: iteratorHelperSelector, message: hermesMessage }],
    },
  },
  {
    files: [...testFiles, ...configFiles],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
