const reactNativePreset = require('@react-native/jest-preset');

/** Packages that publish ES modules, JSX or Flow, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'nanoid',
  'react-redux',
  'standard-navigation',
];

const [, assetTransformer] = Object.entries(reactNativePreset.transform).find(
  ([pattern]) => new RegExp(pattern).test('image.png'),
);

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/test/{unit,property,integration,project}/**/*.test.ts',
      ],
      transformIgnorePatterns: ['/node_modules/(?!nanoid/)'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
      transform: { '\\.ttf$': assetTransformer },
      transformIgnorePatterns: [
        `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      ],
    },
  ],
};
