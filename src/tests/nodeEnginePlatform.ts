import { Worker } from 'node:worker_threads'

import type { EnginePlatform } from '/libs/engine/platform'
import { nativePath } from '/libs/files/nativePath'
import { phone } from '/tests/phone'

const sourceOf = async (path: string): Promise<string> => nativePath(path)

/** In place of the WebView and its server, which the engine's contract tests run for real. */
export const nodeEnginePlatform: EnginePlatform = {
  startWorker: async (_id, onDeath) => {
    const worker = new Worker(process.env.NODE_ENGINE_BUNDLE!, {
      workerData: {
        dataFolder: nativePath(''),
        copiesFolder: phone.folder('engine')
      }
    })
    const forget = phone.onPowerOff(() => worker.terminate())
    worker.on('error', error => {
      console.error(error)
      onDeath()
    })
    return {
      dataUrl: null,
      messenger: {
        postMessage: data =>
          worker.postMessage(JSON.parse(JSON.stringify(data))),
        addMessageListener: listener => {
          const hear = (data: unknown): void =>
            listener({ data: JSON.parse(JSON.stringify(data)) } as MessageEvent)
          worker.on('message', hear)
          return () => void worker.off('message', hear)
        }
      },
      end: () => {
        forget()
        void worker.terminate()
      }
    }
  },
  wake: async () => undefined,
  fileSource: sourceOf,
  databaseSource: sourceOf
}
