import {
  decodeValue,
  exactSql
} from '/app/domain/features/services/fieldValues'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { addImportedLayer } from '/app/domain/layers/services'
import { fileSource } from '/app/domain/sources/services/fileSource'
import type { QueryResult } from '/app/domain/sql/models/QueryResult'
import { PAGE_SIZE, type TableRow } from '/app/domain/table/models/TableView'
import { RESULT_TABLE, resultColumnName } from '/engine/jobs/types/sql'
import type { Message } from '/errors/UserError'
import type { FieldDefinition, FieldValue } from '/geo/fields'
import { writeWkt } from '/geo/geometry/wkt'
import { decodeGeometry, wkbOffset } from '/geo/gpkg/blob'
import { wkbDimensions } from '/geo/gpkg/readWkb'
import { WKB_CODES } from '/geo/gpkg/wkbTypes'
import type { WorkOptions } from '/libs/async/work'
import { databases } from '/libs/database'
import type { SqlValue } from '/libs/database/types'
import { engine } from '/libs/engine'

/** A page shows no more of one value, in characters or bytes. */
const PREVIEW = 2000

/** The columns as the grid shows them, where a geometry is text. */
export const resultFields = ({ columns }: QueryResult): FieldDefinition[] =>
  columns.map(({ name, type }, at) => ({
    id: resultColumnName(at),
    name,
    type: type === null || type === 'geometry' ? 'string' : type
  }))

const previewSql = ({ id, type }: FieldDefinition): string =>
  type === 'binary'
    ? `length(${id})`
    : `CASE WHEN length(${id}) <= ${PREVIEW} THEN ${exactSql(id)}
        WHEN typeof(${id}) = 'text' THEN substr(${id}, 1, ${PREVIEW}) || '…'
        ELSE substr(${id}, 1, ${PREVIEW + 1}) END`

const geometryText = (blob: Uint8Array): string => {
  const offset = wkbOffset(blob)
  if (blob.length <= PREVIEW)
    return writeWkt(decodeGeometry(blob), wkbDimensions(blob, offset))
  const view = new DataView(blob.buffer, blob.byteOffset + offset)
  const code = view.getUint32(1, blob[offset] === 1) % 1000
  return `${Object.keys(WKB_CODES)[code - 1]?.toUpperCase()} (…)`
}

export const readResultPage = async (
  result: QueryResult,
  page: number
): Promise<TableRow[]> => {
  if (!result.path) return []
  const fields = resultFields(result)
  const db = await databases.open(result.path)
  const rows = await db.query(
    `SELECT ${fields.map(field => `${previewSql(field)} AS ${field.id}`).join()}
      FROM ${RESULT_TABLE} WHERE rowid > ? LIMIT ${PAGE_SIZE}`,
    [page * PAGE_SIZE]
  )
  const cellOf = (
    field: FieldDefinition,
    at: number,
    value?: SqlValue
  ): FieldValue =>
    result.columns[at]?.type === 'geometry' && value instanceof Uint8Array
      ? geometryText(value)
      : decodeValue(field, value)
  return rows.map((row, index) => ({
    id: page * PAGE_SIZE + index + 1,
    cells: Object.fromEntries(
      fields.map((field, at) => [field.id, cellOf(field, at, row[field.id])])
    )
  }))
}

/** The layer holds the rows that the grid shows: the query does not run again. */
export const addResultAsLayer = async (
  projectId: string,
  { path, columns, rowCount, systems }: QueryResult,
  name: string,
  controls: WorkOptions = {}
): Promise<{ layer: FeatureLayer; warnings: Message[] }> => {
  const imported = await engine.run(
    'resultToLayer',
    path ? [{ name, path, databaseStamp: path }] : [],
    { name, columns, rowCount, systems },
    controls
  )
  const layer = await addImportedLayer(projectId, imported, name, {
    source: { ...fileSource('', 'SQL'), type: 'sql' }
  })
  return { layer, warnings: imported.warnings }
}

export const discardResult = async ({ path }: QueryResult): Promise<void> => {
  if (path) await databases.remove(path)
}
