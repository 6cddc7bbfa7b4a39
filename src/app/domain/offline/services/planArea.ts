import {
  type AreaPart,
  MAX_TILES_PER_LAYER
} from '/app/domain/offline/models/SavedArea'
import type {
  TileLayer,
  TileSource
} from '/app/domain/sources/models/TileLayer'
import { tileFetcher } from '/app/domain/sources/services/fetchTiles'
import { readSecret } from '/app/domain/sources/services/secretHeaders'
import { UserError } from '/errors/UserError'
import { TILE_POINTS } from '/geo/drawing/mercator'
import { rangesWithin } from '/geo/tiles/coverage'
import { countTiles, levelFor, nthTile, type TileRange } from '/geo/tiles/grid'
import type { Box } from '/geo/types'

const SAMPLES = 5

/** `detail` is the map zoom down to which the layer should stay sharp. */
export const partFor = (
  { id, name, source }: TileLayer,
  detail: number
): AreaPart => ({
  sourceId: source.id,
  layerId: id,
  name,
  tiles: { ...source.tiles, maxZoom: levelFor(source.tiles, detail) }
})

/** The detail past which a layer has nothing more to save. */
export const deepestDetail = ({ source: { tiles } }: TileLayer): number =>
  tiles.maxZoom - Math.log2(TILE_POINTS / tiles.tileSize)

export const rangesOf = ({ tiles }: AreaPart, box: Box): TileRange[] =>
  rangesWithin(tiles, box, tiles.maxZoom)

export const tileCountOf = (part: AreaPart, box: Box): number =>
  countTiles(rangesOf(part, box))

export const checkTileCount = (part: AreaPart, box: Box): void => {
  if (tileCountOf(part, box) > MAX_TILES_PER_LAYER) {
    throw new UserError('offline.save.tooManyTiles', {
      limit: MAX_TILES_PER_LAYER
    })
  }
}

/** From a few tiles spread through the download, and so mostly from its deepest level, as its bytes are. */
export const meanTileBytes = async (
  source: TileSource,
  part: AreaPart,
  box: Box,
  signal?: AbortSignal
): Promise<number> => {
  const ranges = rangesOf(part, box)
  const count = countTiles(ranges)
  const samples = Math.min(SAMPLES, count)
  const fetchTile = tileFetcher(source, await readSecret(source))
  const sizes = await Promise.all(
    Array.from({ length: samples }, async (_, index) => {
      const { bytes } = await fetchTile(
        nthTile(ranges, Math.floor(((index + 0.5) * count) / samples)),
        signal
      )
      return (bytes?.length ?? 0) / samples
    })
  )
  return sizes.reduce((sum, size) => sum + size, 0)
}

/** A finished download is copied into its archive before it is deleted. */
export const roomNeeded = (bytes: number): number => 2 * bytes
