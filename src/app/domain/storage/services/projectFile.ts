import { databases } from '/libs/database'
import type { Database, Statement } from '/libs/database/types'

import { DISCARDS_SCHEMA } from './discards'
import { currentVersion, type Format, migrated } from './migrate'
import { projectFilePath } from './paths'
import { queryRow, statementsOf } from './sql'

const ITEMS_SCHEMA =
  'CREATE TABLE items (kind TEXT NOT NULL, id TEXT NOT NULL, record TEXT NOT NULL, PRIMARY KEY (kind, id))'

const SCHEMA = [
  'CREATE TABLE project (record TEXT NOT NULL)',
  'CREATE TABLE layers (id TEXT PRIMARY KEY NOT NULL, record TEXT NOT NULL)',
  'CREATE TABLE notes (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  'CREATE TABLE fresh_photos (name TEXT PRIMARY KEY NOT NULL, stored_at INTEGER NOT NULL, bytes BLOB NOT NULL)',
  DISCARDS_SCHEMA,
  ITEMS_SCHEMA
]

const PROJECT_FORMAT: Format = {
  migrations: [tx => tx.batch([{ sql: ITEMS_SCHEMA }])],
  readVersion: async db =>
    (await queryRow<{ user_version: number }>(db, 'PRAGMA user_version'))
      .user_version,
  writeVersion: (tx, version) => tx.query(`PRAGMA user_version = ${version}`)
}

export const projectDatabase = async (projectId: string): Promise<Database> =>
  migrated(await databases.open(projectFilePath(projectId)), PROJECT_FORMAT)

export const createProjectDatabase = async (
  projectId: string,
  content: Statement[]
): Promise<void> => {
  const db = await databases.open(projectFilePath(projectId), { create: true })
  await db.transaction(async tx => {
    await tx.batch([...statementsOf(SCHEMA), ...content])
    await PROJECT_FORMAT.writeVersion(tx, currentVersion(PROJECT_FORMAT))
  })
}
