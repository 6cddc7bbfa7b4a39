import { useLayoutEffect } from 'react'

import { useOpenProject, useStage } from '/app/view/Map/stage/contexts'
import type { Camera } from '/geo/camera'
import { NO_INSETS, uncoveredCamera } from '/libs/map/framing'

/** Shows these layers in place of the project's while mounted, and saves nothing of the view. */
export const usePresentation = (
  visibleLayerIds: string[] | null,
  { restoresCamera }: { restoresCamera: boolean }
): void => {
  const { presentation, moving, map } = useStage()
  useLayoutEffect(
    () => presentation.set({ visibleLayerIds }),
    [presentation, visibleLayerIds]
  )
  useLayoutEffect(() => {
    const camera = restoresCamera && moving.get()?.viewport.camera
    return () => {
      if (camera) map.moveTo(camera, { insets: NO_INSETS, durationMs: 0 })
      presentation.set(null)
    }
  }, [presentation, moving, map, restoresCamera])
}

/** Gives the camera of the whole map, and of the part that the user sees beside the sheet. */
export const useCameraReader = (): (() => { whole: Camera; seen: Camera }) => {
  const { moving, insets } = useStage()
  const { project } = useOpenProject()
  return () => {
    const whole = moving.get()?.viewport.camera ?? project.camera
    return { whole, seen: uncoveredCamera(whole, insets.get()) }
  }
}
