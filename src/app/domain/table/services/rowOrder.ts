import type { Sort } from '/app/domain/table/models/TableView'
import { FEATURE_TABLE } from '/geo/gpkg/layout'

import { countRows, fromSql, type Rows, scanOne } from './scanRows'

/** Ten pages. */
const ROWS_AT_AN_END = 500
/** With no limit SQLite sorts in one step, which nothing can interrupt for a save. */
const NO_LIMIT = 2 ** 31 - 1

/** A stretch of the table's rows in order. Places count from the table's first row. */
export interface RowOrder {
  /** Of the whole table; null where it was not counted. */
  total: number | null
  isComplete: boolean
  /** Undefined unless the stretch holds all of these. */
  idsAt: (place: number, count: number) => number[] | undefined
  placeOf: (id: number) => number | undefined
}

/**
 * Ids as one text, since unpacking a million would block the UI. Each is a 1, then its distance
 * from `least` padded with zeros, then a comma: all are equally long, so any is found at once.
 */
interface PackedIds {
  text: string
  least: number
}

const orderSql = (sort: Sort | null, isBackwards: boolean): string => {
  const way = (isDescending: boolean): string =>
    isDescending === isBackwards ? 'ASC' : 'DESC'
  const byId = `fid ${way(false)}`
  return sort
    ? `${sort.fieldId} COLLATE NOCASE ${way(sort.descending)} NULLS ${isBackwards ? 'FIRST' : 'LAST'}, ${byId}`
    : byId
}

const readIds = (
  rows: Rows,
  order: string,
  limit: number
): Promise<PackedIds> =>
  scanOne(
    rows,
    `WITH ends (least, most) AS (SELECT (SELECT min(fid) FROM ${FEATURE_TABLE}), (SELECT max(fid) FROM ${FEATURE_TABLE})),
      shift (amount) AS (SELECT CAST(substr('1000000000000000000', 1, 1 + length(most - least)) AS INTEGER) - least FROM ends)
    SELECT coalesce(group_concat(fid + (SELECT amount FROM shift)), '') AS text, (SELECT least FROM ends) AS least
    FROM (SELECT fid ${fromSql(rows)} ORDER BY ${order} LIMIT ${limit})`
  )

const strideOf = (text: string): number =>
  text.indexOf(',') + 1 || text.length + 1

const countIn = ({ text }: PackedIds): number =>
  text ? (text.length + 1) / strideOf(text) : 0

const stretchOf = (
  ids: PackedIds,
  start: number,
  total: number | null
): RowOrder => {
  const { text, least } = ids
  const stride = strideOf(text)
  const end = start + countIn(ids)

  return {
    total,
    isComplete: start === 0 && end === total,
    idsAt: (place, count) =>
      place < start || (place + count > end && end !== total)
        ? undefined
        : text
            .slice((place - start) * stride, (place - start + count) * stride)
            .split(',')
            .flatMap(code => (code ? least + Number(code.slice(1)) : [])),
    placeOf: id => {
      const at = text.indexOf(
        `1${String(id - least).padStart(stride - 2, '0')}`
      )
      return at < 0 ? undefined : start + at / stride
    }
  }
}

type ReadOrder = (rows: Rows, sort: Sort | null) => Promise<RowOrder>

const readFromStart =
  (limit: number): ReadOrder =>
  async (rows, sort) => {
    const ids = await readIds(rows, orderSql(sort, false), limit)
    return stretchOf(ids, 0, countIn(ids) < limit ? countIn(ids) : null)
  }

/** For an end SQLite keeps only the best rows, which is many times faster than sorting all. */
export const readFirstRows = readFromStart(ROWS_AT_AN_END)

export const readLastRows: ReadOrder = async (rows, sort) => {
  const total = await countRows(rows)
  const ids = await readIds(rows, orderSql(sort, true), ROWS_AT_AN_END)
  const text = ids.text.split(',').reverse().join()
  return stretchOf({ ...ids, text }, total - countIn(ids), total)
}

export const readWholeOrder = readFromStart(NO_LIMIT)
