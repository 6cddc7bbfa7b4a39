import type { Job } from '/engine/jobs/jobList'

const runFeatureTool: Job<'runFeatureTool'> = async (...args) =>
  (await import('/engine/tools/runFeatureTool')).runFeatureTool(...args)

export const toolJobs = { runFeatureTool }
