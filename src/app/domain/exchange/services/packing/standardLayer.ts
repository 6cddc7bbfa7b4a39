import {
  liveFields,
  readLayerState
} from '/app/domain/layers/services/layerState'
import { statementsOf } from '/app/domain/storage/services/sql'
import { freeName } from '/geo/gpkg/freeName'
import { FEATURE_TABLE, GEOMETRY_COLUMN, ID_COLUMN } from '/geo/gpkg/layout'
import {
  DELETED_TABLE,
  DRAFTS_TABLE,
  RECORDS_TABLE,
  UNDO_TABLE
} from '/geo/gpkg/logLayout'
import { quoteName } from '/geo/gpkg/quoteName'
import { rtreeTriggers } from '/geo/gpkg/rtreeTriggers'
import type { Queryable } from '/libs/database/types'

/** The attribute columns, in order. */
export const columnsOf = async (
  db: Queryable,
  table: string
): Promise<string[]> =>
  (
    await db.query<{ name: string }>(
      'SELECT name FROM pragma_table_xinfo(?) WHERE cid >= 2',
      [table]
    )
  ).map(column => column.name)

/** In two steps, since one field may be named like another's id. Neither reads a row. */
const renameColumns = async (tx: Queryable, names: string[]): Promise<void> => {
  const current = await columnsOf(tx, FEATURE_TABLE)
  if (current.length !== names.length) throw new Error('columns')

  const taken = new Set([...current, ...names].map(name => name.toLowerCase()))
  const interim = names.map((_, index) => freeName(`_${index}`, taken))
  const rename = (from: string[], to: string[]): string[] =>
    from.map(
      (name, index) =>
        `ALTER TABLE ${FEATURE_TABLE} RENAME COLUMN ${quoteName(name)} TO ${quoteName(to[index] ?? name)}`
    )
  await tx.batch(
    statementsOf([...rename(current, interim), ...rename(interim, names)])
  )
}

/** Makes a copy of a layer file into a GeoPackage for any GIS: real column names, and index triggers. */
export const toStandardLayer = async (
  tx: Queryable,
  layerName: string
): Promise<void> => {
  const state = await readLayerState(tx)
  const taken = new Set([ID_COLUMN, GEOMETRY_COLUMN])
  const names = new Map(
    liveFields(state).map(({ id, name }) => [id, freeName(name, taken)])
  )
  const ids = await columnsOf(tx, DELETED_TABLE)
  await renameColumns(
    tx,
    ids.map(
      id =>
        names.get(id) ??
        freeName(`${state.fields.get(id)?.name ?? id} (deleted)`, taken)
    )
  )
  await tx.batch([
    {
      // Without a stored extent, GDAL takes it from the index.
      sql: `UPDATE gpkg_contents SET identifier = ?, last_change = ?,
        min_x = NULL, min_y = NULL, max_x = NULL, max_y = NULL WHERE table_name = '${FEATURE_TABLE}'`,
      params: [layerName, new Date().toISOString()]
    },
    ...statementsOf([
      // Once one plain table is listed, GDAL and QGIS stop offering all the others as layers.
      `INSERT OR IGNORE INTO gpkg_contents (table_name, data_type) VALUES ('${RECORDS_TABLE}', 'attributes')`,
      `DELETE FROM ${DRAFTS_TABLE}`,
      `DELETE FROM ${UNDO_TABLE}`,
      ...rtreeTriggers(FEATURE_TABLE, GEOMETRY_COLUMN, ID_COLUMN)
    ])
  ])
}

/** The table of deleted features has the same columns in the same order, still named by id. */
export const restoreColumnIds = async (tx: Queryable): Promise<void> =>
  renameColumns(tx, await columnsOf(tx, DELETED_TABLE))
