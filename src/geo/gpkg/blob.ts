import { UserError } from '/errors/UserError'
import { viewOf } from '/geo/files/viewOf'
import { boundingBox } from '/geo/geometry/positions'
import { readWkb } from '/geo/gpkg/readWkb'
import type { Dimensions } from '/geo/gpkg/wkbTypes'
import { putWkb, wkbLength } from '/geo/gpkg/writeWkb'
import type { Box, Geometry } from '/geo/types'

const MAGIC = 0x4750
const FIXED_BYTES = 8
/** By the envelope code in the flags: none, XY, XYZ, XYM, XYZM. */
const ENVELOPE_BYTES = [0, 32, 48, 48, 64]
const FLAGS = { littleEndian: 0x01, xyEnvelope: 0x02, empty: 0x10 }

export interface BlobFormat extends Dimensions {
  /** The `srs_id` of the geometry column. */
  srsId: number
}

/** Where the WKB starts in a GeoPackage geometry blob, counted from the blob's `start`. */
export const wkbOffset = (
  bytes: Uint8Array,
  start = 0,
  length = bytes.length
): number => {
  const envelopeBytes = ENVELOPE_BYTES[(bytes[start + 3]! >> 1) & 7]
  if (
    ((bytes[start]! << 8) | bytes[start + 1]!) !== MAGIC ||
    envelopeBytes === undefined ||
    length <= FIXED_BYTES + envelopeBytes
  ) {
    throw new UserError('storage.geometryDamaged')
  }
  return FIXED_BYTES + envelopeBytes
}

/** Give `wanted` to get exactly those ordinates: `FLAT` for drawing, or a layer's table. */
export const decodeGeometry = (
  blob: Uint8Array,
  wanted?: Dimensions
): Geometry => readWkb(blob, wanted, wkbOffset(blob))

/** Like GDAL, it gives every geometry but a point an envelope. Pass `box` if it is already known. */
export const encodeGeometry = (
  geometry: Geometry,
  format: BlobFormat,
  box: Box | null = boundingBox(geometry)
): Uint8Array => {
  const envelope =
    box && geometry.type !== 'Point' ? [box[0], box[2], box[1], box[3]] : []
  const offset = FIXED_BYTES + 8 * envelope.length
  const blob = new Uint8Array(offset + wkbLength(geometry, format))
  const view = new DataView(blob.buffer)

  view.setUint16(0, MAGIC)
  view.setUint8(
    3,
    FLAGS.littleEndian |
      (envelope.length > 0 ? FLAGS.xyEnvelope : 0) |
      (box ? 0 : FLAGS.empty)
  )
  view.setInt32(4, format.srsId, true)
  envelope.forEach((edge, index) =>
    view.setFloat64(FIXED_BYTES + 8 * index, edge, true)
  )
  putWkb(view, offset, geometry, format)
  return blob
}

/** In the geometry's own CRS, from the header where it has one. Null for an empty geometry. */
export const blobBox = (blob: Uint8Array): Box | null => {
  const offset = wkbOffset(blob)
  if (blob[3]! & FLAGS.empty) return null
  if (offset === FIXED_BYTES) return boundingBox(decodeGeometry(blob))

  const view = viewOf(blob)
  const little = Boolean(blob[3]! & FLAGS.littleEndian)
  const edge = (index: number): number =>
    view.getFloat64(FIXED_BYTES + 8 * index, little)
  return Number.isNaN(edge(0)) ? null : [edge(0), edge(2), edge(1), edge(3)]
}
