import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm'

import { type Cell, ROW } from '/engine/exporting/LayerRows'
import { rawSqlite } from '/engine/formats/rawSqlite'
import type { AttachedTable } from '/engine/sql/attachTables'
import type { Callbacks } from '/engine/sql/Callbacks'
import { asGeom, asNumber, sridOf } from '/engine/sql/geometryValues'
import { boxInArea, isSmallArea } from '/engine/sql/pointInArea'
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
  const read = raw.sqlite3_column_double
  const searches = new Map<Database, PreparedStatement>()

  const searchOf = (db: Database): number => {
    let search = searches.get(db)
    if (!search) {
      search = db.prepare(
        `SELECT id, minx, miny, maxx, maxy FROM ${RTREE_TABLE} WHERE maxx >= ? AND maxy >= ? AND minx <= ? AND miny <= ?`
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
    // A copy, since SQLite's memory may move during the search.
    const probe = asGeom(geom).slice()
    const boxes = searchBoxes(systems, table.placed, probe, distance)
    // Reading a feature costs far more than testing its box against the outline.
    const sifts =
      distance === 0 &&
      sridOf(probe) === table.placed.srid &&
      isSmallArea(probe)
    const search = searchOf(table.db)
    const ids: number[] = []
    for (const box of boxes) {
      box.forEach((edge, at) => raw.sqlite3_bind_double(search, at + 1, edge))
      while (raw.sqlite3_step(search) === ROW) {
        const isOutside =
          sifts &&
          boxInArea(
            probe,
            read(search, 1),
            read(search, 2),
            read(search, 3),
            read(search, 4)
          ) === false
        if (!isOutside) ids.push(read(search, 0))
      }
      table.db.checkRc(raw.sqlite3_reset(search))
    }
    return boxes.length > 1 ? [...new Set(ids)] : ids
  }
}
