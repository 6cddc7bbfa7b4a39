import { bytesToHex } from '@noble/hashes/utils.js'

import { type Cell, type Column, LayerRows } from '/engine/exporting/LayerRows'
import type { EngineHost, ScratchDatabase } from '/engine/host/types'
import type { ReadableLayer } from '/engine/jobs/types/plugins'
import type { FieldValue } from '/geo/fields'
import { ID_COLUMN } from '/geo/gpkg/layout'

/** A page ends after this many characters, so that large shapes cannot fill the sandbox. */
const PAGE_LENGTH = 100_000
const ID: Column = { name: 'id', type: 'integer', sql: ID_COLUMN }

const valueOf = ({ type }: Column, cell: Cell): FieldValue => {
  if (cell instanceof Uint8Array) return bytesToHex(cell)
  if (typeof cell === 'bigint') return String(cell)
  return type === 'boolean' && cell !== null ? cell !== 0 : cell
}

/** A layer as GeoJSON features in WGS 84, in JSON arrays. */
export const featurePages = function* (
  { sqlite }: Pick<EngineHost, 'sqlite'>,
  { db }: ScratchDatabase,
  layer: ReadableLayer
): Generator<string, void> {
  const rows = new LayerRows(sqlite, db, layer, () => undefined)
  const { columns } = rows
  const dimensions = { hasZ: layer.hasZ, hasM: false }
  let page = ''
  for (const { geometry, cells } of rows.features(dimensions, [
    ...columns,
    ID
  ])) {
    const properties = Object.fromEntries(
      columns.map((column, at) => [column.name, valueOf(column, cells[at]!)])
    )
    const feature = { type: 'Feature', id: cells.at(-1), geometry, properties }
    page += (page && ',') + JSON.stringify(feature)
    if (page.length < PAGE_LENGTH) continue
    yield `[${page}]`
    page = ''
  }
  yield `[${page}]`
}
