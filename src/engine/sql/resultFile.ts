import type { Database } from '@sqlite.org/sqlite-wasm'

import { RESULT_TABLE, resultColumnName } from '/engine/jobs/types/sql'

export const MAX_RESULT_MB = 1024
const PAGE_KB = 16

/** Its columns have no type, so that each value stays what the query made it. */
export const createResultTable = (db: Database, columnCount: number): void => {
  const columns = Array.from({ length: columnCount }, (_, at) =>
    resultColumnName(at)
  )
  db.exec(`PRAGMA main.page_size = ${PAGE_KB * 1024};
    PRAGMA main.journal_mode = OFF;
    PRAGMA main.max_page_count = ${(MAX_RESULT_MB * 1024) / PAGE_KB};
    CREATE TABLE main.${RESULT_TABLE} (${columns.join()})`)
}
