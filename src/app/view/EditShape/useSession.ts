import { useEffect, useMemo, useState } from 'react'
import { AppState } from 'react-native'

import type {
  EditSession,
  Sketch,
  Timeline
} from '/app/domain/editing/models/Sketch'
import { createDraftKeeper } from '/app/domain/editing/services/draftKeeper'
import { currentSketch, record } from '/app/domain/editing/services/timeline'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { createQueue } from '/libs/async/queue'
import { createSignal, useSignal } from '/ui/signal'

interface SessionState {
  session: EditSession
  /** Why the last thing asked for did not happen. The next step clears it. */
  failure: unknown
  isEnding: boolean
}

export interface SessionControls {
  /** Steps run in the order given, each on the result of the one before. */
  step: (change: (sketch: Sketch) => Sketch | Promise<Sketch>) => void
  travel: (move: (timeline: Timeline) => Timeline) => void
  /** Saves or discards, after the steps before it. Once it succeeds, no step or draft follows. */
  end: (work: (session: EditSession) => Promise<void>) => void
  fail: (failure: unknown) => void
}

export const useSession = (
  { id, projectId }: LayerRef,
  opened: EditSession
): SessionState & SessionControls => {
  const [state] = useState(() =>
    createSignal<SessionState>({
      session: opened,
      failure: null,
      isEnding: false
    })
  )

  const { keeper, ...controls } = useMemo(() => {
    const update = (values: Partial<SessionState>): void =>
      state.set({ ...state.get(), ...values })
    const fail = (failure: unknown): void =>
      update({ failure, isEnding: false })
    const keeper = createDraftKeeper({ id, projectId }, fail)
    const queue = createQueue()
    const inTurn = (work: (session: EditSession) => Promise<void>): void =>
      void queue(async () =>
        state.get().isEnding ? undefined : work(state.get().session).catch(fail)
      )

    const advance = (
      next: (timeline: Timeline) => Timeline | Promise<Timeline>
    ): void =>
      inTurn(async before => {
        const session = { ...before, timeline: await next(before.timeline) }
        update({ session, failure: null })
        keeper.keep(session)
      })

    const controls: SessionControls = {
      fail,
      travel: advance,
      step: change =>
        advance(async timeline =>
          record(timeline, await change(currentSketch(timeline)))
        ),
      end: work =>
        inTurn(async session => {
          update({ isEnding: true, failure: null })
          keeper.forget()
          await work(session).catch((failure: unknown) => {
            keeper.keep(session)
            throw failure
          })
        })
    }
    return { keeper, ...controls }
  }, [id, projectId, state])

  useEffect(() => {
    const subscription = AppState.addEventListener('change', keeper.flush)
    return () => {
      subscription.remove()
      keeper.flush()
    }
  }, [keeper])

  return { ...useSignal(state), ...controls }
}
