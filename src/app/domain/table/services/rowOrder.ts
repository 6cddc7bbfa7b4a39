import { JSON_LIST } from '/app/domain/storage/services/sql'
import type { Sort } from '/app/domain/table/models/TableView'
import { FEATURE_TABLE } from '/geo/gpkg/layout'

import { countRows, scanRanges } from './scanInParts'
import { type Rows, scanOne } from './scanRows'

/** Ten pages. */
const ROWS_AT_AN_END = 500

/** A stretch of the table's rows in order. Places count from the table's first row. */
export interface RowOrder {
  /** Of the whole table; null where it was not counted. */
  total: number | null
  isComplete: boolean
  /** Undefined unless the stretch holds all of these. */
  idsAt: (place: number, count: number) => number[] | undefined
  placeOf: (id: number) => number | undefined
}

export interface IdList {
  /** JSON. */
  ids: string
}

export const parseIds = ({ ids }: IdList): number[] =>
  JSON.parse(ids) as number[]

const orderSql = (sort: Sort | null, isBackwards: boolean): string => {
  const way = (isDescending: boolean): string =>
    isDescending === isBackwards ? 'ASC' : 'DESC'
  const byId = `fid ${way(false)}`
  return sort
    ? `${sort.fieldId} COLLATE NOCASE ${way(sort.descending)} NULLS ${isBackwards ? 'FIRST' : 'LAST'}, ${byId}`
    : byId
}

/** Gives an `IdList`. Only with a limit can SQLite be interrupted while it sorts. */
export const sortedIdsSql = (
  fromSql: string,
  sort: Sort | null,
  { isBackwards = false, limit = 0 } = {}
): string =>
  `SELECT json_group_array(fid) AS ids FROM (
    SELECT fid ${fromSql} ORDER BY ${orderSql(sort, isBackwards)} ${limit ? `LIMIT ${limit}` : ''})`

export const sortIds = async (
  rows: Rows,
  sort: Sort | null,
  ids: number[]
): Promise<number[]> =>
  parseIds(
    await scanOne(
      rows,
      sortedIdsSql(`FROM ${FEATURE_TABLE} WHERE fid IN ${JSON_LIST}`, sort, {
        limit: ids.length
      }),
      [JSON.stringify(ids)]
    )
  )

export const stretchOf = (
  ids: number[],
  start: number,
  total: number | null
): RowOrder => {
  const end = start + ids.length
  return {
    total,
    isComplete: start === 0 && end === total,
    idsAt: (place, count) =>
      place < start || (place + count > end && end !== total)
        ? undefined
        : ids.slice(place - start, place - start + count),
    placeOf: id => (ids.includes(id) ? start + ids.indexOf(id) : undefined)
  }
}

/** In the table's order. SQLite keeps only the best rows, which is many times faster than sorting all. */
const readEnd = async (
  rows: Rows,
  sort: Sort | null,
  isBackwards: boolean
): Promise<number[]> => {
  const lists = await scanRanges<IdList>(
    rows,
    from => sortedIdsSql(from, sort, { isBackwards, limit: ROWS_AT_AN_END }),
    found =>
      !sort && !isBackwards && found.flatMap(parseIds).length >= ROWS_AT_AN_END
  )
  const best = lists.flatMap(parseIds)
  if (lists.length <= 1) return isBackwards ? best.reverse() : best
  const sorted = await sortIds(rows, sort, best)
  return isBackwards
    ? sorted.slice(-ROWS_AT_AN_END)
    : sorted.slice(0, ROWS_AT_AN_END)
}

type ReadOrder = (rows: Rows, sort: Sort | null) => Promise<RowOrder>

export const readFirstRows: ReadOrder = async (rows, sort) => {
  const ids = await readEnd(rows, sort, false)
  return stretchOf(ids, 0, ids.length < ROWS_AT_AN_END ? ids.length : null)
}

export const readLastRows: ReadOrder = async (rows, sort) => {
  const total = await countRows(rows)
  const ids = await readEnd(rows, sort, true)
  return stretchOf(ids, total - ids.length, total)
}
