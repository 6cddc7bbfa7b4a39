import { databases } from '/libs/database'
import { engine } from '/libs/engine'
import { files } from '/libs/files'
import { registerFile } from '/libs/files/webFiles'
import { storageStatus } from '/libs/storageStatus'

import { databaseContract, slowScanContract } from '../database'
import { engineContract } from '../engine'
import { filesContract } from '../files'

const contracts = {
  files: filesContract,
  database: { ...databaseContract, ...slowScanContract },
  engine: engineContract
}

/** Gives what each clause observed, and what it expects. */
const check = async (name: keyof typeof contracts): Promise<object> => {
  const observed: Record<string, unknown> = {}
  const expected: Record<string, unknown> = {}
  for (const [title, clause] of Object.entries(contracts[name])) {
    expected[title] = clause.expected
    observed[title] = await clause
      .observe({ databases, engine, files }, crypto.randomUUID())
      .catch(String)
  }
  return { observed, expected }
}

storageStatus.subscribe(() => undefined)
Object.assign(window, { check, databases, files, registerFile, storageStatus })
