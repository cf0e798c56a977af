const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only from the layers after it. */
const layers = ['app', 'components', 'hooks', 'context', 'store', 'storage', 'services', 'domain', 'types'];
const testFiles = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**'];

const productionPatterns = [
  { regex: '^@/(dev|testing|e2e|bench|server)/', message: 'Production code must not import dev tooling.' },
  { regex: '^\\.\\./', message: 'Use the @/ alias outside the current directory.' },
  { regex: '^(date-fns|@expo/vector-icons)$', message: 'Import by subpath, which keeps the bundle small.' },
];
const frameworkPattern = {
  regex: '^(react|expo|@expo|@react|@reduxjs|drizzle-orm|axios)',
  message: 'domain/ must not import React, Expo, network or database code.',
};

function restrictImports(directory, forbiddenLayers) {
  const patterns = [
    ...productionPatterns,
    ...forbiddenLayers.map((layer) => ({
      regex: `^@/${layer}/`,
      message: `${directory}/ must not import from ${layer}/.`,
    })),
    ...(directory === 'domain' ? [frameworkPattern] : []),
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'services/api/generated']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // The compiler checks these.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Sort a copy.' },
        { property: 'withTransactionAsync', message: 'It takes no lock. Use runTransaction.' },
        { property: 'withExclusiveTransactionAsync', message: 'It disables cascades. Use runTransaction.' },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: `Hermes lacks Intl.${property}.`,
        })),
      ],
    },
  },
  ...layers.map((layer, index) => restrictImports(layer, layers.slice(0, index))),
  restrictImports('theme', layers),
]);
