import { type Dimensions, WKB_CODES } from '/geo/gpkg/wkbTypes'
import type { Geometry, Position } from '/geo/types'

const HEADER_BYTES = 5
const COUNT_BYTES = 4

const ordinateCount = ({ hasZ, hasM }: Dimensions): number =>
  2 + Number(hasZ) + Number(hasM)

const partsOf = (
  geometry: Exclude<Geometry, { type: 'Point' | 'LineString' | 'Polygon' }>
): Geometry[] => {
  switch (geometry.type) {
    case 'MultiPoint':
      return geometry.coordinates.map(coordinates => ({
        type: 'Point',
        coordinates
      }))
    case 'MultiLineString':
      return geometry.coordinates.map(coordinates => ({
        type: 'LineString',
        coordinates
      }))
    case 'MultiPolygon':
      return geometry.coordinates.map(coordinates => ({
        type: 'Polygon',
        coordinates
      }))
    case 'GeometryCollection':
      return geometry.geometries
  }
}

export const wkbLength = (
  geometry: Geometry,
  dimensions: Dimensions
): number => {
  const positionBytes = 8 * ordinateCount(dimensions)
  let length = HEADER_BYTES + COUNT_BYTES
  switch (geometry.type) {
    case 'Point':
      return HEADER_BYTES + positionBytes
    case 'LineString':
      return length + geometry.coordinates.length * positionBytes
    case 'Polygon':
      for (const ring of geometry.coordinates) {
        length += COUNT_BYTES + ring.length * positionBytes
      }
      return length
    default:
      for (const part of partsOf(geometry))
        length += wkbLength(part, dimensions)
      return length
  }
}

const putPosition = (
  view: DataView,
  offset: number,
  position: Position,
  ordinates: number
): number => {
  // WKB writes an empty point as NaNs.
  const missing = position.length === 0 ? NaN : 0
  for (let index = 0; index < ordinates; index++) {
    view.setFloat64(offset + 8 * index, position[index] ?? missing, true)
  }
  return offset + 8 * ordinates
}

const putCount = (view: DataView, offset: number, count: number): number => {
  view.setUint32(offset, count, true)
  return offset + COUNT_BYTES
}

const putLine = (
  view: DataView,
  offset: number,
  line: Position[],
  ordinates: number
): number => {
  let end = putCount(view, offset, line.length)
  for (const position of line) end = putPosition(view, end, position, ordinates)
  return end
}

/** Writes little-endian ISO WKB at `offset`, and gives the offset after it. A missing Z or M is 0. */
export const putWkb = (
  view: DataView,
  offset: number,
  geometry: Geometry,
  dimensions: Dimensions
): number => {
  const ordinates = ordinateCount(dimensions)
  const thousands = Number(dimensions.hasZ) + 2 * Number(dimensions.hasM)
  view.setUint8(offset, 1)
  view.setUint32(offset + 1, WKB_CODES[geometry.type] + 1000 * thousands, true)

  let end = offset + HEADER_BYTES
  switch (geometry.type) {
    case 'Point':
      return putPosition(view, end, geometry.coordinates, ordinates)
    case 'LineString':
      return putLine(view, end, geometry.coordinates, ordinates)
    case 'Polygon':
      end = putCount(view, end, geometry.coordinates.length)
      for (const ring of geometry.coordinates)
        end = putLine(view, end, ring, ordinates)
      return end
    default: {
      const parts = partsOf(geometry)
      end = putCount(view, end, parts.length)
      for (const part of parts) end = putWkb(view, end, part, dimensions)
      return end
    }
  }
}

export const writeWkb = (
  geometry: Geometry,
  dimensions: Dimensions
): Uint8Array => {
  const bytes = new Uint8Array(wkbLength(geometry, dimensions))
  putWkb(new DataView(bytes.buffer), 0, geometry, dimensions)
  return bytes
}
