import { z } from 'zod'

export const MAX_PHOTOS = 5

/** What a height is measured from. `unknown` is a browser's, which does not say. */
const ALTITUDE_DATUMS = ['ellipsoid', 'seaLevel', 'unknown'] as const

/** How and when a feature's position was obtained. */
export const observationSchema = z.object({
  /** The time of the fix, not of the save. */
  capturedAt: z.iso.datetime(),
  /** Null for a position placed by hand. */
  accuracyM: z.number().nullable(),
  method: z.enum(['gps', 'averaged', 'offset', 'manual', 'track', 'none']),
  /** Of the ground: the antenna height is already taken off. */
  altitudeM: z.number().optional(),
  altitudeDatum: z.enum(ALTITUDE_DATUMS).optional(),
  antennaHeightM: z.number().optional(),
  /** How many fixes went into an average or a track. */
  fixCount: z.int().optional(),
  /** From where the collector stood, with the bearing in degrees from true north. */
  offsetDistanceM: z.number().optional(),
  offsetBearing: z.number().optional()
})

export type Observation = z.infer<typeof observationSchema>
