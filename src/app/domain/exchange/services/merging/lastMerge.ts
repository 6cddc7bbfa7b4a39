import { z } from 'zod'

import { announceChange } from '/app/domain/changes/services/changeEvents'
import {
  isPresent,
  type LayerRecord,
  layerRecordSchema
} from '/app/domain/layers/models/LayerRecord'
import { forgetLayerPaths } from '/app/domain/layers/services/layerFile'
import {
  readAllRecords,
  writeRecord
} from '/app/domain/layers/services/layerRecords'
import { touchProject } from '/app/domain/projects/services/projectRecord'
import {
  finishDiscards,
  markDiscard,
  unmarkDiscard
} from '/app/domain/storage/services/discards'
import { readNote, writeNote } from '/app/domain/storage/services/notes'
import {
  layerFilePath,
  overviewFolder
} from '/app/domain/storage/services/paths'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { DRAFTS_TABLE, STATE_TABLE } from '/geo/gpkg/logLayout'
import type { Queryable, Statement } from '/libs/database/types'

const NOTE = 'lastMerge'

/** What it takes to undo a merge. The files that `before` names are kept until the next one. */
const lastMergeSchema = z.object({
  time: z.iso.datetime(),
  author: z.string(),
  layers: z.array(
    z.object({
      before: layerRecordSchema.nullable(),
      after: layerRecordSchema,
      /** Of the layer's new file, when the merge ended. */
      revision: z.int()
    })
  )
})

export type LastMerge = z.infer<typeof lastMergeSchema>

export const readLastMerge = async (
  projectId: string
): Promise<LastMerge | null> =>
  readNote(await projectDatabase(projectId), NOTE, lastMergeSchema)

const filesOf = (
  projectId: string,
  records: LayerRecord[],
  merge: LastMerge | null
): string[] =>
  [
    ...records,
    ...(merge?.layers.flatMap(({ before }) => before ?? []) ?? [])
  ].flatMap(record =>
    record.fileId && isPresent(record)
      ? layerFilePath(projectId, record.fileId)
      : []
  )

export interface Switch {
  /** By layer id; null forgets the layer altogether. */
  records: Map<string, LayerRecord | null>
  lastMerge: LastMerge | null
  also?: Statement[]
}

/** The one transaction in which a merge, or its undoing, takes effect. Hold every layer's turn around it. */
export const switchLayers = async (
  projectId: string,
  plan: (tx: Queryable) => Promise<Switch>
): Promise<void> => {
  const db = await projectDatabase(projectId)
  const { unused, records } = await db
    .transaction(async tx => {
      const old = filesOf(
        projectId,
        await readAllRecords(tx),
        await readNote(tx, NOTE, lastMergeSchema)
      )
      const { records, lastMerge, also = [] } = await plan(tx)
      await tx.batch(
        [...records].map(([id, record]) =>
          record
            ? writeRecord(record)
            : { sql: 'DELETE FROM layers WHERE id = ?', params: [id] }
        )
      )
      const used = filesOf(projectId, await readAllRecords(tx), lastMerge)
      const gone = [...records].filter(
        ([, record]) => !record || !isPresent(record)
      )
      const unused = [
        ...old.filter(path => !used.includes(path)),
        ...gone.map(([id]) => overviewFolder(projectId, id))
      ]
      await tx.batch([
        ...also,
        writeNote(NOTE, lastMerge),
        touchProject(),
        ...used.map(unmarkDiscard),
        ...unused.map(markDiscard)
      ])
      return { unused, records }
    })
    .finally(() => forgetLayerPaths(db))

  announceChange({ topic: 'layers', projectId })
  announceChange({ topic: 'projects', projectId })
  for (const layerId of records.keys())
    announceChange({ topic: 'features', projectId, layerId })
  await finishDiscards(db, unused)
}

/** Drafts and exports change a layer's file without an edit, so they are carried over at the last moment. */
export const carryDrafts = async (
  from: Queryable,
  to: Queryable
): Promise<void> => {
  const drafts = await from.query(
    `SELECT * FROM ${DRAFTS_TABLE} ORDER BY rowid`
  )
  await to.batch([
    { sql: `DELETE FROM ${DRAFTS_TABLE}` },
    ...drafts.map(draft => ({
      sql: `INSERT INTO ${DRAFTS_TABLE} VALUES (?, ?, ?, ?)`,
      params: Object.values(draft)
    }))
  ])
}

export const carrySentRevision = async (
  from: Queryable,
  to: Queryable
): Promise<void> => {
  const [row] = await from.query(`SELECT sent_revision FROM ${STATE_TABLE}`)
  await to.query(`UPDATE ${STATE_TABLE} SET sent_revision = ?`, [
    row?.sent_revision ?? 0
  ])
}
