import { addFields } from '/engine/tools/InputLayer'
import { cutRows, readOverlay } from '/engine/tools/overlay'
import { joinParts } from '/engine/tools/shapes'
import type { FeatureTool } from '/engine/tools/types'

export const intersect: FeatureTool<'intersect'> = {
  write: (sink, context) => {
    const { fields } = context.other.about
    addFields(sink, [...context.layer.about.fields, ...fields])
    const overlay = readOverlay(context, fields)
    const polygons = overlay.map(({ geometry }) => geometry)
    cutRows(context, polygons, ({ values }, pieces) => {
      for (const { index, parts } of pieces)
        sink.add(joinParts(parts), [...values, ...overlay[index]!.values])
    })
  }
}
