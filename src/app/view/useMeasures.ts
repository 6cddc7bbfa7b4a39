import { useEffect, useMemo, useState } from 'react'

import { transformFor } from '/geo/crs/transform'
import { createMeasurer, type Measures } from '/geo/measure/runningMeasures'
import type { Crs, Geometry } from '/geo/types'
import { inSlices, runSlice } from '/libs/async/slices'

const UNKNOWN: Measures = { area: 0, length: 0 }

/** Length and area, both 0 for the moment that a large shape takes to measure. An edit of it is quick. */
export const useMeasures = (shape: Geometry | null, crs: Crs): Measures => {
  const { toWgs84 } = transformFor(crs)
  const measure = useMemo(() => createMeasurer(toWgs84), [toWgs84])
  const soon = useMemo(
    () => shape && runSlice(measure(shape)).value,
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

  return late?.shape === shape ? late.measures : (soon ?? UNKNOWN)
}
