import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import BetterSqlite from 'better-sqlite3'

import { loadSqlite } from '/engine/host/node/loadSqlite'
import { type ByteStore, openOnStore } from '/engine/host/storeVfs'

describe('a database on a byte store', () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'store-'))
  const file = path.join(folder, 'wal.sqlite')
  let fd: number
  const readable: ByteStore = {
    size: () => fs.fstatSync(fd).size,
    readInto: (target, offset) =>
      fs.readSync(fd, target, 0, target.length, offset)
  }

  beforeAll(() => {
    const db = new BetterSqlite(file)
    db.exec(
      'PRAGMA journal_mode = WAL; CREATE TABLE t(a); INSERT INTO t VALUES (1)'
    )
    db.close()
    fd = fs.openSync(file, 'r+')
  })
  afterAll(() => {
    fs.closeSync(fd)
    fs.rmSync(folder, { recursive: true })
  })

  it('reads a file left in WAL mode, and refuses to change it', async () => {
    const db = openOnStore(await loadSqlite(), readable)
    expect(db.selectValue('SELECT a FROM t')).toBe(1)
    expect(() => db.exec('DELETE FROM t')).toThrow('readonly')
    db.close()
  })

  it('commits and rolls back when the store is writable', async () => {
    const db = openOnStore(await loadSqlite(), {
      ...readable,
      write: (bytes, offset) => fs.writeSync(fd, bytes, 0, bytes.length, offset)
    })
    db.exec('INSERT INTO t VALUES (2); BEGIN; DELETE FROM t; ROLLBACK')
    db.close()
    const check = new BetterSqlite(file)
    expect(check.prepare('SELECT a FROM t').pluck().all()).toEqual([1, 2])
    check.close()
  })
})
