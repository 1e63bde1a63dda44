module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/__tests__'],
  testRegex: '\\.test\\.ts$',
  testTimeout: 90_000,
  // Each worker holds up to 30 connections, and PostgreSQL allows 100 by default.
  maxWorkers: 2,
  globalSetup: '<rootDir>/__tests__/support/global-setup.ts',
  globalTeardown: '<rootDir>/__tests__/support/global-teardown.ts',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  // These packages ship only ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(d3-random|kdbush|p-timeout|supercluster)/)',
  ],
};
