import type { Job } from '/engine/jobs/jobList'

export const importLayers: Job<'importLayers'> = () =>
  Promise.reject(new Error('No reader is registered'))
