import { createSignal } from '/ui/signal'

import type { InstallationState } from './types'

export const browserState = createSignal<InstallationState>({
  mayEvict: false,
  isInstalled: matchMedia('(display-mode: standalone)').matches,
  hasUpdate: false
})

export const changeState = (changes: Partial<InstallationState>): void =>
  browserState.set({ ...browserState.get(), ...changes })

/** `persist` asks the browser to keep the data, and some put the question to the user. `persisted` only looks. */
export const checkPersistence = async (
  method: 'persist' | 'persisted'
): Promise<void> =>
  changeState({ mayEvict: !(await navigator.storage[method]()) })
