import { browserPlatform } from './browserPlatform'
import { createEngine } from './createEngine'

export const engine = createEngine(
  browserPlatform(
    () =>
      new Worker(
        new URL('../../engine/host/browser/engine.worker.ts', import.meta.url),
        { type: 'module' }
      )
  )
)
