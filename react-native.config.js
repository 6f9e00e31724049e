const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_CONFIG_PATHS = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase's build steps fail without its configuration file; null disables autolinking.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG_PATHS)
    .filter(([, path]) => !existsSync(join(__dirname, path)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  // `npm run ios` installs pods on every run; the CLI's cache does not notice `npm ci`.
  project: { ios: { automaticPodsInstallation: false } },
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
