import { useEffect, useEffectEvent } from 'react'

import {
  endRecording,
  pauseRecording,
  type Recording
} from '/app/domain/position/services/recorder'
import { discardTrack } from '/app/domain/position/services/trackDrafts'
import { useTask } from '/app/view/data'
import { usePanels } from '/app/view/Map/stage'
import { useCloseUp } from '/app/view/Position/useCloseUp'
import { type Gps, useGps } from '/app/view/Position/useGps'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toastError } from '/ui/Toast'

import { finishTrack } from './finishTrack'

interface TrackBar {
  gps: Gps
  isBusy: boolean
  error: string | null
  finish: () => void
  discard: () => void
  hide: () => void
}

export const useTrackBar = ({ track, error }: Recording): TrackBar => {
  const panels = usePanels()
  const task = useTask()
  const gps = useGps()
  const closeUp = useCloseUp()

  const tip = track.points.at(-1)
  const follow = useEffectEvent(() => tip && closeUp(tip.lonLat))
  useEffect(() => void follow(), [tip])

  const finish = async (): Promise<void> => {
    pauseRecording()
    if (!(await finishTrack(track))) return
    panels.replace('featureForm', {
      layerId: track.layer.id,
      draftId: track.id
    })
    endRecording()
  }

  const discard = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('collecting.track.discardTitle'),
      message: t('collecting.drafts.discardMessage'),
      action: t('common.discard'),
      danger: true
    })
    if (!agreed) return
    panels.close()
    endRecording()
    await discardTrack(track).catch(toastError)
  }

  return {
    gps,
    isBusy: task.running,
    error: task.error ?? error,
    finish: () => void task.run(finish),
    discard: () => void discard(),
    hide: panels.close
  }
}
