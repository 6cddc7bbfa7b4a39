import { type Band, clipPaths } from '/geo/drawing/clipPaths'
import { type Axis, type FlatPath, rangeAlong } from '/geo/drawing/flatPaths'
import { unitsPerPoint, unitsPerTile, WORLD } from '/geo/drawing/worldUnits'

/** Tiles overlap by this many screen points, so that a wide outline shows no seam. */
const BUFFER = 12
/** A shape smaller than this share of a tile may stick out of it, which the maps clip. */
const UNCLIPPED_SHARE = 0.25

/** A shape that spans tiles, clipped to one of them. */
export interface Piece {
  shape: number
  paths: FlatPath[]
}

export interface Anchor {
  shape: number
  position: [number, number]
}

export interface TileContents {
  column: number
  row: number
  /** In draw order. A number is a whole shape. */
  shapes: (number | Piece)[]
  pointCount: number
  /** An index into the level's points, from which `pointsOf` finds the others. */
  lastPoint: number
  anchors: Anchor[]
}

/** Sorts what one zoom shows into its tiles. */
export class Level {
  readonly tiles = new Map<number, TileContents>()
  readonly tileSize: number
  /** The world units of a screen point, for deciding what is too small to show. */
  readonly detail: number
  private readonly buffer: number
  private readonly side: number

  /** `earlierPoints` has room for every point. Levels share it, since lists for each tile would be garbage by the million. */
  constructor(
    readonly zoom: number,
    isDeepest: boolean,
    private readonly earlierPoints: Int32Array
  ) {
    // The deepest zoom is also shown magnified.
    this.detail = unitsPerPoint(isDeepest ? zoom + 1 : zoom)
    this.tileSize = unitsPerTile(zoom)
    this.buffer = BUFFER * unitsPerPoint(zoom)
    this.side = 2 ** zoom
  }

  tileAt(x: number, y: number): TileContents {
    return this.tile(
      Math.floor(x / this.tileSize),
      Math.floor(y / this.tileSize)
    )
  }

  /** Gives the number of points that its tile now has. */
  addPoint(index: number, x: number, y: number): number {
    const tile = this.tileAt(x, y)
    this.earlierPoints[index] = tile.lastPoint
    tile.lastPoint = index
    return ++tile.pointCount
  }

  /** In the order in which they were added. */
  pointsOf({ pointCount, lastPoint }: TileContents): number[] {
    const indexes = new Array<number>(pointCount)
    for (let at = pointCount - 1, index = lastPoint; at >= 0; at--) {
      indexes[at] = index
      index = this.earlierPoints[index]!
    }
    return indexes
  }

  /** Adds a shape, unclipped, to each tile that its box meets. False for one that must be clipped. */
  addWhole(shape: number, x: number, y: number, size: number): boolean {
    const { tileSize, side } = this
    const reach = size / 2 + this.buffer
    const left = Math.floor((x - reach) / tileSize)
    const right = Math.floor((x + reach) / tileSize)
    const top = Math.floor((y - reach) / tileSize)
    const bottom = Math.floor((y + reach) / tileSize)
    const isInOneTile = left === right && top === bottom
    const isOnTheMap =
      Math.min(left, top) >= 0 && Math.max(right, bottom) < side
    if (!isOnTheMap || !(isInOneTile || size < UNCLIPPED_SHARE * tileSize))
      return false

    for (let column = left; column <= right; column++) {
      for (let row = top; row <= bottom; row++)
        this.tile(column, row).shapes.push(shape)
    }
    return true
  }

  addPieces(shape: number, paths: FlatPath[], areRings: boolean): void {
    this.slice(paths, areRings, 0, (columnPaths, column) =>
      this.slice(columnPaths, areRings, 1, (tilePaths, row) => {
        if (row < 0 || row >= this.side) return
        const turns = Math.floor(column / this.side)
        const shifted =
          turns === 0
            ? tilePaths
            : tilePaths.map(path =>
                path.map((value, at) =>
                  at & 1 ? value : value - turns * WORLD
                )
              )
        this.tile(column - turns * this.side, row).shapes.push({
          shape,
          paths: shifted
        })
      })
    )
  }

  /** Halves the paths along an axis again and again, so that each vertex is clipped few times. */
  private slice(
    paths: FlatPath[],
    areRings: boolean,
    axis: Axis,
    take: (paths: FlatPath[], index: number) => void
  ): void {
    const { tileSize, buffer } = this
    const split = (part: FlatPath[], first: number, last: number): void => {
      if (part.length === 0) return
      if (first === last) return take(part, first)
      const middle = Math.floor((first + last) / 2)
      for (const [from, to] of [
        [first, middle],
        [middle + 1, last]
      ] as const) {
        const band: Band = {
          axis,
          min: from * tileSize - buffer,
          max: (to + 1) * tileSize + buffer
        }
        split(clipPaths(part, areRings, band), from, to)
      }
    }
    const [least, most] = rangeAlong(
      paths.length === 1 ? paths[0]! : paths.flat(),
      axis
    )
    split(
      paths,
      Math.floor((least - buffer) / tileSize),
      Math.floor((most + buffer) / tileSize)
    )
  }

  private tile(column: number, row: number): TileContents {
    const key = column * this.side + row
    let tile = this.tiles.get(key)
    if (!tile) {
      tile = {
        column,
        row,
        shapes: [],
        pointCount: 0,
        lastPoint: -1,
        anchors: []
      }
      this.tiles.set(key, tile)
    }
    return tile
  }
}
