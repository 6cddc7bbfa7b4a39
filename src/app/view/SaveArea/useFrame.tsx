import { useEffect, useEffectEvent, useMemo, useState } from 'react'

import { space, useIsWide } from '/app/theme'
import {
  useMap,
  useMapInsets,
  useMapOverlay,
  useMapSize,
  useViewport
} from '/app/view/Map/stage'
import {
  latitudeAt,
  longitudeAt,
  TILE_POINTS,
  toMercatorBox
} from '/geo/drawing/mercator'
import { boxAround } from '/geo/tiles/frameBox'
import type { Box } from '/geo/types'
import type { MapInsets } from '/libs/map/types'

import { Frame } from './Frame'

/** A bottom sheet's height follows its text, and the frame must not follow that. */
const SHEET_SHARE = 0.56

interface Framing {
  box: Box | null
  /** Zooms in until the framed area fills the screen. */
  fillScreen: () => void
}

/** The keyboard shrinks the map about its centre, which must not shrink the area. */
const useSizeWithoutKeyboard = (): ReturnType<typeof useMapSize> => {
  const size = useMapSize()
  const [full, setFull] = useState(size)
  if (size.width !== full.width || size.height > full.height) setFull(size)
  return full
}

/** Shows a frame on the map, which starts around all that was on screen. */
export const useFrame = (): Framing => {
  const map = useMap()
  const viewport = useViewport()
  const { width, height } = useSizeWithoutKeyboard()
  const insets = useMapInsets()
  const top = insets.top + space.m
  const left = insets.left + space.m
  const right = insets.right + space.m
  const bottom = (useIsWide() ? insets.bottom : height * SHEET_SHARE) + space.m
  const margins = useMemo(
    (): MapInsets => ({ top, right, bottom, left }),
    [top, right, bottom, left]
  )
  useMapOverlay(useMemo(() => <Frame margins={margins} />, [margins]))

  const frameScreen = useEffectEvent(() => {
    if (viewport)
      map.fitBounds(viewport.bounds, {
        insets: margins,
        maxZoom: 22,
        durationMs: 0
      })
  })
  useEffect(() => frameScreen(), [])

  const box = useMemo(
    () =>
      viewport &&
      boxAround(viewport.camera, [
        left - width / 2,
        top - height / 2,
        width / 2 - right,
        height / 2 - bottom
      ]),
    [viewport, width, height, top, right, bottom, left]
  )

  const fillScreen = (): void => {
    if (!box) return
    const [x0, y0, x1, y1] = toMercatorBox(box)
    const zoom = Math.log2(
      Math.max(width / (x1 - x0), height / (y1 - y0)) / TILE_POINTS
    )
    map.moveTo(
      {
        lon: longitudeAt((x0 + x1) / 2),
        lat: latitudeAt((y0 + y1) / 2),
        zoom,
        bearing: 0,
        pitch: 0
      },
      { insets: { top: 0, right: 0, bottom: 0, left: 0 }, durationMs: 0 }
    )
  }

  return { box, fillScreen }
}
