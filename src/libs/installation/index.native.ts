import type { Installation } from './types'

const STATE = { mayEvict: false, isInstalled: true, hasUpdate: false }

/** A phone's system installs and updates the app, and never clears its documents. */
export const installation: Installation = {
  current: () => STATE,
  subscribe: () => () => undefined,
  install: async () => false,
  update: () => undefined
}
