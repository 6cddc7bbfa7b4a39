import {
  discardDraft,
  listDrafts,
  saveDraft
} from '/app/domain/drafts/services'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import {
  DEFAULT_TRACK_FILTERS,
  type Track,
  type TrackChunk,
  trackChunkSchema,
  type TrackPoint
} from '/app/domain/position/models/Track'

// A track is stored in chunks, so that a fix costs the same after ten hours as after ten seconds.

const TRACK_DRAFT = 'track'

const chunkId = (trackId: string, index: number): string =>
  index === 0 ? trackId : `${trackId}/${index}`

export const storeChunk = (
  { id, layer, shape, filters }: Track,
  index: number,
  points: TrackPoint[]
): Promise<void> => {
  const content: TrackChunk = { shape, filters, points }
  return saveDraft(layer, {
    id: chunkId(id, index),
    kind: TRACK_DRAFT,
    content
  })
}

/** It spares a form's draft that has taken over the track's id. */
export const discardTrack = async ({ id, layer }: Track): Promise<void> => {
  const drafts = await listDrafts(layer, TRACK_DRAFT)
  await discardDraft(
    layer,
    drafts.map(draft => draft.id).filter(draftId => draftId.startsWith(id))
  )
}

export interface LeftTrack {
  track: Track
  updatedAt: string
  /** Some of it could not be read, and is a gap. */
  isDamaged: boolean
}

/** Tracks that were never finished, with all that can be read of them. */
export const listTracks = async (layer: LayerRef): Promise<LeftTrack[]> => {
  const drafts = await listDrafts(layer, TRACK_DRAFT)
  const byId = new Map(drafts.map(draft => [draft.id, draft]))

  return drafts
    .filter(({ id }) => !id.includes('/'))
    .map(({ id, updatedAt }) => {
      const track: Track = {
        id,
        layer,
        shape: 'line',
        filters: DEFAULT_TRACK_FILTERS,
        points: [],
        chunkCount: 0
      }
      const left = { track, updatedAt, isDamaged: false }
      let followsDamage = false

      for (let draft; (draft = byId.get(chunkId(id, track.chunkCount)));) {
        const chunk = trackChunkSchema.safeParse(draft.content).data
        if (chunk) {
          const [first] = chunk.points
          if (first && followsDamage) first.afterGap = true
          track.points.push(...chunk.points)
          track.shape = chunk.shape
          track.filters = chunk.filters
        } else left.isDamaged = true
        followsDamage = !chunk
        left.updatedAt = draft.updatedAt
        track.chunkCount++
      }
      return left
    })
}
