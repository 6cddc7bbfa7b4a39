const os = require('node:os')

const preset = require('@react-native/jest-preset')

const { rootedImport } = require('./scripts/sourceRoots.cjs')

module.exports = {
  ...preset,
  roots: ['<rootDir>/src', '<rootDir>/__mocks__'],
  testMatch: ['**/*.spec.ts?(x)'],
  // Those that need real servers are left to `npm run test:services`.
  testPathIgnorePatterns: ['\\.services\\.spec\\.'],
  moduleFileExtensions: ['ts', 'tsx', 'js', 'mjs', 'cjs', 'json', 'node'],
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    [rootedImport.source]: '<rootDir>/src/$1'
  },
  resolver: '<rootDir>/scripts/jest/resolver.cjs',
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/scripts/jest/transformer.cjs',
    '\\.(png|jpg|ttf)$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js')
  },
  transformIgnorePatterns: [],
  globalSetup: '<rootDir>/scripts/jest/globalSetup.cjs',
  setupFilesAfterEnv: ['<rootDir>/src/tests/setup.ts'],
  // Jest's default would leave one of two cores idle.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
  testTimeout: 120_000
}
