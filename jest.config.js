const reactNativePreset = require('@react-native/jest-preset');

/** Libraries that publish ES modules, JSX or TypeScript, which Jest must transform. */
const UNTRANSPILED_LIBRARIES = [
  '@?react-native-[^/]+',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'nanoid',
  'react-redux',
  'standard-navigation',
].join('|');

/** Far faster than Babel, which only React Native's Flow and the app's worklets need. */
function createSwcTransformer(parser) {
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
  };
  return ['@swc/jest', { jsc: { target: 'es2022', parser, transform } }];
}

const jsTransformer = createSwcTransformer({ syntax: 'ecmascript', jsx: true });
const tsTransformer = createSwcTransformer({ syntax: 'typescript' });
const [, assetTransformer] = Object.entries(reactNativePreset.transform).find(
  ([pattern]) => new RegExp(pattern).test('image.png'),
);

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  testSequencer: '<rootDir>/test/support/TestSequencer.js',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/test/{unit,property,integration,project}/**/*.test.ts',
      ],
      transform: { '\\.js$': jsTransformer, '\\.tsx?$': tsTransformer },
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
      transform: {
        [`/node_modules/(${UNTRANSPILED_LIBRARIES})/.*\\.js$`]: jsTransformer,
        [`/node_modules/(${UNTRANSPILED_LIBRARIES})/.*\\.tsx?$`]: tsTransformer,
        '\\.ttf$': assetTransformer,
      },
      transformIgnorePatterns: [
        `/node_modules/(?!(@?react-native|${UNTRANSPILED_LIBRARIES})/)`,
      ],
    },
  ],
};
