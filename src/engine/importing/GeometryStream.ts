import { ByteWriter } from '/engine/formats/ByteWriter'
import {
  ENVELOPE_FLAG,
  POINT_HEADER_BYTES,
  SHAPE_HEADER_BYTES
} from '/engine/importing/batch'
import { GeometrySummary } from '/engine/importing/GeometrySummary'
import { straightenCurves } from '/engine/importing/straightenCurves'
import { UNUSUAL } from '/engine/importing/walkWkb'
import { UserError } from '/errors/UserError'
import { readWkb, wkbDimensions } from '/geo/gpkg/readWkb'
import type { Dimensions } from '/geo/gpkg/wkbTypes'
import { putWkb, wkbLength } from '/geo/gpkg/writeWkb'
import type { Geometry } from '/geo/types'

const LITTLE_ENDIAN_FLAG = 0x01
const EMPTY_FLAG = 0x10
/** `GP` and version 0, read as a little-endian word. */
const MAGIC = 0x5047

/**
 * Turns the WKB that readers append into a batch's GeoPackage blobs. It leaves room for a header
 * like the last feature's, so that the bytes seldom have to move.
 */
export class GeometryStream {
  readonly writer = new ByteWriter()
  readonly summary = new GeometrySummary()
  hadArcs = false
  private start = 0
  private headerBytes = SHAPE_HEADER_BYTES

  begin(): void {
    this.start = this.writer.reserve(4 + this.headerBytes)
  }

  abandon(): void {
    this.writer.length = this.start
  }

  put(geometry: Geometry, dimensions: Dimensions): void {
    const offset = this.writer.reserve(wkbLength(geometry, dimensions))
    putWkb(this.writer.view, offset, geometry, dimensions)
  }

  end(id: number): void {
    const { writer, start, summary } = this
    const wkbStart = start + 4 + this.headerBytes
    if (writer.length === wkbStart) {
      writer.view.setUint32(start, 0, true)
      writer.length = start + 4
      return
    }

    const end = summary.measure(id, writer.view, wkbStart, writer.length)
    if (end === UNUSUAL) this.rewritePlainly(id, wkbStart)
    else writer.length = end

    const isEmpty = summary.last[0]! > summary.last[2]!
    const isPoint = writer.view.getUint32(wkbStart + 1, true) % 1000 === 1
    this.resizeHeader(
      isEmpty || isPoint ? POINT_HEADER_BYTES : SHAPE_HEADER_BYTES
    )
    this.writeHeader(isEmpty)
  }

  /** Big-endian bytes, PostGIS flags, curves and surfaces made of triangles. */
  private rewritePlainly(id: number, wkbStart: number): void {
    const { writer } = this
    const bytes = writer.bytes.subarray(wkbStart, writer.length)
    const dimensions = wkbDimensions(bytes)
    const geometry = this.decode(bytes, dimensions)
    writer.length = wkbStart
    this.put(geometry, dimensions)
    const end = this.summary.measure(id, writer.view, wkbStart, writer.length)
    if (end === UNUSUAL) throw new UserError('storage.geometryDamaged')
  }

  private decode(bytes: Uint8Array, dimensions: Dimensions): Geometry {
    try {
      return readWkb(bytes, dimensions)
    } catch (error) {
      if ((error as UserError).key !== 'storage.geometryCurved') throw error
      return straightenCurves(bytes, () => (this.hadArcs = true))
    }
  }

  private resizeHeader(headerBytes: number): void {
    const growth = headerBytes - this.headerBytes
    if (growth === 0) return
    const { writer } = this
    const from = this.start + 4 + this.headerBytes
    const end = writer.reserve(growth)
    writer.bytes.copyWithin(from + growth, from, end)
    this.headerBytes = headerBytes
  }

  /** The `srs_id` is filled in when the blob is stored, since the CRS may not be known yet. */
  private writeHeader(isEmpty: boolean): void {
    const { start } = this
    const { view, length } = this.writer
    let flags = LITTLE_ENDIAN_FLAG | (isEmpty ? EMPTY_FLAG : 0)
    if (this.headerBytes === SHAPE_HEADER_BYTES) {
      const { last } = this.summary
      flags |= ENVELOPE_FLAG
      view.setFloat64(start + 12, last[0]!, true)
      view.setFloat64(start + 20, last[2]!, true)
      view.setFloat64(start + 28, last[1]!, true)
      view.setFloat64(start + 36, last[3]!, true)
    }
    view.setUint32(start, length - start - 4, true)
    view.setUint32(start + 4, MAGIC | (flags << 24), true)
  }
}
