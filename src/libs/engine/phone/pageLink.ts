import { UserError } from '/errors/UserError'
import type { PageOrder, PageReport } from '/workers/engineProtocol'

import { loopbackUrl } from './loopback'

const LOAD_TIMEOUT_MS = 30_000

/** One life of the engine page. When it ends, its workers end with it. */
export interface Page {
  /** New with each life, which remounts the WebView. */
  key: number
  url: string
  /** Called by the WebView that shows it. */
  attach: (send: Page['send']) => void
  send: (order: PageOrder) => void
  receive: (report: PageReport) => void
  end: () => void
  workers: Map<string, { hear: (data: unknown) => void; die: () => void }>
}

const listeners = new Set<() => void>()
let shown: Page | null = null
let loading: Promise<Page> | undefined
let lives = 0

const show = (page: Page | null): void => {
  shown = page
  for (const listener of listeners) listener()
}

export const shownPage = {
  current: (): Page | null => shown,
  subscribe: (listener: () => void): (() => void) => {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  }
}

const load = (url: string): Promise<Page> =>
  new Promise((resolve, reject) => {
    let isReady = false
    const page: Page = {
      key: lives++,
      url,
      workers: new Map(),
      attach: send => {
        page.send = send
      },
      send: () => undefined,
      receive: report => {
        if (report.report === 'message')
          return page.workers.get(report.worker)?.hear(report.data)
        if (report.report === 'died')
          return page.workers.get(report.worker)?.die()
        // The system loaded the page again by itself, so its workers are gone.
        if (isReady) return page.end()
        isReady = true
        clearTimeout(timer)
        resolve(page)
      },
      end: () => {
        if (shown !== page) return
        clearTimeout(timer)
        loading = undefined
        show(null)
        reject(new UserError('platform.engineStopped'))
        for (const worker of [...page.workers.values()]) worker.die()
      }
    }
    const timer = setTimeout(page.end, LOAD_TIMEOUT_MS)
    show(page)
  })

/** The running page. After its process has died, the next call loads a new one. */
export const runningPage = async (): Promise<Page> => {
  const url = `${await loopbackUrl()}/page/index.html`
  return (loading ??= load(url))
}
