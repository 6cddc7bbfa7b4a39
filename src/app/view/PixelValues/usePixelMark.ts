import { useMemo } from 'react'

import { useCoordinateFormat } from '/app/view/Coordinates/useCoordinateFormat'
import { useInView } from '/app/view/FeatureSheet/useInView'
import { useMapSources } from '/app/view/Map/stage'
import { formatCoordinates } from '/geo/coordinates'
import type { LonLat } from '/geo/types'
import { highlightSource } from '/libs/map/highlight'

/** Marks the tapped place, keeps it out from under the sheet, and gives its coordinates. */
export const usePixelMark = (lonLat: LonLat): string => {
  useMapSources(
    'highlight',
    useMemo(
      () => [highlightSource({ type: 'Point', coordinates: lonLat })],
      [lonLat]
    )
  )
  useInView(String(lonLat), [...lonLat, ...lonLat])
  return formatCoordinates(lonLat, useCoordinateFormat())
}
