export const rasterJobs = {}
