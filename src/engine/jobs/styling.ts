import type { Job } from '/engine/jobs/jobList'
import { distributionOf } from '/geo/classify/distribution'
import { numbersSql } from '/geo/classify/numbersSql'

const readDistribution: Job<'readDistribution'> = async (
  [file],
  { fieldId, featureCount },
  { sqlite }
) => {
  const { db } = await file!.openDatabase()
  const statement = db.prepare(numbersSql(fieldId))
  // The raw exports skip a wrapper that costs more than the read itself.
  const { sqlite3_step: step, sqlite3_column_double: column } = sqlite.wasm
    .exports as Record<
    'sqlite3_step' | 'sqlite3_column_double',
    (statement: number, index?: number) => number
  >
  const pointer = statement.pointer!

  let values = new Float64Array(featureCount + 1)
  let count = 0
  while (step(pointer) === sqlite.capi.SQLITE_ROW) {
    if (count === values.length) {
      const longer = new Float64Array(count * 2)
      longer.set(values)
      values = longer
    }
    values[count++] = column(pointer, 0)
  }
  db.checkRc(statement.finalize() ?? 0)
  return distributionOf(values.subarray(0, count))
}

const selectRows: Job<'selectRows'> = async ([file], { sql }) =>
  (await file!.openDatabase()).db.selectObjects(sql) as Record<
    string,
    string | number | null
  >[]

export const stylingJobs = { readDistribution, selectRows }
