import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import BetterSqlite from 'better-sqlite3'

import { runJobInNode } from '/engine/host/node/runJobInNode'
import type { JobFile } from '/engine/jobs/types'
import type {
  ImportedLayer,
  InspectedSource,
  ReadOptions
} from '/engine/jobs/types/importing'
import { decodeGeometry } from '/geo/gpkg/blob'
import type { Geometry } from '/geo/types'
import { errorText } from '/locales/translate'

/** Content by file name. */
export type TestFiles = Record<string, string | Uint8Array>

export interface ReadLayer extends ImportedLayer {
  /** `values` are as stored, by field name: a boolean is 0 or 1, and a long integer a bigint. */
  features: { geometry: Geometry | null; values: Record<string, unknown> }[]
}

export const testFolder = fs.mkdtempSync(path.join(os.tmpdir(), 'importing-'))
afterAll(() => fs.rmSync(testFolder, { recursive: true, force: true }))

let written = 0
export const writeTestFiles = (files: TestFiles): JobFile[] =>
  Object.entries(files).map(([name, content]) => {
    const file = path.join(testFolder, `input${written++}`)
    fs.writeFileSync(file, content)
    return { name, path: file }
  })

const plain = (value: unknown): unknown => {
  if (Buffer.isBuffer(value)) return new Uint8Array(value)
  const isSafe =
    typeof value === 'bigint' && Number.isSafeInteger(Number(value))
  return isSafe ? Number(value) : value
}

const readBack = (layer: ImportedLayer): ReadLayer => {
  const db = new BetterSqlite(layer.database.path, { readonly: true })
  const rows = db
    .prepare<[], Record<string, any>>('SELECT * FROM features ORDER BY fid')
    .safeIntegers()
    .all()
  db.close()
  const features = rows.map(row => ({
    geometry: row.geom ? decodeGeometry(row.geom) : null,
    values: Object.fromEntries(
      layer.fields.map(({ id, name }) => [name, plain(row[id])])
    )
  }))
  return { ...layer, features }
}

export const inspectTestFiles = async (
  files: TestFiles
): Promise<InspectedSource[]> => {
  const inputs = writeTestFiles(files)
  const options = { folder: testFolder }
  return (await runJobInNode('inspectFiles', inputs, {}, options)).sources
}

/** Imports every layer through the real job. `options` are for the first file. */
export const importTestFiles = async (
  files: TestFiles,
  options?: ReadOptions
): Promise<ReadLayer[]> => {
  const inputs = writeTestFiles(files)
  const requests = options && [{ fileName: inputs[0]!.name, options }]
  const { layers } = await runJobInNode(
    'importLayers',
    inputs,
    { requests },
    { folder: testFolder }
  )
  return layers.map(readBack)
}

/** What the user is told, or null when the import succeeds. */
export const importError = (
  files: TestFiles,
  options?: ReadOptions
): Promise<string | null> =>
  importTestFiles(files, options).then(() => null, errorText)
