module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod needs this, and it must come before the worklets plugin.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin'
  ]
}
