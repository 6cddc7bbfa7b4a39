import type { Job } from '/engine/jobs/jobList'

const runPlugin: Job<'runPlugin'> = async (...job) =>
  (await import('/engine/plugins/runPass')).runPass(...job)

export const pluginJobs = { runPlugin }
