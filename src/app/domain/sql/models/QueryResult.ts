import type { StagedResult } from '/engine/jobs/types/sql'

/** The rows are in a file in staging, until `discardResult` or the next start. */
export interface QueryResult extends Omit<StagedResult, 'database'> {
  /** Null for a statement that gives no rows. */
  path: string | null
  /** The server left rows out. */
  isTruncated: boolean
}

export const hasGeometry = ({ columns }: QueryResult): boolean =>
  columns.some(({ type }) => type === 'geometry')
