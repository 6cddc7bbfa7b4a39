import type { Job } from '/engine/jobs/jobList'
import type { TableJobs } from '/engine/jobs/types/table'
import { decodeGeometry } from '/geo/gpkg/blob'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { type MeasureName, SHAPE_MEASURES } from '/geo/measure/shapeMeasures'

const ROWS_PER_EVENT = 5000

const measureRows: Job<'measureRows'> = async ([layer], params, host) => {
  const { db } = await layer!.openDatabase()
  db.createFunction(
    'measure',
    (_, name, blob) =>
      blob instanceof Uint8Array
        ? SHAPE_MEASURES[name as MeasureName](
            decodeGeometry(blob),
            params.space
          )
        : null,
    { arity: 2 }
  )
  const from = `FROM ${FEATURE_TABLE} WHERE (${params.whereSql})`
  const total = Number(db.selectValue(`SELECT count(*) ${from}`))
  const rows = db.prepare(`SELECT fid, ${params.valueSql} ${from}`)
  try {
    const piece: TableJobs['measureRows']['event'] = []
    for (let done = 1; rows.step(); done++) {
      piece.push(rows.get([]) as (typeof piece)[number])
      if (piece.length === ROWS_PER_EVENT) host.emit(piece.splice(0))
      host.progress(done / total)
    }
    host.emit(piece)
    return null
  } finally {
    rows.finalize()
  }
}

export const tableJobs = { measureRows }
