const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// Jest and the browser preview have all of these, so only lint can catch their use.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const NODE_MESSAGE = 'Node 20 does not implement this.';

const RESTRICTED_PROPERTIES = [
  { property: 'toSorted', message: `${HERMES_MESSAGE} Use [...items].sort().` },
  { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
  { object: 'Object', property: 'groupBy', message: NODE_MESSAGE },
  { object: 'Map', property: 'groupBy', message: NODE_MESSAGE },
  { object: 'Promise', property: 'withResolvers', message: NODE_MESSAGE },
  { object: 'Promise', property: 'try', message: NODE_MESSAGE },
  ...[
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ].map((property) => ({ property, message: NODE_MESSAGE })),
  ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
    property,
    message: 'The output differs between Hermes and Node. Use src/format.',
  })),
];

const RESTRICTED_GLOBALS = [
  { name: '__DEV__', message: 'The entry point selects implementations.' },
  { name: 'Intl', message: 'Hermes implements only part of Intl. Use src/format.' },
  { name: 'Iterator', message: NODE_MESSAGE },
  ...[
    'Buffer',
    'confirm',
    'crypto',
    'document',
    'history',
    'indexedDB',
    'localStorage',
    'location',
    'matchMedia',
    'navigator',
    'prompt',
    'sessionStorage',
    'window',
  ].map((name) => ({ name, message: 'This global is absent or incomplete on the phone.' })),
];

const ITERATOR_HELPER_PATTERN =
  '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';
const PLATFORM_MESSAGE = 'Source does not test for the web platform.';

const RESTRICTED_SYNTAX = [
  {
    selector: `CallExpression[callee.object.name='v'][callee.property.name=/(graphemes|words)$/i]`,
    message: 'This valibot action needs Intl.Segmenter, which Hermes does not implement.',
  },
  {
    // Object.keys, values and entries take an argument and return arrays, so they do not match.
    selector: `MemberExpression[property.name=${ITERATOR_HELPER_PATTERN}] > CallExpression.object:matches([arguments.length=0][callee.property.name=/^(keys|values|entries)$/], [callee.property.name='matchAll'])`,
    message: 'Node 20 has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: `BinaryExpression:has(MemberExpression[property.name='OS']) > Literal[value='web']`,
    message: PLATFORM_MESSAGE,
  },
  {
    selector: `SwitchStatement[discriminant.property.name='OS'] > SwitchCase[test.value='web']`,
    message: PLATFORM_MESSAGE,
  },
  {
    selector: `CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']`,
    message: PLATFORM_MESSAGE,
  },
];

const RESTRICTED_IMPORTS = {
  paths: [
    {
      name: 'dinero.js',
      importNames: ['multiply'],
      message: 'The scale of a product overflows silently. Multiply a Decimal.',
    },
  ],
  patterns: [
    {
      regex: '^(lucide-react-native|date-fns|date-fns/locale|@expo-google-fonts/[^/]+)$',
      allowTypeImports: true,
      message: 'Metro bundles the whole package. Import one icon, function or font by its path.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores([
    '.expo',
    '.gallery',
    'android',
    'coverage',
    'dist',
    'ios',
    'screenshots',
    'test-results',
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // These parse every imported package. TypeScript and dependency-cruiser check the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['test/**/*.js', '**/*.test.js'],
    languageOptions: {
      globals: Object.fromEntries(
        ['afterEach', 'beforeEach', 'describe', 'expect', 'it', 'jest', 'test'].map((name) => [
          name,
          'readonly',
        ]),
      ),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // A type and a value may share a name, as `Decimal` does. TypeScript rejects real duplicates.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['index.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      // React Navigation's route types are registered by merging into a global namespace.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // `async` without `await` is how a synchronous implementation meets an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { globals: RESTRICTED_GLOBALS, checkGlobalObject: true }],
      'no-restricted-imports': ['error', RESTRICTED_IMPORTS],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
]);
