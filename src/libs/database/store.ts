import { createQueue } from '/libs/async/queue'
import { isWithin } from '/libs/files/paths'

import type { Backend } from './backend'
import { type Connection, prepareConnection } from './connection'
import type { DatabaseStore } from './types'

export const createDatabaseStore = (backend: Backend): DatabaseStore => {
  const connections = new Map<string, Connection>()
  // Opening, closing and deleting take turns, so no file ever has two writers.
  const inTurn = createQueue()
  const closing = new Map<string, Promise<void>>()

  const close = (path: string, connection: Connection): Promise<void> => {
    connections.delete(path)
    const closed = connection.close().finally(() => closing.delete(path))
    closing.set(path, closed)
    return closed
  }

  const connect = async (path: string): Promise<Connection> => {
    const inner = await prepareConnection(await backend.connect(path))
    const connection: Connection = {
      ...inner,
      close: async () => {
        if (connections.get(path) === connection) await close(path, inner)
      }
    }
    connections.set(path, connection)
    return connection
  }

  const open = async (
    path: string,
    { create = false } = {}
  ): Promise<Connection> =>
    connections.get(path) ??
    inTurn(async () => {
      await closing.get(path)
      const known = connections.get(path)
      if (known) return known
      if (!create && !(await backend.exists(path)))
        throw new Error(`There is no database at ${path}`)
      return connect(path)
    })

  const closeWithin = async (folder: string): Promise<void> => {
    for (const [path, connection] of [...connections])
      if (isWithin(path, folder)) await connection.close()
    for (const [path, closed] of [...closing])
      if (isWithin(path, folder)) await closed
  }

  const remove: DatabaseStore['remove'] = async path => {
    // A frozen database may take seconds to close, and others must open meanwhile.
    await closeWithin(path)
    await inTurn(async () => {
      await closeWithin(path)
      await backend.remove(path)
    })
  }

  const whileFrozen: DatabaseStore['whileFrozen'] = async (path, use) =>
    (await open(path)).whileFrozen(use)

  /** The file systems offer no fsync, but a commit and a checkpoint make SQLite flush the file. */
  const makeDurable = async (path: string): Promise<void> => {
    const connection = await open(path)
    const [row] = await connection.query('PRAGMA user_version')
    await connection.query(`PRAGMA user_version = ${Number(row?.user_version)}`)
    await connection.query('PRAGMA wal_checkpoint(PASSIVE)')
  }

  const place = async (
    path: string,
    write: () => Promise<void>
  ): Promise<void> => {
    if (await backend.exists(path))
      throw new Error(`There is already a database at ${path}`)
    try {
      await write()
      await makeDurable(path)
    } catch (error) {
      await remove(path)
      throw error
    }
  }

  return {
    open,
    remove,
    whileFrozen,
    exists: backend.exists,
    adopt: async (stagedPath, path) => {
      await closeWithin(stagedPath)
      await place(path, () => backend.move(stagedPath, path))
    },
    copy: (path, toPath) =>
      place(toPath, () => whileFrozen(path, () => backend.copy(path, toPath))),
    exportFile: (path, filePath) =>
      whileFrozen(path, () => backend.toPlainFile(path, filePath)),
    importFile: (filePath, path) =>
      place(path, () => backend.fromPlainFile(filePath, path))
  }
}
