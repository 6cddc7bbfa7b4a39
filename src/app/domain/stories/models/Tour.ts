import { z } from 'zod'

import { cameraSchema } from '/app/domain/projects/models/Project'

export const MAX_TOUR_NAME_LENGTH = 80
export const TOUR_SECONDS = { min: 1, max: 3600 }
export const MAX_RECORDING_MINUTES = 10

export const tourSchema = z.object({
  id: z.uuid(),
  name: z.string().trim().min(1).max(MAX_TOUR_NAME_LENGTH),
  keyframes: z
    .array(z.object({ t: z.number().min(0), camera: cameraSchema }))
    .min(2),
  /** It was recorded in 3D. */
  is3d: z.boolean().optional(),
  /** The keyframes keep their recorded times, and are stretched to this. */
  durationMs: z
    .number()
    .min(TOUR_SECONDS.min * 1000)
    .max(TOUR_SECONDS.max * 1000)
})

export type Tour = z.infer<typeof tourSchema>
