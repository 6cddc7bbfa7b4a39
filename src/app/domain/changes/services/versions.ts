import type { VersionRef } from '/app/domain/changes/models/Edit'
import { EXISTS_SLOT } from '/app/domain/changes/models/slots'
import type { Feature } from '/app/domain/features/models/Feature'
import { exactSql, integerSql } from '/app/domain/features/services/fieldValues'
import { selectFeatures } from '/app/domain/features/services/selectFeatures'
import {
  valuesOfSlots,
  withValues
} from '/app/domain/features/services/slotValues'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { layerDatabase } from '/app/domain/layers/services/layerFile'
import { readLayerState } from '/app/domain/layers/services/layerState'
import { UserError } from '/errors/UserError'
import { CHANGES_TABLE } from '/geo/gpkg/logLayout'
import type { SqlValue } from '/libs/database/types'

import { logChanges, logValues } from './logChanges'
import { saveEdit } from './saveEdit'

/** Each slot that ever changed, from its last change up to the version, or else its first one after. */
const versionSql = ({ featureId, revision, side }: VersionRef): string =>
  `SELECT slot, fid, iif(revision <= ${side === 'after' ? revision : revision - 1}, new_value, old_value) AS value
    FROM ${CHANGES_TABLE} WHERE rowid IN (
      SELECT first_value(rowid) OVER (PARTITION BY slot ORDER BY revision > ${revision}, abs(revision - ${revision}))
      FROM ${CHANGES_TABLE} WHERE fid = ${featureId}
    )`

/** The whole feature as it was, even if it is deleted now. Null where it had not been made yet. */
export const readVersion = async (
  layer: LayerRef,
  version: VersionRef
): Promise<Feature | null> => {
  const db = await layerDatabase(layer)
  const state = await readLayerState(db)
  const [feature] = await selectFeatures(
    db,
    layer,
    state,
    [version.featureId],
    { withDeleted: true }
  )
  const rows = await db.query<{ slot: string; value: SqlValue }>(
    `SELECT slot, ${exactSql('value')} AS value FROM (${versionSql(version)})`
  )
  if (
    !feature ||
    rows.some(row => row.slot === EXISTS_SLOT && row.value === null)
  )
    return null

  const values = valuesOfSlots(
    state,
    rows.map(row => [row.slot, row.value])
  )
  return withValues(feature, values)
}

/** Gives a feature the values of an earlier version, and brings it back if it is deleted. */
export const restoreVersion = (
  layer: LayerRef,
  version: VersionRef
): Promise<void> =>
  saveEdit(
    layer,
    { label: { key: 'storage.labels.restore' } },
    async ({ tx }) => {
      const slots = await tx.query<{ slot: string; isBlank: number }>(
        `SELECT slot, value IS NULL AS isBlank FROM (${versionSql(version)})`
      )
      if (
        slots.length === 0 ||
        slots.some(({ slot, isBlank }) => slot === EXISTS_SLOT && isBlank)
      ) {
        throw new UserError('storage.noSuchVersion')
      }
      await tx.batch([
        ...slots
          .filter(({ slot }) => slot !== EXISTS_SLOT)
          .map(({ slot }) =>
            logChanges(slot, {
              sql: `SELECT fid, value FROM (${versionSql(version)}) WHERE slot = ?`,
              params: [slot]
            })
          ),
        ...logValues(EXISTS_SLOT, [[version.featureId, 1]], integerSql)
      ])
    }
  )
