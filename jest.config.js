const iosPreset = require('jest-expo/ios/jest-preset');

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/ios/', '<rootDir>/build/'],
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
      // Each edit starts an autosave timer. A real one would outlive its test file.
      fakeTimers: { enableGlobally: true },
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      moduleNameMapper: {
        ...sharedConfig.moduleNameMapper,
        // Metro bundles the source of these two. The worklets of their CommonJS builds crash.
        '^(@gorhom/bottom-sheet|react-native-draggable-flatlist)$': '$1/src',
      },
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
      transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(immer|@gorhom|'),
      ),
    },
  ],
};
