import { type DB, open } from '@op-engineering/op-sqlite'

import { cancellable, throwIfCancelled } from '/libs/async/cancellable'
import { nativePath } from '/libs/files/nativePath'
import { folderOf, nameOf } from '/libs/files/paths'

import type { Driver } from './backend'
import type { SqlRow, SqlValue } from './types'

const IDLE_READERS = 2

const rowsOf = async (
  db: DB,
  sql: string,
  params: SqlValue[]
): Promise<SqlRow[]> => {
  const { rawRows, columnNames } = await db.executeRaw(sql, params)
  return rawRows.map(values => {
    const row: SqlRow = {}
    columnNames.forEach((name, index) => {
      const value = values[index]
      row[name] =
        typeof value === 'object' && value !== null
          ? new Uint8Array(value as ArrayBuffer)
          : (value as SqlValue)
    })
    return row
  })
}

/** op-sqlite gives each connection a thread, so each scan takes a read-only one of its own. */
export const openNativeDriver = (path: string): Driver => {
  const place = { name: nameOf(path), location: nativePath(folderOf(path)) }
  const writer = open(place)
  const idleReaders: DB[] = []
  const scans = new Map<DB, Promise<unknown>>()
  let isClosed = false

  const openReader = (): DB => {
    const reader = open({ ...place, failOnCreate: true })
    reader.executeSync('PRAGMA query_only = ON')
    reader.executeSync('PRAGMA temp_store = MEMORY')
    reader.executeSync('PRAGMA busy_timeout = 2000')
    return reader
  }

  const release = (reader: DB): void => {
    scans.delete(reader)
    if (idleReaders.length < IDLE_READERS) idleReaders.push(reader)
    else reader.close()
  }

  const runAll: Driver['runAll'] = async statements => {
    for (const { sql, params } of statements)
      await writer.executeRaw(sql, params ?? [])
  }

  return {
    run: async (sql, params, before = []) => {
      await runAll(before)
      return rowsOf(writer, sql, params)
    },
    runAll,
    scan: async (sql, params, { signal } = {}) => {
      throwIfCancelled(signal)
      if (isClosed) throw new Error(`The database at ${path} is closed`)
      const reader = idleReaders.pop() ?? openReader()
      const rows = rowsOf(reader, sql, params).finally(() => release(reader))
      scans.set(reader, rows)
      return cancellable(rows, signal, () => {
        if (scans.get(reader) === rows) reader.interrupt()
      })
    },
    close: async () => {
      isClosed = true
      for (const reader of scans.keys()) reader.interrupt()
      await Promise.allSettled(scans.values())
      for (const reader of idleReaders.splice(0)) reader.close()
      writer.close()
    }
  }
}
