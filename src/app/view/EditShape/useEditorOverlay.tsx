import { useCallback, useEffect, useEffectEvent, useMemo } from 'react'

import type { Sketch } from '/app/domain/editing/models/Sketch'
import type { Handle } from '/app/domain/editing/services/handles'
import {
  carriesNeighbours,
  dropHandle,
  type EditContext,
  placingTarget
} from '/app/domain/editing/services/placing'
import type { Scene } from '/app/domain/editing/services/scene'
import type { Placement, Snapper } from '/app/domain/editing/services/snapper'
import {
  insertVertexStep,
  toggleVertex
} from '/app/domain/editing/services/vertexSteps'
import { useHideFeature } from '/app/view/Map/LayerDrawing/hiddenFeatures'
import { useMapOverlay } from '/app/view/Map/stage'
import { transformFor } from '/geo/crs/transform'
import { GeometryProblem } from '/geo/geometry/validateGeometry'
import type { LonLat } from '/geo/types'

import { Handles } from './Handles'
import { Marks } from './Marks'
import type { Placing } from './usePlacing'
import type { SessionControls } from './useSession'

interface OverlayState extends Pick<SessionControls, 'step'> {
  context: EditContext
  sketch: Sketch
  scene: (Scene & { snapper: Snapper }) | null
  placing: Placing
  failure: unknown
}

/** Takes a feature off the map for as long as the sketch draws it. */
const StoredSelf = ({
  layerId,
  featureId
}: {
  layerId: string
  featureId: number | null
}): null => {
  useHideFeature(layerId, featureId)
  return null
}

const tapHandle = (sketch: Sketch, { role, ref }: Handle): Sketch => {
  if (sketch.isMoving) return sketch
  if (role === 'vertex') return toggleVertex(sketch, ref)
  return insertVertexStep(sketch, ref)
}

/** Lays the handles, the crosshair and the marks over the map. */
export const useEditorOverlay = ({
  context,
  sketch,
  scene,
  placing,
  failure,
  step
}: OverlayState): void => {
  const { toWgs84 } = transformFor(context.layer.table.crs)

  const snapFrom = useCallback(
    (handle: Handle, lonLat: LonLat): Promise<Placement> =>
      (scene?.snapper as Snapper)(
        lonLat,
        carriesNeighbours(context, sketch) ? handle.stored : undefined
      ),
    [scene, context, sketch]
  )
  const onTap = useCallback(
    (handle: Handle) => step(now => tapHandle(now, handle)),
    [step]
  )
  const onDrop = useCallback(
    (handle: Handle, lonLat: LonLat) =>
      step(async now =>
        dropHandle(
          context,
          now,
          handle,
          (await snapFrom(handle, lonLat)).position
        )
      ),
    [step, context, snapFrom]
  )

  const problemAt = useMemo(
    () =>
      failure instanceof GeometryProblem && failure.at
        ? toWgs84(failure.at)
        : null,
    [failure, toWgs84]
  )
  const reveal = useEffectEvent(placing.reveal)
  useEffect(() => {
    if (problemAt) reveal(problemAt)
  }, [problemAt])

  const target = placingTarget(sketch)
  const last =
    target === 'newVertex' && sketch.trace?.kind !== 'point'
      ? sketch.trace?.vertices.at(-1)
      : undefined
  useMapOverlay(
    scene && (
      <>
        {[
          sketch.isCopy ? null : context.featureId,
          ...sketch.neighbours.map(({ id }) => id)
        ].map(id => (
          <StoredSelf key={id} layerId={context.layer.id} featureId={id} />
        ))}
        <Marks
          hasCrosshair={target !== null}
          aimsFrom={last && placing.isAiming ? toWgs84(last) : null}
          snap={placing.snap}
          problemAt={problemAt}
        />
        <Handles
          scene={scene}
          movesShape={sketch.isMoving}
          snapFrom={snapFrom}
          onTap={onTap}
          onDrop={onDrop}
        />
      </>
    )
  )
}
