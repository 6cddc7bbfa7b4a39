import { z } from 'zod'

import type { Feature } from '/app/domain/features/models/Feature'
import {
  captureSchema,
  offsetSchema
} from '/app/domain/position/models/Capture'
import type { Positioning } from '/app/domain/position/services/positioning'
import type { Geometry } from '/geo/types'

import type { Entries } from './Answer'
import { fieldValueSchema } from './Form'
import { observationSchema } from './Observation'

export const FORM_DRAFT = 'form'

const geometrySchema = z.custom<Geometry>(
  value =>
    z
      .object({ type: z.string(), coordinates: z.array(z.unknown()) })
      .safeParse(value).success
)

/** A shape that was drawn or walked before its form opened, in the layer's CRS. */
const shapeSchema = z.object({
  geometry: geometrySchema,
  observation: observationSchema
})

export const formDraftSchema = z.object({
  featureId: z.int().nullable(),
  parentKey: z.string().nullable(),
  shape: shapeSchema.nullable(),
  capture: captureSchema.nullable(),
  offset: offsetSchema.nullable(),
  entries: z.record(z.string(), fieldValueSchema),
  photos: z.array(z.string())
})

export type Shape = z.infer<typeof shapeSchema>
export type FormDraft = z.infer<typeof formDraftSchema>

/** A form that is being filled. */
export interface FormState {
  draftId: string
  /** The saved feature, when the form edits one. `entries` then holds only the changes. */
  stored: Feature | null
  parentKey: string | null
  shape: Shape | null
  /** Null unless the form takes a point of its own. */
  positioning: Positioning | null
  entries: Entries
  photos: string[]
  /** From then on there is a draft, and leaving asks first. */
  isChanged: boolean
}
