import { useEffect, useMemo, useState } from 'react'

import type { Picture } from '/app/domain/drawing/models/Picture'
import type { Room } from '/app/domain/drawing/services/crowding'
import {
  type ImportPicture,
  retireImportPicture
} from '/app/domain/drawing/services/importPictures'
import { pictureLayers } from '/app/domain/drawing/services/pictureLayers'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import {
  type OrderedSource,
  useMapIdle,
  useMapSources
} from '/app/view/Map/stage'

import { useHiddenIds } from './hiddenFeatures'
import { importSourceId } from './importPictureSource'
import { usePicture } from './usePicture'

/** A patch outlasts its overview until the map has drawn what replaces both. */
const useLingeringPatch = (patch: Picture['patch']): Picture['patch'] => {
  const [held, setHeld] = useState(patch)
  if (patch && patch !== held) setHeld(patch)
  useMapIdle(() => setHeld(patch))
  return patch ?? held
}

interface Props {
  layer: FeatureLayer
  room: Room
  /** Drawn until the layer has a picture of its own. */
  importPicture: ImportPicture | undefined
}

export const FeatureLayerDrawing = ({
  layer,
  room,
  importPicture
}: Props): null => {
  const picture = usePicture(layer, room)
  const patch = useLingeringPatch(picture?.patch ?? null)
  const hiddenIds = useHiddenIds(layer.id)
  const [id, setId] = useState(layer.id)
  if (importPicture && id !== importSourceId(importPicture))
    setId(importSourceId(importPicture))

  const { order } = layer
  const standIn = picture ? undefined : importPicture?.overview.file.path
  const drawnLayer = picture?.layer ?? layer
  const sources = useMemo((): OrderedSource[] => {
    const data =
      picture?.data ??
      (standIn &&
        ({ type: 'archive', path: standIn, content: 'vector' } as const))
    if (!data) return []
    const replacedIds = [...hiddenIds, ...(picture?.patch?.ids ?? [])]
    const main = {
      id,
      order,
      data,
      layers: pictureLayers(drawnLayer, data.type, replacedIds)
    }
    if (!patch) return [main]
    return [
      main,
      {
        id: `${id}-edits`,
        order,
        data: patch.data,
        layers: pictureLayers(drawnLayer, 'geojson', hiddenIds)
      }
    ]
  }, [id, order, drawnLayer, picture, patch, standIn, hiddenIds])
  useMapSources('layers', sources)

  useEffect(() => {
    if (picture && importPicture) retireImportPicture(layer.id)
  }, [picture, importPicture, layer.id])
  return null
}
