/** Takes away what Node has and Hermes lacks, so that app code that needs it fails here too. */
export const removeWhatHermesLacks = (): void => {
  const globals = [
    'TextDecoder',
    'WebAssembly',
    'Worker',
    'structuredClone',
    'ReadableStream',
    'navigator'
  ]
  for (const name of globals) Reflect.deleteProperty(globalThis, name)
  Reflect.deleteProperty(Array.prototype, 'toSorted')
  for (const name of [
    'PluralRules',
    'ListFormat',
    'RelativeTimeFormat',
    'Segmenter',
    'DisplayNames',
    'Locale'
  ])
    Reflect.deleteProperty(Intl, name)
  // All that react-native-get-random-values gives.
  const value = { getRandomValues: crypto.getRandomValues.bind(crypto) }
  Object.defineProperty(globalThis, 'crypto', { value, configurable: true })
}
