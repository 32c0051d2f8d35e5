const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const APP = [
  '@/*',
  '**/src/screens/**',
  '**/src/services/**',
  'react',
  'react-*',
  'expo',
  'expo-*',
];
const BACKEND = ['**/backend/**', '#content/*'];
const TOOLS = ['**/tools/**'];
// Either would add hundreds of kilobytes to the web app.
const WHOLE_LIBRARIES = ['lucide-react-native', 'zod'].map((name) => ({
  name,
  allowTypeImports: true,
}));

const appLayers = (...names) => names.flatMap((name) => [`@/${name}/*`, `**/../${name}/*`]);

/** Imports run one way: `files` may import nothing that matches `group`. */
function forbid(files, group, paths = []) {
  const patterns = [{ group: group.map((name) => name.replace(/^#/, '\\#')) }];
  return {
    files,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths }],
    },
  };
}

const inApp = (files, ...layers) =>
  forbid(files, [...BACKEND, ...TOOLS, ...appLayers(...layers)], WHOLE_LIBRARIES);
const inBackend = (files, ...group) => forbid(files, [...APP, ...TOOLS, ...group]);

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'data', '.cache', '.expo', 'test-results'] },
  expo,
  {
    files: ['*.js', 'scripts/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // The compiler checks these, and far more quickly.
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'export',
        'default',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },

  inApp(['{app,src}/**/*.{ts,tsx}']),
  inApp(['src/hooks/**/*.{ts,tsx}'], 'screens'),
  inApp(['src/stores/**/*.ts'], 'screens', 'hooks', 'components'),
  inApp(['src/services/**/*.ts'], 'screens', 'hooks', 'components', 'stores'),
  inApp(
    ['src/{components,constants,i18n}/**/*.{ts,tsx}'],
    'screens',
    'hooks',
    'stores',
    'services',
  ),

  inBackend(['backend/**/*.ts']),
  inBackend(['backend/src/routers/**/*.ts'], '**/db/*'),
  inBackend(['backend/src/services/**/*.ts'], '**/routers/*'),
  inBackend(['backend/src/db/**/*.ts'], '**/routers/*', '**/services/*'),

  forbid(['domain/**/*.ts'], [...APP, ...BACKEND, ...TOOLS, 'node:*']),
  {
    files: ['domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Time is an argument in the domain.' },
        { object: 'Math', property: 'random', message: 'Rules give the same answer everywhere.' },
      ],
    },
  },
]);
