import {
  definedFieldId,
  EXISTS_SLOT,
  isFieldId,
  LAYER_ROW
} from '/app/domain/changes/models/slots'
import { applyValues } from '/app/domain/changes/services/applyValues'
import type {
  EditRow,
  PlaceFeatures
} from '/app/domain/exchange/services/log/copyEdits'
import { insertKeys } from '/app/domain/features/services/commitEdits'
import type {
  LayerState,
  LayerSummary
} from '/app/domain/layers/models/LayerState'
import { JSON_LIST, statementsOf } from '/app/domain/storage/services/sql'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import {
  CHANGES_TABLE,
  DELETED_TABLE,
  EDITS_TABLE,
  RECORDS_TABLE
} from '/geo/gpkg/logLayout'
import type { Transaction } from '/libs/database/types'

/**
 * A slot always holds the value of its head: its last change in the order of (seq, replica).
 * So a layer depends only on which edits it has, never on the order in which they came.
 * This table has the head among the incoming changes, and the revision of the head that was here.
 */
export const HEADS = 'temp.merge_heads'

export const isAliveSql = (fid: string): string =>
  `${fid} IN (SELECT fid FROM ${FEATURE_TABLE})`
export const isDeletedSql = (fid: string): string =>
  `${fid} IN (SELECT fid FROM ${DELETED_TABLE})`

/** Finds features by key, and gives new row ids to those that are new here. */
export const placeByKey =
  (tx: Transaction, summary: LayerSummary): PlaceFeatures =>
  async features => {
    const keys = features.flatMap(({ key }) => key ?? [])
    const imported = features
      .filter(({ key, fid }) => !key && fid !== LAYER_ROW)
      .map(({ fid }) => fid)
    const strangers = await tx.query(
      `SELECT 1 FROM ${JSON_LIST} WHERE NOT (${isAliveSql('value')} OR ${isDeletedSql('value')})
        OR EXISTS (SELECT 1 FROM ${RECORDS_TABLE} WHERE fid = value AND key IS NOT NULL) LIMIT 1`,
      [JSON.stringify(imported)]
    )
    if (strangers.length > 0) throw new Error('imported feature')

    const rows = await tx.query<{ fid: number; key: string }>(
      `SELECT fid, key FROM ${RECORDS_TABLE} WHERE key IN ${JSON_LIST}`,
      [JSON.stringify(keys)]
    )
    const known = new Map(rows.map(({ key, fid }) => [key, fid]))
    const added: Parameters<typeof insertKeys>[0] = []
    const fids = features.map(({ fid, key, createdAt }): [number, number] => {
      if (!key) return [fid, fid]
      const own = known.get(key) ?? summary.nextId++
      if (!known.has(key)) added.push([own, key, createdAt])
      return [fid, own]
    })
    await tx.batch(insertKeys(added))
    return new Map(fids)
  }

/** The incoming edits are the revisions after `base`, in the order of (seq, replica). */
export const findHeads = (tx: Transaction, base: number): Promise<void> =>
  tx.batch(
    statementsOf([
      `CREATE TABLE ${HEADS} (slot TEXT, fid INTEGER, value BLOB, revision INTEGER, own_revision INTEGER,
        wins INTEGER, PRIMARY KEY (slot, fid))`,
      `INSERT INTO ${HEADS} SELECT slot, fid, new_value, max(revision), NULL, 1
        FROM ${CHANGES_TABLE} WHERE revision > ${base} GROUP BY slot, fid`,
      `UPDATE ${HEADS} AS head SET (own_revision, wins) = (
        SELECT own.revision, (own.seq, own.replica) < (incoming.seq, incoming.replica)
        FROM ${CHANGES_TABLE} AS change CROSS JOIN ${EDITS_TABLE} AS own ON own.revision = change.revision
        CROSS JOIN ${EDITS_TABLE} AS incoming ON incoming.revision = head.revision
        WHERE change.fid = head.fid AND change.revision <= ${base} AND +change.slot = head.slot
        ORDER BY own.seq DESC, own.replica DESC LIMIT 1
      ) WHERE EXISTS (SELECT 1 FROM ${CHANGES_TABLE} WHERE fid = head.fid AND revision <= ${base} AND +slot = head.slot)`
    ])
  )

/** Whether every feature and field that the incoming edits set is here already, or is made by them. */
export const areHeadsGrounded = async (
  tx: Transaction,
  { fields, summary }: LayerState
): Promise<boolean> => {
  const slots = (
    await tx.query<{ slot: string }>(`SELECT DISTINCT slot FROM ${HEADS}`)
  ).map(row => row.slot)
  const defined = new Set([...fields.keys(), ...slots.map(definedFieldId)])
  const unmade = await tx.query(
    `SELECT 1 FROM ${HEADS} AS head
      WHERE fid <> ${LAYER_ROW} AND NOT (${isAliveSql('fid')} OR ${isDeletedSql('fid')}) AND NOT EXISTS (
        SELECT 1 FROM ${CHANGES_TABLE}
        WHERE fid = head.fid AND revision > ${summary.revision} AND +slot = '${EXISTS_SLOT}' AND old_value IS NULL
      ) LIMIT 1`
  )
  return (
    unmade.length === 0 &&
    slots.filter(isFieldId).every(slot => defined.has(slot))
  )
}

/** Gives the layer's totals with the incoming edits counted in. */
export const applyHeads = async (
  tx: Transaction,
  state: LayerState,
  edits: EditRow[]
): Promise<LayerSummary> => {
  const summary =
    (await applyValues(
      tx,
      state,
      `(SELECT slot, fid, value FROM ${HEADS} WHERE wins)`
    )) ?? state.summary
  await tx.query(`DROP TABLE ${HEADS}`)
  return {
    ...summary,
    revision: summary.revision + edits.length,
    seq: Math.max(summary.seq, edits.at(-1)?.seq ?? 0)
  }
}
