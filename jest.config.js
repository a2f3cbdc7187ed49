const UNIT_DIRECTORIES = 'config|content|domain|exporters|i18n|services|storage|theme';

function createPhoneProject(platformName) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setupIntl.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupConsole.js',
      '<rootDir>/test/support/setupReactNative.js',
    ],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: [`<rootDir>/test/(${UNIT_DIRECTORIES})/`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Jest restarts a worker above this limit. After the worker's last file, it reports that restart
  // as "failed to exit gracefully".
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'unit',
      setupFiles: ['<rootDir>/test/support/setupIntl.js'],
      testMatch: [`<rootDir>/test/@(${UNIT_DIRECTORIES})/**/*.test.js`],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
