import { cellText } from '/engine/exporting/cellText'
import { type Cell, type Column, LayerRows } from '/engine/exporting/LayerRows'
import type { Job } from '/engine/jobs/jobList'
import { transformFor } from '/geo/crs/transform'
import type { FieldType, FieldValue } from '/geo/fields'
import { longitudeNear } from '/geo/geometry/longitude'
import { mapPositions } from '/geo/geometry/positions'
import { ID_COLUMN } from '/geo/gpkg/layout'
import { FLAT } from '/geo/gpkg/wkbTypes'
import type { Geometry } from '/geo/types'

import { estimateFeatures } from './estimateFeatures'
import { packPart, type Piece } from './packPart'

const PIECE_LENGTH = 1 << 19
/** Nearer to its room than this, a layer is packed to be sure. */
const ESTIMATE_MARGIN = 1.15
const ID: Column = { name: ID_COLUMN, type: 'integer', sql: ID_COLUMN }

/** To about a centimetre. */
const rounded = (degrees: number): number => Math.round(degrees * 1e7) / 1e7

const valueOf = (cell: NonNullable<Cell>, type: FieldType): FieldValue => {
  if (typeof cell !== 'number') return cellText(cell, type)
  return type === 'boolean' ? cell !== 0 : cell
}

function* piecesOf(rows: LayerRows): Generator<Piece> {
  const { fields, crs } = rows.layer
  const { isIdentity } = transformFor(crs)
  const encoder = new TextEncoder()
  let text = '{"type":"FeatureCollection","features":['
  let [read, written] = [0, 0]

  const compact = (geometry: Geometry): Geometry => {
    let previous: number | undefined
    return mapPositions(geometry, ([lon = NaN, lat = NaN]) => {
      // Reprojection wraps at the antimeridian, which would draw a band around the world.
      previous = isIdentity ? lon : longitudeNear(lon, previous ?? lon)
      return [rounded(previous), rounded(lat)]
    })
  }

  for (const { geometry, cells } of rows.features(FLAT, [
    ...rows.columns,
    ID
  ])) {
    read++
    if (!geometry) continue
    const properties: Record<string, FieldValue> = {}
    fields.forEach(({ id, type }, index) => {
      const cell = cells[index] ?? null
      if (cell !== null) properties[id] = valueOf(cell, type)
    })
    const feature = {
      type: 'Feature',
      id: cells.at(-1),
      geometry: compact(geometry),
      properties
    }
    text += (written++ > 0 ? ',' : '') + JSON.stringify(feature)
    if (text.length < PIECE_LENGTH) continue
    yield { bytes: encoder.encode(text), share: read / rows.count }
    text = ''
  }
  yield { bytes: encoder.encode(`${text}]}`), share: 1 }
}

export const packFeatures: Job<'packFeatures'> = async (
  [file],
  { layer, ...request },
  host
) => {
  const { db } = await file!.openDatabase()
  const rows = new LayerRows(host.sqlite, db, layer, host.progress)
  const estimate = estimateFeatures(rows, piecesOf)
  return estimate && estimate > ESTIMATE_MARGIN * request.room
    ? { file: null, size: estimate }
    : packPart(piecesOf(rows), request, host)
}
