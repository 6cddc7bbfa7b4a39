import { useState } from 'react'

import type { Slide } from '/app/domain/stories/models/Slide'
import { usePanels } from '/app/view/Map/stage'
import type { PanelProps } from '/app/view/routes'
import { usePresentation } from '/app/view/Story/presentation'

import { useFraming } from './useFraming'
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
  const panels = usePanels()
  const [index, setIndex] = useState(from)
  const slide = slides[index]
  const [inspected, dismiss] = useInspection(useFraming(slide))

  usePresentation(slide?.visibleLayerIds ?? null, { restoresCamera: true })

  return {
    slide,
    index,
    inspected,
    dismiss,
    show: next => (next < slides.length ? setIndex(next) : panels.close())
  }
}
