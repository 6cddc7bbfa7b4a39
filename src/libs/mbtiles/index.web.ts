import { WorkerMessenger } from 'post-me'

import type { MbtilesMethods } from '/engine/jobs/types/offline'
import { flippedRow } from '/geo/tiles/grid'
import { cancellable } from '/libs/async/cancellable'
import { readBlob } from '/libs/files/webFiles'
import { serveToMap } from '/libs/tileCache/tileProtocol'
import { type Call, createCaller } from '/workers/calls'

import type { MbtilesFiles } from './types'

const startWorker = (): { worker: Worker; call: Call<MbtilesMethods> } => {
  const worker = new Worker(
    new URL('../../engine/tiles/mbtilesWorker.ts', import.meta.url),
    { type: 'module' }
  )
  const { call, fail } = createCaller<MbtilesMethods>(
    new WorkerMessenger({ worker })
  )
  worker.onerror = event => fail(new Error(event.message))
  return { worker, call }
}

let callForMap: Call<MbtilesMethods> | undefined
const templates = new Map<string, string>()

const serveFile = async (path: string): Promise<string> => {
  const call = (callForMap ??= startWorker().call)
  await call('open', path, await readBlob(path))
  const { template } = await serveToMap(tile =>
    call('tile', path, [tile.z, tile.x, flippedRow(tile)])
  )
  return template
}

export const mbtiles: MbtilesFiles = {
  // In a worker of its own, since ending that is the only way to stop a query.
  read: (path, work, signal) => {
    const { worker, call } = startWorker()
    const result = readBlob(path)
      .then(file => call('open', path, file))
      .then(() =>
        work(<Row>(sql: string) => call('query', path, sql) as Promise<Row[]>)
      )
    return cancellable(result, signal).finally(() => worker.terminate())
  },
  template: async path => {
    const template = templates.get(path) ?? (await serveFile(path))
    templates.set(path, template)
    return template
  }
}
