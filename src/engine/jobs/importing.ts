export const importJobs = {}
