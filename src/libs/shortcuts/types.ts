/**
 * Handlers by key, in lower case and in this order: `mod+shift+z`, `escape`, `delete`, `enter`.
 * `mod` is Ctrl or Cmd. Of several hooks with the same key, the last mounted one takes it.
 * Keys typed into a field or a dialog are left to it.
 */
export type Shortcuts = Record<string, (() => void) | undefined>
