import {
  isPresent,
  type LayerRecord,
  layerRecordSchema,
  type LayerRef
} from '/app/domain/layers/models/LayerRecord'
import { UserError } from '/errors/UserError'
import type { Queryable, Statement } from '/libs/database/types'

const parseRecord = ({ record }: { record: string }): LayerRecord =>
  layerRecordSchema.parse(JSON.parse(record))

/** Bottom first, the removed ones too. */
export const readAllRecords = async (db: Queryable): Promise<LayerRecord[]> =>
  (await db.query<{ record: string }>('SELECT record FROM layers ORDER BY id'))
    .map(parseRecord)
    .sort((a, b) => a.order - b.order)

export const readRecords = async (db: Queryable): Promise<LayerRecord[]> =>
  (await readAllRecords(db)).filter(isPresent)

export const readRecord = async (
  db: Queryable,
  { id }: LayerRef
): Promise<LayerRecord> => {
  const rows = await db.query<{ record: string }>(
    'SELECT record FROM layers WHERE id = ?',
    [id]
  )
  const record = rows.map(parseRecord).find(isPresent)
  if (!record) throw new UserError('storage.layerGone')
  return record
}

export const writeRecord = (record: LayerRecord): Statement => ({
  sql: 'INSERT OR REPLACE INTO layers VALUES (?, ?)',
  params: [record.id, JSON.stringify(layerRecordSchema.parse(record))]
})
