import { bufferMetres } from '/engine/geos/bufferMetres'
import { addFields, isEmpty } from '/engine/tools/InputLayer'
import { repairedGeometry } from '/engine/tools/shapes'
import type { FeatureTool } from '/engine/tools/types'

/** A circle's sides then lie within 0.12% of its radius. */
const QUARTER_SEGMENTS = 16

export const buffer: FeatureTool<'buffer'> = {
  write: (sink, { geos, layer }, { distanceM }) => {
    addFields(sink, layer.about.fields)
    for (const { geometry, values } of layer.shapes({ progress: [0, 1] })) {
      const grown = bufferMetres(
        geos,
        repairedGeometry(geos, geometry),
        layer.about.crs,
        distanceM,
        QUARTER_SEGMENTS
      )
      if (!isEmpty(grown)) sink.add(grown, values)
    }
  }
}
