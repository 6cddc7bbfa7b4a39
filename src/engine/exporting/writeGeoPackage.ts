import type { Database } from '@sqlite.org/sqlite-wasm'

import { copyRows } from '/engine/exporting/copyRows'
import type { LayerRows } from '/engine/exporting/LayerRows'
import { surveyShapes } from '/engine/exporting/surveyShapes'
import { writeIndex } from '/engine/exporting/writeIndex'
import type { EngineHost } from '/engine/host/types'
import type { StagedFile } from '/engine/jobs/types'
import { UserError } from '/errors/UserError'
import { freeName } from '/geo/gpkg/freeName'
import { FEATURE_TABLE, GEOMETRY_COLUMN, ID_COLUMN } from '/geo/gpkg/layout'
import { quoteName } from '/geo/gpkg/quoteName'
import { rtreeTriggers } from '/geo/gpkg/rtreeTriggers'
import { COLUMN_TYPES, geoPackageCore, srsIdOf } from '/geo/gpkg/schema'

const SPECIFICATION = 'http://www.geopackage.org/spec120/'

const insert = (
  db: Database,
  table: string,
  values: (string | number | null)[]
): void =>
  void db.exec({
    sql: `INSERT INTO ${table} VALUES (${values.map(() => '?').join()})`,
    bind: values
  })

/** The standard's way to say that a text column holds JSON. */
const markAsJson = (db: Database, table: string, column: string): void => {
  if (
    !db.selectValue(
      `SELECT 1 FROM sqlite_master WHERE name = 'gpkg_data_columns'`
    )
  ) {
    db.exec(`CREATE TABLE gpkg_data_columns (table_name TEXT NOT NULL, column_name TEXT NOT NULL, name TEXT, title TEXT, description TEXT, mime_type TEXT, constraint_name TEXT, CONSTRAINT pk_gdc PRIMARY KEY (table_name, column_name), CONSTRAINT gdc_tn UNIQUE (table_name, name));
      CREATE TABLE gpkg_data_column_constraints (constraint_name TEXT NOT NULL, constraint_type TEXT NOT NULL, value TEXT, min NUMERIC, min_is_inclusive BOOLEAN, max NUMERIC, max_is_inclusive BOOLEAN, description TEXT, CONSTRAINT gdcc_ntv UNIQUE (constraint_name, constraint_type, value))`)
    for (const name of ['gpkg_data_columns', 'gpkg_data_column_constraints']) {
      insert(db, 'gpkg_extensions', [
        name,
        null,
        'gpkg_schema',
        `${SPECIFICATION}#extension_schema`,
        'read-write'
      ])
    }
  }
  insert(db, 'gpkg_data_columns', [
    table,
    column,
    null,
    null,
    null,
    'application/json',
    null
  ])
}

const writeTable = (db: Database, rows: LayerRows, table: string): void => {
  // SQL ignores case, and the user's fields have first claim on a name.
  const taken = new Set<string>()
  const fields = rows.columns.map(column => ({
    ...column,
    name: freeName(column.name, taken)
  }))
  const [key, geometry] = [ID_COLUMN, GEOMETRY_COLUMN].map(name =>
    freeName(taken.has(name) ? `gpkg_${name}` : name, taken)
  ) as [string, string]
  const shapes =
    rows.layer.geometryFamily === 'none' ? null : surveyShapes(rows)

  const columns = [
    {
      name: key,
      sql: ID_COLUMN,
      declared: 'INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL'
    },
    ...(shapes
      ? [{ name: geometry, sql: GEOMETRY_COLUMN, declared: shapes.typeName }]
      : []),
    ...fields.map(field => ({ ...field, declared: COLUMN_TYPES[field.type] }))
  ].map(column => ({ ...column, quoted: quoteName(column.name) }))
  db.exec(
    `CREATE TABLE ${quoteName(table)} (${columns.map(({ quoted, declared }) => `${quoted} ${declared}`).join(', ')})`
  )
  copyRows(rows, db, quoteName(table), columns)

  const srsId = shapes ? srsIdOf(rows.layer.crs) : 0
  const bounds = shapes && writeIndex(rows, db, `rtree_${table}_${geometry}`)
  insert(
    db,
    'gpkg_contents (table_name, data_type, identifier, srs_id, min_x, min_y, max_x, max_y)',
    [
      table,
      shapes ? 'features' : 'attributes',
      table,
      srsId,
      ...(bounds ?? [null, null, null, null])
    ]
  )
  for (const { name, type } of fields)
    if (type === 'json') markAsJson(db, table, name)
  if (!shapes) return

  insert(db, 'gpkg_geometry_columns', [
    table,
    geometry,
    shapes.typeName,
    srsId,
    shapes.z,
    shapes.m
  ])
  insert(db, 'gpkg_extensions', [
    table,
    geometry,
    'gpkg_rtree_index',
    `${SPECIFICATION}#extension_rtree`,
    'write-only'
  ])
  for (const trigger of rtreeTriggers(table, geometry, key)) db.exec(trigger)
}

/** Some beginnings are reserved by SQLite and by the standard. */
const tableNameOf = (name: string): string =>
  name.replace(/\0/g, ' ').replace(/^(?=gpkg|sqlite_|rtree_)/i, 'layer_')

/** A new file with the features alone: no history, and nothing that was deleted. */
export const writeGeoPackage = async (
  layers: LayerRows[],
  host: EngineHost
): Promise<StagedFile> => {
  const { db, stageAsFile } = await host.createDatabase()
  db.exec(
    'PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA cache_size = -8000; BEGIN'
  )

  const systems = new Map<number, string>()
  for (const [index, { layer }] of layers.entries()) {
    const srsId = srsIdOf(layer.crs)
    // The id is inside every geometry, and all systems that have no code share one.
    if ((systems.get(srsId) ?? layer.crs.wkt) !== layer.crs.wkt)
      throw new UserError('files.export.twoCustomSystems')
    systems.set(srsId, layer.crs.wkt)
    const core = geoPackageCore(layer.crs)
    for (const { sql, params } of index === 0 ? core : core.slice(-1))
      db.exec({ sql, bind: params })
  }

  const taken = new Set(layers.length > 1 ? [FEATURE_TABLE] : [])
  for (const rows of layers)
    writeTable(db, rows, freeName(tableNameOf(rows.layer.name), taken))
  db.exec('COMMIT')
  return stageAsFile()
}
