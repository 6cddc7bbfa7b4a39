import type { Messenger } from 'post-me'

import type { Source } from '/workers/engineProtocol'

export interface StartedWorker {
  messenger: Messenger
  dataUrl: string | null
  /** Ends it at once, and deletes its scratch. */
  end: () => void
}

/** All that differs between the browser's engine and the phone's. */
export interface EnginePlatform {
  startWorker: (id: string, onDeath: () => void) => Promise<StartedWorker>
  /** Called before each job. */
  wake: () => Promise<void>
  fileSource: (path: string) => Promise<Source>
  /** Called while the database is frozen. */
  databaseSource: (path: string) => Promise<Source>
}
