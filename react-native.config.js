const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { ios: 'GoogleService-Info.plist', android: 'google-services.json' };

// Firebase can't start without its project's file, so a platform that lacks one leaves it out.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
