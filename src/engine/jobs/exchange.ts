export const exchangeJobs = {}
