import type { Sort } from '/app/domain/table/models/TableView'
import { FEATURE_TABLE } from '/geo/gpkg/layout'

import { fromSql, type Rows, scanOne } from './scanRows'

/** The ids of the table's rows, in order. Any page is then found at once. */
export interface RowOrder {
  count: number
  /** False when more rows follow these. */
  isComplete: boolean
  idsAt: (start: number, count: number) => number[]
  /** -1 for a row that is not among them. */
  indexOf: (id: number) => number
}

const orderSql = (sort: Sort | null): string =>
  sort
    ? `${sort.fieldId} COLLATE NOCASE ${sort.descending ? 'DESC' : 'ASC'} NULLS LAST, fid`
    : 'fid'

/**
 * With a `limit` SQLite keeps only the best rows, which is several times faster than sorting all.
 * The ids come as one text of equal-width numbers: a million rows would block the UI to unpack.
 */
export const readRowOrder = async (
  rows: Rows,
  sort: Sort | null,
  limit?: number
): Promise<RowOrder> => {
  const { text, least } = await scanOne<{ text: string | null; least: number }>(
    rows,
    `WITH base (least) AS (SELECT min(fid) FROM ${FEATURE_TABLE}),
      shift (amount) AS MATERIALIZED (
        SELECT CAST(substr('1000000000000000000', 1, 1 + length((SELECT max(fid) FROM ${FEATURE_TABLE}) - least)) AS INTEGER) - least FROM base)
    SELECT group_concat(fid + (SELECT amount FROM shift)) AS text, (SELECT least FROM base) AS least
    FROM (SELECT fid ${fromSql(rows)} ORDER BY ${orderSql(sort)} ${limit ? `LIMIT ${limit}` : ''})`
  )
  const list = text ?? ''
  // Each is a 1, then the id's distance from the least one, padded with zeros, then a comma.
  const stride = list.indexOf(',') + 1 || list.length + 1
  const count = list ? (list.length + 1) / stride : 0

  return {
    count,
    isComplete: count !== limit,
    idsAt: (start, length) =>
      list
        .slice(start * stride, (start + length) * stride)
        .split(',')
        .flatMap(code => (code ? least + Number(code.slice(1)) : [])),
    indexOf: id => {
      const distance = String(id - least).padStart(stride - 2, '0')
      const at = count > 0 ? list.indexOf(`1${distance}`) : -1
      return at < 0 ? -1 : at / stride
    }
  }
}
