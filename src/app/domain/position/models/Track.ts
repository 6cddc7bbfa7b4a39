import { z } from 'zod'

export const trackFiltersSchema = z.object({
  minDistanceM: z.number().min(0),
  minIntervalS: z.number().min(0),
  accuracyLimitM: z.number().positive()
})

export const trackPointSchema = z.object({
  lonLat: z.tuple([z.number(), z.number()]),
  /** Milliseconds since 1970. */
  timestamp: z.number(),
  accuracyM: z.number(),
  /** Of the ground. */
  altitudeM: z.number().nullable(),
  /** The way here from the point before was not recorded. */
  afterGap: z.boolean()
})

export type TrackFilters = z.infer<typeof trackFiltersSchema>
export type TrackPoint = z.infer<typeof trackPointSchema>

export const DEFAULT_TRACK_FILTERS: TrackFilters = {
  minDistanceM: 3,
  minIntervalS: 1,
  accuracyLimitM: 25
}
