const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const SOURCE_FILES = ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'];
const TYPESCRIPT_EXTENSIONS = ['.ts', '.tsx'];

/** Directories of src/, highest layer first. A layer imports only from those after it. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'hooks'],
  ['runtime'],
  ['store'],
  ['utils', 'locales'],
  ['repositories'],
  ['database'],
  ['services'],
  ['engine'],
];

function getSourcePaths(directories) {
  return directories.map(directory => `./src/${directory}`);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'A layer imports only from the layers after it in LAYERS.',
}));

const boundaryZones = [
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './test'],
    message: 'The release must build without dev/ and test/.',
  },
  {
    target: [...getSourcePaths(LAYERS.flat()), './App.tsx'],
    from: './src/platform',
    message: 'Only index.ts imports src/platform.',
  },
  {
    target: getSourcePaths(['utils', 'locales']),
    from: getSourcePaths(['store', 'repositories', 'database']),
    message: 'Formatting takes its values as parameters.',
  },
  { target: './dev', from: './test' },
];

const HERMES_MESSAGE = 'Hermes does not implement this on every platform.';

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { property: 'formatToParts' },
];

const HERMES_MISSING_GLOBALS = [
  'crypto',
  'Iterator',
  'structuredClone',
  'TextDecoder',
];

const HERMES_MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  'Property[key.name="signDisplay"]',
  'Property[key.name="notation"][value.value="compact"]',
];

const LOCAL_TIME_SYNTAX = [
  'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|Seconds|TimezoneOffset)$/]',
  'MemberExpression[property.name=/^to(Locale)?(Date|Time)String$/]',
  'NewExpression[callee.name="Date"][arguments.length>1]',
];

const typescriptConfig = reactNativeConfig.find(
  config => config.plugins?.['@typescript-eslint'],
);

module.exports = [
  { ignores: ['android/', 'ios/', 'vendor/', 'coverage/', 'build/'] },
  ...reactNativeConfig,
  { ...typescriptConfig, files: ['**/*.mts'] },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': TYPESCRIPT_EXTENSIONS,
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: TYPESCRIPT_EXTENSIONS } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...boundaryZones] },
      ],
    },
  },
  {
    files: [...SOURCE_FILES, 'dev/**/*.{ts,tsx,mts}', 'scripts/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SOURCE_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(entry => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX.map(selector => ({
          selector,
          message: HERMES_MESSAGE,
        })),
        ...LOCAL_TIME_SYNTAX.map(selector => ({
          selector,
          message: 'Hermes caches the device zone. Use src/engine/calendar.ts.',
        })),
      ],
    },
  },
  {
    // These run in plain Node and in background tasks that render nothing.
    files: [
      'src/{engine,services,database,repositories,store,runtime}/**/*.ts',
      'dev/{fakes,samples}/**/*.ts',
    ],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(react$|@?react-)', allowTypeImports: true }],
        },
      ],
    },
  },
  {
    // Playwright's `expect` takes a message as its second argument.
    files: ['test/browser/**/*.ts'],
    rules: { 'jest/valid-expect': ['error', { maxArgs: 2 }] },
  },
];
