import { childTables } from '/app/domain/collecting/services/collectLayers'
import type { Feature } from '/app/domain/features/models/Feature'
import { readChildren } from '/app/domain/features/services'
import type { Layer } from '/app/domain/layers/models/Layer'

/** A feature's records in all of its layer's child tables. */
export const countVisits = async (
  layers: Layer[],
  layer: Layer,
  { key }: Feature
): Promise<number> => {
  const visits = await Promise.all(
    childTables(layers, layer).map(child => readChildren(child, key))
  )
  return visits.flat().length
}
