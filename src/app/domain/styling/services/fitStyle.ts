import type { Category, Style } from '/app/domain/styling/models/Style'
import {
  fieldsFor,
  type StyledLayer,
  type StyleField
} from '/app/domain/styling/services/activeStyle'
import {
  FIRST_CATEGORIES,
  recolor,
  withClasses,
  withValues
} from '/app/domain/styling/services/classify'
import type { Distribution } from '/geo/classify/distribution'
import { crowding } from '/geo/geometry/spread'
import type { LonLat } from '/geo/types'

/** Leaves the usual point about halfway up the ramp. */
const HEAT_HEADROOM = 3

/** What a style must know of a layer's features, wherever they are kept. */
export interface LayerData {
  /** Commonest first. */
  commonValues: (field: StyleField) => Promise<Category['value'][]>
  distribution: (field: StyleField) => Promise<Distribution | null>
  places: () => Promise<LonLat[]>
}

const fitToField = async (
  { style, table }: StyledLayer,
  data: LayerData
): Promise<Style> => {
  const field = fieldsFor(style.renderer, table.fields).find(
    ({ id }) => id === style.field
  )
  if (!field) return { ...style, field: null }

  if (style.renderer === 'categorized') {
    const values = (await data.commonValues(field)).slice(0, FIRST_CATEGORIES)
    return recolor(withValues({ ...style, categories: [] }, field, values))
  }
  const distribution = await data.distribution(field)
  if (style.renderer === 'graduated') return withClasses(style, distribution)
  return {
    ...style,
    heatScale: distribution && distribution.mean > 0 ? 1 / distribution.mean : 1
  }
}

/** Works out from the whole layer what its style's renderer and field call for. */
export const fitStyle = async (
  layer: StyledLayer,
  data: LayerData
): Promise<Style> => {
  const fitted = await fitToField(layer, data)
  if (fitted.renderer !== 'heatmap' || !layer.extent) return fitted
  const times = crowding(layer.extent, await data.places())
  return { ...fitted, heatCrowding: Math.max(1, times / HEAT_HEADROOM) }
}
