import type { Job } from '/engine/jobs/jobList'

const readPointCloud: Job<'readPointCloud'> = async (...job) =>
  (await import('/engine/solids/readPointCloud')).readPointCloud(...job)

const readMeshes: Job<'readMeshes'> = async (...job) =>
  (await import('/engine/solids/readMeshes')).readMeshes(...job)

export const sceneJobs = { readPointCloud, readMeshes }
