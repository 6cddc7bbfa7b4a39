import { readFeature, readFeaturesInBox } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { UserError } from '/errors/UserError'
import { pathsOf } from '/geo/geometry/paths'
import { groundBox, type ScreenView } from '/geo/geometry/screenView'
import type { Box, Geometry } from '/geo/types'

import { displayGeometry } from './displayShape'

const MOST_SELECTED = 2000

export interface Selected {
  id: number
  /** In WGS 84. */
  shape: Geometry
}

export const readSelected = async (
  layer: FeatureLayer,
  id: number
): Promise<Selected | null> => {
  const geometry = (await readFeature(layer, id))?.geometry
  return geometry
    ? { id, shape: displayGeometry(geometry, layer.table.crs) }
    : null
}

/** The features that lie wholly inside a box of the screen, so that nothing unseen is selected. */
export const readSelectedWithin = async (
  layer: FeatureLayer,
  view: ScreenView,
  box: Box
): Promise<Selected[]> => {
  const found = await readFeaturesInBox(layer, groundBox(view, box), {
    limit: MOST_SELECTED + 1,
    fieldIds: [],
    whereSql: layer.table.filter?.sql
  })
  if (found.length > MOST_SELECTED)
    throw new UserError('editing.select.tooMany', { max: MOST_SELECTED })

  const isInside = (lonLat: number[]): boolean => {
    const [x, y] = view.toScreen(lonLat)
    return x >= box[0] && y >= box[1] && x <= box[2] && y <= box[3]
  }
  return found
    .map(({ id, geometry }) => ({
      id,
      shape: displayGeometry(geometry, layer.table.crs)
    }))
    .filter(({ shape }) => pathsOf(shape).every(path => path.every(isInside)))
}
