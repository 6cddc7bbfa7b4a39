import type { DrawnProperties } from '/geo/drawing/drawnFeature'
import type { PointGrid } from '/geo/drawing/PointGrid'

import type { Drawable } from './Drawable'
import type { TileContents } from './Level'
import { LINE, POINT } from './Shapes'
import { simplifiedPaths } from './simplify'
import type { TileEncoder } from './TileEncoder'

/** Past this many in a tile, alike points share a feature, which the maps draw far faster. */
const GROUPED_FROM = 2000
/** A tap fetches a whole feature from the map, so none may be huge. */
const GROUP_SIZE = 256
const DENSITY_STEPS = 16

export interface LevelLook {
  points: PointGrid
  /** Point features are too many for markers, and are drawn as dots. */
  isCrowded: boolean
  /** The count of a dot in the densest places. */
  denseCount: number
  /** In world units. */
  tolerance: number
}

const valueTags = (
  { shapes, values }: Drawable,
  shape: number,
  encoder: TileEncoder
): number[] => {
  const tags: number[] = []
  const feature = shapes.features.values[shape]!
  for (const { fieldId, column } of values)
    encoder.tag(tags, fieldId, column[feature]!)
  return tags
}

const labelOfShape = (
  { shapes, labelOf }: Drawable,
  shape: number
): string | null => labelOf && labelOf(shapes.features.values[shape]!)

const roleOf = (
  { shapes, needs }: Drawable,
  look: LevelLook,
  index: number
): DrawnProperties['role'] => {
  if (needs.clusterRadius !== null)
    return look.points.count[index]! > 1 ? 'cluster' : undefined
  if (needs.asPoints) return undefined
  return look.isCrowded || shapes.kindOf(look.points.member[index]!) !== POINT
    ? 'dot'
    : undefined
}

const pointTags = (
  drawable: Drawable,
  look: LevelLook,
  index: number,
  encoder: TileEncoder
): number[] => {
  const shape = look.points.member[index]!
  const count = look.points.count[index]!
  const role = roleOf(drawable, look, index)
  const tags = role === 'cluster' ? [] : valueTags(drawable, shape, encoder)
  if (role) encoder.tag(tags, 'role', role)
  if (count > 1) encoder.tag(tags, 'count', count)
  if (drawable.weights) encoder.tag(tags, 'weight', look.points.weight[index]!)
  if (role === 'dot') {
    const share = Math.min(1, Math.log(count) / Math.log(look.denseCount))
    encoder.tag(
      tags,
      'density',
      Math.round(share * DENSITY_STEPS) / DENSITY_STEPS
    )
  } else if (!role && !look.isCrowded)
    encoder.tag(tags, 'label', labelOfShape(drawable, shape))
  return tags
}

const addPoints = (
  drawable: Drawable,
  look: LevelLook,
  indexes: number[],
  encoder: TileEncoder
): void => {
  const { x, y, count, member } = look.points
  const mayGroup = indexes.length > GROUPED_FROM
  const groups = new Map<string, { tags: number[]; path: number[] }>()
  const addGroup = (
    tags: number[],
    path: number[],
    id: number | null = null
  ): void => encoder.add({ id, kind: POINT, paths: [path], tags })

  for (const index of indexes) {
    const tags = pointTags(drawable, look, index, encoder)
    const isAlone = count[index] === 1
    if (!mayGroup || (isAlone && !look.isCrowded)) {
      addGroup(
        tags,
        [x[index]!, y[index]!],
        isAlone ? drawable.shapes.idOf(member[index]!) : null
      )
      continue
    }
    const key = tags.join()
    const group = groups.get(key) ?? { tags, path: [] }
    if (group.path.length === 0) groups.set(key, group)
    if (group.path.push(x[index]!, y[index]!) === 2 * GROUP_SIZE) {
      addGroup(group.tags, group.path)
      groups.delete(key)
    }
  }
  for (const { tags, path } of groups.values()) addGroup(tags, path)
}

export const addTileFeatures = (
  drawable: Drawable,
  look: LevelLook,
  tile: TileContents,
  encoder: TileEncoder
): void => {
  const { shapes } = drawable
  for (const item of tile.shapes) {
    const isWhole = typeof item === 'number'
    const shape = isWhole ? item : item.shape
    const kind = shapes.kindOf(shape)
    const tags = valueTags(drawable, shape, encoder)
    if (kind === LINE) encoder.tag(tags, 'label', labelOfShape(drawable, shape))
    const paths = isWhole
      ? simplifiedPaths(shapes, shape, look.tolerance)
      : item.paths
    encoder.add({ id: shapes.idOf(shape), kind, paths, tags })
  }

  addPoints(drawable, look, tile.points, encoder)

  for (const { shape, position } of tile.anchors) {
    const tags = valueTags(drawable, shape, encoder)
    encoder.tag(tags, 'role', 'anchor')
    encoder.tag(tags, 'label', labelOfShape(drawable, shape))
    encoder.add({
      id: shapes.idOf(shape),
      kind: POINT,
      paths: [position],
      tags
    })
  }
}
