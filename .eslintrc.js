const NATIVE_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-firebase/*',
  'expo-*',
  'react-native-blob-util',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-webview',
];

const ICON_INDEXES = ['outline', 'solid', 'mini'].map(style => ({
  name: `react-native-heroicons/${style}`,
  message: 'Import each icon from its own file; Metro bundles a whole index.',
}));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  ignorePatterns: [
    '/build',
    '/dev/dist',
    '/server',
    '/android',
    '/ios',
    '*.d.ts',
  ],
  rules: {
    'no-console': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: '@babel/eslint-parser',
    },
    {
      files: ['App.jsx', 'src/**'],
      excludedFiles: ['src/platform/**', 'src/testing/**', '*.test.*'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: ICON_INDEXES,
            patterns: [
              {
                group: NATIVE_ONLY_PACKAGES,
                message: 'Call native-only packages through usePlatform().',
              },
              {
                group: ['**/dev/**', '**/testing/**'],
                message: 'Release code must not import development code.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['dev/**', 'web/**', 'e2e/**', 'bench/**'],
      env: {browser: true},
    },
    {
      files: ['*.mjs', 'scripts/**', 'bench/**', 'e2e/**', 'src/testing/**'],
      env: {node: true},
      rules: {'no-console': 'off'},
    },
    {
      files: ['src/testing/**', '*.test.*'],
      env: {jest: true, node: true},
    },
    {
      // Playwright fixtures require an object pattern and a callback named `use`.
      files: ['e2e/**'],
      rules: {'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off'},
    },
  ],
};
