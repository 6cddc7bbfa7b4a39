import { z } from 'zod'

import { cameraSchema } from '/app/domain/projects/models/Project'

export const SLIDE_KIND = 'slide'
export const MAX_TITLE_LENGTH = 120
export const MAX_BODY_LENGTH = 5000

export const slideSchema = z.object({
  id: z.uuid(),
  order: z.int(),
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  /** Markdown. */
  body: z.string().max(MAX_BODY_LENGTH),
  /** Of the part of the map that no sheet covers, so that it frames the same place on any screen. */
  camera: cameraSchema,
  /** Its view was set in 3D. */
  is3d: z.boolean().optional(),
  visibleLayerIds: z.array(z.uuid())
})

export type Slide = z.infer<typeof slideSchema>
