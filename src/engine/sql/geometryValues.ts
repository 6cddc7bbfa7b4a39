import type { Cell } from '/engine/exporting/LayerRows'
import { UserError } from '/errors/UserError'
import { viewOf } from '/geo/files/viewOf'
import { forEachPosition } from '/geo/geometry/positions'
import { readWkt } from '/geo/geometry/wkt'
import { decodeGeometry, encodeGeometry, wkbOffset } from '/geo/gpkg/blob'
import { readWkb, wkbDimensions } from '/geo/gpkg/readWkb'
import { type Dimensions, FLAT } from '/geo/gpkg/wkbTypes'
import type { Geometry } from '/geo/types'

/** A geometry in SQL is a GeoPackage blob, whose header names its CRS by an SRID. */
export type Geom = Uint8Array

export const NO_SRID = 0
const EWKB_SRID_FLAG = 0x20000000

export const isGeom = (cell: Cell): cell is Geom =>
  cell instanceof Uint8Array &&
  cell.length > 12 &&
  cell[0] === 0x47 &&
  cell[1] === 0x50

export const sridOf = (geom: Geom): number =>
  geom[3]! & 1
    ? geom[4]! | (geom[5]! << 8) | (geom[6]! << 16) | (geom[7]! << 24)
    : viewOf(geom).getInt32(4)

export const withSrid = (geom: Geom, srid: number): Geom => {
  const copy = geom.slice()
  viewOf(copy).setInt32(4, srid, Boolean(geom[3]! & 1))
  return copy
}

export const wkbOf = (geom: Geom): Uint8Array => geom.subarray(wkbOffset(geom))

export const dimensionsOf = (geom: Geom): Dimensions =>
  wkbDimensions(geom, wkbOffset(geom))

export const flatGeometry = (geom: Geom): Geometry => decodeGeometry(geom, FLAT)

export const geomOf = (
  geometry: Geometry,
  srsId: number,
  { hasZ, hasM } = FLAT
): Geom => encodeGeometry(geometry, { srsId, hasZ, hasM })

/** Another geometry with the same CRS and ordinates. */
export const geomLike = (model: Geom, geometry: Geometry): Geom =>
  geomOf(geometry, sridOf(model), dimensionsOf(model))

const dimensionsIn = (geometry: Geometry, thirdIsM = false): Dimensions => {
  let count = 2
  forEachPosition(geometry, ({ length }) => (count = Math.max(count, length)))
  return { hasZ: count > (thirdIsM ? 3 : 2), hasM: count > (thirdIsM ? 2 : 3) }
}

/** ISO WKB, or PostGIS's with its SRID. */
export const geomFromWkb = (wkb: Uint8Array, srid?: number): Geom => {
  const geometry = readWkb(wkb)
  const [view, little] = [viewOf(wkb), wkb[0] === 1]
  const hasOwn = view.getUint32(1, little) & EWKB_SRID_FLAG
  const own = hasOwn ? view.getInt32(5, little) : NO_SRID
  return geomOf(geometry, srid ?? own, wkbDimensions(wkb))
}

/** Null unless the text is WKT or EWKT. */
export const geomFromWkt = (text: string, srid?: number): Geom | null => {
  const read = readWkt(text)
  const own = Number(/^\s*SRID=(\d+)/i.exec(text)?.[1] ?? NO_SRID)
  return (
    read &&
    geomOf(
      read.geometry,
      srid ?? own,
      dimensionsIn(read.geometry, read.thirdIsM)
    )
  )
}

/** Null unless the value is a GeoJSON geometry. */
export const geomFromGeoJson = (value: unknown): Geom | null => {
  try {
    const geometry = (
      typeof value === 'string' ? JSON.parse(value) : value
    ) as Geometry
    const geom = geomOf(geometry, 4326, dimensionsIn(geometry))
    let isSound = true
    forEachPosition(decodeGeometry(geom), position => {
      isSound &&= position.every(Number.isFinite)
    })
    return isSound ? geom : null
  } catch {
    return null
  }
}

const excerpt = (cell: Cell): string =>
  cell instanceof Uint8Array ? 'BLOB' : String(cell).slice(0, 60)

export const notGeometry = (cell: Cell): UserError =>
  new UserError('sql.notGeometry', { value: excerpt(cell) })

/** As in PostGIS, WKT stands for a geometry. */
export const asGeom = (cell: Cell): Geom => {
  const geom = typeof cell === 'string' ? geomFromWkt(cell) : cell
  if (isGeom(geom)) return geom
  throw notGeometry(cell)
}

/** A text field may hold numbers. */
export const asNumber = (cell: Cell): number => {
  const isBlank = cell instanceof Uint8Array || String(cell).trim() === ''
  const number = typeof cell === 'number' || !isBlank ? Number(cell) : NaN
  if (Number.isFinite(number)) return number
  throw new UserError('sql.notNumber', { value: excerpt(cell) })
}
