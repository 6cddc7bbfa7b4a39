export const exportJobs = {}
