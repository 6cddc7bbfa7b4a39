/** For addresses, names and keys, which a keyboard must not improve. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false
} as const
