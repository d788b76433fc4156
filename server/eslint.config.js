import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/',
  message: 'Production code must not import development code.',
};
const ROUTES = { regex: '[/-]routes\\.js$', message: 'Only route-table.ts imports routes.' };
const SERVICES = { regex: '[/-]service\\.js$', message: 'Queries must not import services.' };
const QUERIES = { regex: '[/-]queries\\.js$', message: 'Routes reach queries through a service.' };
const SQL_FUNCTIONS = {
  regex: '/db/query\\.js$',
  allowTypeImports: true,
  message: 'SQL belongs in queries.ts.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { patterns: [DEVELOPMENT_CODE, ...patterns] },
  ],
});

export default defineConfig(
  { ignores: ['dist'] },
  eslint.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    // supertest types response bodies, and Vitest its asymmetric matchers, as `any`.
    files: ['test/**/*.ts'],
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
    },
  },

  // Imports run one way: routes -> service -> queries.
  {
    files: ['src/**/*.ts'],
    rules: restrictImports(ROUTES, SQL_FUNCTIONS),
  },
  { files: ['src/route-table.ts'], rules: restrictImports(QUERIES, SQL_FUNCTIONS) },
  { files: ['src/**/*routes.ts'], rules: restrictImports(ROUTES, QUERIES, SQL_FUNCTIONS) },
  { files: ['src/**/*queries.ts'], rules: restrictImports(ROUTES, SERVICES) },
  {
    files: ['src/**/*.ts'],
    ignores: ['src/db/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name="query"]',
          message:
            'Use db/query.ts, which prepares statements and maps connection failures to 503.',
        },
      ],
    },
  },
);
