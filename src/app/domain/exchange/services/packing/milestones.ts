import { z } from 'zod'

import {
  type Versions,
  versionsSchema
} from '/app/domain/changes/models/Versions'
import { readNote, writeNote } from '/app/domain/storage/services/notes'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import type { Queryable, Statement } from '/libs/database/types'

const NOTE = 'milestones'
const KEPT = 20

/** A state of the project that some other device has: a changes-only package starts from one. */
const milestoneSchema = z.object({
  kind: z.enum(['sent', 'opened']),
  time: z.iso.datetime(),
  /** By layer id. */
  layers: z.record(z.string(), versionsSchema)
})

export type Milestone = z.infer<typeof milestoneSchema>

const readMilestones = async (db: Queryable): Promise<Milestone[]> =>
  (await readNote(db, NOTE, z.array(milestoneSchema))) ?? []

/** The latest first. */
export const listMilestones = async (projectId: string): Promise<Milestone[]> =>
  readMilestones(await projectDatabase(projectId))

export const firstMilestone = (milestone: Milestone): Statement =>
  writeNote(NOTE, [milestone])

/** The oldest always stays, since it is the one that every teammate has. */
export const addMilestone = async (
  tx: Queryable,
  milestone: Milestone
): Promise<Statement> => {
  const all = [milestone, ...(await readMilestones(tx))]
  return writeNote(
    NOTE,
    all.filter((_, index) => index < KEPT || index === all.length - 1)
  )
}

/** A layer that came in a package need not go back whole in the next one. */
export const noteArrivals = async (
  tx: Queryable,
  layers: Record<string, Versions>
): Promise<Statement> =>
  writeNote(
    NOTE,
    (await readMilestones(tx)).map(milestone => ({
      ...milestone,
      layers: { ...milestone.layers, ...layers }
    }))
  )
