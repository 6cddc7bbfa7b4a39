import { useEffect, useRef, useState } from 'react'

import type { Placement } from '/app/domain/editing/services/snapper'

type Snap = Placement['snap']

/** Where `find` would snap. One search runs at a time, and only the latest request follows it. */
export const useSnapPreview = (
  find: (() => Promise<Placement>) | null
): Snap => {
  const [snap, setSnap] = useState<Snap>(null)
  const search = useRef<{ wanted: typeof find; isRunning: boolean }>({
    wanted: null,
    isRunning: false
  })

  useEffect(() => {
    const state = search.current
    state.wanted = find
    const run = async (): Promise<void> => {
      state.isRunning = true
      let done: typeof find = null
      while (state.wanted && state.wanted !== done) {
        done = state.wanted
        // A preview has nothing to report: the placement itself meets the same error and shows it.
        const found = await done().catch(() => null)
        setSnap(search.current.wanted === null ? null : (found?.snap ?? null))
      }
      state.isRunning = false
    }
    if (!find) setSnap(null)
    else if (!state.isRunning) void run()
  }, [find])

  return find ? snap : null
}
