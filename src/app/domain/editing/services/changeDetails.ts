import type { FeatureChange, VersionRef } from '/app/domain/changes/models/Edit'
import { listFeatureChanges, readVersion } from '/app/domain/changes/services'
import { formatValue } from '/app/domain/collecting/services/formatValue'
import { formFields, labelOf } from '/app/domain/collecting/services/layerForm'
import { summarizeProps } from '/app/domain/collecting/services/summarizeProps'
import type { Feature } from '/app/domain/features/models/Feature'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { UnitSystem } from '/geo/measure'
import { t } from '/locales/translate'

import { describeShape } from './readout'

export type Side = VersionRef['side']

/** One feature in one edit. A side is null where the feature did not exist. */
export interface ChangeDetail extends Record<Side, Feature | null> {
  change: FeatureChange
  title: string
}

export interface ChangeRow extends Record<Side, string> {
  name: string
}

export const readChangeDetails = async (
  layer: FeatureLayer,
  revision: number,
  options: { featureId?: number; limit: number }
): Promise<ChangeDetail[]> =>
  Promise.all(
    (await listFeatureChanges(layer, revision, options)).map(async change => {
      const { featureId, action } = change
      const isNew = action === 'create' || action === 'restore'
      const before = isNew
        ? null
        : await readVersion(layer, { featureId, revision, side: 'before' })
      const after =
        action === 'delete'
          ? null
          : await readVersion(layer, { featureId, revision, side: 'after' })
      const summary = summarizeProps(
        layer.table,
        (after ?? before)?.props ?? {}
      )
      return {
        change,
        before,
        after,
        title: summary || t('editing.history.feature', { id: featureId })
      }
    })
  )

/** The values that differ between the two sides, as text. */
export const changeRows = (
  { table }: FeatureLayer,
  { change, before, after }: ChangeDetail,
  units: UnitSystem
): ChangeRow[] => {
  const row = (
    name: string,
    text: (feature: Feature) => string
  ): ChangeRow => ({
    name,
    before: before ? text(before) : '',
    after: after ? text(after) : ''
  })
  const differs = ({ before, after }: ChangeRow): boolean => before !== after

  const shape = row(t('editing.history.shape'), ({ geometry }) =>
    geometry ? describeShape(geometry, table.crs, units) : ''
  )
  const photos = row(t('editing.history.photos'), feature =>
    String(feature.photos.length || '')
  )
  const fields = formFields(table).map(formField =>
    row(labelOf(formField), ({ props }) =>
      formatValue(formField.field.type, props[formField.field.id] ?? null)
    )
  )
  // A moved shape measures the same as before, and a replaced photo counts the same.
  const isUpdate = change.action === 'update'
  return [
    ...(differs(shape) || (isUpdate && 'geometry' in change.after)
      ? [shape]
      : []),
    ...fields.filter(differs),
    ...(differs(photos) || (isUpdate && 'photos' in change.after)
      ? [photos]
      : [])
  ]
}
