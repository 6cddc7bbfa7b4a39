import { release } from '/engine/formats/release'
import type { FlatPath } from '/geo/drawing/flatPaths'
import { WORLD, wrapUnits } from '/geo/drawing/worldUnits'

import { IntList } from './IntList'

/** The geometry types of a vector tile. */
export const POINT = 1
export const LINE = 2
export const POLYGON = 3
export type ShapeKind = typeof POINT | typeof LINE | typeof POLYGON

const KIND_BITS = 3
const MAIN_PART = 4

export interface ExpectedSize {
  featureCount?: number
  vertexCount?: number
}

/**
 * A whole layer in world units, in flat arrays. A shape is one part of a feature, so that the
 * small islands of a large feature become dots of their own.
 */
export class Shapes {
  featureCount = 0
  largestSize = 0
  /** By feature. */
  readonly ids: IntList
  /** The rest are by shape: its feature, the centre of its box and the box's longer side. */
  readonly features: IntList
  readonly x: IntList
  readonly y: IntList
  readonly sizes: IntList

  private readonly flags: IntList
  private readonly lastPaths: IntList
  private readonly pathEnds: IntList
  private readonly ordinates: IntList
  private mainPart = -1

  constructor({ featureCount, vertexCount }: ExpectedSize = {}) {
    this.ids = new IntList(featureCount)
    this.features = new IntList(featureCount)
    this.x = new IntList(featureCount)
    this.y = new IntList(featureCount)
    this.sizes = new IntList(featureCount)
    this.flags = new IntList(featureCount)
    this.lastPaths = new IntList(featureCount)
    this.pathEnds = new IntList(featureCount)
    this.ordinates = new IntList(vertexCount && 2 * vertexCount)
  }

  get length(): number {
    return this.sizes.length
  }

  addPoint(x: number, y: number): void {
    this.addShape(POINT, x, y, 0)
  }

  addVertex(x: number, y: number): void {
    this.ordinates.push(x)
    this.ordinates.push(y)
  }

  endPath(): void {
    const { length } = this.ordinates
    if (length > this.pathStart(this.pathEnds.length))
      this.pathEnds.push(length)
  }

  /** Takes the paths since the last shape. */
  endShape(kind: ShapeKind): void {
    const { values, length: end } = this.ordinates
    const start = this.pathStart(this.firstPath(this.length))
    if (start === end) return

    let left = values[start]!
    let top = values[start + 1]!
    let right = left
    let bottom = top
    for (let at = start + 2; at < end; at += 2) {
      left = Math.min(left, values[at]!)
      right = Math.max(right, values[at]!)
      top = Math.min(top, values[at + 1]!)
      bottom = Math.max(bottom, values[at + 1]!)
    }
    const x = Math.floor((left + right) / 2)
    const shift = wrapUnits(x) - x
    if (shift !== 0)
      for (let at = start; at < end; at += 2) values[at]! += shift

    const size = Math.min(Math.max(right - left, bottom - top), 2 * WORLD - 1)
    this.largestSize = Math.max(this.largestSize, size)
    this.addShape(kind, x, (top + bottom) >> 1, size)
  }

  /** Takes the shapes since the last feature. False if there were none, so that it is not counted. */
  endFeature(id: number): boolean {
    if (this.mainPart < 0) return false
    this.flags.values[this.mainPart]! |= MAIN_PART
    this.mainPart = -1
    this.ids.push(id)
    this.featureCount++
    return true
  }

  kindOf(shape: number): ShapeKind {
    return (this.flags.values[shape]! & KIND_BITS) as ShapeKind
  }

  /** A feature's largest part, which stands for it in labels, clusters and heatmaps. */
  isMainPart(shape: number): boolean {
    return (this.flags.values[shape]! & MAIN_PART) !== 0
  }

  idOf(shape: number): number {
    return this.ids.values[this.features.values[shape]!]!
  }

  vertexCountOf(shape: number): number {
    const start = this.pathStart(this.firstPath(shape))
    return Math.max(1, (this.pathStart(this.firstPath(shape + 1)) - start) / 2)
  }

  get vertexCount(): number {
    return this.ordinates.length / 2 + this.length - this.pathEnds.length
  }

  /** Without the vertices that are within `spacing` of the one before, apart from the last. */
  pathsOf(shape: number, spacing: number): FlatPath[] {
    const { values } = this.ordinates
    const paths: FlatPath[] = []
    for (
      let index = this.firstPath(shape);
      index < this.firstPath(shape + 1);
      index++
    ) {
      const start = this.pathStart(index)
      const last = this.pathStart(index + 1) - 2
      let x = values[start]!
      let y = values[start + 1]!
      const path = [x, y]
      for (let at = start + 2; at <= last; at += 2) {
        const step = Math.abs(values[at]! - x) + Math.abs(values[at + 1]! - y)
        if (step < spacing && at < last) continue
        x = values[at]!
        y = values[at + 1]!
        path.push(x, y)
      }
      paths.push(path)
    }
    return paths
  }

  /** Nothing can be read afterwards. */
  release(): void {
    for (const list of Object.values(this))
      if (list instanceof IntList) release(list.values)
  }

  private addShape(kind: ShapeKind, x: number, y: number, size: number): void {
    if (this.mainPart < 0 || size > this.sizes.values[this.mainPart]!) {
      this.mainPart = this.length
    }
    this.features.push(this.featureCount)
    this.flags.push(kind)
    this.x.push(wrapUnits(x))
    this.y.push(y)
    this.sizes.push(size)
    this.lastPaths.push(this.pathEnds.length)
  }

  private firstPath(shape: number): number {
    return shape === 0 ? 0 : this.lastPaths.values[shape - 1]!
  }

  private pathStart(path: number): number {
    return path === 0 ? 0 : this.pathEnds.values[path - 1]!
  }
}
