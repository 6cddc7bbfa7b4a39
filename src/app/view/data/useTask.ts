import { useCallback, useEffect, useRef, useState } from 'react'

import { Cancelled } from '/errors/UserError'
import { errorText } from '/locales/translate'

export interface TaskControls {
  signal: AbortSignal
  onProgress: (fraction: number) => void
}

interface TaskState {
  running: boolean
  /** From 0 to 1; null until the work reports some. */
  progress: number | null
  error: string | null
}

export interface Task extends TaskState {
  /** Gives undefined if the work failed, was cancelled, or other work is still running. */
  run: <Result>(
    work: (controls: TaskControls) => Promise<Result>
  ) => Promise<Result | undefined>
  cancel: () => void
  clearError: () => void
}

/** Work on thousands of files reports each, and every report that is shown draws the screen again. */
const PROGRESS_STEP = 0.01

const IDLE: TaskState = { running: false, progress: null, error: null }

/** One piece of long work at a time. Leaving the view cancels it. */
export const useTask = (): Task => {
  const [state, setState] = useState(IDLE)
  const current = useRef<AbortController | null>(null)
  const cancel = useCallback(() => current.current?.abort(), [])
  useEffect(() => cancel, [cancel])

  const run = useCallback<Task['run']>(async work => {
    if (current.current) return undefined
    const { signal } = (current.current = new AbortController())
    setState({ ...IDLE, running: true })
    let shown: number | null = null
    let error: string | null = null
    try {
      return await work({
        signal,
        onProgress: progress => {
          if (
            shown !== null &&
            progress < 1 &&
            Math.abs(progress - shown) < PROGRESS_STEP
          )
            return
          shown = progress
          setState(now => (now.running ? { ...now, progress } : now))
        }
      })
    } catch (reason) {
      if (!(reason instanceof Cancelled || signal.aborted))
        error = errorText(reason)
      return undefined
    } finally {
      current.current = null
      setState({ ...IDLE, error })
    }
  }, [])

  const clearError = useCallback(
    () => setState(now => ({ ...now, error: null })),
    []
  )

  return { ...state, run, cancel, clearError }
}
