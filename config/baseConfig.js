const { version } = require('../package.json');
const { blockedPermissions } = require('./blockedPermissions');
const { privacyManifest } = require('./privacyManifest');
const { withAsyncStorageSize } = require('./withAsyncStorageSize');

const BACKGROUND_COLOR = '#111111';
const ACCENT_COLOR = '#6AA6FF';

/**
 * Creates the Expo configuration that the production and dev projects share. This directory is
 * JavaScript because Expo transpiles app.config.ts but not the modules that it imports.
 *
 * @param {object} options
 * @param {string} options.name The name under the app's icon.
 * @param {string} options.applicationId The iOS bundle identifier and the Android package.
 * @param {number} [options.buildNumber] The stores require a higher one for each upload.
 * @param {string} options.assetDirectory The path of assets/ from the Expo project root.
 * @param {boolean} options.allowsLocalHttp Whether the app may reach a server without TLS.
 * @returns {import('expo/config').ExpoConfig}
 */
exports.createBaseConfig = ({
  name,
  applicationId,
  buildNumber = 1,
  assetDirectory,
  allowsLocalHttp,
}) =>
  withAsyncStorageSize({
    name,
    slug: 'planloom',
    scheme: 'planloom',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: BACKGROUND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: allowsLocalHttp } },
      privacyManifests: privacyManifest,
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions,
      // A backup would hold the scheduled reminders, with their task titles, past a sign-out.
      allowBackup: false,
    },
    plugins: [
      'expo-router',
      // The app is in English. Android would mirror it on a phone set to Arabic or Hebrew.
      ['expo-localization', { supportsRTL: false }],
      'expo-web-browser',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: ACCENT_COLOR },
      ],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 120,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      [
        'expo-build-properties',
        {
          // React Native Firebase fails `pod install` with static frameworks.
          ios: { useFrameworks: 'dynamic' },
          android: { usesCleartextTraffic: allowsLocalHttp },
        },
      ],
    ],
  });
