import { z } from 'zod'

import { METHODS, styleSchema } from '/app/domain/styling/models/Style'
import { RAMPS } from '/app/domain/styling/services/ramps'
import type { Camera } from '/geo/camera'
import type { FieldDefinition } from '/geo/fields'
import type { GeometryFamily } from '/geo/types'
import type { PageDocument } from '/viewer/standalone/document'

/** What a notebook may say of a style; the rest follows from the data. Python checks against it. */
export const styleOptionsSchema = z.strictObject({
  ...styleSchema.omit({
    ramp: true,
    hiddenClasses: true,
    categories: true,
    other: true,
    missing: true,
    ownColors: true,
    heatScale: true,
    heatCrowding: true
  }).shape,
  method: z.enum(METHODS).exclude(['manual']).optional(),
  rampName: z.enum(RAMPS.map(({ name }) => name)).optional(),
  opacity: z.number().min(0).max(1).optional()
})

export interface NotebookLayer {
  /** Also the name of the part that holds its GeoJSON. */
  id: string
  name: string
  geometryFamily: GeometryFamily
  fields: FieldDefinition[]
  style: Partial<z.output<typeof styleOptionsSchema>>
}

/** What the Python package writes into the page's document part. */
export interface NotebookDocument extends Pick<
  PageDocument,
  'title' | 'basemap'
> {
  /** Null frames all layers. */
  camera: Camera | null
  layers: NotebookLayer[]
}
