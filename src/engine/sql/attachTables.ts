import type { Database } from '@sqlite.org/sqlite-wasm'

import type { InputFile } from '/engine/host/types'
import { GEOMETRY, ROW_ID, type SqlTable } from '/engine/jobs/types/sql'
import type { Systems } from '/engine/sql/Systems'
import { FEATURE_TABLE, GEOMETRY_COLUMN, ID_COLUMN } from '/geo/gpkg/layout'
import { quoteName } from '/geo/gpkg/quoteName'
import { srsIdOf } from '/geo/gpkg/schema'
import type { Crs } from '/geo/types'

/** Shared by the tables of a query. A join reads their pages in no order. */
const CACHE_KB = 256 * 1024

export interface AttachedTable {
  name: string
  /** A connection of its own, for the spatial index. */
  db: Database
  /** Null for a table with no geometry. */
  placed: (Pick<SqlTable, 'extent'> & { crs: Crs; srid: number }) | null
}

/** Makes each layer file a view under its name. The files are copies, and are opened read-only. */
export const attachTables = async (
  main: Database,
  files: InputFile[],
  tables: SqlTable[],
  systems: Systems
): Promise<AttachedTable[]> => {
  const attached: AttachedTable[] = []
  for (const [index, { name, crs, extent, fields }] of tables.entries()) {
    const { db } = await files[index]!.openDatabase()
    const placed = crs && { crs, extent, srid: systems.register(crs) }
    const columns = [
      `${ID_COLUMN} AS ${ROW_ID}`,
      ...fields.map(field => `${field.id} AS ${quoteName(field.name)}`)
    ]
    if (placed) {
      // Layer files give one number to all the systems that have no EPSG code.
      const geometry =
        placed.srid === srsIdOf(placed.crs)
          ? GEOMETRY_COLUMN
          : `ST_SetSRID(${GEOMETRY_COLUMN}, ${placed.srid})`
      columns.push(`${geometry} AS ${GEOMETRY}`)
    }
    const cacheKb = Math.floor(CACHE_KB / tables.length)
    db.exec(`PRAGMA cache_size = -${cacheKb >> 1}`)
    const schema = `layer${index}`
    main.exec(`ATTACH ? AS ${schema}`, { bind: [db.filename] })
    main.exec(`PRAGMA ${schema}.cache_size = -${cacheKb};
      CREATE TEMP VIEW ${quoteName(name)} AS SELECT ${columns.join()} FROM ${schema}.${FEATURE_TABLE}`)
    attached.push({ name, db, placed })
  }
  return attached
}
