import { fieldSlot, FORM_SLOT } from '/app/domain/changes/models/slots'
import type { Form } from '/app/domain/collecting/models/Form'
import type {
  FieldRecord,
  LayerSummary
} from '/app/domain/layers/models/LayerState'
import {
  currentVersion,
  type Format
} from '/app/domain/storage/services/migrate'
import { queryRow, statementsOf } from '/app/domain/storage/services/sql'
import type { FieldDefinition } from '/geo/fields'
import {
  CHANGES_TABLE,
  DELETED_TABLE,
  DRAFTS_TABLE,
  EDITS_TABLE,
  RECORDS_TABLE,
  STATE_TABLE,
  UNDO_TABLE,
  VALUES_TABLE
} from '/geo/gpkg/logLayout'
import type { Statement } from '/libs/database/types'

/** A GeoPackage's `user_version` is taken, so the format version has a column. */
export const LAYER_FORMAT: Format = {
  migrations: [],
  readVersion: async db =>
    (
      await queryRow<{ format: number }>(
        db,
        `SELECT format FROM ${STATE_TABLE}`
      )
    ).format,
  writeVersion: (tx, version) =>
    tx.query(`UPDATE ${STATE_TABLE} SET format = ?`, [version])
}

/** The change log. With nothing else, it is a changes-only file of a package. */
export const LOG_SCHEMA = [
  `CREATE TABLE ${RECORDS_TABLE} (fid INTEGER PRIMARY KEY, key TEXT UNIQUE, created_at TEXT, observation TEXT, photos TEXT, parent TEXT)`,
  `CREATE TABLE ${EDITS_TABLE} (revision INTEGER PRIMARY KEY, replica TEXT NOT NULL, seq INTEGER NOT NULL, kind TEXT NOT NULL, label TEXT NOT NULL, time TEXT NOT NULL, author TEXT NOT NULL, feature_count INTEGER NOT NULL, is_local INTEGER NOT NULL, UNIQUE (replica, seq))`,
  `CREATE TABLE ${CHANGES_TABLE} (revision INTEGER NOT NULL, slot TEXT NOT NULL, fid INTEGER NOT NULL, old_value BLOB, new_value BLOB, UNIQUE (revision, slot, fid))`
]

/** A package's files are checked against this very text. */
export const APP_SCHEMA = [
  ...LOG_SCHEMA,
  `CREATE TABLE ${STATE_TABLE} (format INTEGER NOT NULL, sent_revision INTEGER NOT NULL, summary TEXT NOT NULL)`,
  `CREATE TABLE ${VALUES_TABLE} (slot TEXT PRIMARY KEY NOT NULL, value TEXT)`,
  `CREATE INDEX ${RECORDS_TABLE}_parent ON ${RECORDS_TABLE} (parent) WHERE parent IS NOT NULL`,
  `CREATE INDEX ${RECORDS_TABLE}_created ON ${RECORDS_TABLE} (created_at) WHERE created_at IS NOT NULL`,
  `CREATE INDEX ${CHANGES_TABLE}_fid ON ${CHANGES_TABLE} (fid, revision)`,
  `CREATE TABLE ${UNDO_TABLE} (revision INTEGER PRIMARY KEY, is_undone INTEGER NOT NULL)`,
  `CREATE INDEX ${UNDO_TABLE}_order ON ${UNDO_TABLE} (is_undone, revision)`,
  `CREATE TABLE ${DRAFTS_TABLE} (id TEXT PRIMARY KEY NOT NULL, kind TEXT NOT NULL, content TEXT NOT NULL, updated_at TEXT NOT NULL)`
]

/** Keys always come in this order, so that equal records are equal text. */
export const fieldRecordText = ({
  name,
  type,
  position,
  isDeleted
}: FieldRecord): string => JSON.stringify({ name, type, position, isDeleted })

const setValue = (slot: string, value: string): Statement => ({
  sql: `INSERT INTO ${VALUES_TABLE} VALUES (?, ?)`,
  params: [slot, value]
})

/** Turns a plain GeoPackage into a layer file, without reading any of its features. */
export const layerTables = (
  summary: LayerSummary,
  fields: FieldDefinition[],
  form: Form | null
): Statement[] => [
  ...statementsOf(APP_SCHEMA),
  {
    sql: `CREATE TABLE ${DELETED_TABLE} (fid INTEGER PRIMARY KEY, geom BLOB${fields.map(({ id }) => `, ${id} BLOB`).join('')})`
  },
  {
    sql: `INSERT INTO ${STATE_TABLE} VALUES (?, 0, ?)`,
    params: [currentVersion(LAYER_FORMAT), JSON.stringify(summary)]
  },
  ...fields.map((field, position) =>
    setValue(
      fieldSlot(field.id),
      fieldRecordText({ ...field, position, isDeleted: false })
    )
  ),
  ...(form ? [setValue(FORM_SLOT, JSON.stringify(form))] : [])
]
