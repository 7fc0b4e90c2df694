const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const createScreensProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/screens/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/nativeModules.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(victory|d3-|internmap|@shopify/flash-list|'),
  ),
  moduleNameMapper: {
    ...moduleNameMapper,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  // A cold run transforms all of React Native inside the first test.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/__tests__/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/__tests__/{config,domain,storage,text}/*.test.ts'],
      moduleNameMapper: {
        ...moduleNameMapper,
        '^expo-crypto$': '<rootDir>/__tests__/support/nodeCrypto.ts',
      },
    },
    createScreensProject('ios'),
    createScreensProject('android'),
  ],
};
