import { newestObservations } from '/app/domain/collecting/services/projectObservations'
import {
  type FeatureLayer,
  isFeatureLayer,
  type Layer
} from '/app/domain/layers/models/Layer'

/** By project, until the app ends. */
const chosenLayers = new Map<string, string>()

/** Topmost first. A child table is filled from its parent's features. */
export const collectableLayers = (layers: Layer[]): FeatureLayer[] =>
  layers
    .filter(isFeatureLayer)
    .filter(layer => layer.editable && !layer.table.parentLayerId)
    .reverse()

export const walkableLayers = (layers: Layer[]): FeatureLayer[] =>
  collectableLayers(layers).filter(({ table }) =>
    ['line', 'polygon', 'mixed'].includes(table.geometryFamily)
  )

export const childTables = (
  layers: Layer[],
  parent: Pick<Layer, 'id'>
): FeatureLayer[] =>
  layers
    .filter(isFeatureLayer)
    .filter(({ table }) => table.parentLayerId === parent.id)

export const rememberLayer = ({ projectId, id }: Layer): void => {
  chosenLayers.set(projectId, id)
}

/** The layer that Collect opens without asking: the one last chosen or collected into, or the only one. */
export const usualLayerId = async (
  layers: FeatureLayer[]
): Promise<string | null> => {
  const known =
    layers.length === 1
      ? layers[0]
      : layers.find(({ projectId, id }) => chosenLayers.get(projectId) === id)
  if (known) return known.id

  const [latest] = await newestObservations(layers, 1)
  return latest?.layer.id ?? null
}
