import { exportLayers } from '/engine/exporting/exportLayers'

export const exportJobs = { exportLayers }
