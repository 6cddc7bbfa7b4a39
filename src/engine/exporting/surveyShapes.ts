import type { LayerRows } from '/engine/exporting/LayerRows'
import { wkbOffset } from '/geo/gpkg/blob'
import { GEOMETRY_COLUMN } from '/geo/gpkg/layout'
import { wkbDimensions } from '/geo/gpkg/readWkb'
import { WKB_CODES } from '/geo/gpkg/wkbTypes'

/** What `gpkg_geometry_columns` says of a table. `z` and `m` are 0 for never, 1 for always, 2 for some. */
export interface ShapeSurvey {
  typeName: string
  z: number
  m: number
}

/** A blob's header, its largest envelope, and the type of its WKB. */
const HEAD_BYTES = 8 + 64 + 9
const FAMILY_TYPES = {
  point: 'POINT',
  line: 'LINESTRING',
  polygon: 'POLYGON',
  mixed: 'GEOMETRY',
  none: 'GEOMETRY'
}

/** Other programs style and edit a table best when it names the one type that it holds. */
export const surveyShapes = (rows: LayerRows): ShapeSurvey => {
  const seen = new Map<number, Uint8Array>()
  for (const statement of rows.statements([
    `substr(${GEOMETRY_COLUMN}, 1, ${HEAD_BYTES})`
  ])) {
    const head = rows.cell(statement, 0)
    if (!(head instanceof Uint8Array) || head.length === 0) continue
    const at = wkbOffset(head)
    const word = new DataView(head.buffer, head.byteOffset).getUint32(
      at + 1,
      head[at] === 1
    )
    if (!seen.has(word)) seen.set(word, head.slice(at))
  }

  const { geometryFamily, hasZ, hasM } = rows.layer
  if (seen.size === 0)
    return {
      typeName: FAMILY_TYPES[geometryFamily],
      z: Number(hasZ),
      m: Number(hasM)
    }
  const codes = new Set([...seen.keys()].map(word => (word & 0xffff) % 1000))
  const only = Object.entries(WKB_CODES).find(
    ([, code]) => codes.size === 1 && codes.has(code)
  )
  const dimensions = [...seen.values()].map(wkb => wkbDimensions(wkb))
  const presence = (key: 'hasZ' | 'hasM'): number =>
    dimensions.every(each => each[key])
      ? 1
      : dimensions.some(each => each[key])
        ? 2
        : 0
  return {
    typeName: only?.[0].toUpperCase() ?? 'GEOMETRY',
    z: presence('hasZ'),
    m: presence('hasM')
  }
}
