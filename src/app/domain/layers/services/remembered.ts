import type { Database } from '/libs/database/types'

type Read<Result> = (db: Database) => Promise<Result>

const results = new WeakMap<Database, Map<Read<unknown>, Promise<unknown>>>()

export const forgetReads = (db: Database): void => void results.delete(db)

/** Reads a layer's file again only after a transaction on it, so that a change to one layer costs nothing in the others. */
export const remembered =
  <Result>(read: Read<Result>): Read<Result> =>
  db => {
    const known = results.get(db) ?? new Map<Read<unknown>, Promise<unknown>>()
    results.set(db, known)
    if (!known.has(read)) {
      const result = read(db)
      known.set(read, result)
      result.catch(() => known.delete(read))
    }
    return known.get(read) as Promise<Result>
  }
