import { addFields } from '/engine/tools/InputLayer'
import { centreOf } from '/engine/tools/shapes'
import type { FeatureTool } from '/engine/tools/types'
import { getisOrd } from '/geo/analysis/statistics'
import { transformFor } from '/geo/crs/transform'
import type { Position } from '/geo/types'

const [READ, SCORED] = [0.2, 0.7]

const isNumber = (value: unknown): value is number | bigint =>
  Number.isFinite(value) || typeof value === 'bigint'

export const hotspot: FeatureTool<'hotspot'> = {
  write: (sink, { geos, layer }, { fieldId, distanceM }) => {
    const { crs, fields } = layer.about
    const { toWgs84 } = transformFor(crs)
    const field = layer.field(fieldId)
    const places: Position[] = []
    const numbers: number[] = []
    for (const row of layer.shapes({ fields: [field], progress: [0, READ] })) {
      if (!isNumber(row.values[0])) continue
      places.push(toWgs84(centreOf(geos, row.geometry, crs)))
      numbers.push(Number(row.values[0]))
    }
    const scoreOf = getisOrd(places, numbers, distanceM, fraction =>
      sink.progress(READ + (SCORED - READ) * fraction)
    )

    addFields(sink, [
      ...fields,
      { name: 'gi_z', type: 'number' },
      { name: 'gi_p', type: 'number' },
      { name: 'gi_neighbors', type: 'integer' },
      { name: 'gi_bin', type: 'integer' }
    ])
    const column = fields.indexOf(field)
    let index = 0
    for (const { geometry, values } of layer.shapes({
      progress: [SCORED, 1]
    })) {
      if (!isNumber(values[column])) continue
      const { z, p, neighbors, bin } = scoreOf(index++)
      sink.add(geometry, [...values, z, p, neighbors, bin])
    }
  }
}
