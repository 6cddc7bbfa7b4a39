export const pluginJobs = {}
