import { throwIfCancelled } from '/libs/async/cancellable'
import { partOf, type WorkOptions } from '/libs/async/work'

/** Works through a list, reporting progress and stopping when cancelled. */
export const eachInTurn = async <Item, Result>(
  items: Item[],
  options: WorkOptions,
  work: (item: Item, options: WorkOptions) => Promise<Result>
): Promise<Result[]> => {
  const results: Result[] = []
  for (const [index, item] of items.entries()) {
    throwIfCancelled(options.signal)
    const part = partOf(
      options,
      index / items.length,
      (index + 1) / items.length
    )
    results.push(await work(item, part))
    part.onProgress?.(1)
  }
  return results
}
