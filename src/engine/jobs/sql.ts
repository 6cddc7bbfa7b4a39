import type { Job } from '/engine/jobs/jobList'

const runSql: Job<'runSql'> = async (...args) =>
  (await import('/engine/sql/runSql')).runSql(...args)

const storeRows: Job<'storeRows'> = async (...args) =>
  (await import('/engine/sql/storeRows')).storeRows(...args)

const resultToLayer: Job<'resultToLayer'> = async (...args) =>
  (await import('/engine/sql/resultToLayer')).resultToLayer(...args)

export const sqlJobs = { runSql, storeRows, resultToLayer }
