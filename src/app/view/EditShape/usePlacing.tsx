import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'

import type { Sketch } from '/app/domain/editing/models/Sketch'
import {
  type EditContext,
  placeCapture,
  placePosition,
  placingTarget
} from '/app/domain/editing/services/placing'
import type { Scene } from '/app/domain/editing/services/scene'
import type { Placement, Snapper } from '/app/domain/editing/services/snapper'
import { captureFix } from '/app/domain/position/services/capture'
import { awaitFreshFix } from '/app/domain/position/services/freshFix'
import { layerPosition } from '/app/domain/position/services/layerPosition'
import { CoordinatesDialog } from '/app/view/Coordinates/CoordinatesDialog'
import { useSettings } from '/app/view/data'
import {
  useMap,
  useMapInsets,
  useMapMove,
  useMapPress
} from '/app/view/Map/stage'
import { distanceOffScreen } from '/geo/geometry/screenView'
import type { LonLat, Position } from '/geo/types'
import type { Fix } from '/libs/location/types'
import { ask } from '/ui/Dialog/prompts'

import type { SessionControls } from './useSession'
import { useSnapPreview } from './useSnapPreview'

export interface Placing {
  atCrosshair: () => void
  /** Asking again while it waits stops the wait. */
  atGps: () => void
  atTyped: () => void
  isLocating: boolean
  /** The user has panned since the last vertex, so the crosshair is probably the next one. */
  isAiming: boolean
  snap: Placement['snap']
  /** Brings a WGS 84 place into view if it is not. */
  reveal: (lonLat: Position) => void
}

/** The four ways to give a position: a tap, the crosshair, the GPS and the keyboard. */
export const usePlacing = (
  context: EditContext,
  sketch: Sketch,
  scene: (Scene & { snapper: Snapper }) | null,
  { step, fail }: SessionControls
): Placing => {
  const map = useMap()
  const insets = useMapInsets()
  const { antennaHeightM } = useSettings()
  const [isAiming, setAiming] = useState(false)
  const [isLocating, setLocating] = useState(false)
  const [tapped, setTapped] = useState<{
    snap: Placement['snap']
    sketch: Sketch
  } | null>(null)
  const movedCentre = useRef<LonLat | null>(null)
  useMapMove(({ camera }, byUser) => {
    movedCentre.current = [camera.lon, camera.lat]
    if (byUser) setAiming(true)
  })

  const centre = (): LonLat | undefined =>
    movedCentre.current ??
    scene?.view.toLonLat([scene.view.width / 2, scene.view.height / 2])

  const reveal = (lonLat: Position): void => {
    const [x, y] = scene?.view.toScreen(lonLat) ?? [0, 0]
    const isCovered =
      scene &&
      (distanceOffScreen(scene.view, [x, y - insets.top]) > 0 ||
        distanceOffScreen(scene.view, [x, y + insets.bottom]) > 0)
    if (isCovered) map.moveTo({ lon: lonLat[0], lat: lonLat[1] })
  }

  const placeSnapped = (lonLat: LonLat | undefined): void => {
    if (!scene || !lonLat) return
    setAiming(false)
    step(async now => {
      const { position, snap } = await scene.snapper(lonLat)
      const next = await placePosition(
        context,
        now,
        now.trace && !now.selected ? position : position.slice(0, 2)
      )
      setTapped({ snap, sketch: next })
      return next
    })
  }

  // A tap beside a selected vertex lets go of it: a stray one must not drag it across the map.
  useMapPress(({ lonLat }) => {
    if (sketch.selected) step(now => ({ ...now, selected: null }))
    if (placingTarget({ ...sketch, selected: null })) placeSnapped(lonLat)
  })

  const takeFix = useEffectEvent((fix: Fix) => {
    step(now => placeCapture(context, now, captureFix(fix, antennaHeightM)))
    reveal(fix.lonLat)
  })
  useEffect(() => {
    if (!isLocating) return
    let isWanted = true
    void awaitFreshFix()
      .then(
        fix => isWanted && takeFix(fix),
        (error: unknown) => isWanted && fail(error)
      )
      .then(() => isWanted && setLocating(false))
    return () => {
      isWanted = false
    }
  }, [isLocating, fail])

  const aimed = useSnapPreview(
    useMemo(() => {
      if (!scene || !isAiming || !placingTarget(sketch)) return null
      const { view, snapper } = scene
      return () => snapper(view.toLonLat([view.width / 2, view.height / 2]))
    }, [scene, isAiming, sketch])
  )

  return {
    isLocating,
    isAiming,
    reveal,
    snap:
      aimed ?? (tapped?.sketch === sketch && !isAiming ? tapped.snap : null),
    atCrosshair: () => placeSnapped(centre()),
    atGps: () => setLocating(!isLocating),
    atTyped: () =>
      void ask<LonLat | null>(onAnswer => (
        <CoordinatesDialog onAnswer={onAnswer} />
      )).then(lonLat => {
        if (!lonLat) return
        step(now =>
          placePosition(
            context,
            now,
            layerPosition(context.layer.table, lonLat).slice(0, 2)
          )
        )
        reveal(lonLat)
      })
  }
}
