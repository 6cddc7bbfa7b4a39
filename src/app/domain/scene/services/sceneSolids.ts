import { projectFolder } from '/app/domain/projects/services'
import { lookOf, type SolidLayer } from '/app/domain/scene/models/SolidLayer'
import { localBoxOf, POINT_BUDGET } from '/geo/solids/Solid'
import { unwrapBox, WHOLE_WORLD } from '/geo/tiles/grid'
import type { Box } from '/geo/types'
import type { SceneSolid } from '/libs/scene/types'

import { paletteFor } from './pointColors'

/** Where there is terrain, and the height that it has at the level of the flat map. */
export interface Ground {
  extent: Box | null
  datum: number
}

/** About a kilometre. */
const NEAR_DEGREES = 0.01

const areNear = (one: Box | null, other: Box | null): boolean => {
  const [west, south, east, north] = unwrapBox(one ?? WHOLE_WORLD)
  const box = unwrapBox(other ?? WHOLE_WORLD)
  return (
    box[0] <= east + NEAR_DEGREES &&
    box[2] >= west - NEAR_DEGREES &&
    box[1] <= north + NEAR_DEGREES &&
    box[3] >= south - NEAR_DEGREES
  )
}

/** With no terrain beneath, layers that adjoin are lowered together until the lowest rests on the map. */
const restingHeight = (layer: SolidLayer, layers: SolidLayer[]): number => {
  const group = new Set([layer])
  for (const member of group)
    for (const other of layers)
      if (
        !localBoxOf(other.source.solid) &&
        areNear(member.extent, other.extent)
      )
        group.add(other)
  return Math.min(...[...group].map(({ source }) => source.solid.heights[0]))
}

const keptPoints = ({ source: { solid } }: SolidLayer): number =>
  solid.kind === 'pointcloud' ? solid.keptCount : 0

/** `attempts` counts, by layer id, the times that a layer was to be loaded again. */
export const sceneSolids = (
  layers: SolidLayer[],
  ground: Ground | null,
  attempts: Record<string, number> = {}
): SceneSolid[] => {
  const total = layers.reduce((sum, layer) => sum + keptPoints(layer), 0)
  const share = Math.min(1, POINT_BUDGET / total)
  return layers.map(layer => {
    const { solid, cachedPath, uri } = layer.source
    const look = lookOf(layer)
    const pointLimit = Math.ceil(keptPoints(layer) * share)
    return {
      id: `${layer.id}-${pointLimit}-${attempts[layer.id] ?? 0}`,
      solid,
      location: cachedPath
        ? { path: `${projectFolder(layer.projectId)}/${cachedPath}` }
        : // Each request gets the query back. A slash in it would be taken for a folder.
          { address: uri.replace(/[?#].*/, '') },
      look,
      opacity: layer.opacity,
      datum:
        ground && areNear(ground.extent, layer.extent)
          ? ground.datum
          : restingHeight(layer, layers),
      palette: pointLimit > 0 ? paletteFor(look) : [],
      pointLimit
    }
  })
}

export const layerOfSolid = (
  layers: SolidLayer[],
  solidId: string
): SolidLayer | undefined => layers.find(({ id }) => solidId.startsWith(id))
