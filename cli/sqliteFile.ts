import fs from 'node:fs'

import { loadSqlite } from '/engine/host/node/loadSqlite'
import { openOnStore } from '/engine/host/storeVfs'
import type { MbtilesQuery } from '/geo/tiles/mbtiles'

export const readSqliteFile = async <Result>(
  file: string,
  work: (query: MbtilesQuery) => Promise<Result>
): Promise<Result> => {
  const sqlite = await loadSqlite()
  const fd = fs.openSync(file, 'r')
  try {
    const db = openOnStore(sqlite, {
      size: () => fs.fstatSync(fd).size,
      readInto: (target, offset) =>
        fs.readSync(fd, target, 0, target.length, offset)
    })
    return await work(
      async <Row>(sql: string) => db.selectObjects(sql) as Row[]
    ).finally(() => db.close())
  } finally {
    fs.closeSync(fd)
  }
}
