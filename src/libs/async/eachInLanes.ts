import { throwIfCancelled } from '/libs/async/cancellable'
import type { WorkOptions } from '/libs/async/work'

/** Enough to hide the wait for each file call, and few enough for as many photos in memory. */
const LANES = 6

/** For many small, independent pieces of file work. It fails only once every piece that began has ended. */
export const eachInLanes = async <Item, Result>(
  items: Item[],
  { signal, onProgress }: WorkOptions,
  work: (item: Item) => Promise<Result>
): Promise<Result[]> => {
  const results: Result[] = []
  const failures: unknown[] = []
  const waiting = items.entries()
  let done = 0
  const lane = async (): Promise<void> => {
    for (const [index, item] of waiting) {
      if (failures.length > 0) return
      throwIfCancelled(signal)
      results[index] = await work(item)
      done++
      onProgress?.(done / items.length)
    }
  }
  await Promise.all(
    Array.from({ length: LANES }, () =>
      lane().catch((error: unknown) => failures.push(error))
    )
  )
  if (failures.length > 0) throw failures[0]
  return results
}
