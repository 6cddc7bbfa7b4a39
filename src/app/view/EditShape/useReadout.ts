import { useMemo } from 'react'

import type { Sketch } from '/app/domain/editing/models/Sketch'
import { describeMeasured } from '/app/domain/editing/services/readout'
import { activeShape } from '/app/domain/editing/services/vertexSteps'
import { useSettings } from '/app/view/data'
import { useMeasures } from '/app/view/useMeasures'
import type { Crs } from '/geo/types'
import { t } from '/locales/translate'

/** What the sketch measures, or before it has a vertex what to do. */
export const useReadout = (
  { geometry, trace, isMoving }: Sketch,
  crs: Crs
): string => {
  const { units } = useSettings()
  const shape = useMemo(
    () => activeShape({ geometry, trace }),
    [geometry, trace]
  )
  // A move changes every vertex, and shows a hint in place of figures.
  const measures = useMeasures(isMoving ? null : shape, crs)
  return shape
    ? describeMeasured(shape, measures, crs, units)
    : t(`editing.hints.${trace?.purpose ?? 'shape'}`)
}
