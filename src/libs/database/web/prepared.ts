import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm'
import QuickLRU from 'quick-lru'

const KEPT_STATEMENTS = 48

type Kept = QuickLRU<string, PreparedStatement>

/** Closing a database finalizes its statements. */
const keptByDatabase = new WeakMap<Database, Kept>()

const keptFor = (db: Database): Kept => {
  const kept: Kept =
    keptByDatabase.get(db) ??
    new QuickLRU({
      maxSize: KEPT_STATEMENTS,
      onEviction: (_, statement) => void statement.finalize()
    })
  keptByDatabase.set(db, kept)
  return kept
}

/** Compiling a save's statements takes longer than running them, so recent ones are kept. */
export const withPrepared = <Result>(
  db: Database,
  sql: string,
  work: (statement: PreparedStatement) => Result
): Result => {
  const kept = keptFor(db)
  const statement = kept.peek(sql) ?? db.prepare(sql)
  kept.delete(sql)
  try {
    const result = work(statement)
    // Some PRAGMAs do their work while they are compiled.
    if (/^\s*PRAGMA/i.test(sql)) statement.finalize()
    else kept.set(sql, statement.reset(true))
    return result
  } catch (error) {
    statement.finalize()
    throw error
  }
}
