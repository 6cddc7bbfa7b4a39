import type { DrawingNeeds } from '/geo/drawing/drawnFeature'
import type { FieldDefinition } from '/geo/fields'
import type { Box, Crs, GeometryFamily } from '/geo/types'

import type { StagedFile } from '.'

/** A PMTiles archive of a layer's features, from zoom 0 to `maxZoom`. */
export interface StagedOverview {
  file: StagedFile
  maxZoom: number
  /** From this zoom on, a view holds few enough vertices to be read from the layer itself. */
  exactZoom: number
  /** False for a first archive, which stops short of `exactZoom` to be ready sooner. */
  isComplete: boolean
  /** WGS 84; null when there is nothing to draw. */
  extent: Box | null
  geometryFamily: GeometryFamily
  /** Of those that have a geometry and pass the filter. */
  featureCount: number
}

export interface OverviewRequest {
  crs: Crs
  needs: DrawingNeeds
  /** The fields that `needs` names. */
  fields: FieldDefinition[]
  filterSql: string | null
  /** Before the filter. */
  featureCount: number
  /** A first archive up to this zoom is emitted early. Null asks for the complete one alone. */
  firstZoom: number | null
  /** Asks for one more archive, of the zooms that show the whole layer, with the values of these. */
  spareFields: FieldDefinition[]
  /** For a map that can draw this many times more features exactly, and so needs fewer zooms. */
  exactCapacity?: number
}

export interface CutOverviews {
  complete: StagedOverview
  /** It leaves out fields of notes and names. */
  spare: { overview: StagedOverview; fieldIds: string[] } | null
}

export interface DrawingJobs {
  /** Takes one layer file. */
  cutOverview: {
    params: OverviewRequest
    result: CutOverviews
    event: StagedOverview
  }
}
