/** Secrets stay on this device: no backup, package or export holds them. */
export interface SecretStore {
  read: (key: string) => Promise<string | null>
  write: (key: string, secret: string) => Promise<void>
  remove: (key: string) => Promise<void>
}
