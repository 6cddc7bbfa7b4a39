import { z } from 'zod'

import type { Form } from '/app/domain/collecting/models/Form'
import { FIELD_TYPES } from '/geo/fields'

import { featureTableSchema, layerSchema } from './Layer'

/** The running totals of a layer file, written with every edit. */
export const layerSummarySchema = featureTableSchema
  .pick({
    geometryFamily: true,
    crs: true,
    hasZ: true,
    hasM: true,
    featureCount: true,
    vertexCount: true,
    revision: true
  })
  .extend({
    srsId: z.int(),
    extent: layerSchema.shape.extent,
    /** Signs the edits made in this file. */
    replica: z.uuid(),
    /** The highest sequence number in the log, from any replica. */
    seq: z.int().min(0),
    nextId: z.int(),
    /** The log cannot tell what changed since a revision before this one. */
    rebuiltAt: z.int()
  })

/** A deleted field keeps its column, so that its values can come back. */
export const fieldRecordSchema = z.object({
  name: z.string(),
  type: z.enum(FIELD_TYPES),
  position: z.int(),
  isDeleted: z.boolean()
})

export type LayerSummary = z.infer<typeof layerSummarySchema>
export type FieldRecord = z.infer<typeof fieldRecordSchema>

export interface LayerState {
  summary: LayerSummary
  /** By field id, the deleted ones too. */
  fields: Map<string, FieldRecord>
  form: Form | null
}
