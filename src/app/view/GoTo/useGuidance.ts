import { useEffect, useEffectEvent, useMemo, useState } from 'react'

import { hasArrived } from '/app/domain/position/services/arrival'
import {
  useMap,
  useMapInsets,
  useMapSources,
  useViewport
} from '/app/view/Map/stage'
import { markerSource } from '/app/view/Position/markerSource'
import { useCloseUp } from '/app/view/Position/useCloseUp'
import { type Gps, useGps } from '/app/view/Position/useGps'
import { useOwnPosition } from '/app/view/Position/useOwnPosition'
import { wgs84Extent } from '/geo/geometry/extent'
import { longitudeNear } from '/geo/geometry/longitude'
import { distanceAndBearing } from '/geo/measure'
import type { Geometry, LonLat } from '/geo/types'
import { compass } from '/libs/compass'
import { keepAwake } from '/libs/keepAwake'

interface Guidance {
  gps: Gps
  /** Null without a fresh fix. */
  way: { distanceM: number; bearing: number; isThere: boolean } | null
  /** Where the top of the screen points: by the compass, or else as the map is turned. */
  upBearing: number
}

export const useGuidance = (target: LonLat): Guidance => {
  const map = useMap()
  const closeUp = useCloseUp()
  const gps = useGps()
  const [heading, setHeading] = useState<number | null>(null)
  const mapBearing = useViewport()?.camera.bearing ?? 0
  const { fix } = gps

  useOwnPosition(fix)
  useEffect(() => keepAwake.hold(), [])
  useEffect(() => compass.watch(degrees => setHeading(Math.round(degrees))), [])

  useMapSources(
    'tools',
    useMemo(() => {
      const shapes: Geometry[] = [{ type: 'Point', coordinates: target }]
      if (fix) {
        const here = [longitudeNear(fix.lonLat[0], target[0]), fix.lonLat[1]]
        shapes.push({ type: 'LineString', coordinates: [here, target] })
      }
      return [markerSource('go-to', shapes)]
    }, [fix, target])
  )

  const way = fix && distanceAndBearing(fix.lonLat, target)
  const frame = useEffectEvent(() => {
    const box =
      fix &&
      wgs84Extent({ type: 'MultiPoint', coordinates: [fix.lonLat, target] })
    if (box) map.fitBounds(box, { maxZoom: 19 })
    else closeUp(target)
  })
  // The map closes in each time the distance halves, and is otherwise the user's.
  const stage = way && Math.floor(Math.log2(Math.max(way.distanceM, 16)))
  const { bottom } = useMapInsets()
  useEffect(() => frame(), [stage, bottom])

  return {
    gps,
    way: way && { ...way, isThere: hasArrived(way.distanceM, fix.accuracyM) },
    upBearing: heading ?? mapBearing
  }
}
