const reactNativeResolver = require('@react-native/jest-preset/jest/resolver.js')
const reanimatedResolver = require('react-native-reanimated/jest/resolver.js')

const resolve = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    defaultResolver: (name, given) =>
      reactNativeResolver(name, {
        ...given,
        defaultResolver: options.defaultResolver
      })
  })

module.exports = (request, options) => {
  try {
    return resolve(request, options)
  } catch {
    // Some packages export only ES modules, or only for Node.
    const conditions = [...(options.conditions ?? []), 'node', 'import']
    return resolve(request, { ...options, conditions })
  }
}
