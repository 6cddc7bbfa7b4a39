export type PermissionName = 'location' | 'camera'

/** `undecided` means that asking may still succeed; `denied` needs the system's settings. */
export type PermissionState = 'granted' | 'undecided' | 'denied' | 'unavailable'

export interface Permissions {
  /** Never shows a prompt. `location.watch` and `photos.take` ask by themselves. */
  check: (name: PermissionName) => Promise<PermissionState>
  /** Shows the system's prompt where there is one to show. */
  request: (name: PermissionName) => Promise<PermissionState>
  /** Null in the browser, where a page cannot open its own settings. */
  openSettings: (() => Promise<void>) | null
}
