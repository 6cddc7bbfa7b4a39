import type { ByteWriter } from '/engine/formats/ByteWriter'
import { groupRings, type Part } from '/engine/formats/shapefile/groupRings'
import { WKB_CODES } from '/geo/gpkg/wkbTypes'

/** A shape type's last digit. Ten is added for Z, and twenty for M. */
export const POINT = 1
export const LINE = 3
export const POLYGON = 5
export const MULTI_POINT = 8
export const MULTI_PATCH = 31

const PATCH = { strip: 0, fan: 1, innerRing: 3, ring: 5 }
/** Anything below this means "no data". */
const NO_DATA = -1e38
const BOX_BYTES = 32
const RANGE_BYTES = 16

/** Rewrites `.shp` records as WKB. */
export class ShapeWriter {
  private view: DataView = new DataView(new ArrayBuffer(0))
  private xyAt = 0
  /** 0 when the record has none. */
  private zAt = 0
  private mAt = 0

  constructor(private readonly wkb: ByteWriter) {}

  /** Gives false for a record that makes no sense. */
  write(view: DataView, start: number, end: number): boolean {
    this.view = view
    const type = view.getInt32(start, true)
    const kind = type === MULTI_PATCH ? type : type % 10
    if (type === 0) return true
    if (type < 0 || type > MULTI_PATCH) return false

    if (kind === POINT) {
      if (!this.locate(type, start + 4, 1, 0, end)) return false
      if (view.getFloat64(this.xyAt, true) > NO_DATA) this.writePoint(0)
      return true
    }
    const countsAt = start + 4 + BOX_BYTES
    if (countsAt + (kind === MULTI_POINT ? 4 : 8) > end) return false
    const count = view.getUint32(countsAt, true)
    if (kind === MULTI_POINT) {
      if (!this.locate(type, countsAt + 4, count, RANGE_BYTES, end))
        return false
      this.writeHeader(WKB_CODES.MultiPoint)
      this.wkb.uint32(count)
      for (let vertex = 0; vertex < count; vertex++) this.writePoint(vertex)
      return true
    }

    const vertexCount = view.getUint32(countsAt + 4, true)
    const xyAt = countsAt + 8 + count * (kind === MULTI_PATCH ? 8 : 4)
    if (!this.locate(type, xyAt, vertexCount, RANGE_BYTES, end)) return false
    const parts = this.readParts(countsAt + 8, count, vertexCount)
    if (!parts) return false
    if (parts.length === 0) return true

    if (kind === LINE) this.writeLines(parts)
    else if (kind === MULTI_PATCH) {
      this.writePolygons(this.patches(parts, countsAt + 8 + 4 * count))
    } else if (kind !== POLYGON) return false
    else if (parts.length === 1) this.writePolygon(parts)
    else this.writePolygons(groupRings(view, xyAt, parts))
    return true
  }

  /** Finds the three arrays. M is optional, and is often there with no data in it. */
  private locate(
    type: number,
    xyAt: number,
    count: number,
    rangeBytes: number,
    end: number
  ): boolean {
    let at = xyAt + 16 * count
    this.xyAt = xyAt
    this.zAt = this.mAt = 0
    if ((type > 10 && type < 20) || type === MULTI_PATCH) {
      this.zAt = at + rangeBytes
      at = this.zAt + 8 * count
    }
    const mAt = at + rangeBytes
    if (type > 10 && mAt + 8 * count <= end) {
      for (let vertex = 0; vertex < count && !this.mAt; vertex++) {
        if (this.view.getFloat64(mAt + 8 * vertex, true) > NO_DATA)
          this.mAt = mAt
      }
    }
    return at <= end
  }

  private readParts(
    at: number,
    count: number,
    vertexCount: number
  ): Part[] | null {
    const parts: Part[] = []
    for (let part = 0; part < count; part++, at += 4) {
      const first = this.view.getUint32(at, true)
      const end =
        part + 1 < count ? this.view.getUint32(at + 4, true) : vertexCount
      if (first > end || end > vertexCount) return null
      if (first < end) parts.push({ first, end })
    }
    return parts
  }

  /** A strip or a fan gives a polygon for each triangle, listed by its vertices. */
  private patches(parts: Part[], kindsAt: number): (Part[] | number[])[] {
    const polygons: (Part[] | number[])[] = []
    let rings: Part[] | null = null
    for (const [index, part] of parts.entries()) {
      const kind = this.view.getUint32(kindsAt + 4 * index, true)
      if (kind === PATCH.strip || kind === PATCH.fan) {
        for (let vertex = part.first + 2; vertex < part.end; vertex++) {
          const corner = kind === PATCH.fan ? part.first : vertex - 2
          polygons.push([corner, vertex - 1, vertex, corner])
        }
        rings = null
      } else if (rings && (kind === PATCH.innerRing || kind === PATCH.ring)) {
        rings.push(part)
      } else polygons.push((rings = [part]))
    }
    return polygons
  }

  private writePoint(vertex: number): void {
    this.writeHeader(WKB_CODES.Point)
    this.writeVertices(vertex, vertex + 1)
  }

  private writeLines(parts: Part[]): void {
    if (parts.length > 1) {
      this.writeHeader(WKB_CODES.MultiLineString)
      this.wkb.uint32(parts.length)
    }
    for (const { first, end } of parts) {
      this.writeHeader(WKB_CODES.LineString)
      this.wkb.uint32(end - first)
      this.writeVertices(first, end)
    }
  }

  private writePolygons(polygons: (Part[] | number[])[]): void {
    if (polygons.length !== 1) {
      this.writeHeader(WKB_CODES.MultiPolygon)
      this.wkb.uint32(polygons.length)
    }
    for (const polygon of polygons) {
      if (typeof polygon[0] === 'number')
        this.writeTriangle(polygon as number[])
      else this.writePolygon(polygon as Part[])
    }
  }

  private writePolygon(rings: Part[]): void {
    this.writeHeader(WKB_CODES.Polygon)
    this.wkb.uint32(rings.length)
    for (const { first, end } of rings) {
      this.wkb.uint32(end - first)
      this.writeVertices(first, end)
    }
  }

  private writeTriangle(vertices: number[]): void {
    this.writeHeader(WKB_CODES.Polygon)
    this.wkb.uint32(1)
    this.wkb.uint32(vertices.length)
    for (const vertex of vertices) this.writeVertices(vertex, vertex + 1)
  }

  private writeHeader(code: number): void {
    this.wkb.uint8(1)
    this.wkb.uint32(code + (this.zAt ? 1000 : 0) + (this.mAt ? 2000 : 0))
  }

  private writeVertices(first: number, end: number): void {
    const { view, xyAt, zAt, mAt, wkb } = this
    const stride = 16 + (zAt ? 8 : 0) + (mAt ? 8 : 0)
    let at = wkb.reserve((end - first) * stride)
    const out = wkb.view
    for (let vertex = first; vertex < end; vertex++, at += stride) {
      out.setFloat64(at, view.getFloat64(xyAt + 16 * vertex, true), true)
      out.setFloat64(
        at + 8,
        view.getFloat64(xyAt + 16 * vertex + 8, true),
        true
      )
      if (zAt)
        out.setFloat64(at + 16, view.getFloat64(zAt + 8 * vertex, true), true)
      if (mAt) {
        out.setFloat64(
          at + stride - 8,
          view.getFloat64(mAt + 8 * vertex, true),
          true
        )
      }
    }
  }
}
