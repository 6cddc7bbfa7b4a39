import type { Message } from '/errors/UserError'
import type { FieldDefinition } from '/geo/fields'
import type { Box, Crs, GeometryFamily } from '/geo/types'

import type { StagedFile } from '.'
import type { CsvOptions, CsvPreview } from './csv'
import type { StagedOverview } from './drawing'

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
  /** Its first picture, the one that was emitted. Absent for a small layer, which needs none. */
  overview?: StagedOverview
}

export interface PictureEvent {
  type: 'picture'
  /** Among the layers of the result. */
  layerIndex: number
  picture: StagedOverview
}

/** The user's answers, for one source. */
export interface ReadOptions {
  /** Replaces whatever the file says. */
  crs?: Crs
  /** A `TextDecoder` label, for formats whose encoding is a guess. */
  encoding?: string
  csv?: CsvOptions
}

export interface InspectedLayer {
  name: string
  /** Null where only reading the whole file would tell. */
  featureCount: number | null
  geometryFamily: GeometryFamily | null
  /** Set when the user must choose a CRS before the import. */
  crsProblem: Message | null
}

/** A file that holds layers. The other parts of a Shapefile are not sources of their own. */
export interface InspectedSource {
  fileName: string
  sizeBytes: number
  /** Null for a file of no known format. */
  format: string | null
  /** Why it cannot be read; it then has no layers. */
  error: Message | null
  layers: InspectedLayer[]
  /** False when the whole file must fit in memory, so that a large one deserves a warning. */
  streams: boolean
  warnings: Message[]
  csv: CsvPreview | null
}

export interface ImportRequest {
  fileName: string
  /** All of them when left out. */
  layerNames?: string[]
  options?: ReadOptions
}

/** An import that fails with one of these can be run again with a `crs` option. */
export const CRS_ERROR_KEYS: readonly Message['key'][] = [
  'importing.crsUnknown',
  'importing.crsNeeded',
  'importing.notDegrees',
  'importing.outsideCrs'
]

/** Both take every picked file, with archives unpacked. */
export interface ImportJobs {
  inspectFiles: {
    /** `options` are by file name. */
    params: { options?: Record<string, ReadOptions> }
    result: { sources: InspectedSource[] }
    event: never
  }
  /** Stages every layer or none. An error's `source` value is the name of the file at fault. */
  importLayers: {
    /** With no `requests`, every layer of every source is imported. */
    params: { requests?: ImportRequest[]; withoutPictures?: boolean }
    result: { layers: ImportedLayer[] }
    event: PictureEvent
  }
}
