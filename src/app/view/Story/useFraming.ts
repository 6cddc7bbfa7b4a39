import { useCallback, useEffect, useRef } from 'react'

import type { Slide } from '/app/domain/stories/models/Slide'
import { useMap, useMapInsets, useMapMove } from '/app/view/Map/stage'
import { FLIGHT_MS } from '/constants/stories'

/**
 * Takes the map to a slide's view, and keeps that beside the sheet as its height changes,
 * until the user moves the map. Gives the way to let go sooner.
 */
export const useFraming = (
  slide: Slide | undefined,
  motion: 'fly' | 'ease'
): (() => void) => {
  const map = useMap()
  const insets = useMapInsets()
  const isHeld = useRef(true)
  const letGo = useCallback(() => void (isHeld.current = false), [])

  useMapMove((_, byUser) => byUser && letGo())
  useEffect(() => void (isHeld.current = true), [slide])
  useEffect(() => {
    const durationMs = motion === 'fly' ? FLIGHT_MS : undefined
    if (slide && isHeld.current)
      map.moveTo(slide.camera, { motion, durationMs, insets })
  }, [map, slide, motion, insets])
  return letGo
}
