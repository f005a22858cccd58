import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import importPlugin from 'eslint-plugin-import-x'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'

import { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } from './test/phone/hermesMissingBuiltIns.js'

const SPEC_FILES = ['**/*.spec.{js,jsx}']

const BASE_DIRECTORIES = ['src/domain', 'src/tools', 'protocol']

// The directories that each directory may import from; see docs/architecture.md.
const ALLOWED_IMPORTS = {
  'src/screens': ['src/ui', 'src/store', 'src/timer', 'src/csv', 'src/styles', 'src/i18n', ...BASE_DIRECTORIES],
  'src/ui': ['src/styles', 'src/i18n', ...BASE_DIRECTORIES],
  'src/store': ['src/timer', 'src/csv', ...BASE_DIRECTORIES],
  'src/timer': BASE_DIRECTORIES,
  'src/csv': BASE_DIRECTORIES,
  'src/domain': ['src/tools', 'protocol'],
  'src/tools': ['protocol'],
  'src/styles': [],
  'src/i18n': [],
  'src/platform': ['src/tools'],
  protocol: [],
  server: ['protocol']
}
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts']

const importZones = [
  { target: './src/*.{js,jsx}', from: ['./src/platform', './server', ...TOOLING_DIRECTORIES] },
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
    target,
    from: [...Object.keys(ALLOWED_IMPORTS), ...TOOLING_DIRECTORIES]
      .filter(directory => directory !== target && !allowedDirectories.includes(directory))
  }))
]

// Host globals that React Native and Expo define on Hermes. Network access goes through the platform object.
const HERMES_GLOBALS = [
  'AbortController', 'TextDecoder', 'TextEncoder', 'console',
  'setTimeout', 'clearTimeout', 'requestAnimationFrame', 'cancelAnimationFrame'
]

const HERMES_MESSAGE = 'Hermes does not implement it.'
const HERMES_RULES = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE }))],
  'no-restricted-properties': [
    'error',
    ...[
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map(property => ({ object, property }))
      ),
      // React Native's AbortSignal polyfill predates this method.
      { property: 'throwIfAborted' },
      ...[...new Set(Object.values(MISSING_METHODS).flat())].map(property => ({ property }))
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }))
  ],
  'no-restricted-syntax': ['error', {
    selector:
      'MemberExpression[property.name!="next"] > CallExpression.object' +
      '[callee.property.name=/^(entries|keys|values|matchAll)$/][callee.object.name!="Object"]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.'
  }]
}

export default defineConfig([
  globalIgnores(['android/', 'ios/', 'build/', 'coverage/', 'test-results/', '.dev-data/']),
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  stylistic.configs.customize({ braceStyle: '1tbs', commaDangle: 'never', quoteProps: 'as-needed' }),
  {
    files: ['**/*.{js,jsx,cjs}'],
    plugins: { 'import-x': importPlugin, 'react-hooks': reactHooks },
    settings: {
      react: { version: 'detect' },
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules']
    },
    rules: {
      '@stylistic/arrow-parens': ['error', 'as-needed'],
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/list-style': 'off',
      '@stylistic/max-len': ['error', { code: 120 }],
      '@stylistic/multiline-ternary': 'off',
      '@stylistic/operator-linebreak': ['error', 'after', { overrides: { '?': 'before', ':': 'before' } }],
      '@stylistic/quotes': ['error', 'single', { avoidEscape: true }],
      '@stylistic/space-before-function-paren': ['error', 'always'],
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', { ignore: ['^[^.]', '\\?'] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react/prop-types': 'off'
    }
  },
  {
    files: ['src/**', 'protocol/**', 'server/**'],
    ignores: SPEC_FILES,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: importZones }] }
  },
  { files: ['src/**', 'protocol/**'], ignores: SPEC_FILES, rules: HERMES_RULES },
  {
    files: ['src/screens/**'],
    ignores: SPEC_FILES,
    rules: {
      'no-restricted-imports': ['error', {
        paths: [
          { name: 'react-native-paper', message: 'Use the controls in src/ui, which enforce the size rules.' },
          {
            name: 'react-native',
            importNames: ['Alert', 'Button', 'Pressable', 'Switch', 'Text', 'TextInput', 'TouchableOpacity'],
            message: 'Use the controls in src/ui, which enforce the size rules.'
          }
        ]
      }]
    }
  },
  {
    files: ['src/**'],
    languageOptions: { globals: Object.fromEntries(HERMES_GLOBALS.map(name => [name, 'readonly'])) }
  },
  { files: ['src/platform/**'], languageOptions: { globals: { __DEV__: 'readonly', performance: 'readonly' } } },
  {
    files: [
      '*.config.{js,cjs}',
      'server/**',
      ...TOOLING_DIRECTORIES.map(directory => `${directory}/**`),
      ...SPEC_FILES
    ],
    languageOptions: { globals: globals.node }
  },
  { files: ['dev/**', 'test/e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: [...SPEC_FILES, 'test/**'],
    ignores: ['server/**', 'test/e2e/**', 'test/integration/**'],
    languageOptions: { globals: globals.jest }
  },
  // A released migration never changes.
  { files: ['src/store/db/migrations/version1*.js'], rules: { '@stylistic/max-len': 'off' } },
  // Playwright fixtures receive a callback named `use`, which is not React's hook.
  { files: ['test/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } }
])
