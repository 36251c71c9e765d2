const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports run one way. Each shipped folder may import from itself and from those listed beside it.
const plainData = ['constants', 'content', 'types', 'core', 'assets'];
const mayImport = {
  'index.tsx': ['components', 'services'],
  app: ['components', 'services', ...plainData],
  components: ['services', ...plainData],
  services: plainData,
  content: ['types', 'core', 'assets'],
  constants: ['core'],
  types: ['core'],
  server: ['core'],
  core: [],
};
const tests = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', '**/expo-env.d.ts']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    // tsc checks these already, and they parse every library to do it again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@middlewater/**', group: 'external' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  {
    ignores: tests,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: Object.entries(mayImport).map(([target, allowed]) => ({
            target,
            from: '.',
            except: [target, 'node_modules', ...allowed],
            message: `${target} may import only from: ${allowed.join(', ') || 'itself'}.`,
          })),
        },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|node:)', message: 'Core has no React and no I/O.' }] },
      ],
    },
  },
  {
    files: ['{app,components}/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: "Use the kit's Dialog." },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in constants/.' },
        { selector: 'Property[key.name="fontSize"] > Literal', message: 'Type sizes live in constants/.' },
      ],
    },
  },
  // Playwright reads a fixture's needs from its pattern, even an empty one.
  { files: ['test/journeys/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['dev/index.tsx', 'test/native/**', ...tests],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
