import { useStage } from '/app/view/Map/stage/contexts'
import type { LonLat } from '/geo/types'
import type { MapInsets } from '/libs/map/types'

/** From this zoom on, the view is taken to be the user's own choice. */
const NEAR_ZOOM = 14
const FIELD_ZOOM = 17

/** Brings a place to the middle of the uncovered map, near enough to work on. */
export const useCloseUp = (): ((
  lonLat: LonLat,
  insets?: MapInsets
) => void) => {
  const { map, settled } = useStage()
  return ([lon, lat], insets) => {
    const zoom = settled.get()?.camera.zoom ?? 0
    map.moveTo(
      { lon, lat, zoom: zoom < NEAR_ZOOM ? FIELD_ZOOM : zoom },
      { durationMs: 0, ...(insets && { insets }) }
    )
  }
}
