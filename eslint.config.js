const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer imports only itself and the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'context'],
  ['services'],
  ['utils', 'constants', 'locales'],
];
const NEVER_SHIPPED = ['dev', 'test', 'scripts', 'plugins'];
const SHIPPED_FILES = ['index.tsx', ...LAYERS.flat().map((folder) => `${folder}/**`)];

const NOT_IN_HERMES = 'Hermes lacks this, so it would fail only on the phone.';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

function forbidImports(folders, packages = []) {
  return [
    'error',
    {
      paths: packages,
      patterns: [
        {
          regex: `^(@|\\.)/(${folders.join('|')})/`,
          message: 'Imports run app > components > hooks, context > services > utils, constants.',
        },
        { regex: '^\\.\\./', message: 'Use the @/ alias.' },
        { regex: '^node:', message: NOT_IN_HERMES },
      ],
    },
  ];
}

const importDirection = LAYERS.map((folders, depth) => {
  const above = LAYERS.slice(0, depth).flat();
  const packages = above.includes('hooks') ? ['react'] : [];
  return {
    files: folders.map((folder) => `${folder}/**`),
    rules: { 'no-restricted-imports': forbidImports([...above, ...NEVER_SHIPPED], packages) },
  };
});

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/expo-env.d.ts', 'dev/public', 'dist', 'android', 'ios']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // The catalogue is built, so a fresh clone lacks it.
      'import/no-unresolved': ['error', { ignore: ['\\.db$'] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  ...importDirection,
  { files: ['index.tsx'], rules: { 'no-restricted-imports': forbidImports(NEVER_SHIPPED) } },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: 'Buffer', message: NOT_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: NOT_IN_HERMES },
        { object: 'Iterator', message: NOT_IN_HERMES },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
          message: NOT_IN_HERMES,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']`,
          message: `Iterator helper. ${NOT_IN_HERMES}`,
        },
        {
          selector: "NewExpression[callee.name='TextDecoder'][arguments.length>0]",
          message: 'On the phone, TextDecoder reads UTF-8 only.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
