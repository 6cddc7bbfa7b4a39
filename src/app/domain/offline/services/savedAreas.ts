import { v4 as uuid } from 'uuid'

import {
  type AreaPlan,
  type AreaRef,
  isFinished
} from '/app/domain/offline/models/SavedArea'
import { listProjectIds } from '/app/domain/storage/services/catalog'
import { UserError } from '/errors/UserError'

import {
  listAreas,
  markGaps,
  markPaused,
  removeAreaFiles,
  writePlan
} from './areaFiles'
import { startDownload, stopAllDownloads, stopDownload } from './downloadQueue'
import { announceAreas } from './downloadStates'
import { checkTileCount, tileCountOf } from './planArea'

let mayDownload = false

const startIfOnline = (area: AreaRef): void => {
  if (mayDownload) void startDownload(area)
  announceAreas(area.projectId)
}

export const saveArea = async (
  projectId: string,
  plan: Omit<AreaPlan, 'createdAt'>
): Promise<AreaRef> => {
  // Copies of a layer share a source, and so its tiles.
  const parts = [
    ...new Map(plan.parts.map(part => [part.sourceId, part])).values()
  ].filter(part => tileCountOf(part, plan.box) > 0)
  if (parts.length === 0) throw new UserError('offline.save.nothingHere')
  for (const part of parts) checkTileCount(part, plan.box)
  const area = { projectId, id: uuid() }
  await writePlan(area, { ...plan, parts, createdAt: new Date().toISOString() })
  startIfOnline(area)
  return area
}

export const pauseArea = async (area: AreaRef): Promise<void> => {
  await markPaused(area, true)
  await stopDownload(area)
  announceAreas(area.projectId)
}

export const resumeArea = async (area: AreaRef): Promise<void> => {
  await markPaused(area, false)
  startIfOnline(area)
}

/** Some servers answer 403 or 500 where they merely have no tile. */
export const resumeWithGaps = async (area: AreaRef): Promise<void> => {
  await markGaps(area)
  await resumeArea(area)
}

export const deleteArea = async (area: AreaRef): Promise<void> => {
  await stopDownload(area)
  await removeAreaFiles(area)
  announceAreas(area.projectId)
}

/** Going online, as at every start, takes up each unfinished area that the user has not paused. */
export const allowDownloads = async (isAllowed: boolean): Promise<void> => {
  mayDownload = isAllowed
  if (!isAllowed) return stopAllDownloads()
  for (const projectId of await listProjectIds()) {
    for (const area of await listAreas(projectId)) {
      if (!isFinished(area) && !area.isPaused) startIfOnline(area)
    }
  }
}
