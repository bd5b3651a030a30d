const { hasFirebaseFiles } = require('./config/firebase');

// Crashlytics adds a dSYM upload to the iOS build, which fails without a service file.
const withoutSymbolUpload = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

module.exports = { dependencies: hasFirebaseFiles ? {} : withoutSymbolUpload };
