import { useMemo } from 'react'

import { useMapSize, useViewport } from '/app/view/Map/stage'
import { type ScreenView, screenView } from '/geo/geometry/screenView'

/** The map's projection where it last came to rest, or with `live` on each frame. */
export const useScreenView = ({ live = false } = {}): ScreenView | null => {
  const camera = useViewport({ live })?.camera
  const { width, height } = useMapSize()
  return useMemo(
    () => (camera && height > 0 ? screenView(camera, width, height) : null),
    [camera, width, height]
  )
}
