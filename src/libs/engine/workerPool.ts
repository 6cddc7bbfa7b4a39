import { UserError } from '/errors/UserError'
import { type Call, createCaller } from '/workers/calls'
import type { EngineMethods } from '/workers/engineProtocol'

import type { EnginePlatform } from './platform'

const MOST_BUSY = 4
const MOST_IDLE = 2

export interface EngineWorker {
  call: Call<EngineMethods>
  /** The keys of the database copies that it keeps, oldest first. */
  copies: Set<string>
  isAlive: boolean
  end: () => void
}

export interface WorkerPool {
  /** Prefers a worker that already keeps one of these copies. */
  take: (copyKeys: string[]) => Promise<EngineWorker>
  giveBack: (worker: EngineWorker) => void
  warmUp: () => void
}

let workerCount = 0

const startWorker = async (platform: EnginePlatform): Promise<EngineWorker> => {
  const id = `${Date.now()}-${workerCount++}`
  const started = await platform.startWorker(id, () => worker.end())
  const { call, fail } = createCaller<EngineMethods>(started.messenger)
  const prepared = call('prepare', { id, dataUrl: started.dataUrl })
  const worker: EngineWorker = {
    call: (name, ...args) => prepared.then(() => call(name, ...args)),
    copies: new Set(),
    isAlive: true,
    end: () => {
      if (!worker.isAlive) return
      worker.isAlive = false
      fail(new UserError('platform.engineStopped'))
      started.end()
    }
  }
  prepared.catch(worker.end)
  return worker
}

export const createWorkerPool = (platform: EnginePlatform): WorkerPool => {
  let idle: EngineWorker[] = []
  let warming: Promise<void> | undefined
  let busyCount = 0
  const queued: (() => void)[] = []

  const rest = (worker: EngineWorker): void => {
    idle = [worker, ...idle].filter(({ isAlive }) => isAlive)
    for (const surplus of idle.splice(MOST_IDLE)) surplus.end()
  }

  const warmUp = (): void => {
    if (idle.some(({ isAlive }) => isAlive)) return
    warming ??= startWorker(platform)
      // The job that needs a worker reports why there is none.
      .then(rest, () => undefined)
      .finally(() => (warming = undefined))
  }

  const vacate = (): void => {
    const next = queued.shift()
    if (next) next()
    else busyCount--
  }

  return {
    warmUp,
    take: async copyKeys => {
      if (busyCount < MOST_BUSY) busyCount++
      else await new Promise<void>(resolve => queued.push(resolve))
      try {
        await warming
        const alive = idle.filter(({ isAlive }) => isAlive)
        const worker =
          alive.find(({ copies }) => copyKeys.some(key => copies.has(key))) ??
          alive[0]
        idle = alive.filter(other => other !== worker)
        return worker ?? (await startWorker(platform))
      } catch (error) {
        vacate()
        throw error
      }
    },
    giveBack: worker => {
      rest(worker)
      vacate()
      warmUp()
    }
  }
}
