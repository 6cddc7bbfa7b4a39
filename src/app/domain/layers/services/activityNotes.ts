import { z } from 'zod'

import {
  deleteNote,
  readNote,
  writeNote
} from '/app/domain/storage/services/notes'
import type { Database } from '/libs/database/types'

const activitySchema = z.object({
  unsent: z.int(),
  /** When this device last edited the layer. */
  editedAt: z.string().nullable()
})

export type LayerActivity = z.infer<typeof activitySchema>

/** The layer files that are known to have no note, so that only the first save has one to delete. */
const unnoted = new Set<string>()

const noteOf = (path: string): string => `activity ${path}`

/** Spares the project list the opening of each layer's file. Call it in the layer's turn. */
export const notedActivity = async (
  project: Database,
  path: string,
  read: () => Promise<LayerActivity>
): Promise<LayerActivity> => {
  const noted = await readNote(project, noteOf(path), activitySchema)
  if (noted) return noted

  const activity = await read()
  unnoted.delete(path)
  // On a full disk the file is read again next time.
  await project
    .batch([writeNote(noteOf(path), activity)])
    .catch(() => undefined)
  return activity
}

/** Before the layer's file is written, so that no crash leaves a note that is out of date. */
export const dropActivityNote = async (
  project: Database,
  path: string
): Promise<void> => {
  if (unnoted.has(path)) return
  await project.batch([deleteNote(noteOf(path))])
  unnoted.add(path)
}
