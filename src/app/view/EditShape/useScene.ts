import { useMemo } from 'react'

import type { Sketch } from '/app/domain/editing/models/Sketch'
import type { EditContext } from '/app/domain/editing/services/placing'
import {
  createSceneBuilder,
  type Scene
} from '/app/domain/editing/services/scene'
import {
  createSnapper,
  type Snapper
} from '/app/domain/editing/services/snapper'
import { isFeatureLayer } from '/app/domain/layers/models/Layer'
import { useSettings } from '/app/view/data'
import { useOpenProject } from '/app/view/Map/stage'
import { transformFor } from '/geo/crs/transform'

import { useScreenView } from './useScreenView'
import { useSketchSource } from './useSketchSource'

/** Draws the sketch on the map, and gives its handles and what it snaps to. Null until the map shows. */
export const useScene = (
  { layer, featureId }: EditContext,
  sketch: Sketch
): (Scene & { snapper: Snapper }) | null => {
  const view = useScreenView()
  const { snapping } = useSettings()
  const { layers } = useOpenProject()
  const transform = transformFor(layer.table.crs)

  const build = useMemo(() => createSceneBuilder(transform), [transform])
  const scene = useMemo(() => {
    if (!view) return null
    const targets = layers
      .filter(isFeatureLayer)
      .filter(
        ({ visible, table }) => snapping && visible && table.featureCount > 0
      )
    return {
      ...build(sketch, view),
      snapper: createSnapper({ layer, targets, featureId, sketch, view })
    }
  }, [build, sketch, view, layers, snapping, layer, featureId])

  useSketchSource(scene?.features)
  return scene
}
