const { withDangerousMod } = require('expo/config-plugins');
const { copyFileSync, existsSync } = require('node:fs');
const { dirname, join } = require('node:path');

const PROJECT_ROOT = dirname(require.resolve('../package.json'));
const IOS_SERVICE_FILE = 'GoogleService-Info.plist';
const ANDROID_SERVICE_FILE = 'google-services.json';

const hasFirebaseFiles = [IOS_SERVICE_FILE, ANDROID_SERVICE_FILE].every((file) =>
  existsSync(join(PROJECT_ROOT, file)),
);

/**
 * The dSYM upload of Crashlytics 26.4 reads the service file from ios/ and fails the build without
 * it, but Firebase's plugin writes it to ios/Planloom/ (invertase/react-native-firebase#9304).
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withSymbolUploadFile = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      copyFileSync(
        join(PROJECT_ROOT, IOS_SERVICE_FILE),
        join(platformProjectRoot, IOS_SERVICE_FILE),
      );
      return modConfig;
    },
  ]);

exports.hasFirebaseFiles = hasFirebaseFiles;

/**
 * Adds Crashlytics if both service files exist. Its plugins abort a prebuild without them.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
exports.withFirebase = (config) => {
  if (!hasFirebaseFiles) return config;
  return withSymbolUploadFile({
    ...config,
    ios: { ...config.ios, googleServicesFile: `./${IOS_SERVICE_FILE}` },
    android: { ...config.android, googleServicesFile: `./${ANDROID_SERVICE_FILE}` },
    plugins: [
      ...(config.plugins ?? []),
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ],
  });
};
