import { useEffect, useRef, useState } from 'react'

import type { Slide } from '/app/domain/stories/models/Slide'
import {
  useMap,
  useMapInsets,
  useMapMove,
  useMapSettle
} from '/app/view/Map/stage'
import type { PanelProps } from '/app/view/routes'
import { useIs3d } from '/app/view/Scene/useIs3d'
import { useCameraReader } from '/app/view/Story/presentation'
import { looksSame } from '/geo/camera'
import { NO_INSETS } from '/libs/map/framing'

interface SlideView {
  hasMoved: boolean
  read: () => Pick<Slide, 'camera' | 'is3d'>
}

/** Shows a slide's view beside the sheet, whatever its height. Any other move of the map becomes the view. */
export const useSlideView = ({
  slide,
  isNew
}: PanelProps['slide']): SlideView => {
  const map = useMap()
  const insets = useMapInsets()
  const is3d = useIs3d()
  const readCamera = useCameraReader()
  const [hasMoved, setHasMoved] = useState(false)
  const view = useRef({ camera: slide.camera, is3d: slide.is3d })
  const isArriving = useRef(true)

  const read: SlideView['read'] = () => {
    const { seen } = readCamera()
    const isThere = looksSame(seen, view.current.camera)
    if (isThere) isArriving.current = false
    else if (!isArriving.current) {
      view.current = { camera: seen, is3d }
      setHasMoved(true)
    }
    return view.current
  }

  useEffect(() => {
    isArriving.current = true
    map.moveTo(view.current.camera, { insets })
  }, [map, insets])
  useMapMove((_, byUser) => {
    if (byUser) isArriving.current = false
  })
  useMapSettle(read)

  // The map made way for the sheet. Left there, each further slide of one view would be further off.
  const [before] = useState(() => readCamera().whole)
  useEffect(
    () => () => {
      if (isNew && view.current.camera === slide.camera)
        map.moveTo(before, { insets: NO_INSETS, durationMs: 0 })
    },
    [map, before, isNew, slide]
  )

  return { hasMoved, read }
}
