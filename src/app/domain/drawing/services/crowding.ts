import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { isSmallLayer, loadOf } from '/geo/drawing/limits'

/** What all the layers that are drawn whole may hold together. */
const WHOLE_LOAD = 300_000

/** How much of the map's capacity for exact geometry a layer may take. */
export interface Room {
  /** All its features are on the map at every zoom, with no overview. */
  isWhole: boolean
  /** Of the others, how many share the view. */
  sharers: number
}

export const roomAlone = ({ table }: FeatureLayer): Room => ({
  isWhole: isSmallLayer(table),
  sharers: 1
})

/** Fifty small layers weigh as much as a large one, so only the lightest are drawn whole. */
export const shareRoom = (
  layers: FeatureLayer[]
): ((layer: FeatureLayer) => Room) => {
  let total = 0
  const whole = new Set(
    layers
      .filter(({ table }) => isSmallLayer(table))
      .sort((a, b) => loadOf(a.table) - loadOf(b.table))
      .filter(({ table }) => (total += loadOf(table)) <= WHOLE_LOAD)
  )
  const sharers = Math.max(1, layers.length - whole.size)
  return layer =>
    whole.has(layer) ? roomAlone(layer) : { isWhole: false, sharers }
}
