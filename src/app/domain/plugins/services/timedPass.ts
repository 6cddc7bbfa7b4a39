import type { JobFile, Jobs } from '/engine/jobs/types'
import type { PluginPass } from '/engine/jobs/types/plugins'
import { UserError } from '/errors/UserError'
import { throwIfCancelled } from '/libs/async/cancellable'
import { engine } from '/libs/engine'

/** Ending the worker stops any loop, also one inside the interpreter's own functions. */
export const timedPass = async (
  files: JobFile[],
  params: Jobs['runPlugin']['params'],
  limitSeconds: number,
  signal: AbortSignal
): Promise<PluginPass> => {
  throwIfCancelled(signal)
  const job = new AbortController()
  const stop = (): void => job.abort()
  let timer: ReturnType<typeof setTimeout> | undefined
  signal.addEventListener('abort', stop)
  try {
    return await engine.run('runPlugin', files, params, {
      signal: job.signal,
      onEvent: event => {
        if (event === 'started') timer = setTimeout(stop, limitSeconds * 1000)
        else clearTimeout(timer)
      }
    })
  } catch (error) {
    throw job.signal.aborted && !signal.aborted
      ? new UserError('plugins.stopped.time', { count: limitSeconds })
      : error
  } finally {
    clearTimeout(timer)
    signal.removeEventListener('abort', stop)
  }
}
