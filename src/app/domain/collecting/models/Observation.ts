import { z } from 'zod'

/** How and when a feature's position was obtained. */
export const observationSchema = z.object({
  capturedAt: z.iso.datetime(),
  /** Null for a position placed by hand. */
  accuracyM: z.number().nullable(),
  method: z.enum(['gps', 'averaged', 'offset', 'manual', 'track', 'none'])
})

export type Observation = z.infer<typeof observationSchema>
