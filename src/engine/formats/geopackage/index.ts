import {
  countRows,
  crsOfSrsId,
  describeTables,
  familyOf,
  hasTable,
  type Table
} from '/engine/formats/geopackage/describeTables'
import { readRows } from '/engine/formats/geopackage/readRows'
import type { SourceLayer, VectorFormat } from '/engine/formats/types'
import { UserError } from '/errors/UserError'
import { WGS84 } from '/geo/crs/wgs84'

export const geoPackage: VectorFormat = {
  name: 'GeoPackage',
  extensions: ['gpkg'],
  mimeTypes: ['application/geopackage+sqlite3'],
  recognises: ({ text }) => text.startsWith('SQLite format 3\0'),
  streams: true,
  open: async (file, { files, host }) => {
    const { db } = await file.openDatabase()
    // The file is a stranger's: its views may call only harmless functions.
    db.exec('PRAGMA trusted_schema = OFF; PRAGMA cell_size_check = ON')
    // A scan reads each page once, and SQLite's memory never shrinks.
    db.exec('PRAGMA cache_size = -1000')
    if (!hasTable(db, 'gpkg_contents')) {
      throw new UserError('importing.notGeoPackage')
    }

    const layers: SourceLayer[] = []
    for (const table of describeTables(db)) {
      const { name, geometry } = table
      const featureCount = countRows(db, table)
      const reading =
        (part: Partial<Table>): SourceLayer['read'] =>
        sink =>
          readRows(host.sqlite, db, { ...table, ...part }, featureCount, sink)
      layers.push({
        name,
        crs: geometry ? await crsOfSrsId(db, geometry.srsId) : WGS84,
        featureCount,
        geometryFamily: familyOf(table),
        hasZ: geometry?.z === 1,
        hasM: geometry?.m === 1,
        // Only a key promises that two passes meet the rows in the same order.
        ...(table.key && geometry
          ? {
              read: reading({ columns: [] }),
              readValues: reading({ geometry: undefined })
            }
          : { read: reading({}) })
      })
    }
    const hasLog = files.some(
      ({ name, size }) => name === `${file.name}-wal` && size > 0
    )
    return {
      layers,
      warnings: hasLog
        ? [{ key: 'importing.logNotRead', values: { source: file.name } }]
        : []
    }
  }
}
