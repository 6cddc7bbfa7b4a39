import { useMemo } from 'react'

import {
  isSolidLayer,
  type SolidLayer
} from '/app/domain/scene/models/SolidLayer'
import { useOpenProject } from '/app/view/Map/stage'

export const useShownSolids = (): SolidLayer[] => {
  const { layers } = useOpenProject()
  return useMemo(
    () =>
      layers
        .filter(isSolidLayer)
        .filter(({ visible, source }) => visible && source.status !== 'error'),
    [layers]
  )
}
