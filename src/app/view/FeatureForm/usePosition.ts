import { useEffect, useEffectEvent, useMemo, useState } from 'react'

import type { Capture, Offset } from '/app/domain/position/models/Capture'
import {
  captureByHand,
  captureFix
} from '/app/domain/position/services/capture'
import { meetsLimit } from '/app/domain/position/services/freshness'
import {
  followFix,
  type Positioning,
  shownCapture,
  startPositioning
} from '/app/domain/position/services/positioning'
import { useSettings } from '/app/view/data'
import { useMapInsets, useMapSources } from '/app/view/Map/stage'
import { markerSource } from '/app/view/Position/markerSource'
import { useCloseUp } from '/app/view/Position/useCloseUp'
import { type Gps, useGps } from '/app/view/Position/useGps'
import { useOwnPosition } from '/app/view/Position/useOwnPosition'
import type { LonLat } from '/geo/types'

import type { FormStore } from './useFormState'

export interface Position {
  positioning: Positioning | null
  capture: Capture | null
  gps: Gps
  limitM: number | null
  /** There is a fresh fix within the limit. */
  canMeasure: boolean
  isPlacing: boolean
  setPlacing: (isPlacing: boolean) => void
  takeFix: () => void
  average: () => void
  stopAveraging: () => void
  place: (lonLat: LonLat) => void
  setOffset: (offset: Offset | null) => void
}

export const usePosition = (
  { state: { positioning, draftId }, edit, follow }: FormStore,
  limitM: number | null
): Position => {
  const { antennaHeightM } = useSettings()
  const gps = useGps(positioning !== null)
  const [isPlacing, setPlacing] = useState(false)
  const fix = gps.fix && meetsLimit(gps.fix, limitM) ? gps.fix : null
  const capture = useMemo(
    () => positioning && shownCapture(positioning),
    [positioning]
  )

  useEffect(
    () => follow(before => followFix(before, fix, antennaHeightM)),
    [follow, fix, antennaHeightM, draftId]
  )

  useOwnPosition(gps.fix)
  const closeUp = useCloseUp()
  const showCapture = useEffectEvent(() => {
    if (capture && !isPlacing) closeUp(capture.lonLat)
  })
  const { bottom, left } = useMapInsets()
  useEffect(() => showCapture(), [capture, bottom, left])

  useMapSources(
    'tools',
    useMemo(
      () =>
        capture
          ? [
              markerSource('capture', [
                { type: 'Point', coordinates: capture.lonLat }
              ])
            ]
          : [],
      [capture]
    )
  )

  const change = (make: (before: Positioning) => Positioning): void =>
    void edit(state => ({
      positioning: state.positioning && make(state.positioning)
    }))

  return {
    positioning,
    capture,
    gps,
    limitM,
    canMeasure: fix !== null,
    isPlacing,
    setPlacing,
    takeFix: () =>
      change(before =>
        fix
          ? startPositioning(
              'held',
              captureFix(fix, antennaHeightM),
              before.offset
            )
          : before
      ),
    average: () =>
      change(before =>
        followFix(
          { ...before, mode: 'averaging', samples: [] },
          fix,
          antennaHeightM
        )
      ),
    stopAveraging: () => change(before => ({ ...before, mode: 'held' })),
    place: lonLat => {
      setPlacing(false)
      change(() => startPositioning('held', captureByHand(lonLat)))
    },
    setOffset: offset => change(before => ({ ...before, offset }))
  }
}
