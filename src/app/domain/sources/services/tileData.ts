import { projectFolder } from '/app/domain/projects/services'
import type {
  TileLayer,
  TileSource
} from '/app/domain/sources/models/TileLayer'
import type { TileSet } from '/geo/tiles/TileSet'
import type { MapData } from '/libs/map/types'
import { mbtiles } from '/libs/mbtiles'
import { tileCache } from '/libs/tileCache'

import { tileFetcher } from './fetchTiles'
import { readSecret } from './secretHeaders'

export interface OpenTiles {
  data: MapData
  release: () => void
}

const tilesAt = (
  { content, tileSize, minZoom, maxZoom, bounds }: TileSet,
  template: string,
  scheme: 'xyz' | 'tms' = 'xyz'
): MapData => ({
  type: 'tiles',
  template,
  scheme,
  content,
  tileSize,
  minZoom,
  maxZoom,
  // The maps take bounds across the antimeridian for empty ones.
  ...(bounds && bounds[0] < bounds[2] && { bounds })
})

export const mbtilesData = async (
  path: string,
  tiles: TileSet
): Promise<MapData> => tilesAt(tiles, await mbtiles.template(path))

const openRemote = async (
  source: TileSource,
  onFault: () => void
): Promise<OpenTiles> => {
  const { template } = source.tiles
  const secret = await readSecret(source)
  const fetchTile = tileFetcher(source, secret)
  const served = await tileCache.serve({
    id: source.id,
    template: template?.replace('{-y}', '{y}') ?? `pmtiles://${source.uri}`,
    isTms: template?.includes('{-y}') ?? false,
    secret,
    fetchTile: (tile, signal) =>
      fetchTile(tile, signal).catch((error: unknown) => {
        if (!signal?.aborted) onFault()
        throw error
      })
  })
  return {
    data: tilesAt(source.tiles, served.template, served.scheme),
    release: served.release
  }
}

/** What the map needs to draw a layer. `onFault` hears of failed requests where the map lets them be seen. */
export const openTiles = async (
  { projectId, source }: Pick<TileLayer, 'projectId'> & { source: TileSource },
  onFault: () => void
): Promise<OpenTiles> => {
  if (source.cachedPath === null) return openRemote(source, onFault)
  const path = `${projectFolder(projectId)}/${source.cachedPath}`
  const { content, tileSize } = source.tiles
  return {
    data:
      source.type === 'mbtiles'
        ? await mbtilesData(path, source.tiles)
        : { type: 'archive', path, content, tileSize },
    release: () => undefined
  }
}
