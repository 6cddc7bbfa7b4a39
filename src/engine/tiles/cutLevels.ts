import { interiorPoint } from '/geo/drawing/interiorPoint'
import type { PointGrid } from '/geo/drawing/PointGrid'
import { wrapUnits } from '/geo/drawing/worldUnits'

import type { ArchiveWriter } from './ArchiveWriter'
import type { Drawable } from './Drawable'
import { Level } from './Level'
import { type LevelPoints, levelPoints } from './levelPoints'
import { POLYGON } from './Shapes'
import { simplifiedPaths } from './simplify'
import { TileEncoder } from './TileEncoder'
import { addTileFeatures } from './tileFeatures'

/** In screen points. */
const TOLERANCE = 0.35
/** A smaller polygon has no room for a label. */
const LABELLED_SIZE = 8
/** More points than this in one tile would hide one another as markers. */
const CROWDED_TILE = 4000
/** Dots are at their strongest from this share of them on, and never below this count. */
const DENSE_SHARE = 0.98
const LEAST_DENSE_COUNT = 4

const addShapes = (drawable: Drawable, level: Level, limit: number): void => {
  const { shapes, labelOf } = drawable
  if (shapes.largestSize < limit) return
  const tolerance = TOLERANCE * level.detail
  const labelledSize = labelOf ? LABELLED_SIZE * level.detail : Infinity

  for (let shape = 0; shape < shapes.length; shape++) {
    const size = shapes.sizes.values[shape]!
    if (size < limit) continue
    const x = shapes.x.values[shape]!
    const y = shapes.y.values[shape]!
    const isPolygon = shapes.kindOf(shape) === POLYGON
    if (!level.addWhole(shape, x, y, size)) {
      level.addPieces(
        shape,
        simplifiedPaths(shapes, shape, tolerance),
        isPolygon
      )
    }

    if (size >= labelledSize && isPolygon && shapes.isMainPart(shape)) {
      const [insideX, insideY] = interiorPoint(shapes.pathsOf(shape, tolerance))
      const position: [number, number] = [wrapUnits(insideX), insideY]
      level.tileAt(...position).anchors.push({ shape, position })
    }
  }
}

const denseCountOf = ({ count, length }: PointGrid): number => {
  const step = Math.ceil(length / 1000)
  const sample = Int32Array.from(
    { length: length && length / step },
    (_, at) => count[at * step]!
  ).sort()
  return Math.max(
    LEAST_DENSE_COUNT,
    sample[Math.floor(sample.length * DENSE_SHARE)] ?? 0
  )
}

export interface Cut {
  /** Both are included. */
  zooms: [least: number, most: number]
  deepestZoom: number
  archives: ArchiveWriter[]
  onLevel?: (zoom: number) => void
}

/** Every feature is in every level: as its shape, or counted in exactly one point. */
export const cutLevels = (drawable: Drawable, cut: Cut): void => {
  const encoder = new TileEncoder()
  const earlierPoints = new Int32Array(drawable.shapes.length)
  let finer: LevelPoints | null = null
  let isCrowded = false

  for (let zoom = cut.zooms[1]; zoom >= cut.zooms[0]; zoom--) {
    const level = new Level(zoom, zoom === cut.deepestZoom, earlierPoints)
    finer = levelPoints(drawable, level, finer)
    const { grid: points, limit } = finer
    addShapes(drawable, level, limit)
    for (let index = 0; index < points.length; index++) {
      const held = level.addPoint(index, points.x[index]!, points.y[index]!)
      if (held > CROWDED_TILE) isCrowded = true
    }

    const look = {
      points,
      isCrowded,
      denseCount: denseCountOf(points),
      tileSize: level.tileSize,
      tolerance: TOLERANCE * level.detail
    }
    const size = level.tileSize
    for (const tile of level.tiles.values()) {
      const place = { left: tile.column * size, top: tile.row * size, size }
      const bytes = encoder.encode(place, () =>
        addTileFeatures(
          drawable,
          look,
          { ...tile, points: level.pointsOf(tile) },
          encoder
        )
      )
      for (const archive of cut.archives)
        archive.add(zoom, tile.column, tile.row, bytes)
    }
    cut.onLevel?.(zoom)
  }
}
