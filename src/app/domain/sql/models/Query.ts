import { z } from 'zod'

import { projectItems } from '/app/domain/projects/services/projectItems'

export const SQL_ENGINES = ['local', 'remoteDb', 'remoteDistributed'] as const

const querySchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  sql: z.string(),
  engine: z.enum(SQL_ENGINES),
  /** Connections belong to a device, so a shared project may name one that is not here. */
  connectionId: z.string().nullable(),
  /** How its last finished run went. */
  status: z.enum(['idle', 'done', 'error']),
  lastRunAt: z.iso.datetime().nullable(),
  rowCount: z.int()
})

export type Query = z.infer<typeof querySchema>
export type QueryDraft = Pick<Query, 'sql' | 'engine' | 'connectionId'>
export type QueryOutcome = Pick<Query, 'status' | 'lastRunAt' | 'rowCount'>

export const savedQueries = projectItems('query', querySchema)
