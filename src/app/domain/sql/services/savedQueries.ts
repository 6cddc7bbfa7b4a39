import { v4 as uuid } from 'uuid'

import {
  type Query,
  type QueryDraft,
  type QueryOutcome,
  savedQueries
} from '/app/domain/sql/models/Query'

export const NEVER_RUN: QueryOutcome = {
  status: 'idle',
  lastRunAt: null,
  rowCount: 0
}

export const isSameQuery = (a: QueryDraft, b: QueryDraft): boolean =>
  a.sql.trim() === b.sql.trim() && a.engine === b.engine

export const queryNamed = (queries: Query[], name: string): Query | undefined =>
  queries.find(query => query.name === name.trim())

/** Replaces the query of that name, if there is one. */
export const saveQuery = async (
  projectId: string,
  name: string,
  query: QueryDraft & QueryOutcome
): Promise<void> => {
  const old = queryNamed(await savedQueries.list(projectId), name)
  await savedQueries.save(projectId, {
    ...query,
    id: old?.id ?? uuid(),
    name: name.trim()
  })
}

export const recordRun = async (
  projectId: string,
  run: QueryDraft & QueryOutcome
): Promise<void> => {
  const same = (await savedQueries.list(projectId)).filter(query =>
    isSameQuery(query, run)
  )
  if (same.length > 0)
    await savedQueries.save(
      projectId,
      ...same.map(query => ({ ...query, ...run }))
    )
}
