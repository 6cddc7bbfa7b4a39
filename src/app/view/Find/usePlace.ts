import { useEffect, useEffectEvent, useMemo } from 'react'

import { useCoordinateFormat } from '/app/view/Coordinates/useCoordinateFormat'
import { useMap, useMapInsets, useMapSources } from '/app/view/Map/stage'
import { formatCoordinates, NOTATIONS } from '/geo/coordinates'
import type { LonLat } from '/geo/types'
import { highlightSource } from '/libs/map/highlight'
import { t } from '/locales/translate'
import type { Fact } from '/ui/Facts'

const STREET_ZOOM = 15

/** Marks the place on the map, and gives it in every format. */
export const usePlace = (lonLat: LonLat): Fact[] => {
  const map = useMap()
  const insets = useMapInsets()
  const chosen = useCoordinateFormat()

  useMapSources(
    'highlight',
    useMemo(
      () => [highlightSource({ type: 'Point', coordinates: lonLat })],
      [lonLat]
    )
  )
  const show = useEffectEvent(() =>
    map.moveTo({
      lon: lonLat[0],
      lat: lonLat[1],
      zoom: STREET_ZOOM
    })
  )
  // Again once the sheet has its size, so that the place lands in the part of the map that is left.
  useEffect(() => show(), [lonLat, insets.bottom, insets.left])

  return [...new Set([chosen, ...NOTATIONS])].map(format => ({
    label:
      typeof format === 'string' ? t(`find.format.${format}`) : format.name,
    value: formatCoordinates(lonLat, format)
  }))
}
