import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { type BrowserContext, chromium, type Page } from '@playwright/test'

import { launchOptions } from '../../scripts/system/browser.mjs'

export const PHONE = { width: 390, height: 844 }
export const DESKTOP = { width: 1280, height: 800 }

export type DeviceOptions = Parameters<
  typeof chromium.launchPersistentContext
>[1]

/** `CPU_SLOWDOWN=4` makes the page four times slower, like a cheap phone's. Workers keep their speed. */
const SLOWDOWN = Number(process.env.CPU_SLOWDOWN) || 1

const slowDown = async (page: Page) => {
  if (SLOWDOWN === 1) return
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setCPUThrottlingRate', { rate: SLOWDOWN })
}

/** A phone-sized Chromium with touch and a profile on disk, so that data outlives the browser. */
export class Device {
  context!: BrowserContext
  page!: Page
  /** Console errors, uncaught errors and requests beyond the allowed origins. Tests fail on any. */
  readonly faults: string[] = []
  readonly origins: string[]
  readonly expectedErrors: RegExp[] = []
  private readonly profile = mkdtempSync(
    path.join(os.tmpdir(), 'gismap-profile-')
  )

  constructor(
    readonly url: string,
    private options: DeviceOptions = {}
  ) {
    this.origins = [new URL(url).origin]
  }

  async start(options: DeviceOptions = {}) {
    this.options = { ...this.options, ...options }
    this.context = await chromium.launchPersistentContext(this.profile, {
      ...launchOptions(),
      viewport: PHONE,
      hasTouch: true,
      locale: 'en-US',
      reducedMotion: 'reduce',
      // Keeping the whole app takes a second, which only the offline tests need to spend.
      serviceWorkers: 'block',
      ...this.options
    })
    this.context.setDefaultTimeout(30_000 * SLOWDOWN)
    this.context.on(
      'console',
      message => message.type() === 'error' && this.noteError(message.text())
    )
    this.context.on('weberror', error =>
      this.noteError(error.error().stack ?? error.error().message)
    )
    this.context.on('request', request => {
      const url = request.url()
      if (/^(http|ws)/.test(url) && !this.origins.includes(new URL(url).origin))
        this.faults.push(`Request to ${url}`)
    })
    this.page = this.context.pages()[0]
    await slowDown(this.page)
    await this.page.goto(this.url)
    return this.page
  }

  /** Cuts the network, over restarts too, once the app is kept. It needs `serviceWorkers: 'allow'`. */
  async goOffline() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller)
    this.options = { ...this.options, offline: true }
    await this.context.setOffline(true)
  }

  /** Quits the browser and starts it again on the same profile. */
  async restart(options?: DeviceOptions) {
    await this.context.close()
    return this.start(options)
  }

  /** Ends the browser's processes with no warning, as the system does to an app. */
  async kill() {
    const session = await this.context.browser()!.newBrowserCDPSession()
    const { processInfo } = await session.send('SystemInfo.getProcessInfo')
    const closed = this.context.waitForEvent('close')
    for (const { id } of processInfo) {
      try {
        process.kill(id, 'SIGKILL')
      } catch {
        // It went down with its parent.
      }
    }
    await closed
  }

  async dispose() {
    await this.context.close()
    rmSync(this.profile, { recursive: true, force: true, maxRetries: 5 })
  }

  private noteError(text: string) {
    if (!this.expectedErrors.some(pattern => pattern.test(text)))
      this.faults.push(text)
  }
}
