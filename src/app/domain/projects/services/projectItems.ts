import { z } from 'zod'

import { announceChange } from '/app/domain/changes/services/changeEvents'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import type { Queryable, Statement } from '/libs/database/types'

import { touchProject } from './projectRecord'

export const storedItemSchema = z.object({
  kind: z.string(),
  record: z.looseObject({ id: z.string() })
})

type StoredItem = z.infer<typeof storedItemSchema>

/** Small records of one kind that a project keeps beside its layers, such as slides or saved queries. */
export interface ItemStore<Item> {
  kind: string
  /** In the order in which they were first saved. */
  list: (projectId: string) => Promise<Item[]>
  /** Adds or replaces them all, in one durable transaction. */
  save: (projectId: string, ...items: Item[]) => Promise<void>
  remove: (projectId: string, id: string) => Promise<void>
}

export const writeItem = ({ kind, record }: StoredItem): Statement => ({
  sql: 'INSERT INTO items VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET record = excluded.record',
  params: [kind, record.id, JSON.stringify(record)]
})

export const readAllItems = async (db: Queryable): Promise<StoredItem[]> =>
  (
    await db.query<{ kind: string; record: string }>(
      'SELECT kind, record FROM items ORDER BY rowid'
    )
  ).map(({ kind, record }) =>
    storedItemSchema.parse({ kind, record: JSON.parse(record) as unknown })
  )

const commit = async (
  projectId: string,
  statements: Statement[]
): Promise<void> => {
  const db = await projectDatabase(projectId)
  await db.transaction(tx => tx.batch([...statements, touchProject()]))
  announceChange({ topic: 'items', projectId })
}

export const projectItems = <Item extends { id: string }>(
  kind: string,
  schema: z.ZodType<Item>
): ItemStore<Item> => ({
  kind,
  list: async projectId => {
    const db = await projectDatabase(projectId)
    const rows = await db.query<{ record: string }>(
      'SELECT record FROM items WHERE kind = ? ORDER BY rowid',
      [kind]
    )
    // A package may bring a malformed one, which must not hide the rest.
    return rows.flatMap(
      ({ record }) => schema.safeParse(JSON.parse(record)).data ?? []
    )
  },
  save: async (projectId, ...items) =>
    commit(
      projectId,
      items.map(item => writeItem({ kind, record: schema.parse(item) }))
    ),
  remove: (projectId, id) =>
    commit(projectId, [
      { sql: 'DELETE FROM items WHERE kind = ? AND id = ?', params: [kind, id] }
    ])
})
