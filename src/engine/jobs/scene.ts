export const sceneJobs = {}
