import {
  type Project,
  projectSchema
} from '/app/domain/projects/models/Project'
import { queryRow } from '/app/domain/storage/services/sql'
import type { Queryable, Statement } from '/libs/database/types'

const projectRecordSchema = projectSchema.omit({
  id: true,
  layerIds: true
})

export type ProjectRecord = Omit<Project, 'id' | 'layerIds'>

export const readProjectRecord = async (
  db: Queryable
): Promise<ProjectRecord> => {
  const { record } = await queryRow<{ record: string }>(
    db,
    'SELECT record FROM project'
  )
  return projectRecordSchema.parse(JSON.parse(record))
}

export const writeProjectRecord = (record: ProjectRecord): Statement => ({
  sql: 'INSERT OR REPLACE INTO project (rowid, record) VALUES (1, ?)',
  params: [JSON.stringify(projectRecordSchema.parse(record))]
})

export const touchProject = (): Statement => ({
  sql: `UPDATE project SET record = json_set(record, '$.updatedAt', ?)`,
  params: [new Date().toISOString()]
})
