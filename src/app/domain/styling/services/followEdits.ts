import {
  changedFeatureIds,
  decodeValue,
  selectValueSql
} from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import type { Style } from '/app/domain/styling/models/Style'
import {
  FIRST_CATEGORIES,
  withClasses,
  withRangeOver,
  withValues
} from '/app/domain/styling/services/classify'
import {
  readDistribution,
  readValueCounts
} from '/app/domain/styling/services/fieldValues'
import { FEATURE_TABLE, ID_COLUMN } from '/geo/gpkg/layout'

const MOST_EDITS_READ = 2000

/**
 * Reads the values edited since a revision, and gives the change that makes a style cover them.
 * It is a function, because the user may restyle while the values are being read.
 */
export const coverEdits = async (
  layer: FeatureLayer,
  sinceRevision: number
): Promise<(style: Style) => Style> => {
  const { renderer, breaks } = layer.style
  const field = layer.table.fields.find(({ id }) => id === layer.style.field)
  if (!field || (renderer !== 'categorized' && renderer !== 'graduated'))
    return style => style
  const ifUnchanged =
    (change: (style: Style) => Style) =>
    (style: Style): Style =>
      style.field === field.id && style.renderer === renderer
        ? change(style)
        : style

  const ids = await changedFeatureIds(layer, sinceRevision, MOST_EDITS_READ)
  if (ids?.length === 0) return style => style

  // A style chosen before there was a range of values gets its classes once there is one.
  const hasNoClasses = renderer === 'graduated' && breaks.length <= 2
  if (renderer === 'graduated' && (hasNoClasses || !ids)) {
    const distribution = await readDistribution(layer, field)
    if (!distribution) return style => style
    return ifUnchanged(style =>
      hasNoClasses
        ? withClasses(style, distribution)
        : withRangeOver(style, [distribution.min, distribution.max])
    )
  }

  const values = ids
    ? (
        await (
          await layerDatabase(layer)
        ).query(
          `SELECT DISTINCT ${selectValueSql(field)} AS value FROM ${FEATURE_TABLE} WHERE ${ID_COLUMN} IN (${ids.join()})`
        )
      )
        .map(row => decodeValue(field, row.value))
        .filter(value => value !== null)
    : (await readValueCounts(layer, field)).values
        .slice(0, FIRST_CATEGORIES)
        .map(({ value }) => value)

  return ifUnchanged(style =>
    renderer === 'categorized'
      ? withValues(style, field, values)
      : withRangeOver(style, values.map(Number).filter(Number.isFinite))
  )
}
