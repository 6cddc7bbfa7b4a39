import { viewOf } from '/geo/files/viewOf'

/**
 * A run of features from one of a layer's two little-endian streams, which cost the garbage
 * collector nothing.
 * - Geometries: for each feature a 32-bit length, then that many bytes of GeoPackage blob.
 * - Cells: for each value a tag, a 16-bit field index and a payload; `END_OF_ROW` ends a feature.
 */
export interface Batch {
  bytes: Uint8Array
  count: number
}

export const END_OF_ROW = 0
export const INT32 = 1
export const INT64 = 2
export const FLOAT = 3
/** Its payload is a 32-bit 0 or 1. */
export const BOOLEAN = 4
/** From here on, the payload is a 32-bit length and that many bytes. */
export const BINARY = 5
export const TEXT = 6
export const JSON_TEXT = 7
export const DAY = 8
export const INSTANT = 9

export const CELL_HEADER_BYTES = 3
export const POINT_HEADER_BYTES = 8
/** With an envelope. */
export const SHAPE_HEADER_BYTES = 40
export const ENVELOPE_FLAG = 0x02

/** Visits the features that have a geometry. Gives the id that follows the batch's last. */
export const forEachWkb = (
  { bytes: geometries }: Batch,
  firstId: number,
  visit: (id: number, view: DataView, wkbOffset: number) => void
): number => {
  const view = viewOf(geometries)
  let id = firstId
  for (let at = 0; at < geometries.length; id++) {
    const length = view.getUint32(at, true)
    at += 4
    if (length === 0) continue
    const hasEnvelope = geometries[at + 3]! & ENVELOPE_FLAG
    visit(
      id,
      view,
      at + (hasEnvelope ? SHAPE_HEADER_BYTES : POINT_HEADER_BYTES)
    )
    at += length
  }
  return id
}
