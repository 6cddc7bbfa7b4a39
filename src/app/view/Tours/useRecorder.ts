import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react'

import { MAX_RECORDING_MINUTES } from '/app/domain/stories/models/Tour'
import { PathRecorder } from '/app/domain/stories/services/PathRecorder'
import { addTour } from '/app/domain/stories/services/tours'
import {
  useLeaveGuard,
  useMapMove,
  useOpenProject,
  usePanels
} from '/app/view/Map/stage'
import { useIs3d } from '/app/view/Scene/useIs3d'
import { useCameraReader } from '/app/view/Story/presentation'
import { errorText, t } from '/locales/translate'
import { toast } from '/ui/Toast'

interface RecorderState {
  seconds: number
  error: string | null
  stop: () => void
}

export const useRecorder = (): RecorderState => {
  const projectId = useOpenProject().project.id
  const panels = usePanels()
  const is3d = useIs3d()
  const readCamera = useCameraReader()
  const [recorder] = useState(() => new PathRecorder(readCamera().whole))
  const [seconds, setSeconds] = useState(0)
  const [error, setError] = useState<string | null>(null)
  const isSaving = useRef(false)

  /** False keeps the recorder open, with its path. */
  const keep = useCallback(async (): Promise<boolean> => {
    if (isSaving.current) return false
    isSaving.current = true
    try {
      if (recorder.hasMoved) await addTour(projectId, recorder.keyframes, is3d)
      else toast(t('stories.tours.notMoved'), { tone: 'info' })
      return true
    } catch (reason) {
      setError(errorText(reason))
      isSaving.current = false
      return false
    }
  }, [projectId, recorder, is3d])
  const stop = (): void => void keep().then(isKept => isKept && panels.close())

  useMapMove(({ camera }) => recorder.add(camera, Date.now()))
  useLeaveGuard(keep)
  const tick = useEffectEvent(() => {
    setSeconds(seconds + 1)
    if (seconds + 1 === MAX_RECORDING_MINUTES * 60) stop()
  })
  useEffect(() => {
    const timer = setInterval(() => tick(), 1000)
    return () => clearInterval(timer)
  }, [])

  return { seconds, error, stop }
}
