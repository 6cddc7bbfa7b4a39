import { announceAfter } from '/app/domain/changes/services/changeEvents'
import type { Layer } from '/app/domain/layers/models/Layer'
import {
  addImportedLayer,
  removeLayer,
  updateLayer
} from '/app/domain/layers/services'
import { addGeoTiff } from '/app/domain/rasters/services/addRasters'
import type { Tool, ToolOutput } from '/app/domain/tools/models/Tool'
import { UserError } from '/errors/UserError'
import { throwIfCancelled } from '/libs/async/cancellable'
import { files } from '/libs/files'

interface Destination {
  projectId: string
  name: string
  signal?: AbortSignal
}

const addLayer = (
  output: ToolOutput,
  { projectId, name, signal }: Destination
): Promise<Layer> => {
  throwIfCancelled(signal)
  if ('geoTiff' in output) {
    const file = { name: `${name}.tif`, path: output.geoTiff.path }
    return addGeoTiff(projectId, file, { signal })
  }
  if (output.features.featureCount === 0)
    throw new UserError('tools.errors.emptyOutput')
  return addImportedLayer(projectId, { ...output.features, name }, name)
}

/** Adds the output whole, or leaves nothing of it. */
export const addOutput = (
  tool: Tool,
  output: ToolOutput,
  destination: Destination
): Promise<Layer> =>
  announceAfter(async () => {
    let layer: Layer | undefined
    try {
      layer = await addLayer(output, destination)
      await updateLayer(layer, {
        name: destination.name,
        ...tool.present?.(layer)
      })
      throwIfCancelled(destination.signal)
      return layer
    } catch (error) {
      const { path } =
        'geoTiff' in output ? output.geoTiff : output.features.database
      await (layer ? removeLayer(layer) : files.remove(path))
      throw error
    }
  })
