import type { Queryable, SqlValue, Statement } from '/libs/database/types'

/** For a statement that always gives exactly one row. */
export const queryRow = async <Row>(
  db: Queryable,
  sql: string,
  params?: SqlValue[]
): Promise<Row> => {
  const [row] = await db.query<Row>(sql, params)
  if (!row) throw new Error(`No row came from: ${sql}`)
  return row
}

export const statementsOf = (sqls: string[]): Statement[] =>
  sqls.map(sql => ({ sql }))

export const inChunks = <Item>(items: Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  )

/** `VALUES (?, ?), (?, ?)` with its parameters. The columns are `column1`, `column2` and so on. */
export const valuesList = (rows: SqlValue[][]): Required<Statement> => ({
  sql: `VALUES ${rows.map(row => `(${row.map(() => '?').join()})`).join()}`,
  params: rows.flat()
})

/** The members of a list that is bound as one JSON parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))'
