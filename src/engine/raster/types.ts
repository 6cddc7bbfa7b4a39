import type { EngineHost } from '/engine/host/types'
import type { RasterStore } from '/engine/jobs/types/rasters'
import type { Pair } from '/geo/raster/placement'
import type { Raster } from '/geo/raster/Raster'

export type Values = ArrayLike<number> & { byteLength: number }

/** One band of a tile, strip or chunk: a value is at `start + column * columnStep + row * rowStep`. */
export interface Block {
  values: Values
  start: number
  columnStep: number
  rowStep: number
}

/** The raster itself, or one of its overviews. */
export interface Level {
  /** A column here is the raster's times `scale[0]`, plus `shift[0]`; likewise a row. */
  scale: Pair
  shift: Pair
  width: number
  height: number
  blockWidth: number
  blockHeight: number
  /** What one block takes once decoded. */
  blockBytes: number
  /** Null where the file has none. */
  readBlock: (
    column: number,
    row: number,
    band: number
  ) => Promise<Block | null>
}

export type Description = Omit<
  Raster,
  'format' | 'part' | 'stats' | 'madeOverviews'
>

export interface Dataset {
  /** The finest first. */
  levels: Level[]
  describe: () => Promise<Description>
}

export type Files = Pick<EngineHost, 'requestFile'>

export interface RasterFormat {
  /** The names of the rasters in a store. `known` are the paths of its contents, if the app has them. */
  listParts: (
    store: RasterStore,
    files: Files,
    known?: string[]
  ) => Promise<string[]>
  open: (store: RasterStore, files: Files, part: string) => Promise<Dataset>
}

/** In the raster's own pixels. */
export interface Window {
  left: number
  top: number
  width: number
  height: number
}

/** A raster with what is needed to read it. */
export interface OpenRaster {
  raster: Omit<Raster, 'stats'>
  levels: Level[]
  isRemote: boolean
}
