import { phone } from './phone'

/** Makes timers die with the app, so that a killed one neither saves nor animates any more. */
export const tieTimersToPower = (): void => {
  const running = new Set<NodeJS.Timeout>()
  for (const name of ['setTimeout', 'setInterval'] as const) {
    const start = globalThis[name] as (...args: unknown[]) => NodeJS.Timeout
    Object.assign(globalThis, {
      [name]: (...args: unknown[]) => {
        const timer = start(...args)
        if (running.size === 0) phone.onPowerOff(stopAll)
        running.add(timer)
        return timer
      }
    })
  }
  const stopAll = (): void => {
    for (const timer of running) clearTimeout(timer)
    running.clear()
  }
}
