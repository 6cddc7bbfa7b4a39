import { useCallback, useMemo, useRef, useState } from 'react'

import { sketchFeatures } from '/app/domain/editing/services/displayShape'
import {
  measure,
  type MeasureKind
} from '/app/domain/measuring/services/measurement'
import { snapToFeatures } from '/app/domain/measuring/services/snapToFeatures'
import { CoordinatesDialog } from '/app/view/Coordinates/CoordinatesDialog'
import { useSettings } from '/app/view/data'
import { Crosshair } from '/app/view/EditShape/Crosshair'
import { useScreenView } from '/app/view/EditShape/useScreenView'
import { useSketchSource } from '/app/view/EditShape/useSketchSource'
import {
  useMapOverlay,
  useMapPress,
  useOpenProject,
  useViewport
} from '/app/view/Map/stage'
import { isSamePlace } from '/geo/geometry/paths'
import type { LonLat } from '/geo/types'
import type { MapPress } from '/libs/map/types'
import { useShortcuts } from '/libs/shortcuts'
import { ask } from '/ui/Dialog/prompts'

import { type Readout, readoutOf } from './readout'

interface MeasureState extends Readout {
  kind: MeasureKind
  setKind: (kind: MeasureKind) => void
  hasPoints: boolean
  addAtCrosshair: () => void
  addTyped: () => void
  undo: () => void
  clear: () => void
}

const CROSSHAIR = <Crosshair />

export const useMeasure = (): MeasureState => {
  const { units, snapping } = useSettings()
  const { layers } = useOpenProject()
  const view = useScreenView()
  const camera = useViewport()?.camera
  const [kind, setKind] = useState<MeasureKind>('distance')
  const [points, setPoints] = useState<LonLat[]>([])
  const placing = useRef(Promise.resolve())

  /** In the order of the taps, however long each takes to snap. */
  const add = useCallback((place: Promise<LonLat | null>): void => {
    placing.current = placing.current.then(async () => {
      const point = await place
      if (point)
        setPoints(now =>
          isSamePlace(point, now.at(-1) ?? []) ? now : [...now, point]
        )
    })
  }, [])
  const addSnapped = useCallback(
    ({ lonLat }: Pick<MapPress, 'lonLat'>): void =>
      add(
        snapping && view
          ? snapToFeatures(lonLat, layers, view).catch(() => lonLat)
          : Promise.resolve(lonLat)
      ),
    [add, snapping, view, layers]
  )
  const undo = (): void => setPoints(now => now.slice(0, -1))

  const measurement = useMemo(() => measure(kind, points), [kind, points])
  useSketchSource(
    useMemo(
      () => [
        ...sketchFeatures([measurement.shape], 'active'),
        ...sketchFeatures(
          [{ type: 'MultiPoint', coordinates: points }],
          'vertex'
        )
      ],
      [measurement, points]
    )
  )
  useMapPress(addSnapped)
  useMapOverlay(CROSSHAIR)
  useShortcuts({ 'mod+z': undo })

  return {
    ...readoutOf(kind, measurement, units),
    kind,
    setKind,
    hasPoints: points.length > 0,
    addAtCrosshair: () =>
      camera && addSnapped({ lonLat: [camera.lon, camera.lat] }),
    addTyped: () =>
      add(
        ask<LonLat | null>(onAnswer => (
          <CoordinatesDialog onAnswer={onAnswer} />
        ))
      ),
    undo,
    clear: () => setPoints([])
  }
}
