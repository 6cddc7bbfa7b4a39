import type { FileRequest, JobFile, JobName, Jobs } from '/engine/jobs/types'
import { cancellable, throwIfCancelled } from '/libs/async/cancellable'
import { databases } from '/libs/database'
import type { FileAnswer, JobRequest } from '/workers/engineProtocol'
import { UNAVAILABLE } from '/workers/fileRequests'

import type { EnginePlatform } from './platform'
import type { Engine, JobOptions } from './types'
import { createWorkerPool, type EngineWorker } from './workerPool'

/** Copies cost disk space, so beside those of its job a worker keeps only this many. */
const SPARE_COPIES = 1

const copyKeyOf = ({ path, databaseStamp }: JobFile): string =>
  `${path}\n${databaseStamp}`

const isDatabase = (file: JobFile): boolean => file.databaseStamp !== undefined

const dropOldCopies = async (
  worker: EngineWorker,
  needed: JobFile[]
): Promise<void> => {
  const neededKeys = needed.map(copyKeyOf)
  const others = [...worker.copies].filter(key => !neededKeys.includes(key))
  const spare = others
    .filter(key => !needed.some(({ path }) => key.startsWith(`${path}\n`)))
    .slice(-SPARE_COPIES)
  for (const key of others.filter(other => !spare.includes(other))) {
    worker.copies.delete(key)
    await worker.call('dropCopy', key)
  }
}

export const createEngine = (platform: EnginePlatform): Engine => {
  const pool = createWorkerPool(platform)

  const handOver = async (
    worker: EngineWorker,
    file: JobFile
  ): Promise<JobRequest['inputs'][number]> => {
    const { name, path } = file
    if (!isDatabase(file))
      return { name, source: await platform.fileSource(path) }

    const copyKey = copyKeyOf(file)
    if (!worker.copies.has(copyKey))
      await databases.whileFrozen(path, async () =>
        worker.call('keepCopy', copyKey, await platform.databaseSource(path))
      )
    worker.copies.add(copyKey)
    return { name, copyKey }
  }

  const run = async <Name extends JobName>(
    name: Name,
    files: JobFile[],
    params: Jobs[Name]['params'],
    { signal, onProgress, onEvent, provide }: JobOptions<Name>
  ): Promise<Jobs[Name]['result']> => {
    await platform.wake()
    const worker = await pool.take(files.filter(isDatabase).map(copyKeyOf))
    let unavailable: unknown
    const answerTo = async (request: FileRequest): Promise<FileAnswer> => {
      try {
        const path = await provide?.(request)
        return { source: path ? await platform.fileSource(path) : null }
      } catch (error) {
        unavailable ??= error
        return 'failed'
      }
    }
    signal?.addEventListener('abort', worker.end)
    try {
      throwIfCancelled(signal)
      await dropOldCopies(worker, files.filter(isDatabase))
      const inputs: JobRequest['inputs'] = []
      for (const file of files) inputs.push(await handOver(worker, file))
      return (await worker.call(
        'run',
        { name, params, inputs },
        fraction => onProgress?.(fraction),
        event => onEvent?.(event as Jobs[Name]['event']),
        (id, request) =>
          void answerTo(request)
            .then(answer => worker.call('answer', id, answer))
            // The job itself reports a worker that has ended.
            .catch(() => undefined)
      )) as Jobs[Name]['result']
    } catch (error) {
      throw (error as Error).name === UNAVAILABLE ? unavailable : error
    } finally {
      signal?.removeEventListener('abort', worker.end)
      pool.giveBack(worker)
    }
  }

  return {
    warmUp: pool.warmUp,
    run: (name, files, params, options = {}) =>
      cancellable(run(name, files, params, options), options.signal)
  }
}
