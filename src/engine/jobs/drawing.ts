export const drawingJobs = {}
