import BetterSqlite from 'better-sqlite3'

import { WGS84 } from '/geo/crs/wgs84'
import { geoPackageCore } from '/geo/gpkg/schema'

/** A GeoPackage blob around WKB, as an SQL literal. */
export const blobSql = (wkb: Uint8Array): string =>
  `x'47500001e6100000${Buffer.from(wkb).toString('hex')}'`

/** A GeoPackage with one feature table `t`, whose geometry is `geom`, after `sql` has run on it. */
export const geoPackageOf = (columns: string, sql: string): Uint8Array => {
  const db = new BetterSqlite(':memory:')
  db.pragma('page_size = 512')
  for (const statement of geoPackageCore(WGS84)) {
    db.prepare(statement.sql).run(statement.params ?? [])
  }
  db.exec(`
    CREATE TABLE t (fid INTEGER PRIMARY KEY, geom GEOMETRY${columns && ','} ${columns});
    INSERT INTO gpkg_contents (table_name, data_type) VALUES ('t', 'features');
    INSERT INTO gpkg_geometry_columns VALUES ('t', 'geom', 'GEOMETRY', 4326, 2, 2);
    ${sql}`)
  return db.serialize()
}
