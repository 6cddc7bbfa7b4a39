import type { Block, Level } from './types'

/** Positions among the raster's own pixels. NaN is nowhere. */
export interface Places {
  columns: Float64Array
  rows: Float64Array
}

/** A start and an end among the places, then the next such pair. */
export type Runs = number[]

const MOST_AT_ONCE = 6
const MOST_BYTES_AT_ONCE = 64e6

export const emptyPlaces = (count: number): Places => ({
  columns: new Float64Array(count).fill(NaN),
  rows: new Float64Array(count)
})

/** Rows of places, where the first is at `left` and `top` and the next ones `step` further. */
export const gridPlaces = (
  [left, top]: number[],
  [width, height]: number[],
  [across, down]: number[]
): Places => {
  const places = emptyPlaces(width! * height!)
  for (let row = 0, at = 0; row < height!; row++) {
    for (let column = 0; column < width!; column++, at++) {
      places.columns[at] = left! + column * across!
      places.rows[at] = top! + row * down!
    }
  }
  return places
}

/** For each place, its column and row within its block; and for each block, its places. */
const sortIntoBlocks = (
  { scale, shift, blockWidth, blockHeight, ...level }: Level,
  { width, height }: { width: number; height: number },
  { columns, rows }: Places
): { within: Int32Array; blocks: Map<number, Runs>; across: number } => {
  const across = Math.ceil(level.width / blockWidth)
  const within = new Int32Array(2 * columns.length)
  const blocks = new Map<number, Runs>()
  const [scaleX, scaleY] = scale
  const [shiftX, shiftY] = shift
  const [lastX, lastY] = [level.width - 1, level.height - 1]
  // Of the block that the open run is in.
  let runs: Runs | null = null
  let left = 0
  let top = 0
  for (let at = 0; at < columns.length; at++) {
    const column = columns[at]!
    const row = rows[at]!
    if (!(column >= 0 && column < width && row >= 0 && row < height)) {
      runs?.push(at)
      runs = null
      continue
    }
    const x = Math.min((column * scaleX + shiftX) | 0, lastX)
    const y = Math.min((row * scaleY + shiftY) | 0, lastY)
    const isInBlock =
      x >= left && x < left + blockWidth && y >= top && y < top + blockHeight
    if (!runs || !isInBlock) {
      runs?.push(at)
      left = x - (x % blockWidth)
      top = y - (y % blockHeight)
      const block = (top / blockHeight) * across + left / blockWidth
      runs = blocks.get(block) ?? []
      blocks.set(block, runs)
      runs.push(at)
    }
    within[2 * at] = x - left
    within[2 * at + 1] = y - top
  }
  runs?.push(columns.length)
  return { within, blocks, across }
}

const copyRuns = (
  { values, start, columnStep, rowStep }: Block,
  within: Int32Array,
  runs: Runs,
  target: Float64Array
): void => {
  for (let run = 0; run < runs.length; run += 2) {
    for (let at = runs[run]!, end = runs[run + 1]!; at < end; at++) {
      target[at] =
        values[
          start + within[2 * at]! * columnStep + within[2 * at + 1]! * rowStep
        ]!
    }
  }
}

/**
 * The stored values nearest to each place, for each band; NaN outside. Only the blocks that hold a
 * place are read. `onFailure` hears of one that cannot be, and may throw.
 */
export const samplePlaces = async (
  level: Level,
  size: { width: number; height: number },
  places: Places,
  bands: number[],
  onFailure?: (error: unknown, runs: Runs) => void
): Promise<Float64Array[]> => {
  const { within, blocks, across } = sortIntoBlocks(level, size, places)
  const samples = bands.map(() =>
    new Float64Array(places.columns.length).fill(NaN)
  )
  const copy = async (id: number, runs: Runs): Promise<void> => {
    for (const [index, band] of bands.entries()) {
      const block = await level.readBlock(
        id % across,
        Math.floor(id / across),
        band
      )
      if (block) copyRuns(block, within, runs, samples[index]!)
    }
  }

  const waiting = blocks.entries()
  const work = async (): Promise<void> => {
    for (const [id, runs] of waiting) {
      await copy(id, runs).catch((error: unknown) => {
        if (!onFailure) throw error
        onFailure(error, runs)
      })
    }
  }
  const atOnce = Math.ceil(MOST_BYTES_AT_ONCE / level.blockBytes)
  // A read that outlived a failed job would find its files closed.
  const outcomes = await Promise.allSettled(
    Array.from({ length: Math.min(MOST_AT_ONCE, atOnce) || 1 }, work)
  )
  for (const outcome of outcomes)
    if (outcome.status === 'rejected') throw outcome.reason
  return samples
}
