import { useViewport } from '/app/view/Map/stage'
import type { LonLat } from '/geo/types'

/** Below this the map shows a continent, whose centre says nothing of where the user works. */
const LOCAL_ZOOM = 4

/** The place on the map, by which to sort coordinate systems. */
export const useNearPlace = (): LonLat | undefined => {
  const camera = useViewport()?.camera
  return camera && camera.zoom >= LOCAL_ZOOM
    ? [camera.lon, camera.lat]
    : undefined
}
