import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importDirection } from './import-direction.js';
import { noDroppedResult } from './no-dropped-result.js';

export default typescript.config(
  {
    ignores: [
      '**/dist/',
      '**/dist-native/',
      '**/.prepared-*/',
      '**/.expo/',
      '**/.florin/',
      '**/.turbo/',
      '**/test-results/',
    ],
  },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.spec.*', '**/testing/**', 'apps/api/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // Tests need no types, so these rules hold for the source alone.
    name: 'florin/types',
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'bench/src/**/*.ts'],
    ignores: ['**/*.spec.*', '**/testing/**', '**/*.d.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { florin: { rules: { 'no-dropped-result': noDroppedResult } } },
    rules: {
      'florin/no-dropped-result': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  { files: ['apps/mobile/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['apps/mobile/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/theme/**', '**/*.spec.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{6}|rgba?\\(/]',
          message: 'Colours live in theme/.',
        },
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Text lives in locales/.' },
      ],
    },
  },
  importDirection,
);
