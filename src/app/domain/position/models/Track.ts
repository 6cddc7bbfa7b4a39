import { z } from 'zod'

import type { LayerRef } from '/app/domain/layers/models/LayerRecord'

const trackFiltersSchema = z.object({
  minDistanceM: z.number().min(0),
  minIntervalS: z.number().min(0),
  accuracyLimitM: z.number().positive()
})

const trackPointSchema = z.object({
  lonLat: z.tuple([z.number(), z.number()]),
  /** Milliseconds since 1970. */
  timestamp: z.number(),
  accuracyM: z.number(),
  /** Of the ground. */
  altitudeM: z.number().nullable(),
  /** The way here from the point before was not recorded. */
  afterGap: z.boolean()
})

/** A stretch of a track, as one draft holds it. */
export const trackChunkSchema = z.object({
  shape: z.enum(['line', 'polygon']),
  filters: trackFiltersSchema,
  points: z.array(trackPointSchema)
})

export type TrackChunk = z.infer<typeof trackChunkSchema>

export interface Track extends TrackChunk {
  /** Also the id of its first draft. */
  id: string
  layer: LayerRef
  /** How many drafts hold it so far. */
  chunkCount: number
}

export type TrackFilters = z.infer<typeof trackFiltersSchema>
export type TrackPoint = z.infer<typeof trackPointSchema>

export const DEFAULT_TRACK_FILTERS: TrackFilters = {
  minDistanceM: 3,
  minIntervalS: 1,
  accuracyLimitM: 25
}
