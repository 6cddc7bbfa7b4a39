import { createHash } from 'node:crypto'

/** Seeded, so that the same steps and faults come again. Only the timing of a kill cannot. */
export const createChance = (seed: string) => {
  let draws = 0
  let serial = 0
  const fraction = () =>
    createHash('sha256').update(`${seed}/${draws++}`).digest().readUInt32LE() /
    2 ** 32
  const below = (limit: number) => Math.floor(fraction() * limit)

  return {
    fraction,
    below,
    /** From 1 to `limit`, with each order of magnitude as likely. */
    spread: (limit: number) => Math.floor(limit ** fraction()),
    pick: <Item>(items: Item[]): Item => items[below(items.length)],
    serial: () => ++serial
  }
}

export type Chance = ReturnType<typeof createChance>
