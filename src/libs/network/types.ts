/** What the system says of its own connection; no request is made. Fits `useSyncExternalStore`. */
export interface Network {
  isConnected: () => boolean
  subscribe: (onChange: () => void) => () => void
}
