const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@sentry',
  '@shopify/react-native-skia',
  'lucide-react-native',
  'standard-navigation',
  'suncalc',
  'uuid',
  'nanoid',
  'pretendard-std',
];

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testEnvironment: '<rootDir>/test/environment.js',
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/dev/dist'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // expo-router's test library installs Reanimated's mock, which crashes the bottom sheet.
      '^react-native-reanimated/mock$': '<rootDir>/test/reanimated.js',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
