const path = require('node:path')

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const { rootedImport, sourceFolder } = require('./scripts/sourceRoots.cjs')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        rootedImport.test(name) ? path.join(sourceFolder, name) : name,
        platform
      )
  }
})
