import type { DrawnProperties } from '/geo/drawing/drawnFeature'
import type { PointGrid } from '/geo/drawing/PointGrid'
import type { FieldValue } from '/geo/fields'

import type { Drawable } from './Drawable'
import type { TileContents } from './Level'
import { LINE, POINT } from './Shapes'
import { simplifiedPaths } from './simplify'
import type { TileEncoder } from './TileEncoder'

/** Past this many in a tile, alike points share a feature, which the maps draw far faster. */
const GROUPED_FROM = 500
/** A tap fetches a whole feature from the map, so none may be huge. */
const GROUP_SIZE = 256
/** Values that hardly repeat make a group of each point, and those are not worth holding in memory. */
const MOST_OPEN_GROUPS = 4096
/** A tile is split into this many patches a side. One with few dots keeps their ids. */
const PATCHES = 32
const SPARSE_PATCH = 4
const DENSITY_STEPS = 16

export interface LevelLook {
  points: PointGrid
  /** Point features are too many for markers, and are drawn as dots. */
  isCrowded: boolean
  /** The count of a dot in the densest places. */
  denseCount: number
  /** Both in world units. */
  tolerance: number
  tileSize: number
}

interface Group {
  /** The index of a point that is like all the others. */
  first: number
  path: number[]
}

const valueTags = (
  { shapes, values }: Drawable,
  shape: number,
  encoder: TileEncoder
): number[] => {
  const tags: number[] = []
  const feature = shapes.features.values[shape]!
  for (const { fieldId, valueAt } of values)
    encoder.tag(tags, fieldId, valueAt(feature))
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

/** Points look alike when they share a count and a value, so more than one value leaves them apart. */
const canGroup = ({ values, weights }: Drawable): boolean =>
  values.length <= 1 && weights === null

/** A dot that stands apart needs its id, to be hidden at once when its feature is edited. */
const apartnessTest = (
  { points, tileSize }: LevelLook,
  indexes: number[]
): ((index: number) => boolean) => {
  const scale = PATCHES / tileSize
  const patchOf = (index: number): number =>
    ((points.x[index]! * scale) & (PATCHES - 1)) * PATCHES +
    ((points.y[index]! * scale) & (PATCHES - 1))
  const held = new Int32Array(PATCHES * PATCHES)
  for (const index of indexes) held[patchOf(index)]!++
  return index =>
    points.count[index] === 1 && held[patchOf(index)]! <= SPARSE_PATCH
}

const addPoints = (
  drawable: Drawable,
  look: LevelLook,
  indexes: number[],
  encoder: TileEncoder
): void => {
  const { x, y, count, member } = look.points
  const features = drawable.shapes.features.values
  const valueAt = drawable.values[0]?.valueAt
  const isGrouped = indexes.length > GROUPED_FROM && canGroup(drawable)
  const standsApart = isGrouped ? apartnessTest(look, indexes) : () => true
  // By count first, since there may be as many values as points.
  const groups = new Map<number, Map<FieldValue | undefined, Group>>()
  const groupOf = (first: number): Group => ({
    first,
    path: [x[first]!, y[first]!]
  })
  const add = ({ first, path }: Group): void => {
    const isOne = path.length === 2 && count[first] === 1
    const id = isOne ? drawable.shapes.idOf(member[first]!) : null
    encoder.add({
      id,
      kind: POINT,
      paths: [path],
      tags: pointTags(drawable, look, first, encoder)
    })
  }

  let opened = 0
  const closeGroups = (): void => {
    for (const byValue of groups.values()) byValue.forEach(add)
    groups.clear()
    opened = 0
  }

  for (const index of indexes) {
    if (
      standsApart(index) ||
      !(look.isCrowded || roleOf(drawable, look, index) === 'dot')
    ) {
      add(groupOf(index))
      continue
    }
    const value = valueAt?.(features[member[index]!]!)
    let byValue = groups.get(count[index]!)
    if (!byValue) groups.set(count[index]!, (byValue = new Map()))
    const group = byValue.get(value)
    if (!group) {
      byValue.set(value, groupOf(index))
      if (++opened === MOST_OPEN_GROUPS) closeGroups()
    } else if (group.path.push(x[index]!, y[index]!) === 2 * GROUP_SIZE) {
      add(group)
      byValue.delete(value)
    }
  }
  closeGroups()
}

export const addTileFeatures = (
  drawable: Drawable,
  look: LevelLook,
  tile: TileContents & { points: number[] },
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
