const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

module.exports = [
  {
    ignores: [
      'dist',
      'build',
      '*.config.json',
      'android',
      'ios',
      'test-results',
      'playwright-report',
    ],
  },
  ...reactNative,
  {
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal'],
          message: 'Use Sheet: iOS drops or freezes Modals that meet.',
        },
      ],
      'react-native/no-unused-styles': 'off',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['*.config.*', '{scripts,bench,e2e,testing}/**', 'server/main.ts'],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
    rules: {'no-console': 'off'},
  },
  {
    files: ['**/*.test.*', '**/testing/**'],
    languageOptions: {globals: globals.jest},
  },
];
