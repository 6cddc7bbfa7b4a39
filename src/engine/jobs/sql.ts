export const sqlJobs = {}
