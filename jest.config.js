const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // The recorded calls of React Native's mocks would keep every rendered tree in memory.
  clearMocks: true,
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|expo.*|@expo.*|@react-navigation|@gorhom|react-error-boundary)/)',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 30_000,
  // A worker would grow beyond 2 GB, and then take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '400MB',
};
