import { createSignal } from '/ui/signal'

export const isMapExpected = createSignal(false)

/** Call once there is a project to open, or the user sets about making one. It waits for what is on the screen to be drawn. */
export const expectMap = (): void => {
  if (!isMapExpected.get()) requestAnimationFrame(() => isMapExpected.set(true))
}
