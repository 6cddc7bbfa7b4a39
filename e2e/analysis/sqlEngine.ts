import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

import BetterSqlite from 'better-sqlite3'
import esbuild from 'esbuild'

import type * as NodeHost from '../../src/engine/host/node/runJobInNode'
import { SAMPLES } from '../files/support'

const ROOT = path.resolve(import.meta.dirname, '../..')

const loadEngine = async (): Promise<typeof NodeHost> => {
  const outfile = path.join(ROOT, `.cache/e2e/engine-${process.pid}.mjs`)
  await esbuild.build({
    entryPoints: [path.join(ROOT, 'src/engine/host/node/runJobInNode.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['@sqlite.org/sqlite-wasm'],
    banner: {
      js: "import { createRequire as requireFor } from 'node:module'; const require = requireFor(import.meta.url);"
    }
  })
  return import(pathToFileURL(outfile).href).finally(() => rmSync(outfile))
}

/** The app's SQL engine in Node, over the first layer of each of these sample folders. */
export const startSqlEngine = async (samples: Record<string, string>) => {
  const { runJobInNode } = await loadEngine()
  const options = { folder: mkdtempSync(path.join(os.tmpdir(), 'gismap-sql-')) }
  const tables = []
  for (const [name, sample] of Object.entries(samples)) {
    const files = readdirSync(path.join(SAMPLES, sample)).map(file => ({
      name: file,
      path: path.join(SAMPLES, sample, file)
    }))
    const params = { withoutPictures: true }
    const { layers } = await runJobInNode(
      'importLayers',
      files,
      params,
      options
    )
    tables.push({ ...layers[0], name, fields: [] })
  }
  const files = tables.map(({ name, database }) => ({
    name,
    path: database.path
  }))
  const params = { tables }
  const run = (sql: string) =>
    runJobInNode('runSql', files, { ...params, sql }, options)

  return {
    systems: async () => (await run('SELECT 1')).systems,
    rows: async (sql: string) => {
      const { database } = await run(sql)
      const db = new BetterSqlite(database.path)
      const rows = db.prepare('SELECT * FROM result').raw().all()
      db.close()
      return rows as (number | string | null)[][]
    },
    stop: () => rmSync(options.folder, { recursive: true, force: true })
  }
}
