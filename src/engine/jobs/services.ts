export const serviceJobs = {}
