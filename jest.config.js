const iosPreset = require('jest-expo/ios/jest-preset');

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/ios/', '<rootDir>/dist/'],
};

module.exports = {
  // A screen test that runs first also pays for transforming React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: iosPreset.transform,
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      moduleNameMapper: {
        ...sharedConfig.moduleNameMapper,
        // Metro bundles the source. Worklets of the CommonJS build capture all of React Native.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
      transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(immer|@gorhom|'),
      ),
    },
  ],
};
