import { useEffect, useEffectEvent } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import { useMap, useMapInsets, useMapSize } from '/app/view/Map/stage'
import { middleOf } from '/geo/geometry/extent'

/** Brings a layer that was in full view out from under the sheet or side panel. A closer view is left alone. */
export const useUncoveredLayer = ({ extent }: Layer): void => {
  const map = useMap()
  const { bottom, left, right } = useMapInsets()
  const { width, height } = useMapSize()

  const uncover = useEffectEvent(async () => {
    if (!extent || bottom > height * 0.6) return
    const [[west, top], [east, foot]] = await Promise.all([
      map.project([extent[0], extent[3]]),
      map.project([extent[2], extent[1]])
    ])
    if (top <= 0 || foot >= height) return
    const isBesidePanel =
      west > 0 && east < width && (west < left || east > width - right)
    if (isBesidePanel && east - west > width - left - right)
      return map.fitBounds(extent)
    const [lon, lat] = middleOf(extent)
    if (isBesidePanel || (top + foot) / 2 > height - bottom)
      map.moveTo({ lon, lat })
  })
  useEffect(() => void uncover(), [bottom, left, right])
}
