const resolve = require('@react-native/jest-preset/jest/resolver.js')

module.exports = (request, options) => {
  try {
    return resolve(request, options)
  } catch {
    // Some packages export only ES modules, or only for Node.
    const conditions = [...(options.conditions ?? []), 'node', 'import']
    return resolve(request, { ...options, conditions })
  }
}
