import {
  EXISTS_SLOT,
  FORM_SLOT,
  LAYER_ROW
} from '/app/domain/changes/models/slots'
import { formSchema } from '/app/domain/collecting/models/Form'
import type {
  Conflict,
  MergePreview,
  Version
} from '/app/domain/exchange/models/Merge'
import type { Feature } from '/app/domain/features/models/Feature'
import { exactSql } from '/app/domain/features/services/fieldValues'
import { selectFeatures } from '/app/domain/features/services/selectFeatures'
import {
  valuesOfSlots,
  withValues
} from '/app/domain/features/services/slotValues'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import {
  fieldRecordSchema,
  type LayerState
} from '/app/domain/layers/models/LayerState'
import { liveFields } from '/app/domain/layers/services/layerState'
import { JSON_LIST, queryRow } from '/app/domain/storage/services/sql'
import { EDITS_TABLE, RECORDS_TABLE } from '/geo/gpkg/logLayout'
import type { Queryable, SqlValue } from '/libs/database/types'

import { CONFLICTS } from './findConflicts'
import { HEADS } from './heads'

/** Nobody weighs more than this many one by one: the rest are settled together. */
const MAX_LISTED = 200

/** Names a question in the same way on every try, whatever row ids the features get. */
export const QUESTION_SQL = `coalesce((SELECT key FROM ${RECORDS_TABLE} WHERE fid = conflict.fid), conflict.fid) || '/' || item`

interface ConflictRow {
  question: string
  fid: number
  slot: string
  mine: SqlValue
  theirs: SqlValue
  myAuthor: string
  myTime: string
  theirAuthor: string
  theirTime: string
}

const readRows = (tx: Queryable): Promise<ConflictRow[]> =>
  tx.query(
    `SELECT ${QUESTION_SQL} AS question, fid, slot, mine, theirs,
      own.author AS myAuthor, own.time AS myTime, incoming.author AS theirAuthor, incoming.time AS theirTime
    FROM ${CONFLICTS} AS conflict
    CROSS JOIN ${EDITS_TABLE} AS own ON own.revision = conflict.own_revision
    CROSS JOIN ${EDITS_TABLE} AS incoming ON incoming.revision = conflict.revision
    WHERE slot = item ORDER BY fid, slot LIMIT ${MAX_LISTED}`
  )

const sides = <Value>(
  row: ConflictRow,
  mine: Value,
  theirs: Value
): Record<'mine' | 'theirs', Version<Value>> => ({
  mine: { value: mine, author: row.myAuthor, time: row.myTime },
  theirs: { value: theirs, author: row.theirAuthor, time: row.theirTime }
})

const layerConflict = (id: string, row: ConflictRow): Conflict => {
  const [mine, theirs] = [row.mine, row.theirs].map(
    value => JSON.parse(String(value)) as unknown
  )
  const form = formSchema.nullable()
  return row.slot === FORM_SLOT
    ? { id, kind: 'form', ...sides(row, form.parse(mine), form.parse(theirs)) }
    : {
        id,
        kind: 'field',
        ...sides(
          row,
          fieldRecordSchema.parse(mine),
          fieldRecordSchema.parse(theirs)
        )
      }
}

/** A field that one side deleted may still be in dispute. */
const withFieldsOf = (state: LayerState, rows: ConflictRow[]): LayerState => ({
  ...state,
  fields: new Map(
    [...state.fields].map(([id, field]) => [
      id,
      rows.some(row => row.slot === id) ? { ...field, isDeleted: false } : field
    ])
  )
})

/** Each feature as it is here, and with the incoming values over it. */
const readBothVersions = async (
  tx: Queryable,
  layer: LayerRef,
  state: LayerState,
  ids: number[]
): Promise<Map<number, [Feature, Feature]>> => {
  const incoming = await tx.query<{
    fid: number
    slot: string
    value: SqlValue
  }>(
    `SELECT fid, slot, ${exactSql('value')} AS value FROM ${HEADS} WHERE fid IN ${JSON_LIST}
      UNION ALL SELECT fid, slot, ${exactSql('theirs')} FROM ${CONFLICTS} WHERE fid IN ${JSON_LIST}`,
    [JSON.stringify(ids), JSON.stringify(ids)]
  )
  const features = await selectFeatures(tx, layer, state, ids, {
    withDeleted: true
  })
  return new Map(
    features.map(mine => {
      const slots = incoming.filter(row => row.fid === mine.id)
      return [
        mine.id,
        [
          mine,
          withValues(
            mine,
            valuesOfSlots(
              state,
              slots.map(row => [row.slot, row.value])
            )
          )
        ]
      ]
    })
  )
}

export const listConflicts = async (
  tx: Queryable,
  layer: LayerRef,
  stored: LayerState
): Promise<Pick<MergePreview, 'conflicts' | 'unlisted'>> => {
  const rows = await readRows(tx)
  const state = withFieldsOf(stored, rows)
  const fields = liveFields(state)
  const versions = await readBothVersions(tx, layer, state, [
    ...new Set(rows.map(row => row.fid))
  ])

  const conflicts = rows.map((row): Conflict => {
    const id = `${layer.id}/${row.question}`
    if (row.fid === LAYER_ROW) return layerConflict(id, row)

    const [mine = null, theirs = null] = versions.get(row.fid) ?? []
    const unlessDeleted = (
      feature: Feature | null,
      value: SqlValue
    ): Feature | null =>
      row.slot === EXISTS_SLOT && value === 0 ? null : feature
    return {
      id,
      kind: 'feature',
      slot: row.slot,
      fields,
      ...sides(
        row,
        unlessDeleted(mine, row.mine),
        unlessDeleted(theirs, row.theirs)
      )
    }
  })
  const { count } = await queryRow<{ count: number }>(
    tx,
    `SELECT count(*) AS count FROM ${CONFLICTS} WHERE slot = item`
  )
  return { conflicts, unlisted: count - conflicts.length }
}
