import type { JobFile, Jobs } from '/engine/jobs/types'
import type { PluginPass } from '/engine/jobs/types/plugins'
import { UserError } from '/errors/UserError'
import { withTimeLimit } from '/libs/async/timeLimit'
import { engine } from '/libs/engine'

/** Ending the worker stops any loop, also one inside the interpreter's own functions. */
export const timedPass = (
  files: JobFile[],
  params: Jobs['runPlugin']['params'],
  limitSeconds: number,
  signal: AbortSignal
): Promise<PluginPass> =>
  withTimeLimit(
    {
      limitMs: limitSeconds * 1000,
      overrun: new UserError('plugins.stopped.time', { count: limitSeconds }),
      signal
    },
    clock =>
      engine.run('runPlugin', files, params, {
        signal: clock.signal,
        onEvent: event => (event === 'started' ? clock.start() : clock.stop())
      })
  )
