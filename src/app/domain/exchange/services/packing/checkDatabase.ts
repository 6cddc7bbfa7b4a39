import { isLayerSlot } from '/app/domain/changes/models/slots'
import {
  checkLog,
  MAX_COUNTER
} from '/app/domain/exchange/services/log/checkLog'
import {
  readLayerState,
  writeSummary
} from '/app/domain/layers/services/layerState'
import {
  APP_SCHEMA,
  LAYER_FORMAT,
  LOG_SCHEMA
} from '/app/domain/layers/services/layerTables'
import { migrated } from '/app/domain/storage/services/migrate'
import { queryRow, statementsOf } from '/app/domain/storage/services/sql'
import { UserError } from '/errors/UserError'
import { transformFor } from '/geo/crs/transform'
import { FEATURE_TABLE, RTREE_TABLE } from '/geo/gpkg/layout'
import {
  DELETED_TABLE,
  DRAFTS_TABLE,
  EDITS_TABLE,
  STATE_TABLE,
  UNDO_TABLE,
  VALUES_TABLE
} from '/geo/gpkg/logLayout'
import { quoteName } from '/geo/gpkg/quoteName'
import type { Database, Queryable } from '/libs/database/types'

import { columnsOf, restoreColumnIds } from './standardLayer'

interface SchemaEntry {
  type: string
  name: string
  sql: string
}

const RTREE_SQL = `CREATE VIRTUAL TABLE ${RTREE_TABLE} USING rtree(id, minx, maxx, miny, maxy)`
const FEATURES_SQL =
  /^CREATE TABLE \w+ \(fid INTEGER PRIMARY KEY( AUTOINCREMENT NOT NULL)?, geom [A-Z]+(, "?f[0-9a-f]{1,32}"? (TEXT|DOUBLE|INTEGER|BOOLEAN|DATE|DATETIME|BLOB))*\)$/
const PLAIN_TABLES = new RegExp(
  `^(gpkg_(spatial_ref_sys|contents|geometry_columns|extensions)|${RTREE_TABLE}_(node|parent|rowid)|${FEATURE_TABLE}|${DELETED_TABLE}|sqlite_sequence)$`
)

const readSchema = (db: Queryable): Promise<SchemaEntry[]> =>
  db.query(
    `SELECT type, name, sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY type = 'table'`
  )

const drop = (db: Queryable, entries: SchemaEntry[]): Promise<void> =>
  db.batch(
    statementsOf(
      entries.map(({ type, name }) => {
        if (!/^(table|index|view|trigger)$/.test(type))
          throw new Error('schema')
        return `DROP ${type} IF EXISTS ${quoteName(name)}`
      })
    )
  )

/** Triggers and views are code, and none from a foreign file may ever run. */
const disarm = async (db: Database): Promise<void> => {
  await db.query('PRAGMA trusted_schema = OFF')
  await drop(
    db,
    (await readSchema(db)).filter(
      ({ type }) => type !== 'table' && type !== 'index'
    )
  )
}

/** Leaves exactly the tables that the app makes itself, and gives them. */
const keepOnly = async (
  db: Queryable,
  wanted: string[],
  plainTables?: RegExp
): Promise<SchemaEntry[]> => {
  const schema = await readSchema(db)
  if (!wanted.every(sql => schema.some(entry => entry.sql === sql)))
    throw new Error('schema')

  const isKnown = ({ name, sql }: SchemaEntry): boolean =>
    wanted.includes(sql) ||
    Boolean(plainTables?.test(name) && sql.startsWith('CREATE TABLE '))
  await drop(
    db,
    schema.filter(entry => !isKnown(entry))
  )
  return schema.filter(isKnown)
}

export const checkIntegrity = async (db: Queryable): Promise<void> => {
  const [first] = await db.query('PRAGMA integrity_check(1)')
  if (first?.integrity_check !== 'ok') throw new UserError('storage.damaged')
}

const checkFields = async (db: Queryable): Promise<void> => {
  const { fields } = await readLayerState(db)
  const columns = await columnsOf(db, FEATURE_TABLE)
  const slots = await db.query<{ slot: string }>(
    `SELECT slot FROM ${VALUES_TABLE}`
  )
  if (
    columns.length !== fields.size ||
    !columns.every(id => fields.has(id)) ||
    !slots.every(({ slot }) => isLayerSlot(slot))
  ) {
    throw new Error('fields')
  }
}

/** The counters that later saves build on are counted again, and nothing of the sender's own state is kept. */
const resetState = async (db: Queryable): Promise<void> => {
  const { summary } = await readLayerState(db)
  transformFor(summary.crs)
  const counted = await queryRow<
    Record<'featureCount' | 'revision' | 'seq' | 'nextId', number>
  >(
    db,
    `SELECT (SELECT count(*) FROM ${FEATURE_TABLE}) AS featureCount,
      coalesce(max(revision), 0) AS revision, coalesce(max(seq), 0) AS seq,
      1 + max(coalesce((SELECT max(fid) FROM ${FEATURE_TABLE}), 0), coalesce((SELECT max(fid) FROM ${DELETED_TABLE}), 0), 0) AS nextId
    FROM ${EDITS_TABLE}`
  )
  if (counted.nextId > MAX_COUNTER) throw new Error('row id')
  await db.batch([
    writeSummary({ ...summary, ...counted, rebuiltAt: 0 }),
    ...statementsOf([
      `UPDATE ${STATE_TABLE} SET sent_revision = ${counted.revision}`,
      `UPDATE ${EDITS_TABLE} SET is_local = 0 WHERE is_local`,
      `DELETE FROM gpkg_contents WHERE table_name <> '${FEATURE_TABLE}'`,
      `DELETE FROM ${UNDO_TABLE}`,
      `DELETE FROM ${DRAFTS_TABLE}`
    ])
  ])
}

/** Checks a package's GeoPackage, and turns it back into a layer file. */
export const checkLayerFile = async (db: Database): Promise<void> => {
  await disarm(db)
  await migrated(db, LAYER_FORMAT)
  await db.transaction(async tx => {
    await restoreColumnIds(tx)
    const schema = await keepOnly(tx, [...APP_SCHEMA, RTREE_SQL], PLAIN_TABLES)
    for (const table of [FEATURE_TABLE, DELETED_TABLE]) {
      if (
        !FEATURES_SQL.test(schema.find(({ name }) => name === table)?.sql ?? '')
      )
        throw new Error('columns')
    }
    await checkIntegrity(tx)
    await checkFields(tx)
    await checkLog(tx)
    await resetState(tx)
  })
}

export const checkChangesFile = async (db: Database): Promise<void> => {
  await disarm(db)
  await keepOnly(db, LOG_SCHEMA)
  await checkIntegrity(db)
  await checkLog(db)
}
