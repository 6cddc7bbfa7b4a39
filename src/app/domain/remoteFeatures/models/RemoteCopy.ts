import { z } from 'zod'

/** What a source says of features that were downloaded from its address. */
export const remoteCopySchema = z.object({
  /** Which of the address's layers it is. */
  key: z.string(),
  loadedAt: z.iso.datetime(),
  /** Set when a limit left features out, or may have. `total` is the server's count, if it gave one. */
  shortfall: z
    .object({ limit: z.enum(['app', 'server']), total: z.int().nullable() })
    .nullable()
})

export type RemoteCopy = z.infer<typeof remoteCopySchema>
export type Shortfall = RemoteCopy['shortfall']
