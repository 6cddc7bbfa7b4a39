import type { Job } from '/engine/jobs/jobList'

const readWfsCapabilities: Job<'readWfsCapabilities'> = async ([file]) =>
  (await import('/engine/featureServices/wfsMetadata')).readCapabilities(file!)

const readWfsFields: Job<'readWfsFields'> = async ([file]) =>
  (await import('/engine/featureServices/wfsMetadata')).readFields(file!)

const summarisePage: Job<'summarisePage'> = async ([file], reading) =>
  (await import('/engine/featureServices/pages')).summarisePage(file!, reading)

const importPages: Job<'importPages'> = async (...args) =>
  (await import('/engine/featureServices/pages')).importPages(...args)

export const serviceJobs = {
  readWfsCapabilities,
  readWfsFields,
  summarisePage,
  importPages
}
