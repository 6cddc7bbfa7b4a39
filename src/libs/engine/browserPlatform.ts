import { WorkerMessenger } from 'post-me'

import { readBlob } from '/libs/files/webFiles'
import { ownStorage } from '/libs/storageStatus/ownership'
import { SCRATCH_FOLDER } from '/workers/engineProtocol'
import { removeEntry } from '/workers/opfs'
import { mainFileOfPool } from '/workers/poolFolder'

import type { EnginePlatform } from './platform'

export const browserPlatform = (newWorker: () => Worker): EnginePlatform => ({
  startWorker: async (id, onDeath) => {
    const worker = newWorker()
    worker.addEventListener('error', onDeath)
    return {
      messenger: new WorkerMessenger({ worker }),
      dataUrl: null,
      end: () => {
        worker.terminate()
        // What stays locked is swept at the next start.
        removeEntry(`${SCRATCH_FOLDER}/${id}`).catch(() => undefined)
      }
    }
  },
  wake: ownStorage,
  fileSource: readBlob,
  databaseSource: mainFileOfPool
})
