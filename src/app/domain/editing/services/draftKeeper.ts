import { discardDraft, saveDraft } from '/app/domain/drafts/services'
import {
  SHAPE_DRAFT,
  type ShapeDraft
} from '/app/domain/editing/models/ShapeDraft'
import type { EditSession, Sketch } from '/app/domain/editing/models/Sketch'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { countPositions } from '/geo/geometry/paths'

import { currentSketch } from './timeline'

/** Earlier steps are stored too while they fit in this many positions, so that undo outlives a restart. */
const POSITION_BUDGET = 5000
/** A shape over that budget is stored only after this long without a change. */
const PAUSE_MS = 1000

const sizeOf = ({ geometry, trace, pieces, neighbours }: Sketch): number =>
  [
    ...(geometry ? [geometry] : []),
    ...pieces,
    ...neighbours.map(neighbour => neighbour.geometry)
  ].reduce(
    (sum, shape) => sum + countPositions(shape),
    trace?.vertices.length ?? 0
  )

const draftOf = ({
  featureId,
  fingerprint,
  timeline
}: EditSession): ShapeDraft => {
  const steps: Sketch[] = []
  let size = 0
  for (const step of timeline.steps.slice(1, timeline.at + 1).reverse()) {
    size += sizeOf(step)
    if (size > POSITION_BUDGET && steps.length > 0) break
    steps.unshift(step)
  }
  return { featureId, fingerprint, steps }
}

/** Whether closing the editor would lose anything. */
export const hasWork = ({ timeline }: EditSession): boolean => {
  const { geometry, trace, isCopy } = currentSketch(timeline)
  return (
    isCopy ||
    geometry !== timeline.steps[0]?.geometry ||
    (trace?.vertices.length ?? 0) > (trace?.from ? 1 : 0)
  )
}

export const storeDraft = (
  layer: LayerRef,
  session: EditSession
): Promise<void> =>
  hasWork(session)
    ? saveDraft(layer, {
        id: session.draftId,
        kind: SHAPE_DRAFT,
        content: draftOf(session)
      })
    : discardDraft(layer, session.draftId)

export interface DraftKeeper {
  keep: (session: EditSession) => void
  /** Stores at once whatever is waiting. A layer's writes keep the order of the calls. */
  flush: () => void
  /** Drops whatever is waiting, since the draft is about to be saved or discarded. */
  forget: () => void
}

export const createDraftKeeper = (
  layer: LayerRef,
  onError: (error: unknown) => void
): DraftKeeper => {
  let waiting: EditSession | null = null
  let timer: ReturnType<typeof setTimeout> | undefined

  const forget = (): void => {
    clearTimeout(timer)
    waiting = null
  }
  const flush = (): void => {
    const session = waiting
    forget()
    if (session) storeDraft(layer, session).catch(onError)
  }

  return {
    forget,
    flush,
    keep: session => {
      forget()
      waiting = session
      if (sizeOf(currentSketch(session.timeline)) <= POSITION_BUDGET) flush()
      else timer = setTimeout(flush, PAUSE_MS)
    }
  }
}
