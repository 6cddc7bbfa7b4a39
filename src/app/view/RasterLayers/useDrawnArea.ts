import { useState } from 'react'
import { PixelRatio } from 'react-native'

import { useViewport } from '/app/view/Map/stage'
import { TILE_POINTS } from '/geo/drawing/mercator'
import { boxHolds, padBox } from '/geo/drawing/viewBoxes'
import type { Box } from '/geo/types'

interface DrawnArea {
  box: Box
  worldPixels: number
}

const MARGIN = 0.2
const MAX_DENSITY = 1.5
const STEPS_A_ZOOM = 2

/** The view with a margin. It stays the same through a short pan or a slight zoom. */
export const useDrawnArea = (): DrawnArea | null => {
  const viewport = useViewport()
  const [area, setArea] = useState<DrawnArea | null>(null)
  if (!viewport) return area

  const { bounds, camera } = viewport
  const zoom = Math.round(camera.zoom * STEPS_A_ZOOM) / STEPS_A_ZOOM
  const worldPixels =
    TILE_POINTS * 2 ** zoom * Math.min(MAX_DENSITY, PixelRatio.get())
  const box = padBox(bounds, MARGIN)
  const isServed =
    area?.worldPixels === worldPixels &&
    (boxHolds(area.box, bounds) || String(area.box) === String(box))
  if (!isServed) setArea({ box, worldPixels })
  return area
}
