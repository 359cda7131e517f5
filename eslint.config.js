import { readdirSync } from 'node:fs';
import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import icons from './mobile/icons/eslint-plugin.js';
import { oneWay } from './scripts/layers.js';

const SERVER_LAYERS = oneWay('backend/src', [
  'cli',
  ['sample', 'backup', 'server.js'],
  'app.module.js',
  'jobs',
  ['moderation', 'own-data'],
  ['claims', 'reviews', 'chat', 'alerts'],
  'bookings',
  ['listings', 'feed'],
  'search',
  'items',
  'availability',
  'payments',
  'notifications',
  'accounts',
  ['users', 'sending'],
  'media',
  'realtime',
  'http',
  'database',
  'common',
]);

const namesIn = (folder) => readdirSync(new URL(folder, import.meta.url));
const APP_LAYERS = [
  ...oneWay('mobile/src', [
    'navigation',
    'screens',
    'components',
    'hooks',
    'services',
    'store',
    'api',
    'theme',
    'utils',
  ]),
  ...oneWay('mobile/src/screens', [namesIn('mobile/src/screens')]),
  ...oneWay('mobile/src/components', [
    ['bookings', 'chat', 'claims', 'items', 'listing'],
    'profile',
    ['location', 'photos'],
    'form',
    'layout',
    'ui',
  ]),
  ...oneWay('mobile/src/services', [
    ['chat', 'listing', 'session'],
    ['connection', 'photos'],
    namesIn('mobile/src/services').filter((name) => name.endsWith('.js')),
  ]),
];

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

const NOT_IN_HERMES = "Hermes, the phones' engine, lacks this.";
const HERMES_LACKS = {
  globals: ['crypto', 'Iterator'].map((name) => ({ name })),
  properties: [
    ...['toSorted', 'toReversed', 'toSpliced', 'with'].map((property) => ({
      property,
    })),
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'globalThis', property: 'crypto' },
    ...['PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
      object: 'Intl',
      property,
    })),
  ],
  // A helper called on a fresh iterator. `Object.keys(value)` and its kin take an argument, and give arrays.
  syntax: [
    '[callee.property.name=/^(keys|values|entries)$/][arguments.length=0]',
    '[callee.property.name="matchAll"]',
  ].map((iterator) => ({
    selector: `MemberExpression[computed=false][property.name!="next"] > CallExpression.object${iterator}`,
  })),
};

/** For code that runs on phones. A later block replaces a rule's whole list, so `also` adds to these. */
const onHermes = (also = {}) =>
  Object.fromEntries(
    Object.entries(HERMES_LACKS).map(([kind, lacking]) => [
      `no-restricted-${kind}`,
      [
        'error',
        ...lacking.map((each) => ({ ...each, message: NOT_IN_HERMES })),
        ...(also[kind] ?? []),
      ],
    ]),
  );

const NO_CLOCK = {
  object: 'Date',
  property: 'now',
  message: 'Take `now` as an argument.',
};
const NO_COLOURS = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Colours live in theme/.',
};

const FIXED_VALUES = [
  'Literal',
  'UnaryExpression[argument.type="Literal"]',
  'Identifier[name=/^[A-Z_]+$/]',
  'MemberExpression[computed=false][object.name=/^[A-Z_]+$/]',
];
const NO_STATIC_INLINE_STYLES = {
  selector: `JSXAttribute[name.name=/style$/i] Property > :matches(${FIXED_VALUES}).value`,
  message:
    'A fixed style lives in a sheet. Only what is computed stays inline.',
};

export default [
  {
    ignores: ['dist', 'data', '*/generated', 'test-results', '**/.expo'],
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
      ...onHermes({ properties: [NO_CLOCK] }),
    },
  },
  { files: ['backend/**'], rules: forbidImports(NOT_MOBILE) },
  {
    files: ['backend/src/**'],
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: SERVER_LAYERS }],
    },
  },
  {
    files: [
      'backend/src/**/*.{service,controller,gateway,guard,interceptor}.js',
    ],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(client|pool|prepared|all|first|later)$/]:matches([object.name=/^(tx|database)$/], [object.property.name="database"])',
          message: 'Statements go in the feature’s queries file.',
        },
      ],
    },
  },
  {
    files: ['backend/**/*.controller.js'],
    rules: forbidImports(NOT_MOBILE, {
      group: ['@nestjs/common'],
      importNames: ['Post', 'Put', 'Patch', 'Delete'],
      message: 'Use http/write-routes.js.',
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
      // The React Compiler skips whatever breaks one of these.
      'react-hooks/globals': 'error',
      'react-hooks/immutability': 'error',
      'react-hooks/preserve-manual-memoization': 'error',
      'react-hooks/purity': 'error',
      'react-hooks/refs': 'error',
      'react-hooks/static-components': 'error',
    },
  },
  {
    files: ['mobile/src/api/**', 'mobile/test/**'],
    rules: forbidImports(NOT_BACKEND),
  },
  {
    files: ['mobile/src/**'],
    plugins: { icons },
    rules: { 'icons/shipped': 'error' },
  },
  {
    files: ['mobile/**/*.web.js', 'mobile/public/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['mobile/src/**', 'mobile/App.js', 'mobile/index.js'],
    rules: onHermes({ syntax: [NO_COLOURS, NO_STATIC_INLINE_STYLES] }),
  },
  { files: ['mobile/src/theme/**'], rules: onHermes() },
  {
    files: ['mobile/src/**'],
    rules: { 'import-x/no-restricted-paths': ['error', { zones: APP_LAYERS }] },
  },
];
