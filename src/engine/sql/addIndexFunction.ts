import type { Database } from '@sqlite.org/sqlite-wasm'

import { rawSqlite } from '/engine/formats/rawSqlite'
import { INDEX_FUNCTION } from '/engine/jobs/types/sqlFunctions'
import type { Callbacks } from '/engine/sql/Callbacks'
import type { IndexLookup } from '/engine/sql/indexLookup'

const SCHEMA = 'CREATE TABLE x(id, layer HIDDEN, geom HIDDEN, metres HIDDEN)'
/** Holds a `sqlite3_vtab` or a `sqlite3_vtab_cursor`, which SQLite fills in. */
const STRUCT_BYTES = 16

/** The package's types leave out the members of `sqlite3_index_info`. */
interface IndexInfo {
  $nConstraint: number
  $estimatedCost: number
  nthConstraint: (n: number) => { $iColumn: number; $usable: number }
  nthConstraintUsage: (n: number) => { $argvIndex: number; $omit: number }
  dispose: () => void
}

/** A table-valued function, which in SQLite is a virtual table whose hidden columns are the arguments. */
export const addIndexFunction = (
  db: Database,
  lookUp: IndexLookup,
  callbacks: Callbacks
): void => {
  const { capi, wasm } = callbacks.sqlite
  const raw = rawSqlite(callbacks.sqlite)
  const cursors = new Map<number, { ids: number[]; at: number }>()

  const allocate = (out: number): number => {
    const pointer = wasm.alloc(STRUCT_BYTES)
    wasm.heap8u().fill(0, pointer, pointer + STRUCT_BYTES)
    wasm.pokePtr(out, pointer)
    return capi.SQLITE_OK
  }
  const free = (pointer: number): number => {
    cursors.delete(pointer)
    wasm.dealloc(pointer)
    return capi.SQLITE_OK
  }
  const idAt = (cursor: number): number | undefined => {
    const { ids, at } = cursors.get(cursor)!
    return ids[at]
  }
  const plan = (pointer: number): number => {
    const info = new capi.sqlite3_index_info(pointer) as unknown as IndexInfo
    let isUsable = true
    for (let at = 0; at < info.$nConstraint; at++) {
      const { $iColumn, $usable } = info.nthConstraint(at)
      if ($iColumn < 1) continue
      isUsable &&= $usable !== 0
      Object.assign(info.nthConstraintUsage(at), {
        $argvIndex: $iColumn,
        $omit: 1
      })
    }
    info.$estimatedCost = 10
    info.dispose()
    return isUsable ? capi.SQLITE_OK : capi.SQLITE_CONSTRAINT
  }

  const methods: Record<string, (...args: number[]) => number> = {
    xConnect: (connection, _aux, _count, _args, out) =>
      capi.sqlite3_declare_vtab(connection, SCHEMA) || allocate(out),
    xBestIndex: (_table, info) => plan(info),
    xDisconnect: free,
    xOpen: (_table, out) => allocate(out),
    xClose: free,
    xFilter: (cursor, _plan, _planText, count, pointers) => {
      try {
        const ids = lookUp(callbacks.readArguments(count, pointers))
        cursors.set(cursor, { ids, at: 0 })
        return capi.SQLITE_OK
      } catch (error) {
        callbacks.failure ??= error
        return capi.SQLITE_ERROR
      }
    },
    xNext: cursor => (cursors.get(cursor)!.at++, capi.SQLITE_OK),
    xEof: cursor => Number(idAt(cursor) === undefined),
    xColumn: (cursor, context, column) => {
      if (column === 0) raw.sqlite3_result_int64(context, BigInt(idAt(cursor)!))
      return capi.SQLITE_OK
    },
    xRowid: (cursor, out) => {
      wasm.poke64(out, BigInt(idAt(cursor)!))
      return capi.SQLITE_OK
    }
  }

  const module = new capi.sqlite3_module()
  callbacks.onEnd(() => module.dispose())
  module.installMethods(methods)
  db.checkRc(capi.sqlite3_create_module(db, INDEX_FUNCTION, module.pointer!, 0))
}
