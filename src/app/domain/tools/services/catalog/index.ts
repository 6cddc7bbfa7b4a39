import type { Tool } from '/app/domain/tools/models/Tool'
import { UserError } from '/errors/UserError'

import { buffer } from './buffer'
import { centroid } from './centroid'
import { clip } from './clip'
import { dissolve } from './dissolve'
import { geocode } from './geocode'
import { hillshade } from './hillshade'
import { hotspot } from './hotspot'
import { intersect } from './intersect'
import { ndvi } from './ndvi'
import { ndwi } from './ndwi'
import { nearestNeighbor } from './nearestNeighbor'
import { rasterClip } from './rasterClip'
import { reclassify } from './reclassify'
import { shortestPath } from './shortestPath'

/** In the order of the catalog. */
export const TOOLS: Tool[] = [
  buffer,
  clip,
  dissolve,
  intersect,
  centroid,
  rasterClip,
  reclassify,
  hillshade,
  ndvi,
  ndwi,
  shortestPath,
  geocode,
  nearestNeighbor,
  hotspot
]

export const isTool = (toolId: string): boolean =>
  TOOLS.some(({ id }) => id === toolId)

export const toolById = (toolId: string): Tool => {
  const tool = TOOLS.find(({ id }) => id === toolId)
  if (!tool) throw new UserError('tools.errors.noSuchTool', { toolId })
  return tool
}
