import { useEffect, useMemo, useState } from 'react'

import type { Sketch } from '/app/domain/editing/models/Sketch'
import { describeMeasured } from '/app/domain/editing/services/readout'
import { activeShape } from '/app/domain/editing/services/vertexSteps'
import { useSettings } from '/app/view/data'
import { transformFor } from '/geo/crs/transform'
import { createMeasurer, type Measures } from '/geo/measure/runningMeasures'
import type { Crs, Geometry } from '/geo/types'
import { inSlices, runSlice } from '/libs/async/slices'
import { t } from '/locales/translate'

/** What the sketch measures, or before it has a vertex what to do. A large shape's first figures follow later. */
export const useReadout = (
  { geometry, trace, isMoving }: Sketch,
  crs: Crs
): string => {
  const { units } = useSettings()
  const { toWgs84 } = transformFor(crs)
  const measure = useMemo(() => createMeasurer(toWgs84), [toWgs84])
  // A move changes every vertex, and shows a hint in place of figures.
  const shape = useMemo(
    () => (isMoving ? null : activeShape({ geometry, trace })),
    [geometry, trace, isMoving]
  )
  const soon = useMemo(
    () => (shape && runSlice(measure(shape)).value) ?? undefined,
    [measure, shape]
  )

  const [late, setLate] = useState<{ shape: Geometry; measures: Measures }>()
  useEffect(() => {
    if (!shape || soon) return
    const stop = new AbortController()
    inSlices(measure(shape), stop.signal).then(
      measures => setLate({ shape, measures }),
      () => undefined
    )
    return () => stop.abort()
  }, [measure, shape, soon])

  return shape
    ? describeMeasured(
        shape,
        late?.shape === shape ? late.measures : soon,
        crs,
        units
      )
    : t(`editing.hints.${trace?.purpose ?? 'shape'}`)
}
