import type { FieldDefinition, FieldType } from '/geo/fields'
import type { Crs } from '/geo/types'

import type { StagedFile } from '.'

export const ROW_ID = 'rowid'
export const GEOMETRY = 'geom'

/** A layer as SQL sees it: `rowid`, then `fields` by their names, then `geom` if it has a `crs`. */
export interface SqlTable {
  name: string
  crs: Crs | null
  fields: FieldDefinition[]
}

export interface ResultColumn {
  name: string
  /** Null where only the values tell. */
  type: FieldType | 'geometry' | null
}

/** A result file has this one table. Row `n`, counted from 1, has that rowid. */
export const RESULT_TABLE = 'result'
export const resultColumnName = (index: number): string => `c${index}`

export interface StagedResult {
  database: StagedFile
  columns: ResultColumn[]
  rowCount: number
  /** The systems of the queried layers, by the SRID that their geometries carry. */
  systems: Record<number, Crs>
}

export type SqlJobs = Record<never, never>
