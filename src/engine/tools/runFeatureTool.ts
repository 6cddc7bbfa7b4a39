import { LayerRows } from '/engine/exporting/LayerRows'
import { loadGeos } from '/engine/geos/loadGeos'
import { writeLayer } from '/engine/importing/writeLayer'
import type { Job } from '/engine/jobs/jobList'
import type { FeatureToolId } from '/engine/jobs/types/tools'
import { buffer } from '/engine/tools/buffer'
import { centroid } from '/engine/tools/centroid'
import { clip } from '/engine/tools/clip'
import { dissolve } from '/engine/tools/dissolve'
import { geocode } from '/engine/tools/geocode'
import { hotspot } from '/engine/tools/hotspot'
import { InputLayer } from '/engine/tools/InputLayer'
import { intersect } from '/engine/tools/intersect'
import { nearestNeighbor } from '/engine/tools/nearestNeighbor'
import { shortestPath } from '/engine/tools/shortestPath'
import type { FeatureTool } from '/engine/tools/types'

const FEATURE_TOOLS: { [Id in FeatureToolId]: FeatureTool<Id> } = {
  buffer,
  centroid,
  clip,
  dissolve,
  geocode,
  hotspot,
  intersect,
  nearestNeighbor,
  shortestPath
}

export const runFeatureTool: Job<'runFeatureTool'> = async (
  files,
  { toolId, layers, params },
  host
) => {
  const tool = FEATURE_TOOLS[toolId] as FeatureTool<FeatureToolId>
  return writeLayer(host, {
    name: toolId,
    crs: tool.crs ?? layers[0]!.crs,
    read: async sink => {
      const inputs: InputLayer[] = []
      for (const [index, about] of layers.entries()) {
        const { db } = await files[index]!.openDatabase()
        const rows = new LayerRows(host.sqlite, db, about, sink.progress)
        inputs.push(new InputLayer(about, rows))
      }
      const [layer, other = layer] = inputs as [InputLayer, InputLayer?]
      tool.write(sink, { geos: await loadGeos(), layer, other }, params)
    }
  })
}
