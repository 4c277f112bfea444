const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { getConfig } = require('expo/config');

// Gradle and CocoaPods may be started without Expo's command line, which would have loaded these.
for (const file of ['.env.local', '.env'].map((name) => join(__dirname, name))) {
  if (existsSync(file)) process.loadEnvFile(file);
}

const { hasCrashReports } = getConfig(__dirname, { skipPlugins: true }).exp.extra;
const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native code cannot start without its files, so a build that has none leaves it out.
module.exports = {
  dependencies: hasCrashReports
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
