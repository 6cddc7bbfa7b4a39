import { announceChange } from '/app/domain/changes/services/changeEvents'
import type { Draft } from '/app/domain/drafts/models/Draft'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import {
  inLayerTransaction,
  layerDatabase
} from '/app/domain/layers/services/layerFile'
import { remembered } from '/app/domain/layers/services/remembered'
import { JSON_LIST } from '/app/domain/storage/services/sql'
import { inLayerTurn } from '/app/domain/storage/services/turns'
import { DRAFTS_TABLE } from '/geo/gpkg/logLayout'
import type { Statement } from '/libs/database/types'

export const announceDrafts = ({ projectId, id }: LayerRef): void =>
  announceChange({ topic: 'drafts', projectId, layerId: id })

export const deleteDrafts = (ids: string | string[]): Statement => ({
  sql: `DELETE FROM ${DRAFTS_TABLE} WHERE id IN ${JSON_LIST}`,
  params: [JSON.stringify([ids].flat())]
})

const writeDrafts = async (
  layer: LayerRef,
  statement: Statement
): Promise<void> => {
  await inLayerTransaction(layer, tx => tx.batch([statement]))
  announceDrafts(layer)
}

/** Replaces any draft with that id. A layer's drafts and commits are written in the order of the calls. */
export const saveDraft = (
  layer: LayerRef,
  { id, kind, content }: Pick<Draft, 'id' | 'kind' | 'content'>
): Promise<void> =>
  writeDrafts(layer, {
    sql: `INSERT OR REPLACE INTO ${DRAFTS_TABLE} VALUES (?, ?, ?, ?)`,
    params: [
      id,
      kind,
      JSON.stringify(content ?? null),
      new Date().toISOString()
    ]
  })

export const discardDraft = (
  layer: LayerRef,
  ids: string | string[]
): Promise<void> => writeDrafts(layer, deleteDrafts(ids))

const parseContent = (text: string): Pick<Draft, 'content' | 'isDamaged'> => {
  try {
    return { content: JSON.parse(text) as unknown, isDamaged: false }
  } catch {
    return { content: null, isDamaged: true }
  }
}

const hasDrafts = remembered(
  async db =>
    (await db.query(`SELECT 1 FROM ${DRAFTS_TABLE} LIMIT 1`)).length > 0
)

/** In the order in which they were last stored, after every write that was asked for earlier. */
export const listDrafts = (layer: LayerRef, kind?: string): Promise<Draft[]> =>
  inLayerTurn(layer, async () => {
    const db = await layerDatabase(layer)
    if (!(await hasDrafts(db))) return []
    const rows = await db.query<{
      id: string
      kind: string
      content: string
      updatedAt: string
    }>(
      `SELECT id, kind, content, updated_at AS updatedAt FROM ${DRAFTS_TABLE}
        WHERE kind = coalesce(?, kind) ORDER BY rowid`,
      [kind ?? null]
    )
    return rows.map(row => ({
      ...row,
      ...parseContent(row.content),
      layerId: layer.id
    }))
  })
