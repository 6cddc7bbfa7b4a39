import { VectorTile } from '@mapbox/vector-tile'
import type { Feature } from 'geojson'
import { PbfReader } from 'pbf'
import { PMTiles, tileIdToZxy } from 'pmtiles'

import { DRAWN_SOURCE_LAYER } from '/geo/drawing/drawnFeature'

/** What an overview draws at one zoom, in WGS 84, as the map's own libraries read it. */
export const featuresAtZoom = async (
  bytes: Uint8Array,
  zoom: number
): Promise<Feature[]> => {
  const archive = new PMTiles({
    getKey: () => 'overview',
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer
    })
  })
  const header = await archive.getHeader()
  const features: Feature[] = []

  const walk = async (offset: number, length: number): Promise<void> => {
    for (const entry of await archive.cache.getDirectory(
      archive.source,
      offset,
      length,
      header
    )) {
      const [z, x, y] = tileIdToZxy(entry.tileId)
      if (entry.runLength === 0)
        await walk(header.leafDirectoryOffset + entry.offset, entry.length)
      else if (z === zoom) {
        const { data } = (await archive.getZxy(z, x, y))!
        const layer = new VectorTile(new PbfReader(new Uint8Array(data)))
          .layers[DRAWN_SOURCE_LAYER]!
        for (let index = 0; index < layer.length; index++) {
          features.push(layer.feature(index).toGeoJSON(x, y, z))
        }
      }
    }
  }
  await walk(header.rootDirectoryOffset, header.rootDirectoryLength)
  return features
}

/** How many stored features these stand for. The pieces of one shape count once. */
export const countOf = (features: Feature[]): number => {
  const ids = new Set(features.flatMap(({ id }) => id ?? []))
  return features
    .filter(({ id }) => id === undefined)
    .reduce((sum, { geometry, properties }) => {
      const points =
        geometry.type === 'MultiPoint' ? geometry.coordinates.length : 1
      return sum + points * (properties!.count ?? 1)
    }, ids.size)
}

/** From 0 to 1, the same for the same seed. */
export const seededRandom = (seed: number) => (): number =>
  (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32

export const square = (x: number, y: number, side: number): number[][] => [
  [x, y],
  [x + side, y],
  [x + side, y + side],
  [x, y + side],
  [x, y]
]
