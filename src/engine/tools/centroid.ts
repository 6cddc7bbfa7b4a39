import { addFields } from '/engine/tools/InputLayer'
import { centreOf } from '/engine/tools/shapes'
import type { FeatureTool } from '/engine/tools/types'

export const centroid: FeatureTool<'centroid'> = {
  write: (sink, { geos, layer }) => {
    addFields(sink, layer.about.fields)
    for (const { geometry, values } of layer.shapes({ progress: [0, 1] })) {
      const coordinates = centreOf(geos, geometry, layer.about.crs)
      sink.add({ type: 'Point', coordinates }, values)
    }
  }
}
