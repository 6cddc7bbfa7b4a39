// Babel takes a minute over the app on a cold cache, and esbuild a few seconds. So Babel gets only
// what esbuild cannot do: React Native's Flow sources, and hoisting `jest.mock` above imports.
const { createHash } = require('node:crypto')
const { readFileSync } = require('node:fs')
const path = require('node:path')
const { pathToFileURL } = require('node:url')

const { createTransformer } = require('babel-jest').default
const esbuild = require('esbuild')

const NEEDS_BABEL = /@flow\b|^jest\.(un)?mock\(/m
const MODULE_SYNTAX = /(^|[;}])\s*(import|export)\s*[\s{*'"]/m
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' }
const ownSource = readFileSync(__filename)

const babel = createTransformer({
  configFile: false,
  presets: ['module:@react-native/babel-preset']
})

const needsBabel = (source, file) =>
  NEEDS_BABEL.test(source) || file.includes('/node_modules/react-native/')

const withEsbuild = (source, file) => {
  const isLibrary = file.includes('/node_modules/')
  if (isLibrary && !MODULE_SYNTAX.test(source)) return { code: source }
  const { code, map } = esbuild.transformSync(source, {
    loader: LOADERS[path.extname(file)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    sourcemap: !isLibrary,
    // A name that ends in .mjs would change how default imports are read.
    sourcefile: isLibrary ? undefined : file,
    supported: { 'dynamic-import': false },
    define: { 'import.meta.url': JSON.stringify(pathToFileURL(file)) }
  })
  // Lets `jest.spyOn` replace an export.
  return {
    code: code.replace('{ get: () => from[key],', '$& configurable: true,'),
    map: map || undefined
  }
}

module.exports = {
  getCacheKey: (source, file) =>
    createHash('sha1')
      .update(ownSource)
      .update(esbuild.version + file)
      .update(source)
      .digest('hex'),
  process: (source, file, options) =>
    needsBabel(source, file)
      ? babel.process(source, file, options)
      : withEsbuild(source, file)
}
