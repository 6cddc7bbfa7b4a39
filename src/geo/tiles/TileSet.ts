import { z } from 'zod'

export const MAX_TILE_ZOOM = 24

const zoomSchema = z.int().min(0).max(MAX_TILE_ZOOM)

/** All that it takes to draw a set of Web Mercator tiles without asking its server or file. */
export const tileSetSchema = z.object({
  content: z.enum(['raster', 'vector']),
  /** A remote set's address, with `{z}`, `{x}` and `{y}` or `{-y}`, or `{bbox-epsg-3857}`. Null for an archive. */
  template: z.string().nullable(),
  /** In points. */
  tileSize: z.int().positive(),
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
  /** WGS 84; null where the source does not say. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).nullable(),
  /** Plain text. */
  attribution: z.string(),
  /** The names of the layers inside vector tiles. */
  vectorLayers: z.array(z.string())
})

export type TileSet = z.infer<typeof tileSetSchema>
