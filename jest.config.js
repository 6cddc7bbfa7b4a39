const { rootedImport } = require('./scripts/sourceRoots.cjs')

const shared = {
  roots: ['<rootDir>/src'],
  moduleNameMapper: { [rootedImport.source]: '<rootDir>/src/$1' }
}

module.exports = {
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['**/*.spec.ts'],
      moduleFileExtensions: [
        'native.ts',
        'ts',
        'tsx',
        'js',
        'mjs',
        'json',
        'node'
      ],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(jsts|uuid|pbf|flatbush|flatqueue|mime|d3-.*|@noble|hyparquet.*|flatgeobuf)/)'
      ]
    }
  ]
}
