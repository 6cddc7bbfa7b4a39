import { useState } from 'react'

import { sharePage } from '/app/domain/stories/services/exportPage'
import {
  isShownSomewhere,
  type PagePlan,
  planPage
} from '/app/domain/stories/services/pagePlan'
import { slideStore } from '/app/domain/stories/services/slides'
import { type Task, useLayers, useProjectItems, useTask } from '/app/view/data'
import { errorText } from '/locales/translate'

interface HtmlExport {
  /** Undefined while the project loads. */
  plan: PagePlan | undefined
  includedIds: string[]
  error: string | null
  task: Task
  outcome: Awaited<ReturnType<typeof sharePage>>
  include: (layerId: string, isIncluded: boolean) => void
  start: () => void
}

export const useHtmlExport = (projectId: string): HtmlExport => {
  const task = useTask()
  const layers = useLayers(projectId)
  const slides = useProjectItems(slideStore, projectId)
  const [choices, setChoices] = useState<Record<string, boolean>>({})
  const [outcome, setOutcome] = useState<HtmlExport['outcome']>(null)

  const plan = layers.data && slides.data && planPage(layers.data)
  const includedIds = (plan?.packable ?? [])
    .filter(
      layer => choices[layer.id] ?? isShownSomewhere(layer, slides.data ?? [])
    )
    .map(({ id }) => id)
  const failure = layers.error ?? slides.error

  const start = async (): Promise<void> => {
    setOutcome(null)
    const shared = await task.run(controls =>
      sharePage(projectId, includedIds, controls)
    )
    setOutcome(shared ?? null)
  }

  return {
    plan,
    includedIds,
    error: failure ? errorText(failure) : task.error,
    task,
    outcome,
    include: (layerId, isIncluded) => {
      setOutcome(null)
      setChoices({ ...choices, [layerId]: isIncluded })
    },
    start: () => void start()
  }
}
