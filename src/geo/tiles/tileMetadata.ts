import { z } from 'zod'

import type { Box } from '/geo/types'

import { MAX_TILE_ZOOM, type TileSet } from './TileSet'

const ENTITIES: Record<string, string> = {
  amp: '&',
  copy: '©',
  gt: '>',
  lt: '<',
  nbsp: ' ',
  quot: '"',
  mdash: '—',
  ndash: '–'
}

/** Attributions are HTML. The app shows only their words. */
export const plainText = (html: string): string =>
  html
    .slice(0, 4000)
    .replace(/<[^>]*>/g, '')
    .replace(/&#(\d{1,5});/g, (_, code: string) =>
      String.fromCodePoint(Number(code))
    )
    .replace(/&(\w+);/g, (entity, name: string) => ENTITIES[name] ?? entity)
    .replace(/\s+/g, ' ')
    .trim()

/** Null unless the numbers are a box in degrees, give or take the rounding of the world's edges. */
export const validBounds = (numbers: number[]): Box | null => {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = numbers
  const isBox =
    Math.abs(west) < 181 &&
    Math.abs(east) < 181 &&
    south > -91 &&
    south < north &&
    north < 91
  if (!isBox || west === east) return null
  return [
    Math.max(west, -180),
    Math.max(south, -90),
    Math.min(east, 180),
    Math.min(north, 90)
  ]
}

const zoom = z.coerce
  .number()
  .int()
  .min(0)
  .transform(level => Math.min(level, MAX_TILE_ZOOM))
const words = z.string().transform(plainText).catch('')

/** What TileJSON, MBTiles and PMTiles say of themselves. A faulty value counts as missing. */
export const tileMetadataSchema = z.object({
  name: words,
  attribution: words,
  minzoom: zoom.nullable().catch(null),
  maxzoom: zoom.nullable().catch(null),
  bounds: z
    .union([
      z.array(z.number()),
      z.string().transform(text => text.split(',').map(Number))
    ])
    .transform(validBounds)
    .catch(null),
  vector_layers: z
    .array(z.object({ id: z.string() }).transform(layer => layer.id))
    .catch([])
})

/** Raster tiles are drawn at 256 points whatever their pixels, so larger ones look sharp. */
export const tileSizeFor = (content: TileSet['content']): number =>
  content === 'vector' ? 512 : 256
