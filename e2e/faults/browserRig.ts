import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import type { CDPSession, Page } from '@playwright/test'

import { ensureBrowser } from '../../scripts/system/browser.mjs'
import { Device } from '../support/Device'
import { servePage } from '../support/servePage'
import { Killed, type Rig } from './rig'

const KILL_ME = 'halfway through a write'
/** Longer than a tab waits before it says that another has the data. */
const SECOND_TAB_MS = 800

/** Runs in the storage worker for SQLite's writes, or in the page for plain files. Half of the Nth write lands. */
const spoilWrites = (nth: number, dies: boolean) => `{
  const prototype = (self.FileSystemSyncAccessHandle ?? FileSystemWritableFileStream).prototype
  const method = self.FileSystemSyncAccessHandle ? 'write' : 'close'
  const real = (self.realWrite ??= prototype[method])
  let countdown = ${nth}
  self.fired = false
  prototype[method] = function (bytes, options) {
    if (--countdown !== 0) return real.call(this, bytes, options)
    self.fired = true
    if (bytes) real.call(this, new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength >> 1), options)
    if (${dies}) {
      console.info('${KILL_ME}')
      for (;;);
    }
    throw new DOMException('disk I/O error', 'InvalidStateError')
  }
  self.mend = () => ((prototype[method] = real), self.fired)
  null
}`

export const createBrowserRig = async (): Promise<Rig> => {
  ensureBrowser()
  const outDir = fs.mkdtempSync(path.join(os.tmpdir(), 'gismap-faults-'))
  const server = await servePage('faults/page', outDir)
  const origin = new URL(server.resolvedUrls!.local[0]).origin

  let device = new Device(origin)
  let isRunning = false
  let dying: Promise<void> = Promise.resolve()
  let mend: () => Promise<boolean | null> = async () => false

  const kill = () => {
    if (isRunning) dying = device.kill()
    isRunning = false
    return dying
  }

  const callIn = <Result>(page: Page, method: string, argument?: unknown) =>
    page.evaluate<Result>(`faultTest.${method}(${JSON.stringify(argument)})`)

  const fillDisk = async (session: CDPSession, room: number) => {
    const { usage } = await session.send('Storage.getUsageAndQuota', { origin })
    await session.send('Storage.overrideQuotaForOrigin', {
      origin,
      quotaSize: usage + room
    })
    mend = () =>
      session
        .send('Storage.overrideQuotaForOrigin', { origin })
        .then(() => null)
  }

  const discardDevice = async () => {
    await kill()
    if (device.context) await device.dispose()
  }

  return {
    launch: async () => {
      await device.start()
      isRunning = true
      device.context.on(
        'console',
        message => message.text() === KILL_ME && void kill()
      )
    },
    call: <Result>(method: string, argument?: unknown) =>
      callIn<Result>(device.page, method, argument).catch(async error => {
        if (isRunning) throw error
        await dying
        throw new Killed()
      }),
    kill,
    spoilDisk: async (fault, nth, dice) => {
      const { page, context } = device
      if (fault === 'fullDisk')
        return fillDisk(await context.newCDPSession(page), nth * 1000)

      const inPage = dice < 0.15
      const target = inPage
        ? page
        : page.workers().find(worker => worker.url().includes('storage'))!
      await target.evaluate(
        spoilWrites(
          inPage ? Math.ceil(nth / 100) : nth,
          fault === 'killInWrite'
        )
      )
      mend = () => target.evaluate<boolean>('mend()')
    },
    mendDisk: async () => {
      const fired = isRunning ? await mend() : true
      mend = async () => false
      return fired
    },
    openSecondTab: async () => {
      const second = await device.context.newPage()
      await second.goto(origin)
      let hasStarted = false
      const started = callIn(second, 'start', {}).then(
        () => (hasStarted = true)
      )
      started.catch(() => undefined)
      await second.waitForTimeout(SECOND_TAB_MS)
      return async () => {
        const waited = !hasStarted
        const first = device.page
        device.page = second
        await first.close()
        await started
        return waited
      }
    },
    wipe: async () => {
      await discardDevice()
      device = new Device(origin)
    },
    dispose: async () => {
      await discardDevice()
      await server.close()
      fs.rmSync(outDir, { recursive: true })
    }
  }
}
