import type { EngineHost, InputFile } from '/engine/host/types'
import {
  type EngineMethods,
  SCRATCH_FOLDER,
  type WorkerSetup
} from '/workers/engineProtocol'
import { createFileRequests } from '/workers/fileRequests'
import { loadSqlite } from '/workers/sqlite'

import { diskScratch } from './diskScratch'
import { createJobSpace, type Workplace } from './jobSpace'
import { memoryScratch } from './memoryScratch'
import type { ScratchBytes } from './scratch'
import { storeInPlace } from './stores'
import { receive } from './transfer'

const PROGRESS_INTERVAL_MS = 200

export type AnyJob = (
  files: InputFile[],
  params: never,
  host: EngineHost<unknown>
) => Promise<unknown>

const hasFileSystem = async (): Promise<boolean> => {
  try {
    await navigator.storage.getDirectory()
    return true
  } catch {
    return false
  }
}

const setUp = async ({ id, dataUrl }: WorkerSetup): Promise<Workplace> => {
  const sqlite = await loadSqlite()
  const scratch = (await hasFileSystem())
    ? diskScratch(sqlite, `${SCRATCH_FOLDER}/${id}`)
    : memoryScratch(sqlite)
  return { sqlite, scratch, dataUrl }
}

const throttled = (report: (fraction: number) => void): typeof report => {
  let reportedAt = -Infinity
  return fraction => {
    if (performance.now() - reportedAt < PROGRESS_INTERVAL_MS) return
    reportedAt = performance.now()
    report(fraction)
  }
}

/** What one engine worker answers. It runs one job at a time. */
export const createEngineMethods = (
  jobs: Record<string, AnyJob>
): EngineMethods => {
  const copies = new Map<string, ScratchBytes>()
  const requests = createFileRequests()
  let workplace: Workplace

  return {
    prepare: async setup => {
      workplace = await setUp(setup)
    },
    keepCopy: async (key, source) => {
      copies.set(key, await receive(workplace.scratch, source))
    },
    dropCopy: async key => {
      await copies.get(key)?.discard()
      copies.delete(key)
    },
    answer: requests.answer,
    run: async ({ name, params, inputs }, onProgress, emit, onFileRequest) => {
      const space = createJobSpace(workplace)
      try {
        const files: InputFile[] = []
        for (const input of inputs) {
          const store =
            'source' in input
              ? await space.storeOf(input.source)
              : copies.get(input.copyKey)!.store
          files.push(space.inputOf(input.name, store))
        }
        const host: EngineHost<unknown> = {
          ...space.outputs,
          progress: throttled(onProgress),
          emit,
          requestFile: async request => {
            const source = await requests.ask(onFileRequest, request)
            if (source === null) return null
            return space.inputOf(request.key, await storeInPlace(source))
          }
        }
        return await jobs[name]!(files, params as never, host)
      } finally {
        await space.clear()
      }
    }
  }
}
