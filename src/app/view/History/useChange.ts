import { useMemo } from 'react'

import {
  type ChangeDetail,
  type ChangeRow,
  changeRows,
  type Side
} from '/app/domain/editing/services/changeDetails'
import {
  displayGeometry,
  sketchFeatures
} from '/app/domain/editing/services/displayShape'
import { restoreWithChildren } from '/app/domain/editing/services/mergedChildren'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useSettings, useTask } from '/app/view/data'
import { useSketchSource } from '/app/view/EditShape/useSketchSource'
import { useMap } from '/app/view/Map/stage'
import { combineExtents, wgs84Extent } from '/geo/geometry/extent'
import { t } from '/locales/translate'

import { saveWithUndo } from './savedEdits'

interface ChangeState {
  rows: ChangeRow[]
  /** The sides on which the feature existed. */
  sides: Side[]
  error: string | null
  isRestoring: boolean
  restore: (side: Side) => void
  zoom: (() => void) | undefined
}

/** Draws the shape before and after on the map, and restores either version. */
export const useChange = (
  layer: FeatureLayer,
  revision: number,
  detail: ChangeDetail,
  onRestored: () => void
): ChangeState => {
  const map = useMap()
  const { units } = useSettings()
  const task = useTask()
  const { crs } = layer.table
  const sides = useMemo(
    () => (['before', 'after'] as const).filter(side => detail[side]),
    [detail]
  )

  const shapes = useMemo(
    () =>
      sides.flatMap(side => {
        const geometry = detail[side]?.geometry
        return geometry
          ? sketchFeatures(
              [displayGeometry(geometry, crs)],
              side === sides.at(-1) ? 'active' : 'passive'
            )
          : []
      }),
    [sides, detail, crs]
  )
  useSketchSource(shapes)
  const extent = useMemo(
    () => combineExtents(shapes.map(({ geometry }) => wgs84Extent(geometry))),
    [shapes]
  )

  return {
    sides,
    rows: useMemo(
      () => changeRows(layer, detail, units),
      [layer, detail, units]
    ),
    error: task.error,
    isRestoring: task.running,
    zoom: extent ? () => map.fitBounds(extent) : undefined,
    restore: side =>
      void task.run(async () => {
        const { featureId } = detail.change
        await saveWithUndo(layer, t('editing.history.restored'), () =>
          restoreWithChildren(layer, { featureId, revision, side })
        )
        onRestored()
      })
  }
}
