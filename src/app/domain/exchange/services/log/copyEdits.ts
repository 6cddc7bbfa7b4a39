import type { Versions } from '/app/domain/changes/models/Versions'
import { insertKeys } from '/app/domain/features/services/commitEdits'
import { exactSql } from '/app/domain/features/services/fieldValues'
import {
  inChunks,
  JSON_LIST,
  queryRow,
  valuesList
} from '/app/domain/storage/services/sql'
import { CHANGES_TABLE, EDITS_TABLE, RECORDS_TABLE } from '/geo/gpkg/logLayout'
import { throwIfCancelled } from '/libs/async/cancellable'
import type { WorkOptions } from '/libs/async/work'
import type { Queryable, SqlValue, Statement } from '/libs/database/types'

const ROWS_PER_READ = 1000

export interface EditRow {
  revision: number
  replica: string
  seq: number
  kind: string
  label: string
  time: string
  author: string
  feature_count: number
  is_local: number
}

/** A feature as the log that is being read knows it. An imported one has no key. */
export interface LoggedFeature {
  fid: number
  key: string | null
  createdAt: string | null
}

interface ChangeRow extends LoggedFeature {
  position: number
  revision: number
  slot: string
  oldType: string
  oldValue: SqlValue
  newType: string
  newValue: SqlValue
}

/** Gives each feature's row id in the other file, and records the keys that are new there. */
export type PlaceFeatures = (
  features: LoggedFeature[]
) => Promise<Map<number, number>>

/** A condition on the edits table, with the versions as its one parameter. */
export const UNSEEN_SQL = `seq > coalesce(? ->> ('$."' || replica || '"'), 0)`

/** In the order that every device agrees on: an edit comes after all that it had seen. */
export const listUnseenEdits = (
  db: Queryable,
  seen: Versions
): Promise<EditRow[]> =>
  db.query(
    `SELECT * FROM ${EDITS_TABLE} WHERE ${UNSEEN_SQL} ORDER BY seq, replica`,
    [JSON.stringify(seen)]
  )

/** JavaScript has one kind of number, so each value travels with its SQLite type. */
const typedSql = (type: string, value: string): string =>
  `CASE ${type} WHEN 'integer' THEN CAST(${value} AS INTEGER) WHEN 'real' THEN CAST(${value} AS REAL) ELSE ${value} END`

const readChanges = (
  db: Queryable,
  revisions: number[],
  after: number
): Promise<ChangeRow[]> =>
  db.query(
    `SELECT change.rowid AS position, revision, slot, change.fid, key, created_at AS createdAt,
      typeof(old_value) AS oldType, ${exactSql('old_value')} AS oldValue,
      typeof(new_value) AS newType, ${exactSql('new_value')} AS newValue
    FROM ${CHANGES_TABLE} AS change LEFT JOIN ${RECORDS_TABLE} AS record ON record.fid = change.fid
    WHERE change.rowid > ? AND +revision IN ${JSON_LIST} ORDER BY change.rowid LIMIT ${ROWS_PER_READ}`,
    [after, JSON.stringify(revisions)]
  )

const insertEdits = (edits: EditRow[], firstRevision: number): Statement[] =>
  inChunks(
    edits.map((edit, index) => [
      firstRevision + index,
      edit.replica,
      edit.seq,
      edit.kind,
      edit.label,
      edit.time,
      edit.author,
      edit.feature_count,
      edit.is_local
    ]),
    ROWS_PER_READ
  ).map(rows => {
    const { sql, params } = valuesList(rows)
    return { sql: `INSERT INTO ${EDITS_TABLE} ${sql}`, params }
  })

/** Appends edits of one log to another, in the order given, as the revisions from `firstRevision` on. */
export const copyEdits = async (
  {
    from,
    to,
    edits,
    firstRevision
  }: {
    from: Queryable
    to: Queryable
    edits: EditRow[]
    firstRevision: number
  },
  place: PlaceFeatures,
  { signal, onProgress }: WorkOptions = {}
): Promise<void> => {
  const revisions = new Map(
    edits.map((edit, index) => [edit.revision, firstRevision + index])
  )
  const wanted = [...revisions.keys()]
  const { first, count } = await queryRow<{
    first: number | null
    count: number
  }>(
    from,
    `SELECT min(rowid) AS first, count(*) AS count FROM ${CHANGES_TABLE} WHERE revision IN ${JSON_LIST}`,
    [JSON.stringify(wanted)]
  )
  await to.batch(insertEdits(edits, firstRevision))

  let position = (first ?? 0) - 1
  for (let copied = 0; copied < count; copied += ROWS_PER_READ) {
    throwIfCancelled(signal)
    onProgress?.(copied / count)
    const rows = await readChanges(from, wanted, position)
    const fids = await place([
      ...new Map(rows.map(row => [row.fid, row])).values()
    ])
    const { sql, params } = valuesList(
      rows.map(row => [
        revisions.get(row.revision) ?? null,
        row.slot,
        fids.get(row.fid) ?? null,
        row.oldType,
        row.oldValue,
        row.newType,
        row.newValue
      ])
    )
    await to.query(
      `INSERT INTO ${CHANGES_TABLE} SELECT column1, column2, column3,
        ${typedSql('column4', 'column5')}, ${typedSql('column6', 'column7')} FROM (${sql})`,
      params
    )
    position = rows.at(-1)?.position ?? position
  }
}

/** For a file whose row ids mean the same as the source's. */
export const keepIds =
  (to: Queryable): PlaceFeatures =>
  async features => {
    await to.batch(
      insertKeys(
        features.flatMap(({ fid, key, createdAt }) =>
          key ? [[fid, key, createdAt]] : []
        )
      )
    )
    return new Map(features.map(({ fid }) => [fid, fid]))
  }
