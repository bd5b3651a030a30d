const { version } = require('../package.json');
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
 * @param {string} options.assetDirectory The path of assets/ from the Expo project root.
 * @param {boolean} options.allowsLocalHttp Whether the app may reach a server without TLS.
 * @returns {import('expo/config').ExpoConfig}
 */
exports.createBaseConfig = ({ name, applicationId, assetDirectory, allowsLocalHttp }) =>
  withAsyncStorageSize({
    name,
    slug: 'planloom',
    scheme: 'planloom',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: allowsLocalHttp } },
      privacyManifests: privacyManifest,
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      // The system picker and the share sheet grant access to single files.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      'expo-router',
      'expo-localization',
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
