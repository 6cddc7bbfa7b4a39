import { useLayoutEffect, useRef, useState } from 'react'

import type { Picture } from '/app/domain/drawing/models/Picture'
import type { Room } from '/app/domain/drawing/services/crowding'
import { LayerPainter } from '/app/domain/drawing/services/LayerPainter'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useMapMove, useViewport } from '/app/view/Map/stage'

import { setDrawingStatus } from './drawingStatus'

export const usePicture = (
  layer: FeatureLayer,
  { isWhole, sharers }: Room
): Picture | null => {
  const [picture, setPicture] = useState<Picture | null>(null)
  const painter = useRef<LayerPainter>(null)
  const viewport = useViewport()
  const { id } = layer

  useLayoutEffect(() => {
    const own: LayerPainter = new LayerPainter({
      onPicture: setPicture,
      onStatus: status =>
        setDrawingStatus(id, { ...status, retry: () => own.retry() })
    })
    painter.current = own
    return () => {
      own.close()
      setDrawingStatus(id, undefined)
    }
  }, [id])
  useLayoutEffect(
    () => painter.current?.setLayer(layer, { isWhole, sharers }),
    [layer, isWhole, sharers]
  )
  useLayoutEffect(() => {
    if (viewport) painter.current?.setViewport(viewport)
  }, [viewport])
  useMapMove(moving => painter.current?.setViewport(moving))

  return picture
}
