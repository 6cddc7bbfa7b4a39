import type { Form } from '/app/domain/collecting/models/Form'
import { queryRow } from '/app/domain/storage/services/sql'
import type { ImportedLayer } from '/engine/jobs/types/importing'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { databases } from '/libs/database'
import type { Queryable } from '/libs/database/types'

import { layerTables } from './layerTables'

export type Description = Omit<
  ImportedLayer,
  'name' | 'format' | 'database' | 'warnings'
>

export const addLayerTables = async (
  tx: Queryable,
  { fields, ...description }: Description,
  replica: string,
  form: Form | null,
  revision = 0
): Promise<void> => {
  const { srsId, lastId } = await queryRow<{ srsId: number; lastId: number }>(
    tx,
    `SELECT coalesce((SELECT srs_id FROM gpkg_geometry_columns), 0) AS srsId,
      coalesce((SELECT max(fid) FROM ${FEATURE_TABLE}), 0) AS lastId`
  )
  const nextId = Math.max(lastId, 0) + 1
  const summary = {
    ...description,
    srsId,
    replica,
    nextId,
    revision,
    seq: 0,
    rebuiltAt: revision
  }
  await tx.batch(layerTables(summary, fields, form))
}

/** Moves what the engine staged to `path`, and makes it a layer file. */
export const adoptLayerFile = async (
  path: string,
  { name, format, database, warnings, ...description }: ImportedLayer,
  replica: string,
  revision?: number
): Promise<void> => {
  await databases.adopt(database.path, path)
  const db = await databases.open(path)
  await db.transaction(tx =>
    addLayerTables(tx, description, replica, null, revision)
  )
}
