import type { Sort } from '/app/domain/table/models/TableView'

import {
  type IdList,
  parseIds,
  type RowOrder,
  sortedIdsSql,
  sortIds,
  stretchOf
} from './rowOrder'
import { scanBatches } from './scanInParts'
import type { Rows } from './scanRows'

const ROWS_PER_BLOCK = 32

/** Finds any stretch of the order by sorting a few thousand rows. */
export interface WholeOrder {
  readStretch: (
    start: number,
    count: number,
    signal?: AbortSignal
  ) => Promise<RowOrder>
  /** Undefined for a row that is not among these. */
  findPlace: (id: number) => Promise<number | undefined>
}

/**
 * Sorts each batch of rows into a run, cuts the runs into blocks, and sorts the blocks by their first
 * rows. Block number `n` then starts at place `n * ROWS_PER_BLOCK`, or at most one block a run sooner.
 */
export const readWholeOrder = async (
  rows: Rows,
  sort: Sort | null
): Promise<WholeOrder> => {
  const runs: number[][] = []
  const runByHead = new Map<number, number>()
  await scanBatches<IdList>(
    rows,
    from => sortedIdsSql(from, sort),
    list => {
      const run = parseIds(list)
      for (let at = 0; at < run.length; at += ROWS_PER_BLOCK)
        runByHead.set(run[at] as number, runs.length)
      runs.push(run)
    }
  )
  const heads = await sortIds(rows, sort, [...runByHead.keys()])
  const runOfBlock = heads.map(head => runByHead.get(head) as number)
  const total = runs.reduce((sum, run) => sum + run.length, 0)

  /** How many rows of each run the first blocks hold, at most. */
  const reachOf = (blocks: number): number[] => {
    const reach = runs.map(() => 0)
    for (const run of runOfBlock.slice(0, blocks))
      reach[run] = (reach[run] as number) + ROWS_PER_BLOCK
    return reach
  }

  const readStretch: WholeOrder['readStretch'] = async (
    start,
    count,
    signal
  ) => {
    // Of the blocks that start before the stretch, only each run's last can reach into it.
    const skipped = reachOf(Math.floor(start / ROWS_PER_BLOCK)).map(reach =>
      Math.max(0, reach - ROWS_PER_BLOCK)
    )
    const ends = reachOf(
      Math.ceil((start + count) / ROWS_PER_BLOCK) + runs.length
    )
    const near = runs.flatMap((run, at) => run.slice(skipped[at], ends[at]))
    const offset = skipped.reduce((rest, rowCount) => rest - rowCount, start)
    const sorted = await sortIds({ ...rows, signal }, sort, near)
    return stretchOf(sorted.slice(offset, offset + count), start, total)
  }

  const findPlace: WholeOrder['findPlace'] = async id => {
    if (!runs.some(run => run.includes(id))) return undefined
    const block = (
      await sortIds({ layer: rows.layer }, sort, [...heads, id])
    ).indexOf(id)
    const start = Math.max(0, block - runs.length) * ROWS_PER_BLOCK
    return (await readStretch(start, runs.length * ROWS_PER_BLOCK + 1)).placeOf(
      id
    )
  }

  return { readStretch, findPlace }
}
