const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const PRODUCTION_PATHS = ['./index.ts', './app', './src'];

module.exports = defineConfig([
  globalIgnores([
    'server',
    'src/api/generated',
    'test-results',
    '{,dev/}{.cache,.expo,android,dist,ios}',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // These rules parse every imported package to find errors that tsc already reports.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Metro does not tree-shake, so a root import of lucide or date-fns bundles all of it.
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: "Import each icon by subpath, as in 'lucide-react-native/icons/lock'.",
              allowTypeImports: true,
            },
            {
              name: 'date-fns',
              message: "Import each function by subpath, as in 'date-fns/format'.",
              allowTypeImports: true,
            },
            {
              name: '@shopify/flash-list',
              importNames: ['FlashList'],
              message: 'Use RecyclingList from src/ui: FlashList can throw when its data shrinks.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: PRODUCTION_PATHS,
              from: ['./dev', './e2e', './tests'],
              message: 'Production code receives its services as arguments to createApp.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // A Playwright fixture must destructure its first argument, and its `use` is not React's.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
