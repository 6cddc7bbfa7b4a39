export const toolJobs = {}
