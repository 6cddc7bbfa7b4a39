import type { Database } from '@sqlite.org/sqlite-wasm'

import { sourceCrsOf } from '/engine/formats/sourceCrs'
import type { SourceCrs } from '/engine/formats/types'
import { findCrs } from '/geo/crs/resolve'
import type { FieldType } from '/geo/fields'
import { quoteName } from '/geo/gpkg/quoteName'
import type { GeometryFamily } from '/geo/types'

export interface GeometryColumn {
  name: string
  type: string
  srsId: number
  z: number
  m: number
}

export interface Table {
  name: string
  geometry: GeometryColumn | undefined
  /** Without the key and the geometry. */
  columns: { name: string; type: FieldType | undefined }[]
  key: string | undefined
}

const COLUMN_TYPES: [RegExp, FieldType][] = [
  [/^BOOL/i, 'boolean'],
  [/^(DATETIME|TIMESTAMP)/i, 'datetime'],
  [/^DATE/i, 'date'],
  [/INT/i, 'integer'],
  [/TEXT|CHAR|CLOB/i, 'string'],
  [/REAL|FLOA|DOUB/i, 'number'],
  [/BLOB/i, 'binary']
]
const FAMILIES: [RegExp, GeometryFamily][] = [
  [/POINT/i, 'point'],
  [/POLYGON|SURFACE/i, 'polygon'],
  [/STRING|CURVE/i, 'line']
]

export const hasTable = (db: Database, name: string): boolean =>
  db.selectValue(
    `SELECT 1 FROM sqlite_master WHERE name = ? COLLATE NOCASE AND type IN ('table', 'view')`,
    [name]
  ) === 1

/** The rows of an optional table of the standard that are about one of the user's tables. */
const rowsAbout = <Row>(
  db: Database,
  catalogue: string,
  columns: string,
  table: string
): Row[] =>
  hasTable(db, catalogue)
    ? (db.selectObjects(
        `SELECT ${columns} FROM ${catalogue} WHERE table_name = ? COLLATE NOCASE`,
        [table]
      ) as Row[])
    : []

const describeTable = (db: Database, name: string): Table => {
  const [geometry] = rowsAbout<GeometryColumn>(
    db,
    'gpkg_geometry_columns',
    'column_name AS name, geometry_type_name AS type, srs_id AS srsId, z, m',
    name
  )
  const jsonColumns = rowsAbout<{ name: string; mime: string | null }>(
    db,
    'gpkg_data_columns',
    'column_name AS name, mime_type AS mime',
    name
  ).flatMap(column => (column.mime === 'application/json' ? [column.name] : []))
  const columns = db.selectObjects(
    'SELECT name, type, pk FROM pragma_table_xinfo(?) WHERE hidden <> 1',
    [name]
  ) as { name: string; type: string; pk: number }[]
  const keys = columns.filter(({ pk }) => pk > 0)
  const key =
    keys.length === 1 && /^INTEGER$/i.test(keys[0]!.type) ? keys[0] : undefined

  return {
    name,
    geometry,
    key: key?.name,
    columns: columns
      .filter(column => column !== key)
      .filter(
        column => column.name.toLowerCase() !== geometry?.name.toLowerCase()
      )
      .map(column => ({
        name: column.name,
        type: jsonColumns.includes(column.name)
          ? 'json'
          : COLUMN_TYPES.find(([pattern]) => pattern.test(column.type))?.[1]
      }))
  }
}

/** Features first, then attribute-only tables. Tiles, and what QGIS keeps for itself, are left out. */
export const describeTables = (db: Database): Table[] =>
  (
    db.selectValues(
      `SELECT table_name FROM gpkg_contents
       WHERE lower(data_type) IN ('features', 'attributes', 'aspatial')
         AND table_name NOT IN ('layer_styles', 'qgis_projects', 'ogr_empty_table')
       ORDER BY lower(data_type) <> 'features', rowid`
    ) as string[]
  )
    .filter(name => hasTable(db, name))
    .map(name => describeTable(db, name))

export const familyOf = ({ geometry }: Table): GeometryFamily | undefined =>
  geometry
    ? FAMILIES.find(([pattern]) => pattern.test(geometry.type))?.[1]
    : 'none'

/** GDAL's own note where there is one, since counting reads the whole table. A view may never end. */
export const countRows = (
  db: Database,
  { name, key }: Table
): number | undefined => {
  if (!key) return undefined
  const [noted] = rowsAbout<{ count: number | null }>(
    db,
    'gpkg_ogr_contents',
    'feature_count AS count',
    name
  )
  return Number(
    noted?.count ?? db.selectValue(`SELECT count(*) FROM ${quoteName(name)}`)
  )
}

export const crsOfSrsId = async (
  db: Database,
  srsId: number
): Promise<SourceCrs> => {
  const row = db.selectObject(
    'SELECT * FROM gpkg_spatial_ref_sys WHERE srs_id = ?',
    [srsId]
  )
  if (
    srsId === 0 ||
    srsId === -1 ||
    /^Undefined/i.test(String(row?.srs_name))
  ) {
    return 'missing'
  }
  if (!row) return sourceCrsOf(`EPSG:${srsId}`)

  const code = `${String(row.organization).toUpperCase()}:${String(row.organization_coordsys_id)}`
  const definition = [row.definition, row.definition_12_063].find(
    text => typeof text === 'string' && text.includes('[')
  ) as string | undefined
  return (await findCrs(code)) ?? sourceCrsOf(definition ?? code)
}
