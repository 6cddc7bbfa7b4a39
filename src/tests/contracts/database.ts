import type { Database } from '/libs/database/types'

import { type Adapters, bytesOf, type Contract, outcomeOf } from './contract'

export const numbersAt = async (
  { databases }: Adapters,
  path: string
): Promise<Database> => {
  const db = await databases.open(path, { create: true })
  await db.batch([
    { sql: 'CREATE TABLE numbers (n INTEGER)' },
    { sql: 'INSERT INTO numbers VALUES (?)', params: [1] },
    { sql: 'INSERT INTO numbers VALUES (?)', params: [2] }
  ])
  return db
}

export const sumIn = async (db: Database): Promise<unknown> =>
  (await db.scan('SELECT sum(n) AS total FROM numbers'))[0]!.total

export const databaseContract: Contract = {
  'keeps each kind of value, and every digit of a large integer': {
    observe: async ({ databases }, folder) => {
      const db = await databases.open(`${folder}/a.sqlite`, { create: true })
      await db.query('CREATE TABLE t (a, b, c, d, e, f INTEGER, g INTEGER)')
      await db.query('INSERT INTO t VALUES (?, ?, ?, ?, ?, ?, ?)', [
        ...[null, 7, 1.5, 'Höhe 🌲', new Uint8Array([9, 0, 255]).subarray(1)],
        ...['9007199254740993', 3_000_000_000]
      ])
      const [row] = await db.query(
        'SELECT a, typeof(b) AS b, c, d, e, CAST(f AS TEXT) AS f, g FROM t'
      )
      return { ...row, e: [...(row!.e as Uint8Array)] }
    },
    expected: {
      a: null,
      b: 'integer',
      c: 1.5,
      d: 'Höhe 🌲',
      e: [0, 255],
      f: '9007199254740993',
      g: 3_000_000_000
    }
  },
  'commits durably, with a WAL, and has the R-tree': {
    observe: async (adapters, folder) => {
      const db = await numbersAt(adapters, `${folder}/a.sqlite`)
      await db.query('CREATE VIRTUAL TABLE r USING rtree(id, a, b)')
      return [
        await db.query('PRAGMA journal_mode'),
        await db.query('PRAGMA synchronous'),
        await db.query('INSERT INTO r VALUES (4, 0, 1) RETURNING id')
      ]
    },
    expected: [[{ journal_mode: 'wal' }], [{ synchronous: 2 }], [{ id: 4 }]]
  },
  'runs deferred statements in order, and fails the commit that carries a bad one':
    {
      observe: async (adapters, folder) => {
        const db = await numbersAt(adapters, `${folder}/a.sqlite`)
        const seen = await db.transaction(async tx => {
          tx.defer([{ sql: 'INSERT INTO numbers VALUES (10)' }])
          const rows = await tx.query('SELECT sum(n) AS n FROM numbers')
          tx.defer([{ sql: 'UPDATE numbers SET n = 2 * n' }])
          return rows
        })
        const outcome = await outcomeOf(
          db.transaction(async tx =>
            tx.defer([
              { sql: 'DELETE FROM numbers' },
              { sql: 'DELETE FROM missing' }
            ])
          )
        )
        return [seen, outcome, await sumIn(db)]
      },
      expected: [[{ n: 13 }], 'failed', 26]
    },
  'rolls back a failed transaction, whose rows no reader ever saw': {
    observe: async (adapters, folder) => {
      const db = await numbersAt(adapters, `${folder}/a.sqlite`)
      let seen: Promise<unknown[]> | undefined
      const outcome = await outcomeOf(
        db.transaction(async tx => {
          await tx.query('INSERT INTO numbers VALUES (100)')
          seen = Promise.all([
            sumIn(db),
            db.query('SELECT count(*) AS n FROM numbers')
          ])
          await tx.batch([{ sql: 'INSERT INTO missing VALUES (1)' }])
        })
      )
      return [outcome, await seen, await sumIn(db)]
    },
    expected: ['failed', [3, [{ n: 2 }]], 3]
  },
  'runs overlapping transactions one after the other': {
    observe: async (adapters, folder) => {
      const db = await numbersAt(adapters, `${folder}/a.sqlite`)
      const double = (): Promise<unknown> =>
        db.transaction(async tx => {
          const [row] = await tx.query('SELECT sum(n) AS n FROM numbers')
          await tx.query('INSERT INTO numbers VALUES (?)', [row!.n!])
        })
      await Promise.all([double(), double(), double()])
      return sumIn(db)
    },
    expected: 24
  },
  'lets no scan write, and drops a cancelled one': {
    observe: async (adapters, folder) => {
      const db = await numbersAt(adapters, `${folder}/a.sqlite`)
      const stop = new AbortController()
      const scan = outcomeOf(db.scan('SELECT 1', [], { signal: stop.signal }))
      stop.abort()
      return [
        await scan,
        await outcomeOf(db.scan('DELETE FROM numbers RETURNING n')),
        await sumIn(db)
      ]
    },
    expected: ['cancelled', 'failed', 3]
  },
  'shares a connection, reopens after a close, and creates only when asked': {
    observe: async (adapters, folder) => {
      const { databases } = adapters
      const path = `${folder}/a.sqlite`
      const missing = await outcomeOf(databases.open(path))
      const existed = await databases.exists(path)
      const db = await numbersAt(adapters, path)
      const isShared = db === (await databases.open(path))
      void db.close()
      return [
        missing,
        existed,
        isShared,
        await sumIn(await databases.open(path))
      ]
    },
    expected: ['failed', false, true, 3]
  },
  'takes saves while frozen': {
    observe: async (adapters, folder) => {
      const path = `${folder}/a.sqlite`
      const db = await numbersAt(adapters, path)
      await adapters.databases.whileFrozen(path, () =>
        db.transaction(tx => tx.query('INSERT INTO numbers VALUES (10)'))
      )
      return sumIn(db)
    },
    expected: 13
  },
  'copies and exports every commit, as one file that needs no WAL': {
    observe: async (adapters, folder) => {
      const { databases, files } = adapters
      const db = await numbersAt(adapters, `${folder}/a.gpkg`)
      await databases.copy(`${folder}/a.gpkg`, `${folder}/b.gpkg`)
      await db.query('INSERT INTO numbers VALUES (10)')
      await databases.exportFile(`${folder}/a.gpkg`, `${folder}/out/x.gpkg`)
      await databases.importFile(`${folder}/out/x.gpkg`, `${folder}/c.gpkg`)
      const header = await files.read(`${folder}/out/x.gpkg`)
      return [
        await sumIn(await databases.open(`${folder}/b.gpkg`)),
        await sumIn(await databases.open(`${folder}/c.gpkg`)),
        await files.list(`${folder}/out`),
        [header[18], header[19]]
      ]
    },
    expected: [3, 13, [{ name: 'x.gpkg', isFolder: false }], [1, 1]]
  },
  'puts nothing in the place of a database, and keeps no bad import': {
    observe: async (adapters, folder) => {
      const { databases, files } = adapters
      const db = await numbersAt(adapters, `${folder}/a.gpkg`)
      await files.write(`${folder}/junk`, bytesOf('not SQLite'.repeat(200)))
      const importTo = (name: string): Promise<string> =>
        outcomeOf(databases.importFile(`${folder}/junk`, `${folder}/${name}`))
      return [
        await importTo('a.gpkg'),
        await sumIn(db),
        await importTo('b.gpkg'),
        await databases.exists(`${folder}/b.gpkg`)
      ]
    },
    expected: ['failed', 3, 'failed', false]
  },
  'removes the databases under a folder and nothing else': {
    observe: async (adapters, folder) => {
      const { databases, files } = adapters
      await numbersAt(adapters, `${folder}/p/layers/a.gpkg`)
      await numbersAt(adapters, `${folder}/p2/b.gpkg`)
      await files.write(`${folder}/p/photo.jpg`, bytesOf('x'))
      await databases.remove(`${folder}/p/photo.jpg`)
      await databases.remove(`${folder}/p`)
      return [
        await files.list(`${folder}/p/layers`),
        await files.size(`${folder}/p`),
        await databases.exists(`${folder}/p2/b.gpkg`),
        await sumIn(await numbersAt(adapters, `${folder}/p/layers/a.gpkg`))
      ]
    },
    expected: [[], 1, true, 3]
  }
}

