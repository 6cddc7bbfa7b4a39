import { useStage } from '/app/view/Map/stage/contexts'
import { useSignal } from '/ui/signal'

/** Tools that lay handles or a crosshair over the map reckon with a flat one, and get it while they are open. */
export const useIs3d = (): boolean => {
  const { wants3d, overlays } = useStage()
  const hasOverlay = Object.keys(useSignal(overlays)).length > 0
  return useSignal(wants3d) && !hasOverlay
}
