import { z } from 'zod'

import { EDIT_KINDS } from '/app/domain/changes/models/Edit'
import {
  EXISTS_SLOT,
  FORM_SLOT,
  GEOMETRY_SLOT,
  isFeatureSlot,
  isLayerSlot,
  LAYER_ROW
} from '/app/domain/changes/models/slots'
import { labelSchema } from '/app/domain/changes/services/history'
import { formSchema } from '/app/domain/collecting/models/Form'
import { observationSchema } from '/app/domain/collecting/models/Observation'
import { photosSchema } from '/app/domain/features/services/slotValues'
import { fieldRecordSchema } from '/app/domain/layers/models/LayerState'
import { CHANGES_TABLE, EDITS_TABLE, RECORDS_TABLE } from '/geo/gpkg/logLayout'
import type { Queryable, SqlRow } from '/libs/database/types'

const ROWS_PER_READ = 2000
/** Far below 2^53, so that counting on from a package's numbers stays exact. */
export const MAX_COUNTER = 2 ** 48

const counter = z.int().min(1).max(MAX_COUNTER)

const json = (schema: z.ZodType): z.ZodType =>
  z
    .string()
    .transform(text => JSON.parse(text) as unknown)
    .pipe(schema)

const editSchema = z.object({
  revision: counter,
  replica: z.uuid(),
  seq: counter,
  kind: z.enum(EDIT_KINDS),
  label: json(labelSchema),
  time: z.iso.datetime(),
  author: z.string(),
  feature_count: z.int()
})

const recordSchema = z.object({
  key: z.uuid().nullable(),
  created_at: z.iso.datetime().nullable(),
  observation: json(observationSchema).nullable(),
  photos: json(photosSchema).nullable(),
  parent: z.string().nullable()
})

const SLOT_SCHEMAS: Record<string, z.ZodType> = {
  observation: recordSchema.shape.observation,
  photos: recordSchema.shape.photos,
  [FORM_SLOT]: json(formSchema).nullable()
}
const definitionSchema = json(fieldRecordSchema)

const checkChange = ({
  slot,
  old_value: oldValue,
  new_value: newValue
}: SqlRow): void => {
  const schema = SLOT_SCHEMAS[String(slot)] ?? definitionSchema
  if (oldValue !== null) schema.parse(oldValue)
  schema.parse(newValue)
}

const checkRows = async (
  db: Queryable,
  table: string,
  where: string,
  check: (row: SqlRow) => unknown
): Promise<void> => {
  let position: unknown = -Infinity
  for (;;) {
    const rows = await db.query(
      `SELECT rowid AS position, * FROM ${table} WHERE rowid > ? AND (${where}) ORDER BY rowid LIMIT ${ROWS_PER_READ}`,
      [Math.max(Number(position), LAYER_ROW)]
    )
    rows.forEach(row => check(row))
    if (rows.length < ROWS_PER_READ) return
    position = rows.at(-1)?.position
  }
}

/** Throws with `reason` if the query finds a row. */
const expectNone = async (
  db: Queryable,
  reason: string,
  sql: string
): Promise<void> => {
  if ((await db.query(`${sql} LIMIT 1`)).length > 0) throw new Error(reason)
}

/** Slots become names in SQL, and photo names become paths, so a foreign log is checked before any use. */
export const checkLog = async (db: Queryable): Promise<void> => {
  for (const table of [EDITS_TABLE, CHANGES_TABLE, RECORDS_TABLE]) {
    await expectNone(
      db,
      'row id',
      `SELECT 1 FROM ${table} WHERE rowid NOT BETWEEN ${LAYER_ROW + 1} AND ${-LAYER_ROW}`
    )
  }
  const slots = await db.query<{ slot: unknown; isLayer: number }>(
    `SELECT DISTINCT slot, fid = ${LAYER_ROW} AS isLayer FROM ${CHANGES_TABLE}`
  )
  for (const { slot, isLayer } of slots) {
    if (
      typeof slot !== 'string' ||
      !(isLayer ? isLayerSlot : isFeatureSlot)(slot)
    )
      throw new Error('slot')
  }
  await expectNone(
    db,
    'change',
    `SELECT 1 FROM ${CHANGES_TABLE} WHERE typeof(fid) <> 'integer'
      OR revision NOT IN (SELECT revision FROM ${EDITS_TABLE})
      OR (slot = '${EXISTS_SLOT}' AND (typeof(new_value) <> 'integer' OR new_value NOT IN (0, 1) OR old_value NOT IN (0, 1)))
      OR (slot = '${GEOMETRY_SLOT}' AND typeof(new_value) NOT IN ('blob', 'null'))`
  )
  await checkRows(db, EDITS_TABLE, '1', row => editSchema.parse(row))
  await checkRows(db, RECORDS_TABLE, '1', row => recordSchema.parse(row))
  await checkRows(
    db,
    CHANGES_TABLE,
    `fid + 0 = ${LAYER_ROW} OR slot IN ('observation', 'photos')`,
    checkChange
  )
}
