import { z } from 'zod'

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
    'sql'
  ]),
  /** An address, the imported file's name, or empty for a layer made on the device. */
  uri: z.string(),
  format: z.string(),
  /** Names alone: the values live in the secure store. */
  headers: z.array(z.string()),
  cachedPath: z.string().nullable(),
  status: z.enum(['loading', 'ready', 'error']),
  error: z.string().nullable()
})

export type Source = z.infer<typeof sourceSchema>
