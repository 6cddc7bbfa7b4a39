import { decodeValue, selectValueSql } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import { JSON_LIST } from '/app/domain/storage/services/sql'
import type { TableRow } from '/app/domain/table/models/TableView'
import type { FieldDefinition } from '/geo/fields'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import type { SqlRow } from '/libs/database/types'

const SHOWN_CHARACTERS = 120

const cellSql = (field: FieldDefinition): string => {
  if (field.type === 'binary') return `length(${field.id})`
  return field.type === 'string' || field.type === 'json'
    ? `substr(${field.id}, 1, ${SHOWN_CHARACTERS})`
    : selectValueSql(field)
}

/** In the order of `ids`, without those that are gone. */
export const readRows = async (
  layer: FeatureLayer,
  ids: number[]
): Promise<TableRow[]> => {
  const { fields } = layer.table
  const columns = fields.map(field => `, ${cellSql(field)} AS ${field.id}`)
  const db = await layerDatabase(layer)
  const rows = await db.query<SqlRow & { fid: number }>(
    `SELECT fid${columns.join('')} FROM ${FEATURE_TABLE} WHERE fid IN ${JSON_LIST}`,
    [JSON.stringify(ids)]
  )
  const byId = new Map(rows.map(row => [row.fid, row]))
  return ids.flatMap(id => {
    const row = byId.get(id)
    if (!row) return []
    const cells: TableRow['cells'] = {}
    for (const field of fields)
      cells[field.id] = decodeValue(field, row[field.id])
    return { id, cells }
  })
}
