const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'src/testing/**', 'jest/**'];

/** Highest layer first. A layer may import from its own row and from the rows below it. */
const LAYERS = [
  ['App.tsx'],
  ['router'],
  ['pages'],
  ['components', 'hooks'],
  ['store'],
  ['api', 'services'],
  ['utils', 'styles', 'constants'],
].map(names => names.map(name => `./src/${name}`));

const layerZones = LAYERS.flatMap((target, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map(from => ({
      target,
      from,
      except: from === './src/router' && target.includes('./src/pages') ? ['./types.ts'] : [],
      message: 'Imports run from higher to lower layers; see LAYERS in eslint.config.js.',
    })),
);

const nonProductionZone = {
  target: ['./index.ts', './src'],
  from: ['./dev', './e2e', './server', './src/testing'],
  message: 'Production app code must not import dev, test or server code.',
};

const DOM_GLOBALS = [
  'alert',
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const webCheckSelectors = [
  "Literal[value='web']",
  "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
].map(selector => ({ selector, message: 'Browser-specific code belongs in dev/.' }));

const unsupportedIntlSelector = {
  selector:
    "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
  message: 'Hermes implements only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
};

const colorLiteralSelector = {
  selector:
    ':matches(Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i], TemplateElement[value.raw=/#[0-9a-f]{3,8}\\b|(rgb|hsl)a?\\(/i])',
  message: 'Use a color token from @/styles/theme.',
};

const phoneSelectors = [...webCheckSelectors, unsupportedIntlSelector];

module.exports = defineConfig([
  globalIgnores([
    'server',
    'android',
    'ios',
    '**/dist',
    '**/.expo',
    'coverage',
    'playwright-report',
    'test-results',
    'src/api/generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // tsc checks these, without parsing every imported package a second time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-deprecated': 'error',
      // Immer reducers remove a record from a map with `delete`.
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, nonProductionZone] }],
      'no-restricted-globals': ['error', ...DOM_GLOBALS],
      'no-restricted-imports': [
        'error',
        { name: 'lodash', message: 'Import lodash/<function>: Metro does not tree-shake.' },
        'react-dom',
        'react-native-web',
      ],
      'no-restricted-syntax': ['error', ...phoneSelectors, colorLiteralSelector],
    },
  },
  {
    files: ['src/pages/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [{ name: '@/router/types', allowTypeImports: true }] },
      ],
    },
  },
  {
    files: ['src/styles/**/*.ts'],
    rules: { 'no-restricted-syntax': ['error', ...phoneSelectors] },
  },
  {
    files: ['**/*.web.{js,jsx,ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Pass browser implementations in from the dev entry.' },
      ],
    },
  },
]);
