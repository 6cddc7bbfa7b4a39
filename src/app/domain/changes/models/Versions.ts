import { z } from 'zod'

/** The last sequence number seen from each replica. It tells concurrent from sequential without clocks. */
export const versionsSchema = z.record(z.uuid(), z.int().min(0))

export type Versions = z.infer<typeof versionsSchema>

export const hasSeen = (mine: Versions, theirs: Versions): boolean =>
  Object.entries(theirs).every(([replica, seq]) => seq <= (mine[replica] ?? 0))

export const joinVersions = (mine: Versions, theirs: Versions): Versions => ({
  ...mine,
  ...Object.fromEntries(
    Object.entries(theirs).filter(
      ([replica, seq]) => seq > (mine[replica] ?? 0)
    )
  )
})

export const nextVersion = (versions: Versions, replica: string): Versions => ({
  ...versions,
  [replica]: (versions[replica] ?? 0) + 1
})

/** What both have seen. */
export const commonVersions = (mine: Versions, theirs: Versions): Versions =>
  Object.fromEntries(
    Object.entries(mine).map(([replica, seq]) => [
      replica,
      Math.min(seq, theirs[replica] ?? 0)
    ])
  )
