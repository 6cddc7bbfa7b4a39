import { definedFieldId, FORM_SLOT } from '/app/domain/changes/models/slots'
import type { Versions } from '/app/domain/changes/models/Versions'
import { formSchema } from '/app/domain/collecting/models/Form'
import {
  type FieldRecord,
  fieldRecordSchema,
  type LayerState,
  type LayerSummary,
  layerSummarySchema
} from '/app/domain/layers/models/LayerState'
import { queryRow } from '/app/domain/storage/services/sql'
import type { FieldDefinition } from '/geo/fields'
import { freeName } from '/geo/gpkg/freeName'
import { EDITS_TABLE, STATE_TABLE, VALUES_TABLE } from '/geo/gpkg/logLayout'
import type { Queryable, Statement } from '/libs/database/types'

export const readLayerState = async (db: Queryable): Promise<LayerState> => {
  const row = await queryRow<{ summary: string; slots: string }>(
    db,
    `SELECT summary, (SELECT json_group_object(slot, json(value)) FROM ${VALUES_TABLE}) AS slots FROM ${STATE_TABLE}`
  )
  const slots = JSON.parse(row.slots) as Record<string, unknown>
  const fields = new Map<string, FieldRecord>()
  for (const [slot, value] of Object.entries(slots)) {
    const fieldId = definedFieldId(slot)
    if (fieldId) fields.set(fieldId, fieldRecordSchema.parse(value))
  }
  return {
    summary: layerSummarySchema.parse(JSON.parse(row.summary)),
    fields,
    // An unreadable form gives way to the one made from the fields, and collecting goes on.
    form: formSchema.safeParse(slots[FORM_SLOT]).data ?? null
  }
}

export const writeSummary = (summary: LayerSummary): Statement => ({
  sql: `UPDATE ${STATE_TABLE} SET summary = ?`,
  params: [JSON.stringify(summary)]
})

/** In order. Two devices may each add a field of the same name; the later one shows with a number. */
export const liveFields = ({ fields }: LayerState): FieldDefinition[] => {
  const taken = new Set<string>()
  return [...fields]
    .filter(([, field]) => !field.isDeleted)
    .sort(
      ([idA, a], [idB, b]) => a.position - b.position || (idA < idB ? -1 : 1)
    )
    .map(([id, { name, type }]) => ({ id, name: freeName(name, taken), type }))
}

export const readVersions = async (db: Queryable): Promise<Versions> => {
  const rows = await db.query<{ replica: string; seq: number }>(
    `SELECT replica, max(seq) AS seq FROM ${EDITS_TABLE} GROUP BY replica`
  )
  return Object.fromEntries(rows.map(({ replica, seq }) => [replica, seq]))
}
