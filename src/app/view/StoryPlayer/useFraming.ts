import { useCallback, useEffect, useRef } from 'react'

import type { Slide } from '/app/domain/stories/models/Slide'
import { useMap, useMapInsets, useMapMove } from '/app/view/Map/stage'
import { FLIGHT_MS } from '/constants/stories'

/**
 * Flies the map to a slide's view, and keeps that beside the sheet as its height changes,
 * until the user moves the map. Gives the way to let go sooner.
 */
export const useFraming = (slide: Slide | undefined): (() => void) => {
  const map = useMap()
  const insets = useMapInsets()
  const isHeld = useRef(true)
  const letGo = useCallback(() => void (isHeld.current = false), [])

  useMapMove((_, byUser) => byUser && letGo())
  useEffect(() => void (isHeld.current = true), [slide])
  useEffect(() => {
    if (slide && isHeld.current)
      map.moveTo(slide.camera, { motion: 'fly', durationMs: FLIGHT_MS, insets })
  }, [map, slide, insets])
  return letGo
}
