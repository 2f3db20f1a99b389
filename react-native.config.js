const {existsSync} = require('node:fs');
const path = require('node:path');

const hasIosFirebaseSettings = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

// Crashlytics' build phase uploads symbols, and fails without Firebase's settings.
module.exports = {
  dependencies: hasIosFirebaseSettings
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: {ios: {scriptPhases: []}},
        },
      },
};
