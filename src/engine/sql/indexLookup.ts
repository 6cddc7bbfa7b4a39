import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm'

import { type Cell, ROW } from '/engine/exporting/LayerRows'
import { rawSqlite } from '/engine/formats/rawSqlite'
import type { AttachedTable } from '/engine/sql/attachTables'
import type { Callbacks } from '/engine/sql/Callbacks'
import { asGeom, asNumber } from '/engine/sql/geometryValues'
import { searchBoxes } from '/engine/sql/searchBoxes'
import type { Systems } from '/engine/sql/Systems'
import { UserError } from '/errors/UserError'
import { RTREE_TABLE } from '/geo/gpkg/layout'

export type IndexLookup = (cells: Cell[]) => number[]

/** From a table's name, a geometry and a distance, to the ids of the features whose boxes are that near. */
export const indexLookup = (
  tables: AttachedTable[],
  systems: Systems,
  callbacks: Callbacks
): IndexLookup => {
  const raw = rawSqlite(callbacks.sqlite)
  const searches = new Map<Database, PreparedStatement>()

  const searchOf = (db: Database): number => {
    let search = searches.get(db)
    if (!search) {
      search = db.prepare(
        `SELECT id FROM ${RTREE_TABLE} WHERE maxx >= ? AND maxy >= ? AND minx <= ? AND miny <= ?`
      )
      searches.set(db, search)
      callbacks.onEnd(() => searches.get(db)?.finalize())
    }
    return search.pointer!
  }

  return ([name, geom = null, metres = 0]) => {
    const wanted = String(name).toLowerCase()
    const table = tables.find(other => other.name.toLowerCase() === wanted)
    if (!table?.placed)
      throw new UserError('sql.noIndex', { name: String(name) })
    if (geom === null || metres === null) return []

    const distance = Math.max(0, asNumber(metres))
    const boxes = searchBoxes(systems, table.placed, asGeom(geom), distance)
    const search = searchOf(table.db)
    const ids: number[] = []
    for (const box of boxes) {
      box.forEach((edge, at) => raw.sqlite3_bind_double(search, at + 1, edge))
      while (raw.sqlite3_step(search) === ROW)
        ids.push(raw.sqlite3_column_double(search, 0))
      table.db.checkRc(raw.sqlite3_reset(search))
    }
    return boxes.length > 1 ? [...new Set(ids)] : ids
  }
}
