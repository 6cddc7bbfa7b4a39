import { useMemo, useState } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import type { Slide } from '/app/domain/stories/models/Slide'
import { mapLayersOf, slideStore } from '/app/domain/stories/services/slides'
import { type Task, useTask } from '/app/view/data'
import { useLeaveGuard, useOpenProject, usePanels } from '/app/view/Map/stage'
import type { PanelProps } from '/app/view/routes'
import { usePresentation } from '/app/view/Story/presentation'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'

import { useSlideView } from './useSlideView'

interface SlideEditor {
  draft: Slide
  /** Top first. */
  layers: Layer[]
  titleError: string | null
  task: Task
  change: (changes: Partial<Slide>) => void
  showLayer: (layerId: string, isShown: boolean) => void
  /** False when the title is missing. */
  save: () => boolean
}

const askToDiscard = (): Promise<boolean> =>
  confirm({
    title: t('stories.slide.discardTitle'),
    action: t('common.discard'),
    danger: true
  })

export const useSlideEditor = (props: PanelProps['slide']): SlideEditor => {
  const { slide } = props
  const { project, layers } = useOpenProject()
  const panels = usePanels()
  const task = useTask()
  const view = useSlideView(props)
  const [draft, setDraft] = useState(slide)
  const [hasTried, setHasTried] = useState(false)
  const hasTitle = draft.title.trim() !== ''

  usePresentation(draft.visibleLayerIds, { restoresCamera: false })
  useLeaveGuard(draft === slide && !view.hasMoved ? null : askToDiscard)

  const change = (changes: Partial<Slide>): void =>
    setDraft(now => ({ ...now, ...changes }))

  return {
    draft,
    layers: useMemo(() => mapLayersOf(layers), [layers]),
    titleError: hasTried && !hasTitle ? t('common.required') : null,
    task,
    change,
    showLayer: (layerId, isShown) => {
      const others = draft.visibleLayerIds.filter(id => id !== layerId)
      change({ visibleLayerIds: isShown ? [...others, layerId] : others })
    },
    save: () => {
      setHasTried(true)
      if (hasTitle)
        void task.run(async ({ signal }) => {
          await slideStore.save(project.id, { ...draft, ...view.read() })
          if (!signal.aborted) panels.close()
        })
      return hasTitle
    }
  }
}
