import { makeNativeFolder } from '/libs/files/nativePath'
import { pathParts } from '/libs/files/paths'
import { ARRIVALS_FOLDER } from '/workers/engineProtocol'

import type { EnginePlatform } from '../platform'
import { loopbackUrl } from './loopback'
import { runningPage } from './pageLink'

const urlOf = async (path: string): Promise<string> =>
  `${await loopbackUrl()}/data/${pathParts(path).map(encodeURIComponent).join('/')}`

export const phonePlatform: EnginePlatform = {
  startWorker: async (worker, die) => {
    const dataUrl = await urlOf('')
    const page = await runningPage()
    const listeners = new Set<(event: MessageEvent) => void>()
    page.workers.set(worker, {
      hear: data => {
        for (const listener of [...listeners])
          listener({ data } as MessageEvent)
      },
      die
    })
    page.send({ order: 'start', worker })
    return {
      dataUrl,
      messenger: {
        postMessage: (data: unknown) =>
          page.send({ order: 'post', worker, data }),
        addMessageListener: listener => {
          listeners.add(listener)
          return () => void listeners.delete(listener)
        }
      },
      end: () => {
        page.workers.delete(worker)
        page.send({ order: 'end', worker })
      }
    }
  },
  wake: async () => {
    await makeNativeFolder(ARRIVALS_FOLDER)
    await loopbackUrl()
  },
  fileSource: urlOf,
  databaseSource: urlOf
}
