import type { Raster } from '/geo/raster/Raster'
import type { Box, LonLat } from '/geo/types'

import type { StagedFile } from './index'
import type { ToolLayer } from './tools'

/** The jobs ask for a raster's files by the keys of `/geo/raster/files`. */
export interface RasterStore {
  /** Names bytes that never change, as a worker keeps what it has decoded. */
  id: string
  format: Raster['format']
  /** Files are then asked for by ranges. */
  isRemote: boolean
}

export interface RasterRef {
  store: RasterStore
  raster: Raster
}

export interface FoundRaster {
  raster: Raster
  extent: Box
  /** Of the coarsest overview, or of the raster itself. */
  coarsestPixels: number
}

/** Stored values. The first gets the start of the colours and the second their end. */
export type Stretch = [number, number]

export type Painting =
  | { mode: 'rgb'; bands: number[]; stretches: Stretch[] }
  | { mode: 'ramp'; band: number; stretch: Stretch; colors: string[] }
  | { mode: 'palette' }
  /** Heights in the Terrarium encoding. */
  | { mode: 'elevation'; band: number }

/** A Web Mercator grid. Its box does not cross the antimeridian. */
export interface Frame {
  box: Box
  width: number
  height: number
}

export interface Pixel {
  column: number
  row: number
  /** Stored values of the bands asked for; null is nodata. */
  values: (number | null)[]
}

/** Bands count from 0. */
export type RasterOperation =
  | { tool: 'copy' }
  /** The job takes the file of this layer of polygons. */
  | { tool: 'clip'; mask: ToolLayer }
  | {
      tool: 'reclassify'
      band: number
      ranges: { from: number | null; to: number | null; value: number }[]
    }
  | {
      tool: 'hillshade'
      band: number
      azimuth: number
      altitude: number
      zFactor: number
    }
  /** (first − second) / (first + second). */
  | { tool: 'normalizedDifference'; bands: [number, number] }

interface RasterJob<Params, Result> {
  params: RasterRef & Params
  result: Result
  event: never
}

export interface RasterJobs {
  /** `parts` are the paths to look at in a Zarr store; without them it must list its own. */
  findRasters: {
    params: { store: RasterStore; parts?: string[] }
    result: FoundRaster[]
    event: never
  }
  /** Makes the next overview file, from the coarsest level so far. */
  reduceRaster: RasterJob<unknown, { file: StagedFile; pixels: number }>
  measureRaster: RasterJob<unknown, Raster['stats']>
  /** Gives a PNG. Where a file cannot be had it draws what it can, and says so. */
  drawRaster: RasterJob<
    { frame: Frame; painting: Painting; isCompressed: boolean },
    { file: StagedFile; isWhole: boolean }
  >
  readPixel: RasterJob<{ lonLat: LonLat; bands: number[] }, Pixel | null>
  /** Gives a GeoTIFF. */
  computeRaster: RasterJob<{ operation: RasterOperation }, StagedFile>
}
