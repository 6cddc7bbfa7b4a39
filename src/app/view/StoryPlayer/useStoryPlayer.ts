import { useCallback, useEffect, useRef, useState } from 'react'

import type { Slide } from '/app/domain/stories/models/Slide'
import {
  useMap,
  useMapInsets,
  useMapMove,
  usePanels
} from '/app/view/Map/stage'
import type { PanelProps } from '/app/view/routes'
import { usePresentation } from '/app/view/Story/presentation'
import { FLIGHT_MS } from '/constants/stories'

import { type Inspected, useInspection } from './useInspection'

interface PlayerState {
  slide: Slide | undefined
  index: number
  inspected: Inspected | null
  dismiss: () => void
  /** Past the last slide, the story ends. */
  show: (index: number) => void
}

export const useStoryPlayer = ({
  slides,
  from
}: PanelProps['storyPlayer']): PlayerState => {
  const map = useMap()
  const panels = usePanels()
  const insets = useMapInsets()
  const [index, setIndex] = useState(from)
  const slide = slides[index]
  const isExploring = useRef(false)
  const explore = useCallback(() => void (isExploring.current = true), [])
  const [inspected, dismiss] = useInspection(explore)

  usePresentation(slide?.visibleLayerIds ?? null, { restoresCamera: true })
  useMapMove((_, byUser) => byUser && explore())
  // The sheet takes the height of each slide's text, so the flight is aimed again once that is known.
  useEffect(() => {
    if (slide && !isExploring.current)
      map.moveTo(slide.camera, { motion: 'fly', durationMs: FLIGHT_MS, insets })
  }, [map, slide, insets])

  return {
    slide,
    index,
    inspected,
    dismiss,
    show: next => {
      isExploring.current = false
      if (next < slides.length) setIndex(next)
      else panels.close()
    }
  }
}
