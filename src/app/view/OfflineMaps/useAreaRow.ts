import { useQuery } from '@tanstack/react-query'
import { format } from 'date-fns'
import { useSyncExternalStore } from 'react'

import {
  isFinished,
  type SavedArea
} from '/app/domain/offline/models/SavedArea'
import {
  type AreaProgress,
  readProgress
} from '/app/domain/offline/services/downloadArea'
import {
  downloadKey,
  type DownloadState,
  downloadStates
} from '/app/domain/offline/services/downloadStates'
import {
  deleteArea,
  pauseArea,
  resumeArea,
  resumeWithGaps
} from '/app/domain/offline/services/savedAreas'
import { sizeText } from '/app/domain/offline/services/sizeText'
import { useMap } from '/app/view/Map/stage'
import { useIsOffline } from '/app/view/TileLayers/useIsOffline'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toastError } from '/ui/Toast'

export interface AreaRowState {
  status: string
  /** Null once it is finished. */
  fraction: number | null
  error: DownloadState['error']
  skipFailing: () => void
  isStopped: boolean
  toggle: () => void
  show: () => void
  remove: () => void
}

const stageText = (
  area: SavedArea,
  download: DownloadState | undefined,
  isOffline: boolean
): string => {
  if (area.isPaused) return t('offline.area.paused')
  if (isOffline) return t('offline.area.waitingForSignal')
  if (download?.error) return t('offline.area.stopped')
  if (download?.waitUntil)
    return t('offline.area.askedToWait', {
      time: format(download.waitUntil, 'pp')
    })
  return t(
    download?.progress ? 'offline.area.downloading' : 'offline.area.queued'
  )
}

const summaryOf = (area: SavedArea): string =>
  t('offline.area.summary', {
    size: sizeText(area.bytes),
    date: format(area.createdAt, 'PP'),
    layers: area.parts.map(part => part.name).join(', ')
  })

const confirmDelete = async (area: SavedArea): Promise<void> => {
  const isSure = await confirm({
    title: t('offline.area.deleteTitle', { name: area.name }),
    message: t('offline.area.deleteMessage'),
    action: t('common.delete'),
    danger: true
  })
  if (isSure) await deleteArea(area)
}

export const useAreaRow = (area: SavedArea): AreaRowState => {
  const map = useMap()
  const isOffline = useIsOffline()
  const key = downloadKey(area)
  const download = useSyncExternalStore(
    downloadStates.subscribe,
    () => downloadStates.get()[key]
  )
  const { data: stored } = useQuery({
    queryKey: [
      'areaProgress',
      key,
      area.finishedSourceIds,
      Boolean(download?.progress)
    ],
    queryFn: () => readProgress(area),
    placeholderData: previous => previous
  })
  const { tilesDone, tilesTotal }: AreaProgress = download?.progress ??
    stored ?? { tilesDone: 0, tilesTotal: 0 }
  const isStopped = area.isPaused || Boolean(download?.error)

  return {
    status: isFinished(area)
      ? summaryOf(area)
      : t('offline.area.progress', {
          stage: stageText(area, download, isOffline),
          done: tilesDone,
          total: tilesTotal
        }),
    fraction: isFinished(area) ? null : tilesDone / Math.max(1, tilesTotal),
    error: download?.error ?? null,
    isStopped,
    skipFailing: () => void resumeWithGaps(area).catch(toastError),
    toggle: () =>
      void (isStopped ? resumeArea : pauseArea)(area).catch(toastError),
    show: () => map.fitBounds(area.box),
    remove: () => void confirmDelete(area).catch(toastError)
  }
}
