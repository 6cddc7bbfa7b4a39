export const offlineJobs = {}
