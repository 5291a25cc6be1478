const {availableParallelism} = require('node:os');

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-navigation',
  '@react-native',
  '@dr.pogodin',
  '@shopify/flash-list',
  'lucide-react-native',
];

const shared = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  transform: {'\\.m?js$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

module.exports = {
  // Each worker has a server, and PostgreSQL allows only so many connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      ...shared,
      displayName: 'parts',
      testMatch: ['**/*.test.js', '!**/__tests__/app/**'],
    },
    {
      ...shared,
      displayName: 'app',
      testMatch: ['**/__tests__/app/**/*.test.js'],
      globalSetup: '<rootDir>/__tests__/support/startServers.js',
      globalTeardown: '<rootDir>/__tests__/support/stopServers.js',
      fakeTimers: {
        doNotFake: [
          'nextTick',
          'performance',
          'queueMicrotask',
          'setImmediate',
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
    },
  ],
};
