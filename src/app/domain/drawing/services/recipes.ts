import type { Recipe } from '/app/domain/drawing/models/Recipe'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { drawingNeeds } from '/app/domain/styling/services'

export const recipeOf = (layer: FeatureLayer): Recipe => ({
  needs: drawingNeeds(layer),
  filterSql: layer.table.filter?.sql ?? null
})

const isSame = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b)

/** True when features read for one recipe carry all that another needs. */
export const serves = (read: Recipe, wanted: Recipe): boolean =>
  read.filterSql === wanted.filterSql &&
  read.needs.asPoints === wanted.needs.asPoints &&
  read.needs.weightField === wanted.needs.weightField &&
  read.needs.clusterRadius === wanted.needs.clusterRadius &&
  wanted.needs.fieldIds.every(id => read.needs.fieldIds.includes(id)) &&
  (wanted.needs.label === null || isSame(read.needs.label, wanted.needs.label))
