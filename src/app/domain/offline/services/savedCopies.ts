import type { Layer } from '/app/domain/layers/models/Layer'
import type { SavedArea } from '/app/domain/offline/models/SavedArea'
import type { TileLayer } from '/app/domain/sources/models/TileLayer'
import { mbtilesData } from '/app/domain/sources/services/tileData'
import { wrapBox } from '/geo/drawing/mercator'
import { boxOf } from '/geo/tiles/grid'
import type { MapData } from '/libs/map/types'

import { archivePath } from './areaFiles'
import { rangesOf } from './planArea'
import { savedPartsOf } from './readiness'

export interface SavedCopy {
  id: string
  data: MapData
}

/** A layer's finished areas as the map takes them, the sharpest on top. */
export const openSavedCopies = (
  layer: Pick<Layer, 'id' | 'sourceId'>,
  areas: SavedArea[]
): Promise<SavedCopy[]> =>
  Promise.all(
    savedPartsOf(layer, areas)
      .filter(saved => saved.isFinished)
      .sort((a, b) => a.part.tiles.maxZoom - b.part.tiles.maxZoom)
      .map(async ({ area, part }) => {
        const deepest = rangesOf(part, area.box).at(-1)
        const bounds = deepest ? wrapBox(boxOf(deepest)) : null
        return {
          id: area.id,
          data: await mbtilesData(archivePath(area, part.sourceId), {
            ...part.tiles,
            bounds
          })
        }
      })
  )

/**
 * Saved copies lie under the live layer and show wherever it has no tile. A see-through layer
 * would look twice as dark like that, so it gets only one of the two whenever one is enough.
 */
export const copiesToDraw = (
  { opacity, source }: TileLayer,
  {
    isViewSaved,
    isServerWorking
  }: { isViewSaved: boolean; isServerWorking: boolean }
): 'both' | 'saved' | 'live' => {
  const isSeeThrough =
    opacity < 1 || source.tiles.content === 'vector' || source.type === 'wms'
  if (!isSeeThrough) return 'both'
  if (isViewSaved) return 'saved'
  return isServerWorking ? 'live' : 'both'
}
