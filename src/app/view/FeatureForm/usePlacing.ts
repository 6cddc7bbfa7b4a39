import { createElement, useEffect, useEffectEvent } from 'react'

import { Crosshair } from '/app/view/EditShape/Crosshair'
import {
  useMap,
  useMapOverlay,
  useMapPress,
  useViewport
} from '/app/view/Map/stage'
import { useCloseUp } from '/app/view/Position/useCloseUp'
import { metresPerPoint } from '/geo/camera'
import { wrapLongitude } from '/geo/geometry/longitude'
import type { LonLat } from '/geo/types'

const CROSSHAIR = createElement(Crosshair)
/** The crosshair is at the centre of the whole map. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 }
/** About how finely a thumb moves the map. */
const AIM_POINTS = 4
const ROUGH_M = 50

interface Placing {
  centre: LonLat | undefined
  /** How far off the point may be, when the map is too far out to place it well. */
  roughM: number | null
}

/** The map moves under a crosshair, so that no finger hides the spot. */
export const usePlacing = (start: LonLat | undefined): Placing => {
  const map = useMap()
  const closeUp = useCloseUp()
  const camera = useViewport({ live: true })?.camera

  useMapOverlay(CROSSHAIR)
  useMapPress(({ lonLat: [lon, lat] }) =>
    map.moveTo({ lon, lat }, { insets: NO_INSETS, durationMs: 0 })
  )
  const startNearby = useEffectEvent(() => start && closeUp(start, NO_INSETS))
  useEffect(() => startNearby(), [])

  const aimM = camera ? AIM_POINTS * metresPerPoint(camera) : 0
  return {
    centre: camera && [wrapLongitude(camera.lon), camera.lat],
    roughM: aimM > ROUGH_M ? Number(aimM.toPrecision(1)) : null
  }
}
