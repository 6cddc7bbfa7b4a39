export interface InstallationState {
  /** The browser has not promised to keep the data, and may clear it. */
  mayEvict: boolean
  isInstalled: boolean
  /** A newer version is kept, and waits for this one to close. */
  hasUpdate: boolean
}

/** How the app lies on this device. */
export interface Installation {
  current: () => InstallationState
  subscribe: (listener: () => void) => () => void
  /** Opens the browser's own dialog, straight from a press. False where it has none to offer. */
  install: () => Promise<boolean>
  /** Reloads the app as the waiting version, so call it where nothing is being typed. */
  update: () => void
}
