import type { SourceValue } from '/engine/formats/types'
import { addFields, isEmpty } from '/engine/tools/InputLayer'
import { repairedGeometry } from '/engine/tools/shapes'
import type { FeatureTool } from '/engine/tools/types'
import type { Geometry } from '/geo/types'

const READING = 0.2

export const dissolve: FeatureTool<'dissolve'> = {
  write: (sink, { geos, layer }, { fieldId }) => {
    const fields = fieldId === null ? [] : [layer.field(fieldId)]
    addFields(sink, [...fields, { name: 'count', type: 'integer' }])

    const groups = new Map<SourceValue, Geometry[]>()
    for (const row of layer.shapes({ fields, progress: [0, READING] })) {
      const [key] = row.values
      const group = groups.get(key) ?? []
      group.push(repairedGeometry(geos, row.geometry))
      groups.set(key, group)
    }

    let done = 0
    for (const [key, group] of groups) {
      const merged = geos.unionAll(group)
      if (!isEmpty(merged))
        sink.add(merged, [...fields.map(() => key), group.length])
      done += group.length
      sink.progress(READING + ((1 - READING) * done) / layer.count)
    }
  }
}
