const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo[^/]*',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'web', 'scripts'].map(name => `<rootDir>/${name}`),
  transform: {'\\.jsx$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  testTimeout: 180000,
  // A worker's heap grows with each file, and one of 2 GB is too slow to exit.
  workerIdleMemoryLimit: '600MB',
};