const ENDLESS = `WITH RECURSIVE c(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM c)
  SELECT count(*) FROM c`

/** Node's SQLite runs on the calling thread and cannot be interrupted, so Jest leaves these out. */
export const slowScanContract: Contract = {
  'saves during an endless scan, and scans again once that is cancelled': {
    observe: async (adapters, folder) => {
      const db = await numbersAt(adapters, `${folder}/a.sqlite`)
      const stop = new AbortController()
      const scan = outcomeOf(db.scan(ENDLESS, [], { signal: stop.signal }))
      for (const n of [10, 20, 30]) {
        await new Promise(resolve => setTimeout(resolve, 80))
        await db.transaction(tx =>
          tx.query(`INSERT INTO numbers VALUES (${n})`)
        )
      }
      stop.abort()
      // A save or a cancel may come at any moment of a scan's start.
      for (let wait = 0; wait < 12; wait++) {
        const early = new AbortController()
        void outcomeOf(db.scan(ENDLESS, [], { signal: early.signal }))
        await new Promise(resolve => setTimeout(resolve, wait))
        if (wait % 2) await db.query('SELECT 1')
        early.abort()
        await sumIn(db)
      }
      return [await scan, await sumIn(db)]
    },
    expected: ['cancelled', 63]
  },
  'finishes a scan under steady writes, by asking for less each time it gives way':
    {
      observe: async (adapters, folder) => {
        const db = await numbersAt(adapters, `${folder}/a.sqlite`)
        const writes = setInterval(
          () =>
            void db.transaction(tx =>
              tx.query('INSERT INTO numbers VALUES (0)')
            ),
          200
        )
        const counted = await db.scan(
          'WITH RECURSIVE c(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM c LIMIT ?) SELECT count(*) AS n FROM c',
          [-1],
          { retryWith: () => [5] }
        )
        clearInterval(writes)
        return counted
      },
      expected: [{ n: 5 }]
    }
}
