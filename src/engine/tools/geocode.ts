import { addFields } from '/engine/tools/InputLayer'
import type { FeatureTool } from '/engine/tools/types'
import { WGS84 } from '/geo/crs/wgs84'

/** Every row is kept. One that was not found has no shape, and says why. */
export const geocode: FeatureTool<'geocode'> = {
  crs: WGS84,
  write: (sink, { layer }, { fieldId, results, blank }) => {
    const { fields } = layer.about
    const column = fields.indexOf(layer.field(fieldId))
    const byAddress = new Map(results)
    addFields(sink, [
      ...fields,
      { name: 'geocode_match', type: 'string' },
      { name: 'geocode_error', type: 'string' }
    ])
    for (const { values } of layer.rows({ progress: [0, 1] })) {
      const address = values[column] as string | number | bigint | null
      const result = byAddress.get(String(address ?? '')) ?? { failure: blank }
      if ('failure' in result) sink.add(null, [...values, null, result.failure])
      else {
        const coordinates = [result.lon, result.lat]
        sink.add({ type: 'Point', coordinates }, [...values, result.name])
      }
    }
  }
}
