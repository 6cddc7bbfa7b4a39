import type { Entries, FormField } from '/app/domain/collecting/models/Answer'
import {
  defaultEntries,
  numberAfter
} from '/app/domain/collecting/services/defaults'
import type { LeftForm } from '/app/domain/collecting/services/formDrafts'
import { formFields } from '/app/domain/collecting/services/layerForm'
import {
  decodeValue,
  exactSql,
  listObservations
} from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import { readSettings } from '/app/domain/settings/services/settings'
import type { FieldValue } from '/geo/fields'
import { FEATURE_TABLE, ID_COLUMN } from '/geo/gpkg/layout'

const RECENT_CODES = 200

/**
 * What a field counts on from. Codes such as `T-009` have no reliable order, so text counts on from
 * the latest one. It passes those that drafts and recent features hold, which would be saved twice.
 */
const readHighest = async (
  layer: FeatureLayer,
  { field, question }: FormField,
  drafts: LeftForm[]
): Promise<[string, FieldValue]> => {
  const db = await layerDatabase(layer)
  const { id } = field
  const rows = await db.scan(
    field.type === 'string'
      ? `SELECT ${id} AS value FROM ${FEATURE_TABLE} WHERE ${id} <> '' ORDER BY ${ID_COLUMN} DESC LIMIT ${RECENT_CODES}`
      : `SELECT ${exactSql(`max(${id})`)} AS value FROM ${FEATURE_TABLE}`
  )
  const held = new Set(
    [
      ...rows.map(row => row.value),
      ...drafts.map(({ draft }) => draft?.entries[id])
    ].map(String)
  )
  let highest = decodeValue(field, rows[0]?.value)
  while (held.delete(String(numberAfter(question, highest))))
    highest = numberAfter(question, highest)
  return [id, highest]
}

/** What a new form of this layer starts with. */
export const readDefaults = async (
  layer: FeatureLayer,
  drafts: LeftForm[] = []
): Promise<Entries> => {
  const counted = formFields(layer.table).filter(
    ({ question }) => question.defaultKind === 'next'
  )
  const [[latest], highest] = await Promise.all([
    listObservations(layer, { limit: 1 }),
    Promise.all(counted.map(one => readHighest(layer, one, drafts)))
  ])
  return defaultEntries(layer.table, {
    now: new Date(),
    collectorName: readSettings().collectorName,
    last: latest?.props ?? {},
    highest: Object.fromEntries(highest)
  })
}
