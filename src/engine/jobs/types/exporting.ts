import type { Message } from '/errors/UserError'
import type { FieldDefinition } from '/geo/fields'
import type { Crs, GeometryFamily } from '/geo/types'

import type { StagedFile } from '.'

/** Each is also its file's extension. */
export const EXPORT_FORMATS = ['gpkg', 'geojson', 'csv'] as const
export type ExportFormat = (typeof EXPORT_FORMATS)[number]

export interface ExportedLayer {
  name: string
  geometryFamily: GeometryFamily
  crs: Crs
  hasZ: boolean
  hasM: boolean
  fields: FieldDefinition[]
  /** Checked SQL over the feature table's columns. */
  whereSql?: string
  /** Adds how each feature was captured, its photos' paths and its keys. Only the app's files have them. */
  withRecords?: boolean
}

export interface ExportJobs {
  /** Takes one layer file for each of `layers`. Only a GeoPackage holds more than one. */
  exportLayers: {
    params: { format: ExportFormat; layers: ExportedLayer[] }
    result: { file: StagedFile; featureCount: number; warnings: Message[] }
    event: never
  }
}
