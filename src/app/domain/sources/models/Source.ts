import { z } from 'zod'

import { remoteCopySchema } from '/app/domain/remoteFeatures/models/RemoteCopy'
import { rasterSchema } from '/geo/raster/Raster'
import { solidSchema } from '/geo/solids/Solid'
import { tileSetSchema } from '/geo/tiles/TileSet'

export const sourceSchema = z.object({
  id: z.uuid(),
  type: z.enum([
    'file',
    'xyz',
    'vectortile',
    'wms',
    'wfs',
    'cog',
    'pmtiles',
    'mbtiles',
    'featureserver',
    'vectortileserver',
    'zarr',
    'tiles3d',
    'gltf',
    'pointcloud',
    'sql'
  ]),
  /** An address, the imported file's name, or empty for a layer made on the device. */
  uri: z.string(),
  format: z.string(),
  /** Names alone: the values live in the secure store. */
  headers: z.array(z.string()),
  /** Set on a source of map tiles. */
  tiles: tileSetSchema.optional(),
  /** Set on a read-only layer whose features were downloaded from `uri`. */
  remote: remoteCopySchema.optional(),
  /** Set on a grid of values, which the engine draws. */
  raster: rasterSchema.optional(),
  /** Set on a point cloud, a 3D tile set or a model. */
  solid: solidSchema.optional(),
  /** A file of the project's own, relative to its folder. */
  cachedPath: z.string().nullable(),
  status: z.enum(['loading', 'ready', 'error']),
  error: z.string().nullable()
})

export type Source = z.infer<typeof sourceSchema>
