import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import {
  fieldsFor,
  type StyleField
} from '/app/domain/styling/services/activeStyle'
import { isNumeric } from '/geo/fields'
import { FEATURE_TABLE } from '/geo/gpkg/layout'

const ROWS_TO_JUDGE = 300
const FIELDS_TO_JUDGE = 60
const IDENTIFIER =
  /^(.*[_ ])?(id|fid|gid|objectid|uuid|code|fips|lat|lon|lng|latitude|longitude|x|y)$/i

/** Categories suit a few values that repeat; classes suit a measure that varies. */
const merit = (
  renderer: 'categorized' | 'graduated',
  field: StyleField,
  distinct: number,
  filled: number
): number => {
  if (distinct < 2) return 0
  const meaningful = IDENTIFIER.test(field.name) ? 0.1 : 1
  if (renderer === 'graduated')
    return meaningful * Math.min(distinct, 12) * filled
  const repeats = distinct < filled * 0.7 ? 1 : 0.2
  return (
    (meaningful * repeats * filled * (isNumeric(field) ? 0.4 : 1)) /
    (1 + Math.abs(Math.log(distinct / 5)))
  )
}

/** The field most likely to give a telling map, judged from the first rows. */
export const suggestField = async (
  layer: FeatureLayer,
  renderer: 'categorized' | 'graduated'
): Promise<string | null> => {
  const fields = fieldsFor(renderer, layer.table.fields).slice(
    0,
    FIELDS_TO_JUDGE
  )
  if (fields.length === 0) return null

  const counts = fields.map(
    ({ id }) => `count(DISTINCT ${id}) AS d${id}, count(${id}) AS n${id}`
  )
  const [row = {}] = await (
    await layerDatabase(layer)
  ).query<Record<string, number>>(
    `SELECT ${counts.join()} FROM (SELECT * FROM ${FEATURE_TABLE} LIMIT ${ROWS_TO_JUDGE})`
  )
  const meritOf = (field: StyleField): number =>
    merit(renderer, field, row[`d${field.id}`] ?? 0, row[`n${field.id}`] ?? 0)
  return fields.reduce((best, field) =>
    meritOf(field) > meritOf(best) ? field : best
  ).id
}
