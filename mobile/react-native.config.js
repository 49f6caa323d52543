const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseFile = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

// The Crashlytics symbol upload phase fails a build that has no Firebase file.
const crashlyticsWithoutSymbolUpload = {
  '@react-native-firebase/crashlytics': {
    platforms: { ios: { scriptPhases: [] } },
  },
};

module.exports = {
  dependencies: hasIosFirebaseFile ? {} : crashlyticsWithoutSymbolUpload,
};
