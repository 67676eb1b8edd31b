import path from 'node:path';

const babelConfigFile = path.join(import.meta.dirname, 'App/babel.config.js');

const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'uuid',
  'victory[^/]*',
];

/** Jest runs the tests that load React Native; Vitest runs all others. */
function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    testMatch: [
      '<rootDir>/**/*.test.tsx',
      '<rootDir>/App/app/modules/*.test.ts',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      './test/support/jest.setup.ts',
    ],
    setupFilesAfterEnv: ['./test/support/jest.afterEnv.ts'],
    transform: {
      '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: babelConfigFile }],
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${transformedPackages.join('|')})/)`,
    ],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: './test/support/server/globalSetup.mjs',
  globalTeardown: './test/support/server/globalTeardown.mjs',
  testTimeout: 60_000,
};
