// Packages that publish untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform['\\.[jt]sx?$'];
  // The per-platform presets name no Babel preset.
  const babelTransform = ['babel-jest', { presets: ['expo/internal/babel-preset'], caller }];
  return {
    ...preset,
    displayName: platform,
    roots: ['src', 'dev', 'scripts', 'tests'].map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: { ...preset.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro bundles the source too. Worklets in the CommonJS build capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, the first test of a run also transforms the modules that it loads lazily.
  testTimeout: 120_000,
  // A worker keeps memory from each file that it ran, and would exhaust its heap on two cores.
  workerIdleMemoryLimit: '1GB',
};
