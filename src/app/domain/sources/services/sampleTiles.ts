import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import { wrapLongitude } from '/geo/geometry/longitude'
import { levelFor, type Tile, tileAt, unwrapBox } from '/geo/tiles/grid'
import type { TileSet } from '/geo/tiles/TileSet'
import type { LonLat } from '/geo/types'

type Near = UrlRequest['near']

const SEARCH_LEVELS = [0, 6, 10, 14]

/** The view's centre where the set covers it, and otherwise the set's own. */
const placeWithin = ({ bounds }: TileSet, { lon, lat }: Near): LonLat => {
  if (!bounds) return [lon, lat]
  const [west, south, east, north] = unwrapBox(bounds)
  const isInside =
    lat >= south &&
    lat <= north &&
    [lon, lon + 360].some(x => x >= west && x <= east)
  return isInside
    ? [lon, lat]
    : [wrapLongitude((west + east) / 2), (south + north) / 2]
}

export const tileInView = (tiles: TileSet, near: Near): Tile =>
  tileAt(placeWithin(tiles, near), levelFor(tiles, near.zoom))

/** A few tiles that a working source is likely to have, the one in view first. */
export const likelyTiles = (tiles: TileSet, near: Near): Tile[] => {
  const levels = [
    levelFor(tiles, near.zoom),
    ...SEARCH_LEVELS.map(z =>
      Math.min(tiles.maxZoom, Math.max(tiles.minZoom, z))
    )
  ]
  return [...new Set(levels)].map(z => tileAt(placeWithin(tiles, near), z))
}
