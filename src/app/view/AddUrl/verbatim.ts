/** For addresses, names and keys, which a keyboard must not improve. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  // The only way to keep iOS from curling quotes and joining hyphens.
  keyboardType: 'ascii-capable',
  spellCheck: false
} as const
