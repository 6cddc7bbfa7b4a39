import type { Job } from '/engine/jobs/jobList'

const readWmsCapabilities: Job<'readWmsCapabilities'> = async ([file]) => {
  const { parseCapabilities } = await import('/engine/wms/capabilities')
  return parseCapabilities(file!.read(0, file!.size))
}

export const offlineJobs = { readWmsCapabilities }
