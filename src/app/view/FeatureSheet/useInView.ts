import { useEffect, useEffectEvent, useState } from 'react'

import { useMap, useMapInsets, useMapSize } from '/app/view/Map/stage'
import { useStage } from '/app/view/Map/stage/contexts'
import { middleOf } from '/geo/geometry/extent'
import { longitudeNear } from '/geo/geometry/longitude'
import type { Box } from '/geo/types'

const MARGIN = 16
export const FEATURE_ZOOM = { maxZoom: 18 }

/** Panels that have zoomed once. Coming back to one, as from the shape editor, keeps the user's view. */
const zoomed = new WeakSet<object>()

/** Brings a WGS 84 extent out from under the sheet, or with `zoom` fits the map to it. Anew for each `id`. */
export const useInView = (
  id: number | string,
  extent: Box | null,
  zoom = false
): void => {
  const map = useMap()
  const insets = useMapInsets()
  const size = useMapSize()
  const { entries } = useStage().panels
  const [panel] = useState(() => entries.get().at(-1))
  const [isFirstShowing] = useState(() => !panel || !zoomed.has(panel))

  const bringIntoView = useEffectEvent(async () => {
    if (!extent) return
    if (zoom && isFirstShowing) {
      if (panel) zoomed.add(panel)
      return map.fitBounds(extent, FEATURE_ZOOM)
    }
    const [west, south, east, north] = extent
    const [[, top], [right]] = await Promise.all([
      map.project([west, north]),
      map.project([longitudeNear(east, west), south])
    ])
    const [lon, lat] = middleOf(extent)
    if (
      top > size.height - insets.bottom - MARGIN ||
      right < insets.left + MARGIN
    )
      map.moveTo({ lon, lat })
  })
  // Once the sheet has its size, so that the feature lands in the part of the map that is left.
  useEffect(() => void bringIntoView(), [id, insets.bottom, insets.left])
}
