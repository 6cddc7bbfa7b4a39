import { WorkerMessenger } from 'post-me'

import { UserError } from '/errors/UserError'
import { cancellable, throwIfCancelled } from '/libs/async/cancellable'
import { delay } from '/libs/async/delay'
import { createQueue } from '/libs/async/queue'
import { type Call, createCaller } from '/workers/calls'

import type { ScanOptions, SqlRow, Statement } from '../types'
import type { StorageMethods } from './storageMethods'
import { trip } from './tripwire'

/** A scan younger than this may finish before other work. An older one gives way. */
const GRACE_MS = 40
/** A scan that gave way starts again after this much quiet, so not between the steps of a save. */
const QUIET_MS = 20

const worker = new Worker(new URL('./storage.worker.ts', import.meta.url), {
  type: 'module'
})
const storage = createCaller<StorageMethods>(new WorkerMessenger({ worker }))
worker.addEventListener('error', () =>
  storage.fail(new UserError('platform.storageStopped'))
)

const inScanTurn = createQueue()
let scanStartedAt: number | null = null
let callsInFlight = 0
let lastCallEndedAt = 0
let stopTimer: ReturnType<typeof setTimeout> | undefined

/** Trips again and again until the scan returns, since the worker may not have laid its wire yet. */
const stopScan = (): void => {
  clearTimeout(stopTimer)
  stopTimer = setTimeout(stopScan, GRACE_MS)
  trip().catch(() => undefined)
}

/** Goes ahead of scans. */
export const callStorage: Call<StorageMethods> = (name, ...args) => {
  if (scanStartedAt !== null) {
    const age = performance.now() - scanStartedAt
    stopTimer ??= setTimeout(stopScan, GRACE_MS - age)
  }
  callsInFlight++
  return storage.call(name, ...args).finally(() => {
    callsInFlight--
    lastCallEndedAt = performance.now()
  })
}

const attemptScan = async (
  path: string,
  statement: Statement,
  signal?: AbortSignal
): Promise<SqlRow[] | null> => {
  throwIfCancelled(signal)
  scanStartedAt = performance.now()
  signal?.addEventListener('abort', stopScan)
  try {
    return await storage.call('scan', path, statement)
  } finally {
    signal?.removeEventListener('abort', stopScan)
    clearTimeout(stopTimer)
    stopTimer = undefined
    scanStartedAt = null
  }
}

const isQuiet = (): boolean =>
  callsInFlight === 0 && performance.now() - lastCallEndedAt >= QUIET_MS

const scanUntilDone = async (
  path: string,
  { sql, params }: Statement,
  { signal, retryWith, waitsForQuiet }: ScanOptions
): Promise<SqlRow[]> => {
  while (waitsForQuiet && !isQuiet()) await delay(QUIET_MS)
  for (;;) {
    const rows = await inScanTurn(() =>
      attemptScan(path, { sql, params }, signal)
    )
    if (rows) return rows
    params = retryWith?.() ?? params
    do await delay(QUIET_MS)
    while (!isQuiet())
  }
}

export const scanStorage: typeof scanUntilDone = (path, statement, options) =>
  cancellable(scanUntilDone(path, statement, options), options.signal)
