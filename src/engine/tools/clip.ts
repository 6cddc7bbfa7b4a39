import { addFields } from '/engine/tools/InputLayer'
import { cutRows, readOverlay } from '/engine/tools/overlay'
import { joinParts, partsOfKind } from '/engine/tools/shapes'
import type { FeatureTool } from '/engine/tools/types'

export const clip: FeatureTool<'clip'> = {
  write: (sink, context) => {
    addFields(sink, context.layer.about.fields)
    const mask = context.geos.unionAll(
      readOverlay(context, []).map(({ geometry }) => geometry)
    )
    cutRows(context, partsOfKind(mask, 'polygon'), (row, pieces) => {
      // Two polygons of the mask can touch at a point.
      const kept = row.geometry.type === 'Point' ? pieces.slice(0, 1) : pieces
      const geometry = joinParts(kept.flatMap(({ parts }) => parts))
      if (geometry) sink.add(geometry, row.values)
    })
  }
}
