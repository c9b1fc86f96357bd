// Worker processes inherit this. Tests of other zones call setTimeZone.
process.env.TZ = 'UTC';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dev/', '<rootDir>/dist/'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,src}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // As in Metro, the sheet loads from its source and its worklets pass through Babel.
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setupPlatform.ts'],
    moduleNameMapper: { ...moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    modulePathIgnorePatterns,
  };
}

module.exports = {
  // The first test of a file also loads React Native, which is slow with a cold transform cache.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,plugins}/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/jest/TimeZoneEnvironment.js',
      setupFilesAfterEnv: ['<rootDir>/test/jest/setupLogic.ts'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
