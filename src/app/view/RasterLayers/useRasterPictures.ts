import { useEffect, useEffectEvent, useState } from 'react'

import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { framesFor } from '/app/domain/rasters/services/frames'
import { PictureKeeper } from '/app/domain/rasters/services/PictureKeeper'
import type { RasterPicture } from '/app/domain/rasters/services/pictures'
import { paintingOf } from '/app/domain/rasters/services/rasterStyle'
import { isServerError } from '/app/domain/rasters/services/remoteFiles'
import { setDrawingStatus } from '/app/view/Map/LayerDrawing/drawingStatus'
import {
  recheckSource,
  useSourceHealth
} from '/app/view/TileLayers/useSourceHealth'
import { UserError } from '/errors/UserError'
import { WHOLE_WORLD } from '/geo/tiles/grid'

import { useDrawnArea } from './useDrawnArea'

interface RasterPictures {
  pictures: RasterPicture[]
  /** The view is too wide for a raster with no overviews. */
  needsZoom: boolean
}

const AFTER_FAULT_MS = 3000
const NONE: RasterPicture[] = []

export const useRasterPictures = (layer: RasterLayer): RasterPictures => {
  const { id, sourceId, extent, style } = layer
  const [pictures, setPictures] = useState(NONE)
  const [error, setError] = useState<unknown>(null)
  const [attempt, setAttempt] = useState(0)
  const [keeper] = useState(
    () =>
      new PictureKeeper({
        onPictures: drawn => {
          setPictures(drawn)
          setError(null)
        },
        onError: setError,
        onFault: () => recheckSource(sourceId, AFTER_FAULT_MS)
      })
  )
  useEffect(() => () => keeper.close(), [keeper])

  const area = useDrawnArea()
  const frames =
    area && framesFor(extent ?? WHOLE_WORLD, area.box, area.worldPixels)
  const serverState = useSourceHealth(layer)?.state ?? 'working'
  const draw = useEffectEvent(() => {
    if (frames) keeper.want({ layer, frames, painting: paintingOf(layer) })
  })
  const wanted = JSON.stringify([frames, style])
  useEffect(() => draw(), [wanted, serverState, attempt])

  const needsZoom =
    error instanceof UserError && error.key === 'rasters.error.zoomIn'
  // The Offline badge, or the notice of the server's check, already says it.
  const isSaid =
    needsZoom || (serverState !== 'working' && isServerError(error))
  const failure = isSaid ? null : error
  useEffect(() => {
    if (failure === null) return
    const retry = (): void => setAttempt(count => count + 1)
    setDrawingStatus(id, { state: 'failed', error: failure, retry })
    return () => setDrawingStatus(id, undefined)
  }, [id, failure])

  return { pictures, needsZoom }
}
