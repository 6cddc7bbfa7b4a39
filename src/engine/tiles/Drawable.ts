import type { DrawingNeeds } from '/geo/drawing/drawnFeature'
import type { FieldValue } from '/geo/fields'

import type { Shapes } from './Shapes'

/** All that tiles are cut from. Values are by feature, in the order of `shapes.ids`. */
export interface Drawable {
  shapes: Shapes
  needs: DrawingNeeds
  values: { fieldId: string; valueAt: (feature: number) => FieldValue }[]
  weights: number[] | null
  labelOf: ((feature: number) => string | null) | null
}
