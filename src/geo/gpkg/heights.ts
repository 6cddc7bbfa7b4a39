import { forEachPosition, mapPositions } from '/geo/geometry/positions'
import {
  type BlobFormat,
  decodeGeometry,
  encodeGeometry,
  wkbOffset
} from '/geo/gpkg/blob'
import { wkbDimensions } from '/geo/gpkg/readWkb'
import { type Dimensions, FLAT } from '/geo/gpkg/wkbTypes'
import type { Geometry } from '/geo/types'

/** In a layer with Z, a shape of unknown height is flat. With M too it cannot be: M would read as Z. */
export const allowsFlatShapes = ({ hasZ, hasM }: Dimensions): boolean =>
  hasZ && !hasM

const firstHeight = (geometry: Geometry): number | undefined => {
  let first: number | undefined
  forEachPosition(geometry, position => void (first ??= position[2]))
  return first
}

/** The ordinates that a shape has in a layer. */
export const shapeDimensions = (
  geometry: Geometry,
  layer: Dimensions
): Dimensions =>
  allowsFlatShapes(layer) && firstHeight(geometry) === undefined ? FLAT : layer

/** A vertex with no Z takes that of the one before it. One place gets one Z, so rings stay closed. */
const spreadHeights = (geometry: Geometry, first: number): Geometry => {
  const given = new Map<string, number>()
  let height = first
  return mapPositions(geometry, position => {
    height = position[2] ?? height
    if (position.length !== 2) return position
    const place = position.join()
    if (!given.has(place)) given.set(place, height)
    return [...position, given.get(place)!]
  })
}

/** As a layer stores a shape: no height is made up for one that has none. */
export const encodeShapeIn = (
  geometry: Geometry,
  layer: BlobFormat
): Uint8Array => {
  if (!allowsFlatShapes(layer)) return encodeGeometry(geometry, layer)
  const first = firstHeight(geometry)
  return first === undefined
    ? encodeGeometry(geometry, { ...layer, ...FLAT })
    : encodeGeometry(spreadHeights(geometry, first), layer)
}

/** With the layer's ordinates, except that a flat shape stays flat. */
export const decodeShapeIn = (
  blob: Uint8Array,
  layer: Dimensions
): Geometry => {
  const isFlat =
    allowsFlatShapes(layer) && !wkbDimensions(blob, wkbOffset(blob)).hasZ
  return decodeGeometry(blob, isFlat ? FLAT : layer)
}
