import type { Layer } from '/app/domain/layers/models/Layer'
import {
  copyAsEditable,
  refreshLayer
} from '/app/domain/remoteFeatures/services/remoteLayers'
import { healthAfter } from '/app/domain/sources/services/checkSource'
import {
  isSilence,
  namingSource
} from '/app/domain/sources/services/serverFaults'
import { type Task, type TaskControls, useTask } from '/app/view/data/useTask'
import { usePanels } from '/app/view/Map/stage'
import { t } from '/locales/translate'
import { toast } from '/ui/Toast'

import { noteRefresh } from './refreshHealth'

interface RemoteFeatures {
  task: Task
  refresh: () => void
  copy: () => void
}

const refresh = async (layer: Layer, controls: TaskControls): Promise<void> => {
  try {
    noteRefresh(layer, { state: 'working' })
    const { wasReset } = await refreshLayer(layer, controls)
    toast(
      t(
        wasReset
          ? 'services.remote.refreshedAndReset'
          : 'services.remote.refreshed'
      )
    )
  } catch (error) {
    if (controls.signal.aborted) return
    noteRefresh(layer, healthAfter(error))
    // The badge alone would not say why, and CORS may be the cause.
    if (isSilence(error)) namingSource(layer.name)(error)
  }
}

export const useRemoteFeatures = (layer: Layer): RemoteFeatures => {
  const task = useTask()
  const panels = usePanels()

  return {
    task,
    refresh: () => void task.run(controls => refresh(layer, controls)),
    copy: () =>
      void task.run(async () => {
        const { id } = await copyAsEditable(layer)
        panels.replace('layer', { layerId: id })
      })
  }
}
