import { z } from 'zod'

import { formSchema } from '/app/domain/collecting/models/Form'
import { sourceSchema } from '/app/domain/sources/models/Source'
import { styleSchema } from '/app/domain/styling/models/Style'
import { FIELD_TYPES } from '/geo/fields'
import { GEOMETRY_FAMILIES } from '/geo/types'

const fieldSchema = z.object({
  id: z.string().regex(/^f[0-9a-f]+$/),
  layerId: z.uuid(),
  name: z.string(),
  type: z.enum(FIELD_TYPES)
})

const crsSchema = z.object({
  name: z.string(),
  code: z.string().nullable(),
  proj: z.string(),
  wkt: z.string()
})

/** What a layer has when its features are stored on the device. */
export const featureTableSchema = z.object({
  geometryFamily: z.enum(GEOMETRY_FAMILIES),
  crs: crsSchema,
  hasZ: z.boolean(),
  hasM: z.boolean(),
  /** In order, without the deleted ones. */
  fields: z.array(fieldSchema),
  featureCount: z.int(),
  vertexCount: z.int(),
  /** The position of the change log. It grows with every edit. */
  revision: z.int(),
  /** Null until someone designs one: the form is then made from the fields. */
  form: formSchema.nullable(),
  /** Set on a child table, such as the inspections of a tree. */
  parentLayerId: z.uuid().nullable(),
  /** What the map shows: the text as typed, and checked SQL over the feature table's columns. */
  filter: z.object({ text: z.string(), sql: z.string() }).nullable()
})

export const layerSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid(),
  name: z.string().min(1),
  kind: z.enum(['vector', 'raster', 'pointcloud', 'tiles3d', 'model']),
  sourceId: z.uuid(),
  source: sourceSchema,
  visible: z.boolean(),
  opacity: z.number().min(0).max(1),
  /** 0 is drawn first, at the bottom. */
  order: z.int(),
  style: styleSchema,
  /** WGS 84; null while the layer has nothing to draw. */
  extent: z.tuple([z.number(), z.number(), z.number(), z.number()]).nullable(),
  editable: z.boolean(),
  /** Null for tiles, and for a layer whose file is damaged. */
  table: featureTableSchema.nullable()
})

export type Field = z.infer<typeof fieldSchema>
export type FeatureTable = z.infer<typeof featureTableSchema>
export type Layer = z.infer<typeof layerSchema>
export type FeatureLayer = Layer & { table: FeatureTable }

export const isFeatureLayer = (layer: Layer): layer is FeatureLayer =>
  layer.table !== null
