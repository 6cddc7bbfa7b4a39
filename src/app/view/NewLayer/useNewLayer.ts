import { useState } from 'react'

import type { LayerPlan } from '/app/domain/collecting/models/Template'
import { createPlannedLayer } from '/app/domain/collecting/services/createLayer'
import {
  type TemplateName,
  templatePlan
} from '/app/domain/collecting/services/templates'
import { type Task, useTask } from '/app/view/data'
import { queryClient } from '/app/view/data/queryClient'
import { useLeaveGuard, useOpenProject, usePanels } from '/app/view/Map/stage'
import { openScreen } from '/app/view/navigation'
import type { CollectingPanels } from '/app/view/routes/collecting'
import { WGS84 } from '/geo/crs/wgs84'
import type { Crs } from '/geo/types'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toast } from '/ui/Toast'

interface Space {
  crs: Crs
  hasZ: boolean
}

interface NewLayer {
  template: TemplateName
  plan: LayerPlan
  space: Space
  nameError: string | null
  task: Task
  chooseTemplate: (template: TemplateName) => void
  change: (changes: Partial<LayerPlan>) => void
  setSpace: (space: Space) => void
  create: () => void
}

const confirmLoss = (): Promise<boolean> =>
  confirm({
    title: t('collecting.newLayer.discardTitle'),
    action: t('common.discard'),
    danger: true
  })

export const useNewLayer = ({
  next
}: CollectingPanels['newLayer']): NewLayer => {
  const { project } = useOpenProject()
  const panels = usePanels()
  const task = useTask()
  const first = next === 'recordTrack' ? 'paths' : 'notes'
  const [template, setTemplate] = useState<TemplateName>(first)
  const [changes, setChanges] = useState<Partial<LayerPlan>>({})
  const [space, setSpace] = useState({ crs: WGS84, hasZ: false })
  const [wasTried, setTried] = useState(false)
  const plan = { ...templatePlan(template), ...changes }
  const hasName = plan.name.trim() !== ''
  useLeaveGuard(changes.name || changes.fields ? confirmLoss : null)

  const create = async (): Promise<void> => {
    setTried(true)
    if (!hasName) return
    const { id: layerId, name } = await createPlannedLayer(
      project.id,
      plan,
      space
    )
    // The next panel looks for the layer at once.
    await queryClient.refetchQueries({ queryKey: ['layers', project.id] })
    toast(t('collecting.newLayer.created', { name }), {
      action: next
        ? undefined
        : {
            label: t('collecting.designer.open'),
            onPress: () =>
              openScreen('formDesigner', { projectId: project.id, layerId })
          }
    })
    if (next) panels.replace(next, { layerId })
    else panels.close()
  }

  const chooseTemplate = async (chosen: TemplateName): Promise<void> => {
    if (changes.fields && !(await confirmLoss())) return
    setTemplate(chosen)
    setChanges(changes.name ? { name: changes.name } : {})
  }

  return {
    template,
    plan,
    space,
    nameError: wasTried && !hasName ? t('collecting.errors.required') : null,
    task,
    chooseTemplate: chosen => void chooseTemplate(chosen),
    change: more => setChanges({ ...changes, ...more }),
    setSpace,
    create: () => void task.run(create)
  }
}
