import type { Model, PointCloud, TileSet3d } from '/geo/solids/Solid'
import type { Box, Crs } from '/geo/types'

import type { StagedFile } from '.'

export interface ReadCloud {
  solid: PointCloud
  format: string
  extent: Box
  /** In the file's own units: least x, y and z, then the greatest. */
  bounds: number[]
  /** Laid out as `/geo/solids/pointRecords` says. */
  points: StagedFile
}

export interface ReadMeshes {
  solid: TileSet3d | Model
  format: string
  /** Null for what has no place on the Earth. */
  extent: Box | null
  /** The other files that it names, as they are written. */
  references: string[]
}

/** Errors give the reason alone: the caller names the source. */
export interface SceneJobs {
  /** Asks `provide` for a LAS, LAZ or COPC file. Fails with one of `CRS_ERROR_KEYS` if it needs `crs`. */
  readPointCloud: {
    params: {
      crs?: Crs
      budget?: number
      /** Only the parts that are needed are asked for, by range. */
      isRemote?: boolean
      source: string
    }
    result: ReadCloud
    event: never
  }
  /** Takes a tile set's root file, or a glTF file. */
  readMeshes: {
    params: { kind: 'tiles3d' | 'model' }
    result: ReadMeshes
    event: never
  }
}
