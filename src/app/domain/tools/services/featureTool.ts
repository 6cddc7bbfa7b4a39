import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerJobFile } from '/app/domain/layers/services'
import type { ToolOutput } from '/app/domain/tools/models/Tool'
import type {
  FeatureToolId,
  FeatureToolParams,
  ToolLayer
} from '/engine/jobs/types/tools'
import type { WorkOptions } from '/libs/async/work'
import { engine } from '/libs/engine'

export const toolLayerOf = ({
  name,
  extent,
  table
}: FeatureLayer): ToolLayer => {
  const { geometryFamily, crs, hasZ, hasM, fields, filter } = table
  const whereSql = filter?.sql
  return { name, extent, geometryFamily, crs, hasZ, hasM, fields, whereSql }
}

/** Runs a tool of the engine on the features that pass each layer's filter. */
export const runFeatureTool = async <Id extends FeatureToolId>(
  toolId: Id,
  layers: FeatureLayer[],
  params: FeatureToolParams[Id],
  options: WorkOptions
): Promise<ToolOutput> => ({
  features: await engine.run(
    'runFeatureTool',
    await Promise.all(layers.map(layerJobFile)),
    { toolId, layers: layers.map(toolLayerOf), params },
    options
  )
})
