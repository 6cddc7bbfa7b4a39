import { z } from 'zod'

import { observationSchema } from '/app/domain/collecting/models/Observation'

/** A WGS 84 position, with how it was obtained. */
export const captureSchema = z.object({
  lonLat: z.tuple([z.number(), z.number()]),
  observation: observationSchema
})

/** The way from where the collector stands to the thing itself. Degrees are from true north. */
export const offsetSchema = z.object({
  distanceM: z.number().positive(),
  bearing: z.number().min(0).max(360)
})

export type Capture = z.infer<typeof captureSchema>
export type Offset = z.infer<typeof offsetSchema>
