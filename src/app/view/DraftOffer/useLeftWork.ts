import { formatValue } from '/app/domain/collecting/services/formatValue'
import {
  discardLeftWork,
  type LeftWork,
  listLeftWork
} from '/app/domain/collecting/services/leftWork'
import { loadRecording } from '/app/domain/position/services/recorder'
import { useProjectQuery } from '/app/view/data'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import { useRecording } from '/app/view/Track/useRecording'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toastError } from '/ui/Toast'

interface LeftWorkView {
  items: LeftWork[]
  resume: (work: LeftWork) => void
  discard: (work: LeftWork) => void
}

export const workTitle = ({ track, layer }: LeftWork): string =>
  t(track ? 'collecting.drafts.track' : 'collecting.drafts.form', {
    name: layer.name
  })

export const workDetail = ({ state, updatedAt }: LeftWork): string =>
  t(`collecting.drafts.states.${state}`, {
    time: formatValue('datetime', updatedAt)
  })

const discard = async (work: LeftWork): Promise<void> => {
  const agreed = await confirm({
    title: t('collecting.drafts.discardTitle'),
    message: t('collecting.drafts.discardMessage'),
    action: t('common.discard'),
    danger: true
  })
  if (agreed) await discardLeftWork(work)
}

export const useLeftWork = (): LeftWorkView => {
  const panels = usePanels()
  const { id: projectId } = useOpenProject().project
  const recordingId = useRecording()?.track.id
  const { data = [] } = useProjectQuery(
    'drafts',
    projectId,
    ['left', recordingId],
    () => listLeftWork(projectId, recordingId !== undefined)
  )

  return {
    items: data,
    resume: ({ id, layer, track }) => {
      if (!track)
        return panels.open('featureForm', { layerId: layer.id, draftId: id })
      loadRecording(track)
      panels.open('recordTrack', {})
    },
    discard: work => void discard(work).catch(toastError)
  }
}
