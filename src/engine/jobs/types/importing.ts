import type { Message } from '/errors/UserError'
import type { FieldDefinition } from '/geo/fields'
import type { Box, Crs, GeometryFamily } from '/geo/types'

import type { StagedFile } from '.'

export interface ImportedLayer {
  name: string
  format: string
  /** A GeoPackage laid out as `/geo/gpkg/layout` says, for the app to adopt. */
  database: StagedFile
  geometryFamily: GeometryFamily
  crs: Crs
  hasZ: boolean
  hasM: boolean
  fields: FieldDefinition[]
  featureCount: number
  vertexCount: number
  /** WGS 84; null when no feature has a geometry. */
  extent: Box | null
  warnings: Message[]
}

export type ImportJobs = Record<never, never>
