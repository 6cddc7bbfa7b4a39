import { samplePlaces } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { Style } from '/app/domain/styling/models/Style'
import {
  activeStyle,
  fieldsFor
} from '/app/domain/styling/services/activeStyle'
import {
  FIRST_CATEGORIES,
  recolor,
  withClasses,
  withValues
} from '/app/domain/styling/services/classify'
import {
  readDistribution,
  readValueCounts
} from '/app/domain/styling/services/fieldValues'
import { crowding } from '/geo/geometry/spread'

/** Leaves the usual point about halfway up the ramp. */
const HEAT_HEADROOM = 3

const fitToField = async (
  layer: FeatureLayer,
  style: Style,
  signal?: AbortSignal
): Promise<Style> => {
  const field = fieldsFor(style.renderer, layer.table.fields).find(
    ({ id }) => id === style.field
  )
  if (!field) return { ...style, field: null }

  if (style.renderer === 'categorized') {
    const counts = (await readValueCounts(layer, field, signal)).values.slice(
      0,
      FIRST_CATEGORIES
    )
    return recolor(
      withValues(
        { ...style, categories: [] },
        field,
        counts.map(({ value }) => value)
      )
    )
  }
  const distribution = await readDistribution(layer, field, signal)
  if (style.renderer === 'graduated') return withClasses(style, distribution)
  return {
    ...style,
    heatScale: distribution && distribution.mean > 0 ? 1 / distribution.mean : 1
  }
}

/** Works out from the whole layer what a style's renderer and field call for. */
export const fitToData = async (
  layer: FeatureLayer,
  style: Style,
  signal?: AbortSignal
): Promise<Style> => {
  const fitted = await fitToField(layer, style, signal)
  if (style.renderer !== 'heatmap' || !layer.extent) return fitted
  const times = crowding(layer.extent, await samplePlaces(layer))
  return { ...fitted, heatCrowding: Math.max(1, times / HEAT_HEADROOM) }
}

/**
 * Another layer's look on this one. Fields are matched by name; categories and breaks carry over.
 * A renderer that this layer has no shapes or field for becomes Single.
 */
export const adoptStyle = (from: FeatureLayer, to: FeatureLayer): Style => {
  const counterpart = (id: string | null): string | null => {
    const name = from.table.fields
      .find(field => field.id === id)
      ?.name.toLowerCase()
    return (
      to.table.fields.find(field => field.name.toLowerCase() === name)?.id ??
      null
    )
  }
  const { style } = from
  return activeStyle({
    ...to,
    style: {
      ...style,
      field: counterpart(style.field),
      labelField: counterpart(style.labelField),
      ownColors: style.ownColors && to.style.ownColors
    }
  })
}
