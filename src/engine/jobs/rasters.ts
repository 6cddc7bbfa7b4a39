import type { Job } from '/engine/jobs/jobList'
import type { RasterJobs } from '/engine/jobs/types/rasters'
import { UserError } from '/errors/UserError'
import { UNAVAILABLE } from '/workers/fileRequests'

/** What a decoder throws means nothing to people, unless the file is named as the cause. */
const explain = (error: unknown): never => {
  const { name, message } = Object(error) as Error
  if (error instanceof UserError || name === UNAVAILABLE || /Quota/.test(name))
    throw error
  throw new UserError('rasters.error.damaged', {
    reason: String(message ?? error)
      .replace(/\s+/g, ' ')
      .slice(0, 120)
  })
}

const rasterJob =
  <Name extends keyof RasterJobs>(name: Name): Job<Name> =>
  async (...job) => {
    const { jobs } = await import('/engine/raster/jobs')
    return jobs[name](...job).catch(explain)
  }

export const rasterJobs = {
  findRasters: rasterJob('findRasters'),
  reduceRaster: rasterJob('reduceRaster'),
  measureRaster: rasterJob('measureRaster'),
  drawRaster: rasterJob('drawRaster'),
  readPixel: rasterJob('readPixel'),
  computeRaster: rasterJob('computeRaster')
}
