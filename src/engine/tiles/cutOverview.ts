import type { Database } from '@sqlite.org/sqlite-wasm'

import type { EngineHost } from '/engine/host/types'
import type { Job } from '/engine/jobs/jobList'
import type { Jobs } from '/engine/jobs/types'
import type { StagedOverview } from '/engine/jobs/types/drawing'
import { PLAIN_NEEDS } from '/geo/drawing/drawnFeature'

import { ArchiveWriter } from './ArchiveWriter'
import { cutLevels } from './cutLevels'
import type { Drawable } from './Drawable'
import { readDrawable } from './readDrawable'
import { withSpareValues } from './spareValues'
import { surveyShapes } from './survey'

type CutJob = Jobs['cutOverview']

const READING_SHARE = 0.2
/** A row that the filter turns away costs this much of one that is drawn. */
const FILTERED_LOAD = 0.05

const cutArchives = async (
  db: Database,
  drawable: Drawable,
  request: CutJob['params'],
  host: EngineHost<CutJob['event']>
): Promise<CutJob['result']> => {
  const { featureCount, firstZoom, spareFields, exactCapacity = 1 } = request
  const { shapes } = drawable
  const loadFactor = Math.max(
    1,
    (FILTERED_LOAD * featureCount) / (shapes.featureCount || 1)
  )
  const { wholeZoom, deepestZoom, ...survey } = surveyShapes(
    shapes,
    loadFactor / exactCapacity
  )
  const newArchive = async (): Promise<ArchiveWriter> =>
    new ArchiveWriter(await host.createFile())
  const finish = async (
    archive: ArchiveWriter,
    maxZoom: number
  ): Promise<StagedOverview> => ({
    ...survey,
    file: await archive.finish(maxZoom),
    maxZoom,
    isComplete: maxZoom === deepestZoom
  })

  // Far out, every archive starts from the same zoom, so that dots stay put as one replaces another.
  const middle = Math.min(deepestZoom, Math.max(wholeZoom, firstZoom ?? 0))
  const complete = await newArchive()
  const first =
    firstZoom !== null && middle < deepestZoom ? await newArchive() : null
  cutLevels(drawable, {
    zooms: [0, middle],
    deepestZoom,
    archives: first ? [first, complete] : [complete]
  })
  if (first) host.emit(await finish(first, middle))

  cutLevels(drawable, {
    zooms: [middle + 1, deepestZoom],
    deepestZoom,
    archives: [complete],
    onLevel: zoom =>
      host.progress(
        1 - ((1 - READING_SHARE) * (zoom - middle)) / (deepestZoom - middle + 1)
      )
  })
  const result = { complete: await finish(complete, deepestZoom), spare: null }
  if (spareFields.length === 0) return result

  const spare = await newArchive()
  const fieldIds = withSpareValues(
    host.sqlite,
    db,
    { shapes, candidates: spareFields },
    values => {
      cutLevels(
        { shapes, needs: PLAIN_NEEDS, values, weights: null, labelOf: null },
        { zooms: [0, wholeZoom], deepestZoom, archives: [spare] }
      )
      return values.map(({ fieldId }) => fieldId)
    }
  )
  return {
    ...result,
    spare: { overview: await finish(spare, wholeZoom), fieldIds }
  }
}

export const cutOverview: Job<'cutOverview'> = async (
  [file],
  request,
  host
) => {
  const { db } = await file!.openDatabase()
  const drawable = readDrawable(host.sqlite, db, request, rows =>
    host.progress((READING_SHARE * rows) / request.featureCount)
  )
  // An idle worker collects no garbage, so the next cut would lie on top of this one's shapes.
  return cutArchives(db, drawable, request, host).finally(() =>
    drawable.shapes.release()
  )
}
