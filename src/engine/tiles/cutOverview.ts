import type { Job } from '/engine/jobs/jobList'

import { ArchiveWriter } from './ArchiveWriter'
import { cutLevels } from './cutLevels'
import { readDrawable } from './readDrawable'
import { surveyShapes } from './survey'

const READING_SHARE = 0.3
/** A row that the filter turns away costs this much of one that is drawn. */
const FILTERED_LOAD = 0.05

export const cutOverview: Job<'cutOverview'> = async (
  [file],
  request,
  host
) => {
  const { featureCount, firstZoom } = request
  const { db } = await file!.openDatabase()
  const drawable = readDrawable(host.sqlite, db, request, rows =>
    host.progress((READING_SHARE * rows) / featureCount)
  )
  const loadFactor = Math.max(
    1,
    (FILTERED_LOAD * featureCount) / (drawable.shapes.featureCount || 1)
  )
  const { wholeZoom, deepestZoom, ...survey } = surveyShapes(
    drawable.shapes,
    loadFactor
  )
  const complete = new ArchiveWriter(await host.createFile())

  // With no early archive the passes meet at the first picture's zoom, so that it stays as it was.
  const maxZoom = Math.min(deepestZoom, firstZoom ?? wholeZoom)
  const first =
    firstZoom !== null && maxZoom < deepestZoom
      ? new ArchiveWriter(await host.createFile())
      : null
  cutLevels(drawable, {
    zooms: [0, maxZoom],
    deepestZoom,
    archives: first ? [first, complete] : [complete]
  })
  if (first) {
    host.emit({
      ...survey,
      file: await first.finish(maxZoom),
      maxZoom,
      isComplete: false
    })
  }

  let done = 0
  cutLevels(drawable, {
    zooms: [maxZoom + 1, deepestZoom],
    deepestZoom,
    archives: [complete],
    onLevel: () =>
      host.progress(
        READING_SHARE + ((1 - READING_SHARE) * ++done) / (deepestZoom - maxZoom)
      )
  })
  return {
    ...survey,
    file: await complete.finish(deepestZoom),
    maxZoom: deepestZoom,
    isComplete: true
  }
}
