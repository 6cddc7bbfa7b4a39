import { GeomCache } from '/engine/sql/GeomCache'
import {
  dimensionsOf,
  type Geom,
  geomOf,
  NO_SRID,
  sridOf
} from '/engine/sql/geometryValues'
import { UserError } from '/errors/UserError'
import { findRow } from '/geo/crs/identify'
import { crsOfRow, type CrsTable } from '/geo/crs/table'
import { isGeographic, transformFor } from '/geo/crs/transform'
import { WGS84 } from '/geo/crs/wgs84'
import { mapPositions } from '/geo/geometry/positions'
import { blobBox, decodeGeometry } from '/geo/gpkg/blob'
import type { Crs } from '/geo/types'

export const WGS84_SRID = 4326
/** Where the numbers of systems with no code start. */
const FIRST_PRIVATE_SRID = 910_000
/** Rounding puts some poles past 90°. */
const MAX_LATITUDE = 90.01
/** No larger blob is a point. */
export const POINT_BYTES = 45

/** The coordinate systems of one query, by SRID. */
export class Systems {
  private readonly transformed = new Map<number, GeomCache<Geom | null>>()

  constructor(
    private readonly table: CrsTable,
    readonly known: Record<number, Crs> = {}
  ) {}

  /** A layer's own definition comes before the table's: it has the datum shift of its region. */
  register(crs: Crs): number {
    const { known } = this
    let srid = Number(crs.code?.split(':')[1] ?? FIRST_PRIVATE_SRID)
    if (!crs.code) while (known[srid] && known[srid]!.proj !== crs.proj) srid++
    known[srid] ??= crs
    return srid
  }

  crsOf(srid: number): Crs {
    return (this.known[srid] ??= this.lookUp(srid))
  }

  transform(geom: Geom, srid: number): Geom {
    const moved = this.attempt(geom, srid)
    if (moved) return moved
    throw new UserError('sql.outsideCrs', { srid })
  }

  /** Refuses metres that were labelled as degrees, and latitudes given first. */
  checkDegrees(geom: Geom): void {
    const srid = sridOf(geom)
    const box = isGeographic(this.crsOf(srid)) && blobBox(geom)
    if (box && Math.max(-box[1], box[3]) > MAX_LATITUDE)
      throw new UserError('sql.outsideCrs', { srid })
  }

  /** Both in one CRS. A point goes to the other's, whose edges then stay where they are. */
  align(a: Geom, b: Geom): [Geom, Geom] {
    const [sridA, sridB] = [sridOf(a), sridOf(b)]
    if (sridA === sridB) return [a, b]

    const favoursB =
      a.length <= POINT_BYTES !== b.length <= POINT_BYTES
        ? a.length < b.length
        : isGeographic(this.crsOf(sridB))
    const srid = favoursB ? sridB : sridA
    const [inA, inB] = [this.attempt(a, srid), this.attempt(b, srid)]
    return inA && inB
      ? [inA, inB]
      : [this.transform(a, WGS84_SRID), this.transform(b, WGS84_SRID)]
  }

  private lookUp(srid: number): Crs {
    if (srid === NO_SRID) throw new UserError('sql.noSrid')
    if (srid === WGS84_SRID) return WGS84
    const { table } = this
    const row = findRow(table, `EPSG:${srid}`) ?? findRow(table, `ESRI:${srid}`)
    if (!row) throw new UserError('sql.unknownSrid', { srid })
    return crsOfRow(table, row)
  }

  /** Null where the target has no coordinates for some vertex. */
  private attempt(geom: Geom, srid: number): Geom | null {
    if (sridOf(geom) === srid) return geom
    if (geom.length <= POINT_BYTES) return this.move(geom, srid)
    let cache = this.transformed.get(srid)
    if (!cache) {
      cache = new GeomCache(other => this.move(other, srid))
      this.transformed.set(srid, cache)
    }
    return cache.get(geom)
  }

  private move(geom: Geom, srid: number): Geom | null {
    const { toWgs84 } = transformFor(this.crsOf(sridOf(geom)))
    const { fromWgs84 } = transformFor(this.crsOf(srid))
    let isPlaced = true
    const moved = mapPositions(decodeGeometry(geom), position => {
      const lonLat = toWgs84(position)
      const placed =
        Math.abs(lonLat[1]!) <= MAX_LATITUDE ? fromWgs84(lonLat) : null
      isPlaced &&= Number.isFinite(placed?.[0]) && Number.isFinite(placed?.[1])
      return placed ?? position
    })
    return isPlaced ? geomOf(moved, srid, dimensionsOf(geom)) : null
  }
}
