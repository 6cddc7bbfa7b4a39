import { z } from 'zod'

import { versionsSchema } from '/app/domain/changes/models/Versions'
import { styleSchema } from '/app/domain/styling/models/Style'

import { featureTableSchema, type Layer, layerSchema } from './Layer'

/** Enough to find a layer's file. Nothing that writes trusts any more of the caller's copy. */
export type LayerRef = Pick<Layer, 'id' | 'projectId'>

/** What `project.sqlite` holds about a layer. All that an edit can change is in the layer's file. */
export const layerRecordSchema = layerSchema
  .omit({ projectId: true, sourceId: true, table: true })
  .extend({
    style: styleSchema.catch(() => styleSchema.parse({})),
    /** Null for a layer with no features on the device. */
    fileId: z.uuid().nullable(),
    parentLayerId: featureTableSchema.shape.parentLayerId,
    filter: featureTableSchema.shape.filter,
    /** Counts additions and removals: odd while the layer is in the project. */
    presence: z.int().min(1),
    /** The edits that the layer had when it was removed. */
    removedAt: versionsSchema,
    versions: z.object({ name: versionsSchema, style: versionsSchema })
  })

export type LayerRecord = z.infer<typeof layerRecordSchema>

export const isPresent = ({ presence }: LayerRecord): boolean =>
  presence % 2 === 1
