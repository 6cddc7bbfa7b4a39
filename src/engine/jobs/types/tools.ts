import type { Box, LonLat } from '/geo/types'

import type { ExportedLayer } from './exporting'
import type { ImportedLayer } from './importing'

export interface ToolLayer extends ExportedLayer {
  /** WGS 84. */
  extent: Box | null
}

/** `failure` is text for people, which goes into the output. */
export type AddressResult =
  { name: string; lon: number; lat: number } | { failure: string }

/** Fields are given by id, and distances in metres on the ground. */
export interface FeatureToolParams {
  buffer: { distanceM: number }
  centroid: Record<never, never>
  clip: Record<never, never>
  dissolve: { fieldId: string | null }
  geocode: {
    fieldId: string
    /** By the field's value, as text. */
    results: [address: string, result: AddressResult][]
    /** The failure of a row with no address. */
    blank: string
  }
  hotspot: { fieldId: string; distanceM: number | null }
  intersect: Record<never, never>
  nearestNeighbor: Record<never, never>
  shortestPath: { start: LonLat; end: LonLat }
}

export type FeatureToolId = keyof FeatureToolParams

export interface ToolJobs {
  /** Takes one layer file for each of `layers`. */
  runFeatureTool: {
    params: {
      toolId: FeatureToolId
      layers: ToolLayer[]
      params: FeatureToolParams[FeatureToolId]
    }
    result: ImportedLayer
    event: never
  }
}
