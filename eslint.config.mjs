import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import tseslint from 'typescript-eslint';

const SOURCE = ['{apps,packages,dev}/**/*.{ts,tsx}'];

const DEV_AND_TEST = ['**/dev/**', '**/test/**', '@foxleaf/dev', '@foxleaf/test'];
const APP = ['@foxleaf/mobile', '**/apps/**', 'react', 'react-native', 'expo*'];
const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-print',
  'expo-sharing',
  'react-native-blob-util',
  'react-native-pdf',
  'react-native-webview',
];
const ABSENT_FROM_HERMES = [
  'Atomics',
  'Buffer',
  'DOMParser',
  'FinalizationRegistry',
  'SharedArrayBuffer',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'process',
  'setImmediate',
  'window',
];

const forbidImports = (files, ...groups) => ({
  files: [files],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: groups.flat(), message: 'See "Imports" in docs/architecture.md.' }] },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', 'apps/mobile/{android,ios}', 'test-results', '**/.*/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@foxleaf/**', group: 'internal', position: 'after' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: SOURCE,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...tseslint.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/unbound-method': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['apps/mobile/{index.tsx,src/**}', 'packages/core/src/**'],
    rules: {
      'no-restricted-globals': ['error', ...ABSENT_FROM_HERMES],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      ],
      'import/no-nodejs-modules': ['error', { allow: ['buffer'] }],
    },
  },
  forbidImports('dev/**', '**/test/**'),
  forbidImports('packages/core/**', DEV_AND_TEST, APP, '@foxleaf/pages', '**/pages/**'),
  forbidImports('packages/pages/**', DEV_AND_TEST, APP),
  forbidImports('apps/mobile/**', DEV_AND_TEST, DEVICE_MODULES),
  forbidImports('apps/mobile/src/device/**', DEV_AND_TEST, '**/screens/**', '**/stores/**'),
  forbidImports(
    'apps/mobile/src/stores/**',
    DEV_AND_TEST,
    DEVICE_MODULES,
    '**/screens/**',
    '**/components/**',
  ),
  { files: ['test/**', 'bench/**', '*.js'], rules: { 'no-undef': 'off' } },
  // Their packages are installed only when the benchmark runs.
  { files: ['bench/peers/*'], rules: { 'import/no-unresolved': 'off' } },
);
