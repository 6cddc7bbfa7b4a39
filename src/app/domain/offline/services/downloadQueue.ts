import { type AreaRef, isFinished } from '/app/domain/offline/models/SavedArea'
import { isRefusal } from '/app/domain/sources/services/serverFaults'
import { Cancelled } from '/errors/UserError'
import { createQueue } from '/libs/async/queue'
import { keepAwake } from '/libs/keepAwake'
import { errorText, t } from '/locales/translate'

import { readArea } from './areaFiles'
import { downloadArea } from './downloadArea'
import { announceAreas, downloadKey, setDownloadState } from './downloadStates'
import { isTileFault } from './politeFetch'

const RETRY_MS = 30_000

interface Download {
  stop: AbortController
  /** Settles once nothing writes to the area's files. */
  work?: Promise<void>
  retry?: ReturnType<typeof setTimeout>
}

const downloads = new Map<string, Download>()
// One area at a time, so that the first is usable soonest.
const inTurn = createQueue()

const run = async (ref: AreaRef, download: Download): Promise<void> => {
  const key = downloadKey(ref)
  const releaseScreen = keepAwake.hold()
  let name = ''
  try {
    const area = await readArea(ref)
    if (area && !area.isPaused && !isFinished(area)) {
      await downloadArea(area, download.stop.signal, {
        onProgress: progress =>
          setDownloadState(key, { progress, waitUntil: null }),
        onAskedToWait: waitUntil => setDownloadState(key, { waitUntil }),
        onPart: part => {
          name = part.name
          announceAreas(ref.projectId)
        }
      })
    }
    setDownloadState(key, null)
  } catch (error) {
    if (error instanceof Cancelled || download.stop.signal.aborted) return
    const reason = errorText(error)
    setDownloadState(key, {
      progress: null,
      waitUntil: null,
      error: {
        text: t('offline.sourceFailed', { name, reason }),
        canSkip: isTileFault(error)
      }
    })
    if (!isRefusal(error))
      download.retry = setTimeout(() => void startDownload(ref), RETRY_MS)
  } finally {
    // Ends the requests that ran beside a failed one.
    download.stop.abort()
    releaseScreen()
    announceAreas(ref.projectId)
  }
}

const stopByKey = async (key: string): Promise<void> => {
  const download = downloads.get(key)
  if (!download) return
  downloads.delete(key)
  download.stop.abort()
  clearTimeout(download.retry)
  await download.work
  if (!downloads.has(key)) setDownloadState(key, null)
}

export const stopDownload = (area: AreaRef): Promise<void> =>
  stopByKey(downloadKey(area))

export const stopAllDownloads = async (): Promise<void> => {
  await Promise.all([...downloads.keys()].map(stopByKey))
}

/** Resolves when the area is finished, has failed or was stopped. */
export const startDownload = ({ projectId, id }: AreaRef): Promise<void> => {
  const key = downloadKey({ projectId, id })
  const download: Download = { stop: new AbortController() }
  void stopByKey(key)
  downloads.set(key, download)
  setDownloadState(key, { error: null })
  return inTurn(async () => {
    if (!download.stop.signal.aborted)
      await (download.work = run({ projectId, id }, download))
  })
}
