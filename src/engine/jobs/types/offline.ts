import type { Box } from '/geo/types'

export interface WmsLayer {
  name: string
  title: string
  bounds: Box | null
  /** The server's code for Web Mercator; null if it does not draw this layer in it. */
  mercatorCode: string | null
  isOpaque: boolean
  attribution: string
}

export interface WmsCapabilities {
  version: string
  formats: string[]
  layers: WmsLayer[]
}

export interface OfflineJobs {
  /** In the engine, as a large server's document runs to megabytes. */
  readWmsCapabilities: { params: null; result: WmsCapabilities; event: never }
}

/** The worker that reads MBTiles files in the browser. */
export type MbtilesMethods = Record<never, never> & {
  open: (path: string, file: Blob) => Promise<void>
  query: (path: string, sql: string) => unknown[]
  /** By level, column and row, as they are stored. Vector tiles come inflated. */
  tile: (path: string, address: number[]) => Uint8Array | null
}
