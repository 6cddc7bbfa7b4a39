import type { EngineHost } from '/engine/host/types'
import type { StagedOverview } from '/engine/jobs/types/drawing'
import { PLAIN_NEEDS } from '/geo/drawing/drawnFeature'
import { isSmallLayer } from '/geo/drawing/limits'

import { ArchiveWriter } from './ArchiveWriter'
import { cutLevels } from './cutLevels'
import type { ShapeReader } from './ShapeReader'
import { surveyShapes } from './survey'

/** The zooms that show a whole layer, with no attributes. Null for a layer that needs no overview. */
export const cutFirstPicture = async (
  { shapes }: ShapeReader,
  host: Pick<EngineHost, 'createFile'>
): Promise<StagedOverview | null> => {
  if (isSmallLayer(shapes)) return null

  const { wholeZoom, deepestZoom, ...survey } = surveyShapes(shapes)
  const archive = new ArchiveWriter(await host.createFile())
  cutLevels(
    { shapes, needs: PLAIN_NEEDS, values: [], weights: null, labelOf: null },
    { zooms: [0, wholeZoom], deepestZoom, archives: [archive] }
  )
  return {
    ...survey,
    file: await archive.finish(wholeZoom),
    maxZoom: wholeZoom,
    isComplete: wholeZoom === deepestZoom
  }
}
