import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});
const NOT_BACKEND = {
  group: ['**/backend/**', '@nearlend/backend'],
  message: 'Share it through rules/.',
};
const NOT_MOBILE = {
  group: ['**/mobile/**', '@nearlend/mobile'],
  message: 'Share it through rules/.',
};

export default [
  {
    ignores: ['dist', 'data', 'backend/generated', 'test-results', '**/.expo'],
  },
  js.configs.recommended,
  {
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          configFile: false,
          parserOpts: { plugins: ['jsx', 'decorators-legacy'] },
        },
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver()],
      'import-x/ignore': ['node_modules', 'generated'],
    },
    // With no type checker, these catch a wrong path or name.
    rules: {
      'import-x/no-unresolved': 'error',
      'import-x/named': 'error',
      'import-x/default': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: [
            'builtin',
            ['external', 'internal', 'unknown'],
            'parent',
            ['sibling', 'index'],
          ],
          alphabetize: { order: 'asc' },
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['rules/src/**', 'mobile/src/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['rules/src/**'],
    rules: {
      ...forbidImports(NOT_BACKEND, NOT_MOBILE, {
        group: ['node:*', 'react*'],
        message: 'Rules are pure.',
      }),
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Take `now` as an argument.',
        },
      ],
    },
  },
  { files: ['backend/**'], rules: forbidImports(NOT_MOBILE) },
  {
    files: ['backend/**/*.controller.js'],
    rules: forbidImports(NOT_MOBILE, {
      group: ['@nestjs/common'],
      importNames: ['Post', 'Put', 'Patch', 'Delete'],
      message: 'Use common/write-routes.js.',
    }),
  },
  {
    files: ['mobile/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        requestAnimationFrame: 'readonly',
      },
    },
    rules: {
      ...forbidImports(NOT_BACKEND, {
        group: ['axios'],
        message: 'Only api/ talks to the server.',
      }),
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/src/api/**', 'mobile/test/**'],
    rules: forbidImports(NOT_BACKEND),
  },
  {
    files: ['mobile/**/*.web.js', 'mobile/public/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Colours live in theme/.',
        },
      ],
    },
  },
];
