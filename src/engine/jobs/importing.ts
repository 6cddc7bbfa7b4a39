import { importLayers } from '/engine/importing/importLayers'
import { inspectFiles } from '/engine/importing/inspectFiles'

export const importJobs = { inspectFiles, importLayers }
