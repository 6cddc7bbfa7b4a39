import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import { decodeUtf8 } from '/engine/formats/codePages'
import { rawSqlite } from '/engine/formats/rawSqlite'
import type { ExportedLayer } from '/engine/jobs/types/exporting'
import { transformFor } from '/geo/crs/transform'
import type { FieldType } from '/geo/fields'
import { mapPositions } from '/geo/geometry/positions'
import { freeName } from '/geo/gpkg/freeName'
import { decodeShapeIn } from '/geo/gpkg/heights'
import { FEATURE_TABLE, GEOMETRY_COLUMN, ID_COLUMN } from '/geo/gpkg/layout'
import { RECORD_COLUMNS } from '/geo/gpkg/recordColumns'
import type { Dimensions } from '/geo/gpkg/wkbTypes'
import type { Geometry } from '/geo/types'

export const [INTEGER, FLOAT, TEXT, BLOB] = [1, 2, 3, 4]
export const ROW = 100

export type Cell = null | number | bigint | string | Uint8Array

/** A `sqlite3_value`. A blob is a view of SQLite's memory, good until the next call. */
export const readCell = (sqlite: Sqlite3Static, value: number): Cell => {
  const raw = rawSqlite(sqlite)
  const kind = raw.sqlite3_value_type(value)
  if (kind === FLOAT || kind === INTEGER) {
    const number = raw.sqlite3_value_double(value)
    return kind === FLOAT || Number.isSafeInteger(number)
      ? number
      : raw.sqlite3_value_int64(value)
  }
  if (kind !== TEXT && kind !== BLOB) return null
  const length = raw.sqlite3_value_bytes(value)
  const start = raw.sqlite3_value_blob(value)
  const bytes = sqlite.wasm.heap8u().subarray(start, start + length)
  return kind === TEXT ? decodeUtf8(bytes) : bytes
}

export interface Column {
  name: string
  type: FieldType
  sql: string
}

/** The rows of a layer file that an export takes, in id order. */
export class LayerRows {
  readonly columns: Column[]
  readonly count: number
  /** What follows the columns of a SELECT. */
  readonly from: string

  constructor(
    readonly sqlite: Sqlite3Static,
    readonly db: Database,
    readonly layer: ExportedLayer,
    readonly progress: (fraction: number) => void
  ) {
    const taken = new Set(layer.fields.map(({ name }) => name.toLowerCase()))
    this.columns = [
      ...layer.fields.map(({ id, name, type }) => ({ name, type, sql: id })),
      ...(layer.withRecords ? RECORD_COLUMNS : []).map(column => ({
        ...column,
        name: freeName(column.name, taken)
      }))
    ]
    this.from = `FROM ${FEATURE_TABLE} WHERE (${layer.whereSql ?? '1'}\n) ORDER BY ${ID_COLUMN}`
    this.count = Number(db.selectValue(`SELECT count(*) ${this.from}`))
  }

  /** Gives a statement that stands on each row in turn. */
  *statements(selected: string[]): Generator<number> {
    const raw = rawSqlite(this.sqlite)
    const query = this.db.prepare(`SELECT ${selected.join()} ${this.from}`)
    try {
      while (raw.sqlite3_step(query.pointer!) === ROW) yield query.pointer!
      this.sqlite.oo1.DB.checkRc(this.db, raw.sqlite3_reset(query.pointer!))
    } finally {
      query.finalize()
    }
  }

  cell(statement: number, column: number): Cell {
    const raw = rawSqlite(this.sqlite)
    return readCell(this.sqlite, raw.sqlite3_column_value(statement, column))
  }

  /** With their geometry in WGS 84. */
  *features(
    dimensions: Dimensions,
    columns = this.columns
  ): Generator<{ geometry: Geometry | null; cells: Cell[] }> {
    const { isIdentity, toWgs84 } = transformFor(this.layer.crs)
    for (const statement of this.statements([
      GEOMETRY_COLUMN,
      ...columns.map(({ sql }) => sql)
    ])) {
      const blob = this.cell(statement, 0)
      const stored =
        blob instanceof Uint8Array ? decodeShapeIn(blob, dimensions) : null
      yield {
        geometry:
          stored && !isIdentity
            ? mapPositions(stored, position =>
                position.length > 0 ? toWgs84(position) : position
              )
            : stored,
        cells: columns.map((_, index) => {
          const cell = this.cell(statement, index + 1)
          return cell instanceof Uint8Array ? cell.slice() : cell
        })
      }
    }
  }
}
