/**
 * @param {string} name The suffix of an NSPrivacyCollectedDataType value.
 * @param {boolean} isLinkedToUser
 */
function describeCollectedData(name, isLinkedToUser) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

const ACCOUNT_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID', // The push token.
  'Contacts', // Friendships: Apple's definition includes a social graph.
  'OtherUserContent', // Documents, projects, tasks, comments and files.
  'ProductInteraction', // The activity log and quota counters.
  'PurchaseHistory',
];

const CRASH_REPORT_DATA_TYPES = ['CrashData', 'OtherDiagnosticData'];

// The required-reason APIs that React Native and the Expo modules call.
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

exports.privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    ...ACCOUNT_DATA_TYPES.map((name) => describeCollectedData(name, true)),
    ...CRASH_REPORT_DATA_TYPES.map((name) => describeCollectedData(name, false)),
  ],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
