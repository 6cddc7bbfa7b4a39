import type { z } from 'zod'

import type { Queryable, Statement } from '/libs/database/types'

/** A small JSON value in `project.sqlite` that belongs to this copy alone. */
export const readNote = async <Value>(
  db: Queryable,
  name: string,
  schema: z.ZodType<Value>
): Promise<Value | null> => {
  const [row] = await db.query<{ value: string }>(
    'SELECT value FROM notes WHERE name = ?',
    [name]
  )
  return schema.nullable().parse(JSON.parse(row?.value ?? 'null'))
}

export const writeNote = (name: string, value: unknown): Statement => ({
  sql: 'INSERT OR REPLACE INTO notes VALUES (?, ?)',
  params: [name, JSON.stringify(value)]
})

export const deleteNote = (name: string): Statement => ({
  sql: 'DELETE FROM notes WHERE name = ?',
  params: [name]
})
