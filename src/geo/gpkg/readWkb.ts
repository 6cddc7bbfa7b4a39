import type { LineString, Point, Polygon } from 'geojson'

import { UserError } from '/errors/UserError'
import { viewOf } from '/geo/files/viewOf'
import { type Dimensions, WKB_CODES } from '/geo/gpkg/wkbTypes'
import type { Geometry, Position } from '/geo/types'

const POLYHEDRAL_SURFACE = 15
const TIN = 16
const TRIANGLE = 17
const CURVE_CODES = [8, 9, 10, 11, 12]
/** PostGIS sets these bits where ISO adds thousands to the type code. */
const EXTENDED = { z: 0x80000000, m: 0x40000000, srid: 0x20000000 }
const MAX_DEPTH = 32

interface Cursor extends Dimensions {
  view: DataView
  offset: number
  little: boolean
  wanted: Dimensions | undefined
}

const damaged = (): UserError => new UserError('storage.geometryDamaged')

/** Checks the count against the bytes that are left, so that a damaged one allocates nothing. */
const readList = <Item>(
  cursor: Cursor,
  readItem: (cursor: Cursor) => Item
): Item[] => {
  const count = cursor.view.getUint32(cursor.offset, cursor.little)
  cursor.offset += 4
  if (count * 4 > cursor.view.byteLength - cursor.offset) throw damaged()

  const items: Item[] = []
  for (let index = 0; index < count; index++) items.push(readItem(cursor))
  return items
}

const readPosition = (cursor: Cursor): Position => {
  const { view, offset, little, hasZ, hasM } = cursor
  const wanted = cursor.wanted ?? cursor
  const position = [
    view.getFloat64(offset, little),
    view.getFloat64(offset + 8, little)
  ]
  const mOffset = offset + (hasZ ? 24 : 16)
  if (wanted.hasZ)
    position.push(hasZ ? view.getFloat64(offset + 16, little) : 0)
  if (wanted.hasM) position.push(hasM ? view.getFloat64(mOffset, little) : 0)
  cursor.offset = mOffset + (hasM ? 8 : 0)
  return position
}

const readLine = (cursor: Cursor): Position[] => readList(cursor, readPosition)

const readTypeCode = (cursor: Cursor): number => {
  cursor.little = cursor.view.getUint8(cursor.offset) === 1
  const word = cursor.view.getUint32(cursor.offset + 1, cursor.little)
  const code = word & 0xffff
  const thousands = Math.floor(code / 1000)
  cursor.hasZ = (word & EXTENDED.z) !== 0 || thousands === 1 || thousands === 3
  cursor.hasM = (word & EXTENDED.m) !== 0 || thousands >= 2
  cursor.offset += word & EXTENDED.srid ? 9 : 5
  return code % 1000
}

const readParts = <Part extends Point | LineString | Polygon>(
  cursor: Cursor,
  type: Part['type'],
  depth: number
): Part['coordinates'][] =>
  readList(cursor, () => {
    const part = readGeometry(cursor, depth + 1)
    if (part.type !== type) throw damaged()
    return (part as Part).coordinates
  })

const readGeometry = (cursor: Cursor, depth: number): Geometry => {
  if (depth > MAX_DEPTH) throw damaged()

  const code = readTypeCode(cursor)
  switch (code) {
    case WKB_CODES.Point: {
      const position = readPosition(cursor)
      const isEmpty = Number.isNaN(position[0])
      return { type: 'Point', coordinates: isEmpty ? [] : position }
    }
    case WKB_CODES.LineString:
      return { type: 'LineString', coordinates: readLine(cursor) }
    case WKB_CODES.Polygon:
    case TRIANGLE:
      return { type: 'Polygon', coordinates: readList(cursor, readLine) }
    case WKB_CODES.MultiPoint:
      return {
        type: 'MultiPoint',
        coordinates: readParts<Point>(cursor, 'Point', depth)
      }
    case WKB_CODES.MultiLineString:
      return {
        type: 'MultiLineString',
        coordinates: readParts<LineString>(cursor, 'LineString', depth)
      }
    case WKB_CODES.MultiPolygon:
    case POLYHEDRAL_SURFACE:
    case TIN:
      return {
        type: 'MultiPolygon',
        coordinates: readParts<Polygon>(cursor, 'Polygon', depth)
      }
    case WKB_CODES.GeometryCollection:
      return {
        type: 'GeometryCollection',
        geometries: readList(cursor, () => readGeometry(cursor, depth + 1))
      }
    default:
      throw CURVE_CODES.includes(code)
        ? new UserError('storage.geometryCurved')
        : damaged()
  }
}

const decode = <Result>(
  bytes: Uint8Array,
  offset: number,
  wanted: Dimensions | undefined,
  read: (cursor: Cursor) => Result
): Result => {
  const view = viewOf(bytes)
  try {
    return read({
      view,
      offset,
      wanted,
      little: true,
      hasZ: false,
      hasM: false
    })
  } catch (error) {
    // A DataView throws when the bytes end early.
    throw error instanceof UserError ? error : damaged()
  }
}

/**
 * Reads ISO or PostGIS WKB in either byte order. Positions hold the ordinates that the bytes have,
 * or exactly the `wanted` ones, with 0 for any that is missing. An empty point has no coordinates.
 */
export const readWkb = (
  bytes: Uint8Array,
  wanted?: Dimensions,
  offset = 0
): Geometry => decode(bytes, offset, wanted, cursor => readGeometry(cursor, 0))

/** The ordinates that a WKB geometry declares. */
export const wkbDimensions = (bytes: Uint8Array, offset = 0): Dimensions =>
  decode(bytes, offset, undefined, cursor => {
    readTypeCode(cursor)
    return { hasZ: cursor.hasZ, hasM: cursor.hasM }
  })
