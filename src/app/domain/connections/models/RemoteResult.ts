import { z } from 'zod'

/** A column is a name, or a name with its type. `geometry` marks WKT, EWKT or hexadecimal (E)WKB. */
const columnSchema = z.union([
  z.string().transform(name => ({ name, type: null })),
  z.object({ name: z.string(), type: z.string().nullable().default(null) })
])

export const remoteResultSchema = z.object({
  columns: z.array(columnSchema),
  /** Cells are checked as they are used, since there may be a million. */
  rows: z.array(z.custom<unknown[]>(Array.isArray)),
  /** The server left rows out. */
  truncated: z.boolean().default(false)
})

export type RemoteResult = z.infer<typeof remoteResultSchema>
