import { WGS84 } from '/geo/crs/wgs84'
import type { FieldDefinition, FieldType } from '/geo/fields'
import {
  FEATURE_TABLE,
  GEOMETRY_COLUMN,
  ID_COLUMN,
  RTREE_TABLE
} from '/geo/gpkg/layout'
import type { Dimensions } from '/geo/gpkg/wkbTypes'
import type { Crs } from '/geo/types'

export const COLUMN_TYPES: Record<FieldType, string> = {
  string: 'TEXT',
  number: 'DOUBLE',
  integer: 'INTEGER',
  boolean: 'BOOLEAN',
  date: 'DATE',
  datetime: 'DATETIME',
  json: 'TEXT',
  binary: 'BLOB'
}

/** Where GDAL starts to number the systems that have no EPSG code. */
const CUSTOM_SRS_ID = 100000

export const srsIdOf = ({ code }: Crs): number =>
  Number(/^EPSG:(\d+)$/.exec(code ?? '')?.[1] ?? CUSTOM_SRS_ID)

interface SchemaStatement {
  sql: string
  params?: (string | number)[]
}

/** GeoPackage 1.2, with the standard's own table definitions. */
const CORE = [
  'PRAGMA application_id = 1196444487',
  'PRAGMA user_version = 10200',
  'CREATE TABLE gpkg_spatial_ref_sys (srs_name TEXT NOT NULL, srs_id INTEGER NOT NULL PRIMARY KEY, organization TEXT NOT NULL, organization_coordsys_id INTEGER NOT NULL, definition TEXT NOT NULL, description TEXT)',
  `CREATE TABLE gpkg_contents (table_name TEXT NOT NULL PRIMARY KEY, data_type TEXT NOT NULL, identifier TEXT UNIQUE, description TEXT DEFAULT '', last_change DATETIME NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ','now')), min_x DOUBLE, min_y DOUBLE, max_x DOUBLE, max_y DOUBLE, srs_id INTEGER, CONSTRAINT fk_gc_r_srs_id FOREIGN KEY (srs_id) REFERENCES gpkg_spatial_ref_sys(srs_id))`,
  'CREATE TABLE gpkg_geometry_columns (table_name TEXT NOT NULL, column_name TEXT NOT NULL, geometry_type_name TEXT NOT NULL, srs_id INTEGER NOT NULL, z TINYINT NOT NULL, m TINYINT NOT NULL, CONSTRAINT pk_geom_cols PRIMARY KEY (table_name, column_name), CONSTRAINT uk_gc_table_name UNIQUE (table_name), CONSTRAINT fk_gc_tn FOREIGN KEY (table_name) REFERENCES gpkg_contents(table_name), CONSTRAINT fk_gc_srs FOREIGN KEY (srs_id) REFERENCES gpkg_spatial_ref_sys (srs_id))',
  'CREATE TABLE gpkg_extensions (table_name TEXT, column_name TEXT, extension_name TEXT NOT NULL, definition TEXT NOT NULL, scope TEXT NOT NULL, CONSTRAINT ge_tce UNIQUE (table_name, column_name, extension_name))',
  `INSERT INTO gpkg_spatial_ref_sys VALUES ('Undefined Cartesian SRS', -1, 'NONE', -1, 'undefined', NULL), ('Undefined geographic SRS', 0, 'NONE', 0, 'undefined', NULL)`
]

const addCrs = (crs: Crs): SchemaStatement => {
  const srsId = srsIdOf(crs)
  return {
    sql: `INSERT OR IGNORE INTO gpkg_spatial_ref_sys VALUES (?, ${srsId}, ?, ${srsId}, ?, NULL)`,
    params: [
      crs.name,
      srsId === CUSTOM_SRS_ID ? 'NONE' : 'EPSG',
      crs.wkt || 'undefined'
    ]
  }
}

/** What every GeoPackage has before its first table, with `crs` among its systems. */
export const geoPackageCore = (crs: Crs): SchemaStatement[] => [
  ...CORE.map(sql => ({ sql })),
  addCrs(WGS84),
  addCrs(crs)
]

/** Of Z in `gpkg_geometry_columns`: a shape of unknown height has none. */
const OPTIONAL = 2

/** An empty layer file. Its column takes any geometry, since single and multi-part shapes mix. */
export const geoPackageSchema = ({
  crs,
  hasZ,
  hasM,
  fields
}: Dimensions & { crs: Crs; fields: FieldDefinition[] }): SchemaStatement[] => {
  const srsId = srsIdOf(crs)
  const columns = fields
    .map(({ id, type }) => `, ${id} ${COLUMN_TYPES[type]}`)
    .join('')
  return [
    ...geoPackageCore(crs),
    ...[
      `CREATE TABLE ${FEATURE_TABLE} (${ID_COLUMN} INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL, ${GEOMETRY_COLUMN} GEOMETRY${columns})`,
      `CREATE VIRTUAL TABLE ${RTREE_TABLE} USING rtree(id, minx, maxx, miny, maxy)`,
      `INSERT INTO gpkg_contents (table_name, data_type, identifier, srs_id) VALUES ('${FEATURE_TABLE}', 'features', '${FEATURE_TABLE}', ${srsId})`,
      `INSERT INTO gpkg_geometry_columns VALUES ('${FEATURE_TABLE}', '${GEOMETRY_COLUMN}', 'GEOMETRY', ${srsId}, ${hasZ && !hasM ? OPTIONAL : Number(hasZ)}, ${Number(hasM)})`,
      `INSERT INTO gpkg_extensions VALUES ('${FEATURE_TABLE}', '${GEOMETRY_COLUMN}', 'gpkg_rtree_index', 'http://www.geopackage.org/spec120/#extension_rtree', 'write-only')`
    ].map(sql => ({ sql }))
  ]
}
