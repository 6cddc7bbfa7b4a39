import { createSignal } from '/ui/signal'

/** By layer id: why some of a layer is not drawn, and how often it has been loaded again. */
export const solidFaults = createSignal<Record<string, string>>({})
export const solidAttempts = createSignal<Record<string, number>>({})

/** The first fault says most: others often follow from it. */
export const noteFault = (layerId: string, reason: string): void => {
  if (!(layerId in solidFaults.get()))
    solidFaults.set({ ...solidFaults.get(), [layerId]: reason })
}

export const retrySolid = (layerId: string): void => {
  const { [layerId]: fault, ...others } = solidFaults.get()
  if (fault === undefined) return
  const attempts = solidAttempts.get()
  solidFaults.set(others)
  solidAttempts.set({ ...attempts, [layerId]: (attempts[layerId] ?? 0) + 1 })
}
