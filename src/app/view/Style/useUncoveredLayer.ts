import { useEffect, useEffectEvent } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import { useMap, useMapInsets, useMapSize } from '/app/view/Map/stage'
import { middleOf } from '/geo/geometry/extent'

/** Pans a layer that was in full view out from under the sheet. A closer view is left alone. */
export const useUncoveredLayer = ({ extent }: Layer): void => {
  const map = useMap()
  const { bottom } = useMapInsets()
  const { height } = useMapSize()

  const uncover = useEffectEvent(async () => {
    if (!extent || bottom > height * 0.6) return
    const [lon, lat] = middleOf(extent)
    const [[, top], [, foot]] = await Promise.all([
      map.project([lon, extent[3]]),
      map.project([lon, extent[1]])
    ])
    const isInView = top > 0 && foot < height
    if (isInView && (top + foot) / 2 > height - bottom) map.moveTo({ lon, lat })
  })
  useEffect(() => void uncover(), [bottom])
}
