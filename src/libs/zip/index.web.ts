import { WorkerMessenger } from 'post-me'

import { cancellable } from '/libs/async/cancellable'
import { eachInLanes } from '/libs/async/eachInLanes'
import { files } from '/libs/files'
import { readBlob } from '/libs/files/webFiles'
import { type Call, createCaller } from '/workers/calls'

import { guardZip } from './guardZip'
import type { ZipMethods } from './zipWorker'

const ignoreProgress = (): void => undefined

const inWorker = <Result>(
  work: (call: Call<ZipMethods>) => Promise<Result>,
  signal?: AbortSignal
): Promise<Result> => {
  const worker = new Worker(new URL('./zipWorker.ts', import.meta.url), {
    type: 'module'
  })
  const { call, fail } = createCaller<ZipMethods>(
    new WorkerMessenger({ worker })
  )
  worker.onerror = event => fail(new Error(event.message))
  return cancellable(work(call), signal).finally(() => worker.terminate())
}

const contentsOf = async (
  folder: string,
  prefix = ''
): Promise<[string, Blob][]> => {
  const contents = await eachInLanes(
    await files.list(folder),
    {},
    async ({ name, isFolder }): Promise<[string, Blob][]> => {
      const path = `${folder}/${name}`
      return isFolder
        ? contentsOf(path, `${prefix}${name}/`)
        : [[prefix + name, await readBlob(path)]]
    }
  )
  return contents.flat()
}

export const zip = guardZip({
  list: zipPath =>
    inWorker(async call => call('list', await readBlob(zipPath))),
  pack: (folder, zipPath, { signal, onProgress = ignoreProgress }) =>
    inWorker(
      async call => call('pack', await contentsOf(folder), zipPath, onProgress),
      signal
    ),
  unpack: (zipPath, folder, { signal, onProgress = ignoreProgress }) =>
    inWorker(
      async call => call('unpack', await readBlob(zipPath), folder, onProgress),
      signal
    )
})
