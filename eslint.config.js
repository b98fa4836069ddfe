const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_CODE = ['**/*.test.{ts,tsx}', 'frontend/dev/**'];
const SHARED_LAYERS = [
  'api',
  'components',
  'config',
  'constants',
  'context',
  'locales',
  'platform',
];

function getFrontendPaths(names) {
  return names.map((name) => `./frontend/${name}`);
}

const IMPORT_ZONES = [
  {
    target: './frontend',
    from: ['./frontend/dev', './backend', './e2e', './scripts'],
    message: 'Production code must not import development tooling.',
  },
  {
    target: './frontend/features',
    from: './frontend/app',
    message: 'features/ must not import app/.',
  },
  {
    target: getFrontendPaths(SHARED_LAYERS),
    from: getFrontendPaths(['app', 'features']),
    message: 'A shared layer must not import app/ or features/.',
  },
  {
    target: './frontend/domain',
    from: './frontend',
    except: ['./domain', './api/schema.generated.ts'],
    message: 'domain/ may import only domain/ and the generated API types.',
  },
  {
    target: getFrontendPaths([
      'app',
      'features',
      ...SHARED_LAYERS.filter((name) => name !== 'platform'),
    ]),
    from: getFrontendPaths(['platform/native', 'platform/browser']),
    message: 'Only an entry point may import a platform implementation. Call useServices().',
  },
];

const DOMAIN_IMPORT_PATTERNS = [
  { regex: '^@?(react|expo)', message: 'domain/ must not depend on React or Expo.' },
  { regex: '^@/api/', allowTypeImports: true, message: 'domain/ may import only types from api/.' },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.ts',
    'backend/',
    'frontend/{android,ios}/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './frontend/tsconfig.json' } },
      'import/internal-regex': '^@/',
      // TypeScript checks the exports of packages, and parsing them again here is slow.
      'import/ignore': ['node_modules', '\\.json$'],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: TEST_CODE,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['frontend/domain/**/*.ts'],
    ignores: TEST_CODE,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: DOMAIN_IMPORT_PATTERNS }],
    },
  },
  {
    files: ['e2e/**/*.ts'],
    // Playwright reads a fixture's dependencies from its parameter pattern, which may be empty.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
