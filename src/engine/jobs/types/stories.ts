import type { StagedFile } from '.'
import type { ExportedLayer } from './exporting'

export interface PartRequest {
  part: string
  /** The bytes that the page has left. */
  room: number
}

/** One element of the standalone page. With no file it does not fit, and its size is an estimate. */
export interface PackedPart {
  file: StagedFile | null
  size: number
}

export interface StoryJobs {
  /** Takes one layer file, and packs it as GeoJSON with properties by field id. */
  packFeatures: {
    params: PartRequest & { layer: ExportedLayer }
    result: PackedPart
    event: never
  }
  /** Takes any one file. */
  packFile: { params: PartRequest; result: PackedPart; event: never }
  /** Takes an MBTiles file, and gives its tiles as a PMTiles archive. */
  convertMbtiles: {
    params: { maxZoom: number }
    result: StagedFile
    event: never
  }
  /** Takes the empty page, then its packed parts. */
  joinPage: { params: Record<never, never>; result: StagedFile; event: never }
}
