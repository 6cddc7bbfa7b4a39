import { isGeographic, type Transform, transformFor } from '/geo/crs/transform'
import { mercatorX, mercatorY } from '/geo/drawing/mercator'
import type { Crs } from '/geo/types'

/** Cells from large to small, in metres or feet. */
const CELL_SIZES = [2048, 512]
const DEGREES_PER_METRE = 1e-5
/** A cell costs five exact positions, so it is made only where more than that are asked for. */
const ASKS_BEFORE_FITTING = 6
/** In world widths: about 20 cm. */
const TOLERANCE = 5e-9
const MAX_CELLS = 500_000

const STEPS_PER_DEGREE = 256
const yTable = new Float64Array(180 * STEPS_PER_DEGREE + 1)

const yAtStep = (step: number): number =>
  (yTable[step] ||= mercatorY(step / STEPS_PER_DEGREE - 90))

/** Between the steps of a table, which spares a logarithm and, below 80°, is good to 3 cm on the ground. */
const nearbyY = (lat: number): number => {
  if (!(Math.abs(lat) < 80)) return mercatorY(lat)
  const steps = (lat + 90) * STEPS_PER_DEGREE
  const step = steps | 0
  const below = yAtStep(step)
  return below + (steps - step) * (yAtStep(step + 1) - below)
}

/** x then y at the corners 00, 10, 01 and 11. */
type Corners = Float64Array
/** A count of asks, until the cell is fitted or found too curved. */
type Cell = Corners | number | 'curved'

/**
 * From a layer's CRS to Web Mercator, from 0 to 1. proj4 takes microseconds a vertex, so where
 * vertices are dense it is called at the corners of cells and the rest is interpolated.
 */
export class Projector {
  /** The last result. They are NaN for a position that the CRS cannot place. */
  x = 0
  y = 0
  /** True where longitudes are stored, which do not jump at the antimeridian unless meant to. */
  readonly isIdentity: boolean

  private readonly transform: Transform
  private readonly grids: { size: number; cells: Map<number, Cell> }[]

  constructor(crs: Crs) {
    this.transform = transformFor(crs)
    this.isIdentity = this.transform.isIdentity
    const unit = isGeographic(crs) ? DEGREES_PER_METRE : 1
    this.grids = CELL_SIZES.map(size => ({
      size: size * unit,
      cells: new Map()
    }))
  }

  project(x: number, y: number): void {
    if (this.isIdentity) return this.setDegrees(x, y)

    for (const { size, cells } of this.grids) {
      const column = Math.floor(x / size)
      const row = Math.floor(y / size)
      const key = column * 2 ** 17 + row
      let cell = cells.get(key) ?? 0
      if (typeof cell === 'number' && cells.size < MAX_CELLS) {
        cell =
          cell < ASKS_BEFORE_FITTING
            ? cell + 1
            : this.fit(column * size, row * size, size)
        cells.set(key, cell)
      }
      if (typeof cell === 'number') break
      if (cell !== 'curved')
        return this.interpolate(cell, x / size - column, y / size - row)
    }
    this.projectExactly(x, y)
  }

  private setDegrees(lon: number, lat: number): void {
    this.x = mercatorX(lon)
    this.y = nearbyY(lat)
  }

  private projectExactly(x: number, y: number): void {
    if (!Number.isFinite(x + y)) return this.setDegrees(NaN, NaN)
    const [lon, lat] = this.transform.toWgs84([x, y])
    this.setDegrees(lon!, lat!)
  }

  private interpolate(corners: Corners, across: number, up: number): void {
    const both = across * up
    const neither = 1 - across - up + both
    this.x =
      corners[0]! * neither +
      corners[2]! * (across - both) +
      corners[4]! * (up - both) +
      corners[6]! * both
    this.y =
      corners[1]! * neither +
      corners[3]! * (across - both) +
      corners[5]! * (up - both) +
      corners[7]! * both
  }

  private fit(left: number, bottom: number, size: number): Cell {
    const corners = new Float64Array(8)
    for (let corner = 0; corner < 4; corner++) {
      this.projectExactly(
        left + size * (corner & 1),
        bottom + size * (corner >> 1)
      )
      corners.set([this.x, this.y], 2 * corner)
    }
    // Checked on an edge: in the middle, a conformal map's two curvatures cancel.
    this.projectExactly(left + size / 2, bottom)
    const { x, y } = this
    this.interpolate(corners, 0.5, 0)
    const sideways =
      Math.abs(corners[0]! - corners[6]!) + Math.abs(corners[2]! - corners[4]!)
    return Math.hypot(this.x - x, this.y - y) < TOLERANCE && sideways < 0.1
      ? corners
      : 'curved'
  }
}
