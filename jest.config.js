const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/android', '<rootDir>/ios'],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/browser/'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/setUpScreens.ts',
      ],
      transformIgnorePatterns: [
        'node_modules/(?!(@react-native|@react-navigation|react-native|twrnc))',
      ],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/browser/startServer.ts',
      globalTeardown: '<rootDir>/test/browser/stopServer.ts',
    },
  ],
};
