import type { EngineHost } from '/engine/host/types'
import { forEachWkb } from '/engine/importing/batch'
import type { BatchStore } from '/engine/importing/BatchStore'
import type { StagedOverview } from '/engine/jobs/types/drawing'
import type { ImportedLayer } from '/engine/jobs/types/importing'
import { cutFirstPicture } from '/engine/tiles/firstPicture'
import { ShapeReader } from '/engine/tiles/ShapeReader'

export const cutPicture = (
  store: BatchStore,
  layer: Pick<ImportedLayer, 'crs' | 'featureCount' | 'vertexCount'>,
  host: Pick<EngineHost, 'createFile'>
): Promise<StagedOverview | null> => {
  const reader = new ShapeReader(layer.crs, layer)
  let firstId = 1
  for (const batch of store.read('geometries')) {
    firstId = forEachWkb(batch, firstId, (id, view, offset) => {
      reader.addWkb(id, view, offset)
    })
  }
  return cutFirstPicture(reader, host).finally(() => reader.shapes.release())
}
