import type { FieldDefinition, FieldType } from '/geo/fields'
import type { Box, Crs } from '/geo/types'

import type { StagedFile } from '.'
import type { ImportedLayer } from './importing'

/** SQLite attaches no more files than this to one connection. */
export const MAX_TABLES = 10

export const ROW_ID = 'rowid'
export const GEOMETRY = 'geom'

/** A layer as SQL sees it: `rowid`, then `fields` by their names, then `geom` if it has a `crs`. */
export interface SqlTable {
  name: string
  crs: Crs | null
  /** WGS 84. */
  extent: Box | null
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

export interface SqlJobs {
  /** Takes one layer file for each of `tables`. The event says that the query has started. */
  runSql: {
    params: { sql: string; tables: SqlTable[] }
    result: StagedResult
    event: null
  }
  /** Makes a result file of what a server answered, and finds the geometry in it. */
  storeRows: {
    params: {
      columns: { name: string; type: string | null }[]
      rows: unknown[][]
    }
    result: StagedResult
    event: never
  }
  /** Takes a result file. The first geometry column becomes the layer's shapes. */
  resultToLayer: {
    params: Omit<StagedResult, 'database'> & { name: string }
    result: ImportedLayer
    event: never
  }
}
