const {getDefaultConfig} = require('expo/metro-config');
const assertReleaseApiUrl = require('./scripts/native/assertReleaseApiUrl');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const config = getDefaultConfig(__dirname);

if (process.env.NODE_ENV === 'production') {
  assertReleaseApiUrl(apiUrl);
  // Babel inlines the address, so a cached transform holds an earlier build's.
  config.cacheVersion = apiUrl;
}

module.exports = config;
